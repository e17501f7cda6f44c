import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
    button,
    field,
    heading,
    launchAsOwner,
    replaceServer,
    sees,
    storedText,
    tap,
    type,
} from './support/app';
import { phone } from './support/phone';
import { server } from './support/server';

const orders = () => server.sql('select quantity, size, status from sticker_orders');

const openOrder = async () => {
    await launchAsOwner();
    await tap(/^Blue car,/);
    await tap('Order Sticker');
};

const enterCard = async (number) => {
    await type('Shipping name', 'Test Recipient');
    await type('Shipping address', '12 Elm Street');
    await tap('Pay');
    await type('Card number', number);
    await type('Expiry', '1240');
    await type('Security code', '123');
    return button(/^Pay \$/);
};

test('an order names what is missing, survives a declined card, and pays once on a double tap', async () => {
    await openOrder();
    await tap('2', 'radio');
    await tap(/^Small/, 'radio');
    await sees('$8.00');
    await tap('Pay');
    await sees('Enter the shipping address');

    fireEvent.press(await enterCard('4000'));
    await sees(/Declined: 4000 0000 0000 0002/);
    await sees('Enter the 12 to 19 digits on the card');
    await type('Card number', '4000-0000-0000-0002');
    await tap('Pay $8.00');
    await sees('Payment failed');
    expect(await field('Shipping address')).toHaveDisplayValue('12 Elm Street');

    const pay = await enterCard('4242 4242 4242 4242');
    fireEvent.press(pay);
    fireEvent.press(pay);
    await heading('Paid');
    expect(await orders()).toEqual([{ quantity: 2, size: 'small', status: 'paid' }]);
});

test('when the answer to a payment is lost, paying again finds the order paid', async () => {
    await openOrder();
    let payments = 0;
    phone.losesAnswer = (request) => request.endsWith('/pay') && (payments += 1);
    fireEvent.press(await enterCard('4242424242424242'));
    await sees(/^No network/);
    await tap(/^Pay \$/);
    await heading('Paid');
    expect(payments).toBe(1);
    expect(await orders()).toHaveLength(1);
});

test('a server with no card processor says that ordering is unavailable and offers Print', async () => {
    await replaceServer({ withoutCards: true });
    await openOrder();
    await heading('Ordering is unavailable');
    await tap('Print');
    expect(await button(/^A6 card/)).toBeEnabled();
});

test('the repeat interval is saved', async () => {
    const { api } = await launchAsOwner();
    await tap('Settings');
    await tap('5 min', 'radio');
    await screen.findByRole('radio', { name: '5 min', checked: true });
    expect((await api('GET', '/me')).repeatIntervalMin).toBe(5);
});

test('deletion needs DELETE typed, then leads to Welcome with nothing left on the phone', async () => {
    const { code } = await launchAsOwner();
    await tap('Settings');
    await tap('Delete my account and data');
    await type('Type DELETE to confirm', 'DELET');
    expect(await button('Delete for good')).toBeDisabled();
    await type('Type DELETE to confirm', 'DELETE ');
    await tap('Delete for good');

    await button('Continue with phone number');
    expect((await server.call('GET', `/c/${code.slug}/info`)).status).toBe(410);
    await waitFor(async () => expect(await storedText()).not.toMatch(/Blue car|2025550143/));
});
