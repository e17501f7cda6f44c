import { Button } from '../components/buttons';
import { DividedRows, Row } from '../components/cards';
import { BrandScreen } from '../components/signIn';

export default function WelcomeScreen({ navigation }) {
    return (
        <BrandScreen line="Let people reach you without ever seeing your phone number.">
            <DividedRows>
                <Row icon="car-outline" title="Put a code on your windshield" />
                <Row icon="chatbubbles-outline" title="A scan opens a 30-minute anonymous chat" />
                <Row icon="notifications-outline" title="You are alerted until you read it" />
            </DividedRows>
            <Button title="Continue with phone number" onPress={() => navigation.navigate('SignIn')} />
            <Button
                title="Scan a code"
                icon="scan"
                kind="outline"
                onPress={() => navigation.navigate('GuestScan')}
            />
        </BrandScreen>
    );
}
