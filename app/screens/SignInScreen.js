import { formatTimeLeft } from '@qr-messaging/core/chat/thread.js';
import { View } from 'react-native';
import { Button } from '../components/buttons';
import { Notice, Type } from '../components/common';
import { Field, FieldError } from '../components/inputs';
import { BrandScreen, CountryChooser, DigitBoxes } from '../components/signIn';
import { useSignIn } from '../hooks/useSignIn';
import { useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { formatPhoneNumber } from '../utils/format';
import { layout } from '../utils/theme';

const NumberStep = ({ signIn }) => (
    <>
        <Type level={2} variant="heading">
            Sign in or sign up
        </Type>
        <Field
            label="Phone number"
            leading={<CountryChooser country={signIn.country} onChange={signIn.chooseCountry} />}
            autoFocus
            inputMode="tel"
            autoComplete="tel"
            value={signIn.number}
            error={signIn.problem}
            onChangeText={signIn.typeNumber}
            onSubmitEditing={signIn.send}
        />
        <Button title="Send code" busy={signIn.sending} onPress={signIn.send} />
    </>
);

const CodeStep = ({ signIn }) => (
    <>
        <View>
            <Type level={2} variant="heading">
                Enter the code
            </Type>
            <Type variant="small" tone="textMuted">
                For {formatPhoneNumber(signIn.sentTo)}
            </Type>
        </View>
        <DigitBoxes value={signIn.code} invalid={signIn.problem} onChangeText={signIn.typeCode} />
        <FieldError message={signIn.problem} />
        <Button
            title="Sign in"
            busy={signIn.verifying}
            disabled={signIn.waitMs > 0}
            onPress={signIn.verify}
        />
        <View style={[layout.wrap, { justifyContent: 'space-around' }]}>
            <Button title="Change number" kind="plain" onPress={signIn.changeNumber} />
            <Button title="Resend code" kind="plain" busy={signIn.sending} onPress={signIn.send} />
        </View>
    </>
);

export default function SignInScreen({ navigation }) {
    const signIn = useSignIn();
    const trial = useConnectionStore(({ meta }) => meta?.trial);
    const chatIsWaiting = useSessionStore(({ wantedRoomId }) => Boolean(wantedRoomId));
    return (
        <BrandScreen
            line={
                chatIsWaiting ? 'Sign in to open your chat.' : 'Nobody who scans your code sees your number.'
            }
            onBack={signIn.sentTo ? signIn.changeNumber : navigation.goBack}
        >
            {signIn.sentTo ? <CodeStep signIn={signIn} /> : <NumberStep signIn={signIn} />}
            {signIn.waitMs > 0 && (
                <Notice
                    icon="time"
                    title="Too many tries"
                    body={`You can try again in ${formatTimeLeft(signIn.waitMs)}.`}
                />
            )}
            {trial && (
                <Notice kind="info" body="This is a trial: the code is printed in the server's console." />
            )}
        </BrandScreen>
    );
}
