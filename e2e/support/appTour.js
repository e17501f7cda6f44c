import { newSenderToken } from '../../server/test/support/apiClient.js';
import { OWNER_PHONE } from './appRig.js';

const LONG_LABEL = 'W'.repeat(30);

/** Runs in the page: waits for fonts and for every fade, since colours are wrong part-way through one. */
const settle = async () => {
    const fading = (node) => !['0', '0.5', '1'].includes(getComputedStyle(node).opacity);
    const dialogIsOpening = () => document.querySelector('[aria-modal]:not([role=dialog])');
    await document.fonts.ready;
    do await new Promise(requestAnimationFrame);
    while (dialogIsOpening() || [...document.querySelectorAll('div')].some(fading));
};

const tourSignedOut = async (app, stop) => {
    await app.open();
    await stop('welcome', app.button('Scan a code'));
    await app.tap('Continue with phone number');
    await app.tap('Send code');
    await stop('sign-in', app.text('Enter your phone number'));
    await app.row('Country').click();
    await stop('countries', app.row('Albania'));
    await app.tap('Cancel');
    await app.field('Phone number').fill(OWNER_PHONE);
    await app.tap('Send code');
    await app.field('6-digit code').fill('123');
    await stop('sign-in-code', app.button('Resend code'));
    await app.field('6-digit code').fill('123456');
};

const tourCodes = async (app, stop) => {
    await stop('no-codes', app.button('Create your first code'));
    await app.tap('Create your first code');
    await app.field('Label').fill('Blue car');
    await stop('create-code', app.button('Save'));
    await app.tap('Save');
    await stop('code-detail', app.button('Print'));
    await app.tap('Print');
    await stop('print', app.row('Sticker sheet'));
    await app.tap('Cancel');
};

const tourOrder = async (app, stop) => {
    await app.tap('Order Sticker');
    await app.field('Shipping name').fill('Test Recipient');
    await app.field('Shipping address').fill('12 Elm Street\nSpringfield');
    await stop('order', app.button('Pay'));
    await app.enterCard('4242 4242 4242 4242');
    await stop('card', app.row('Pay $'));
    await app.row('Pay $').click();
    await stop('order-confirmation', app.heading('Paid'));
    await app.tap('Done');
    await app.heading('Blue car').waitFor();
    await app.tap('Back');
};

const tourChats = async (app, stop, server) => {
    const { token } = await server.signIn(OWNER_PHONE);
    const [car] = (await server.call('GET', '/codes', { token })).body.codes;
    const dog = await server.createCode(token, { label: LONG_LABEL, purpose: 'pet', iconKey: 'dog' });
    await server.send(dog, newSenderToken(), { noteId: 'pet.found', text: 'W'.repeat(100) });
    await server.advance(31 * 60_000);
    await server.send(car, newSenderToken(), { noteId: 'car.move', text: 'Level B2, bay 14' });
    await stop('my-codes', app.text('1 unread'));
    await app.tab('Inbox').click();
    await stop('inbox', app.text('Missed'));
    await app.row('Blue car').click();
    await app.tap('Coming in 5 minutes');
    await stop('owner-chat', app.text('Sent'));
    await app.tap('Back');
    await app.row(LONG_LABEL).click();
    await stop('ended-chat', app.text('This chat has ended'));

    await app.open(`c/${car.slug}`);
    await stop('sender-chat', app.radio('Please move your car'));
    await app.radio('Please move your car').click();
    await app.tap('Send');
    await stop('sender-waiting', app.text('Messages left: 4'));
    await app.tap('Back');
};

/** Walks through every screen, and calls `visit(name)` once each has drawn. */
export const tourApp = async (app, server, visit) => {
    const stop = async (name, landmark) => {
        await landmark.first().waitFor();
        await app.page.evaluate(settle);
        await visit(name);
    };
    await tourSignedOut(app, stop);
    await tourCodes(app, stop);
    await tourOrder(app, stop);
    await tourChats(app, stop, server);
    await app.tab('Scan').click();
    await stop('scan-denied', app.button('Open settings'));
    await app.tab('My Codes').click();
    await app.tap('Settings');
    await stop('settings', app.button('Sign out'));
    await app.tap('Delete my account and data');
    await stop('deletion', app.button('Delete for good'));
};
