import { View } from 'react-native';
import { Button } from '../components/buttons';
import { PrintDialog } from '../components/codes';
import { Header, LoadFailure, Notice, Screen, Skeleton, StateCard, Type } from '../components/common';
import { Dialog } from '../components/modals';
import { CardDialog, OrderFields } from '../components/orders';
import { useCheckout } from '../hooks/useCheckout';
import { useCodeOutput } from '../hooks/useCodeOutput';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useLoaded } from '../hooks/useLoaded';
import { orderStore } from '../stores/orderStore';
import { formatMoney } from '../utils/format';
import { layout } from '../utils/theme';

const OrderForm = ({ header, code, catalogue, navigation }) => {
    const { order, declined, enterCard, cardDialog } = useCheckout(code.id, ({ id }) => {
        guard.release();
        navigation.replace('OrderConfirmation', { orderId: id });
    });
    const { size, quantity, shippingName, shippingAddress } = order.watch();
    const guard = useLeaveGuard(Boolean(shippingName || shippingAddress));
    const { unitAmountMinor } = catalogue.sizes.find((offer) => offer.size === size);
    const total = formatMoney(unitAmountMinor * quantity, catalogue.currency);
    return (
        <Screen
            header={header}
            footer={
                <>
                    {declined && (
                        <Notice
                            kind="danger"
                            title="Payment failed"
                            body="The card was declined and nothing was charged. Try another card."
                        />
                    )}
                    <View style={layout.row}>
                        <View accessible style={layout.fill}>
                            <Type variant="caption" tone="textMuted">
                                Total
                            </Type>
                            <Type variant="heading">{total}</Type>
                        </View>
                        <Button title="Pay" icon="card-outline" onPress={enterCard} style={layout.fill} />
                    </View>
                </>
            }
        >
            <OrderFields control={order.control} catalogue={catalogue} />
            <CardDialog {...cardDialog} total={total} testCards={catalogue.testCards} />
            <Dialog {...guard.dialog} />
        </Screen>
    );
};

export default function OrderStickerScreen({ navigation, code }) {
    const { value: catalogue, error, retry } = useLoaded(orderStore.loadCatalogue);
    const { printing } = useCodeOutput(code);
    const header = <Header title="Order Sticker" subtitle={code.label} onBack={navigation.goBack} />;
    if (catalogue?.available) return <OrderForm {...{ header, code, catalogue, navigation }} />;
    return (
        <Screen header={header}>
            {error && <LoadFailure what="the prices" error={error} onRetry={retry} />}
            {!error && !catalogue && <Skeleton />}
            {catalogue && (
                <StateCard
                    icon="print-outline"
                    title="Ordering is unavailable"
                    body="This server takes no payments. You can print the same code yourself."
                    actionTitle="Print"
                    onAction={printing.ask}
                />
            )}
            <PrintDialog {...printing.dialog} />
        </Screen>
    );
}
