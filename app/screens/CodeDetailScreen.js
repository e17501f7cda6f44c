import { Button, RoundAction } from '../components/buttons';
import { Card, DividedRows, Row } from '../components/cards';
import { describeCode, PlacementAdvice, PrintDialog, QrPoster } from '../components/codes';
import { Header, Notice, OfflineStrip, Screen } from '../components/common';
import { Dialog } from '../components/modals';
import { useCodeActivation } from '../hooks/useCodeActivation';
import { useCodeOutput } from '../hooks/useCodeOutput';
import { useConnectionStore } from '../stores/connectionStore';
import { space } from '../utils/theme';

export default function CodeDetailScreen({ navigation, code }) {
    const online = useConnectionStore((state) => state.online);
    const { poster, printing, share, sharing, openPage } = useCodeOutput(code);
    const activation = useCodeActivation();
    const open = (screen) => () => navigation.navigate(screen, { codeId: code.id });

    return (
        <Screen
            header={
                <Header title={code.label} subtitle={describeCode(code)} onBack={navigation.goBack}>
                    <RoundAction icon="create-outline" label="Edit" onPress={open('EditCode')} />
                </Header>
            }
            footer={<Button title="Print" icon="print-outline" onPress={printing.ask} />}
        >
            {!online && <OfflineStrip body="You can still print and share." />}
            {!code.active && (
                <Notice
                    icon="pause-circle"
                    title="This code is inactive"
                    body="Nobody can message you through it."
                />
            )}
            <Card style={{ padding: space.sm }}>
                <QrPoster {...poster} />
            </Card>
            <Card>
                <DividedRows>
                    <Row icon="share-outline" title="Share image" busy={sharing} onPress={share} />
                    <Row icon="cart-outline" title="Order Sticker" onPress={open('OrderSticker')} />
                    <Row
                        icon={code.active ? 'pause-outline' : 'play-outline'}
                        tone={code.active ? 'danger' : 'success'}
                        title={code.active ? 'Deactivate' : 'Activate'}
                        busy={activation.busy}
                        disabled={!online}
                        onPress={() => activation.toggle(code)}
                    />
                    {poster.trial && (
                        <Row
                            icon="open-outline"
                            title="Open as a stranger"
                            caption={code.url}
                            onPress={openPage}
                        />
                    )}
                </DividedRows>
            </Card>
            <PlacementAdvice purpose={code.purpose} />
            <PrintDialog {...printing.dialog} />
            <Dialog {...activation.dialog} />
        </Screen>
    );
}
