import { Button } from '../components/buttons';
import { Header, Screen, StateCard } from '../components/common';
import { Viewfinder } from '../components/scan';
import { useScanner } from '../hooks/useScanner';

const PROBLEMS = {
    denied: {
        title: 'Camera access is off',
        body: 'Scanning needs the camera. It only reads the QR code, and no picture is kept or sent.',
    },
    broken: {
        title: 'The camera did not start',
        body: "Another app may be using it. Your phone's own camera app can read the code too.",
    },
};

/** A tab for owners, and a pushed screen for someone with no account. */
export default function ScanScreen({ navigation, route }) {
    const { access, retry, openSettings, ...camera } = useScanner((slug) =>
        navigation.navigate('SenderChat', { slug }),
    );
    const onBack = route.name === 'GuestScan' ? navigation.goBack : undefined;
    if (!PROBLEMS[access]) return <Viewfinder {...camera} onBack={onBack} />;
    return (
        <Screen
            header={
                <Header
                    title="Scan"
                    subtitle="Message an owner"
                    icon={onBack ? undefined : 'scan'}
                    onBack={onBack}
                />
            }
        >
            <StateCard
                icon="camera-outline"
                {...PROBLEMS[access]}
                actionTitle="Open settings"
                onAction={openSettings}
            >
                <Button title="Try again" kind="plain" onPress={retry} />
            </StateCard>
        </Screen>
    );
}
