import { MAX_STICKER_QUANTITY } from '@qr-messaging/core/limits.js';
import { STICKER_WIDTHS_MM } from '@qr-messaging/core/print/stickers.js';
import { useController } from 'react-hook-form';
import { capitalise, formatMoney } from '../../utils/format';
import { Card } from '../cards';
import { Type } from '../common';
import { Choices, FormField } from '../inputs';

const QUANTITIES = Array.from({ length: MAX_STICKER_QUANTITY }, (_, index) => ({
    value: index + 1,
    title: String(index + 1),
}));

export const OrderFields = ({ control, catalogue: { sizes, currency } }) => {
    const size = useController({ control, name: 'size' }).field;
    const quantity = useController({ control, name: 'quantity' }).field;
    const sizeOptions = sizes.map((offer) => ({
        value: offer.size,
        title: `${capitalise(offer.size)} · ${formatMoney(offer.unitAmountMinor, currency)}`,
    }));
    return (
        <>
            <Card
                title="Size"
                hint={`${STICKER_WIDTHS_MM[size.value]} mm wide. Large reads best through a windshield.`}
            >
                <Choices label="Size" options={sizeOptions} value={size.value} onChange={size.onChange} />
                <Type level={2} variant="strong">
                    Quantity
                </Type>
                <Choices
                    label="Quantity"
                    options={QUANTITIES}
                    value={quantity.value}
                    onChange={quantity.onChange}
                />
            </Card>
            <Card title="Ship to" hint="Kept on this order only.">
                <FormField
                    control={control}
                    name="shippingName"
                    label="Shipping name"
                    icon="person-outline"
                    autoComplete="name"
                />
                <FormField
                    control={control}
                    name="shippingAddress"
                    label="Shipping address"
                    multiline
                    autoComplete="street-address"
                />
            </Card>
        </>
    );
};
