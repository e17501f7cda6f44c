import { Button } from '../components/buttons';
import { Card, DividedRows, Row } from '../components/cards';
import { Header, LoadFailure, Screen, Skeleton, StateCard } from '../components/common';
import { useLoaded } from '../hooks/useLoaded';
import { orderStore } from '../stores/orderStore';
import { formatDay, formatMoney } from '../utils/format';

const STATUSES = {
    pending_payment: { icon: 'time-outline', tone: 'warning', title: 'Awaiting payment' },
    paid: {
        icon: 'checkmark',
        tone: 'success',
        title: 'Paid',
        body: 'Your stickers will be printed and shipped.',
    },
    shipped: {
        icon: 'cube-outline',
        tone: 'success',
        title: 'Shipped',
        body: 'Your stickers are on their way.',
    },
    cancelled: { icon: 'close', tone: 'warning', title: 'Cancelled' },
    failed: { icon: 'close', tone: 'danger', title: 'Payment failed', body: 'Nothing was charged.' },
};

export default function OrderConfirmationScreen({ navigation, route }) {
    const { value: order, error, retry } = useLoaded(orderStore.loadOrder, route.params.orderId);
    return (
        <Screen
            header={<Header title="Order Confirmation" onBack={navigation.goBack} />}
            footer={<Button title="Done" onPress={navigation.goBack} />}
        >
            {error && <LoadFailure what="your order's status" error={error} onRetry={retry} />}
            {!error && !order && <Skeleton />}
            {order && (
                <>
                    <StateCard {...STATUSES[order.status]} />
                    <Card>
                        <DividedRows>
                            <Row
                                icon="pricetags-outline"
                                title={`${order.quantity} × ${order.size} sticker`}
                                caption={formatMoney(order.amountMinor, order.currency)}
                            />
                            <Row
                                icon="home-outline"
                                title={order.shippingName}
                                caption={order.shippingAddress}
                            />
                            <Row
                                icon="receipt-outline"
                                title={`Ordered ${formatDay(order.createdAt)}`}
                                caption={order.id}
                            />
                        </DividedRows>
                    </Card>
                </>
            )}
        </Screen>
    );
}
