import { STRINGS } from '@qr-messaging/core/locales/index.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Linking from 'expo-linking';
import {
    button,
    field,
    heading,
    launchApp,
    launchAsOwner,
    MOVE,
    openUrl,
    relaunchApp,
    sees,
    setInFront,
    setOnline,
    tap,
    type,
} from './support/app';
import { phone } from './support/phone';
import { server } from './support/server';

const camera = () => screen.findByTestId('camera');
const cameraStops = () =>
    waitFor(() => expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull());

const film = async (data, times = 1) => {
    const { onBarcodeScanned } = (await camera()).props;
    for (let frame = 0; frame < times; frame += 1) await act(() => onBarcodeScanned({ data }));
};

/** Someone else's code, and a way to act as its owner. */
const someonesCode = async () => {
    const { token } = await server.signIn();
    const code = await server.createCode(token, { label: 'Secret label' });
    const api = async (method, path, body) => (await server.call(method, path, { token, body })).body;
    return { code, api, rooms: async () => (await api('GET', '/rooms')).rooms };
};

test('thirty sightings of a code open Sender Chat once, with no account', async () => {
    const { code } = await someonesCode();
    launchApp();
    await tap('Scan a code');
    await film(code.url, 30);
    await screen.findByRole('radio', { name: MOVE });
    await cameraStops();
    expect(screen.queryByText(/Secret label/)).toBeNull();

    await tap('Back');
    await heading('Scan');
    await film(code.url);
    await heading('Car');
});

test("only this server's exact origin and a well-formed slug count", async () => {
    const { code } = await launchAsOwner();
    const { origin } = new URL(code.url);
    await tap('Scan', 'tab');
    for (const foreign of [
        'WIFI:S:home;;',
        `https://example.com/c/${code.slug}`,
        `${origin}.example.com/c/${code.slug}`,
        `${origin}@example.com/c/${code.slug}`,
        `${origin}/c/short`,
        `${code.url}/more`,
    ]) {
        await film(foreign);
        expect(screen.getByText('Not a code from this app')).toBeOnTheScreen();
    }
    await film(code.url);
    await heading('Car');
});

test('the torch switches on, and the camera and torch stop when the tab or the app is left', async () => {
    await launchAsOwner();
    await tap('Scan', 'tab');
    await tap('Turn torch on');
    expect(await camera()).toHaveProp('enableTorch', true);
    await tap('My Codes', 'tab');
    await cameraStops();
    await tap('Scan', 'tab');
    expect(await camera()).toHaveProp('enableTorch', false);
    await setInFront(false);
    await cameraStops();
});

test('a denied camera is explained, asked for once, and starts on return from the settings', async () => {
    phone.cameraAllowed = false;
    launchApp();
    await tap('Scan a code');
    await sees(/^Scanning needs the camera/);
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    await setInFront(false);
    phone.cameraAllowed = true;
    await setInFront(true);
    await camera();
    expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("a code's link opens a chat in the phone's language, which resumes after a restart", async () => {
    const { chat, notes, errors } = STRINGS.ko;
    const { code, api, rooms } = await someonesCode();
    phone.languageTag = 'ko-KR';
    phone.initialUrl = code.url;
    launchApp();
    await tap(notes['car.move'], 'radio');
    await tap(chat.send);
    await sees(chat.delivered);
    await sees(chat.reminding);

    const [room] = await rooms();
    await api('POST', `/rooms/${room.id}/read`, {});
    await sees(chat.read);
    await api('POST', `/rooms/${room.id}/messages`, { noteId: 'reply.five' });
    await sees(notes['reply.five']);

    phone.initialUrl = `qrmessaging://c/${code.slug}`;
    await relaunchApp();
    await sees(notes['reply.five']);
    await tap(chat.end);
    await sees(errors.closed);
    await tap(chat.newChat);
    await sees(chat.anonymous);
    expect(await rooms()).toHaveLength(1);
});

test('with no signal the send button shows the error and the draft stays', async () => {
    const { code, rooms } = await someonesCode();
    phone.initialUrl = code.url;
    launchApp();
    await type('Add a few words (optional)', 'Level B2');
    await setOnline(false);
    await tap('Send');
    await button('No connection. Tap to try again');
    expect(await field('Add a few words (optional)')).toHaveDisplayValue('Level B2');

    await setOnline(true);
    await tap('No connection. Tap to try again');
    await sees('Messages left: 4');
    expect((await rooms())[0].lastMessage.text).toBe('Level B2');
});

test('an inactive code says so, and a malformed link opens nothing', async () => {
    const { code, api } = await someonesCode();
    await api('PATCH', `/codes/${code.id}`, { active: false });
    await launchAsOwner();
    await openUrl('qrmessaging://c/too-short');
    expect(screen.getByRole('heading', { name: 'My Codes' })).toBeOnTheScreen();
    await openUrl(code.url);
    await heading('This code is no longer active');
});
