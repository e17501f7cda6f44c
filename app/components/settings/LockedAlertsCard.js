import { Platform } from 'react-native';
import { Button } from '../buttons';
import { Card, DividedRows, Row } from '../cards';
import { Notice, Type } from '../common';

const TITLE = 'While your phone is locked';
const IPHONE_LIMIT =
    "A locked iPhone can be reached only through Apple's push service, which this app does not use.";

const NtfySteps = ({ ntfy, address, online, connecting, test, onConnect, onSubscribe, onCopy }) => (
    <DividedRows>
        <Row
            icon={ntfy ? 'checkmark' : 'link-outline'}
            tone={ntfy ? 'success' : 'brand'}
            title="1. Connect"
            caption={ntfy ? 'Your private topic is ready.' : 'Makes a private topic for your alerts.'}
            busy={connecting}
            disabled={!online}
            onPress={ntfy ? undefined : onConnect}
        />
        <Row
            icon="phone-portrait-outline"
            title="2. Subscribe in ntfy"
            caption="Install the ntfy app for Android, then tap here to add your topic."
            disabled={!ntfy}
            onPress={onSubscribe}
        />
        {ntfy && (
            <Row icon="copy-outline" title="Or copy the topic's address" caption={address} onPress={onCopy} />
        )}
        <Row
            icon="paper-plane-outline"
            title="3. Send a test"
            caption="It arrives in the ntfy app."
            busy={test.sending}
            disabled={!ntfy || !online}
            onPress={test.send}
        />
        <Row
            icon="finger-print-outline"
            title="4. Tap the test alert"
            caption="That shows that alerts reach you."
        />
    </DividedRows>
);

/** Whether alerts reach a locked phone, and the walk through ntfy where the server offers it. */
export const LockedAlertsCard = ({ reachable, ntfyOffered, ...steps }) => {
    const needsSteps = ntfyOffered && !steps.ntfy?.confirmed;
    return (
        <Card
            title={TITLE}
            hint={needsSteps && 'The free ntfy app can ring an Android phone in your pocket.'}
        >
            {reachable && <Notice kind="success" title="Alerts reach you while this app is closed" />}
            {!reachable && !ntfyOffered && (
                <Notice
                    title="Alerts arrive only while this app is open"
                    body="Keep it open while you are parked, or ask whoever runs this server to turn on ntfy or a push relay."
                />
            )}
            {needsSteps && <NtfySteps {...steps} />}
            {needsSteps && steps.test.result && <Notice {...steps.test.result} />}
            {ntfyOffered && steps.ntfy && (
                <Button
                    title="Start again with a new topic"
                    kind="plain"
                    disabled={!steps.online}
                    busy={steps.connecting}
                    onPress={steps.onConnect}
                />
            )}
            {Platform.OS !== 'android' && (
                <Type variant="caption" tone="textMuted">
                    {IPHONE_LIMIT}
                </Type>
            )}
        </Card>
    );
};
