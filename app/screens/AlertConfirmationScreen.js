import { Header, Screen, Skeleton, StateCard } from '../components/common';
import { useLoaded } from '../hooks/useLoaded';
import { useSessionStore } from '../stores/sessionStore';

const REFUSALS = ['invalid', 'not_found'];

/** Where the link in an ntfy test alert lands. Following it is the proof, so no sign-in is needed. */
export default function AlertConfirmationScreen({ navigation, route }) {
    const {
        value: confirmed,
        error,
        retry,
    } = useLoaded(useSessionStore.getState().confirmAlerts, route.params.proof);
    const done = { actionTitle: 'Done', onAction: navigation.goBack };
    const refused = REFUSALS.includes(error?.code);
    return (
        <Screen header={<Header title="Test alert" onBack={navigation.goBack} />}>
            {!confirmed && !error && <Skeleton />}
            {confirmed && (
                <StateCard
                    icon="checkmark"
                    tone="success"
                    title="Alerts reach you"
                    body="ntfy will ring when someone sends you a note."
                    {...done}
                />
            )}
            {error && (
                <StateCard
                    icon="alert-circle-outline"
                    tone="warning"
                    title="Not confirmed"
                    body={
                        refused
                            ? 'This test alert is out of date. Send a new one from Settings and tap that.'
                            : error.message
                    }
                    {...(refused ? done : { actionTitle: 'Try again', onAction: retry })}
                />
            )}
        </Screen>
    );
}
