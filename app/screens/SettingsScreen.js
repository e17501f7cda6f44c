import { MAX_ALERTS, REPEAT_INTERVALS_MIN } from '@qr-messaging/core/limits.js';
import { LOCALES, STRINGS } from '@qr-messaging/core/locales/index.js';
import { Button } from '../components/buttons';
import { Card } from '../components/cards';
import { PermissionWarning } from '../components/codes';
import { Header, Notice, OfflineStrip, Screen } from '../components/common';
import { Choices } from '../components/inputs';
import { Dialog } from '../components/modals';
import { DeletionCard, LockedAlertsCard } from '../components/settings';
import { useAction } from '../hooks/useAction';
import { useAlertTest } from '../hooks/useAlertTest';
import { useConfirmation } from '../hooks/useConfirmation';
import { useNtfySetup } from '../hooks/useNtfySetup';
import { usePermissionWarning } from '../hooks/usePermissionWarning';
import { useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { formatPhoneNumber } from '../utils/format';
import { showNotice } from '../utils/toasts';

const INTERVALS = REPEAT_INTERVALS_MIN.map((value) => ({ value, title: `${value} min` }));
const LANGUAGES = LOCALES.map((value) => ({ value, title: STRINGS[value].name }));

export default function SettingsScreen({ navigation }) {
    const { user, saveSettings, signOut, deleteAccount } = useSessionStore();
    const online = useConnectionStore((state) => state.online);
    const [save, saving] = useAction(saveSettings);
    const test = useAlertTest();
    const ntfySetup = useNtfySetup();
    const permissionWarning = usePermissionWarning();
    const signingOut = useConfirmation(signOut);
    if (!user) return null;

    const choiceOf = (name) => ({
        value: user[name],
        disabled: !online || saving,
        onChange: (value) => save({ [name]: value }),
    });

    return (
        <Screen
            header={
                <Header
                    title="Settings"
                    subtitle={formatPhoneNumber(user.phoneE164)}
                    onBack={navigation.goBack}
                />
            }
        >
            {!online && <OfflineStrip body="Settings can be changed when you are back online." />}
            <PermissionWarning {...permissionWarning} />
            <LockedAlertsCard {...ntfySetup} online={online} reachable={user.reachableWhenLocked} />
            <Card
                title="Repeat alerts"
                hint={`How often you are alerted until you read a message, up to ${MAX_ALERTS} times.`}
            >
                <Choices
                    label="Repeat-alert interval"
                    options={INTERVALS}
                    {...choiceOf('repeatIntervalMin')}
                />
                <Button
                    title="Send a test alert"
                    icon="notifications-outline"
                    kind="outline"
                    busy={test.sending}
                    disabled={!online}
                    onPress={test.send}
                />
                {test.result && <Notice {...test.result} />}
            </Card>
            <Card
                title="Notes language"
                hint="For the notes you read and the cards you print. Senders read their own."
            >
                <Choices label="Notes language" options={LANGUAGES} columns={2} {...choiceOf('locale')} />
            </Card>
            <Button title="Sign out" icon="log-out-outline" kind="outline" onPress={signingOut.ask} />
            <DeletionCard
                disabled={!online}
                onDelete={async () => {
                    await deleteAccount();
                    showNotice('Your account is deleted, and your codes no longer work.');
                }}
            />
            <Dialog
                {...signingOut.dialog}
                title="Sign out?"
                body="Your codes stay active, but alerts stop reaching this device."
                confirmTitle="Sign out of this device"
            />
        </Screen>
    );
}
