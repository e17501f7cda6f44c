import { MINUTE_MS } from '@qr-messaging/core/limits.js';
import { STRINGS } from '@qr-messaging/core/locales/index.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { useReplyStore } from '../stores/replyStore';
import {
    button,
    enterPhone,
    field,
    gone,
    heading,
    launchApp,
    launchAsOwner,
    MOVE,
    openChat,
    openUrl,
    OWNER_PHONE,
    sees,
    setInFront,
    strangerWrites,
    tap,
    type,
} from './support/app';
import { phone } from './support/phone';
import { server } from './support/server';

const REPLY = 'Write a short reply';

const inChat = async () => {
    const owner = await launchAsOwner();
    const stranger = await strangerWrites(owner.code);
    await sees('1 unread');
    await openChat();
    return { ...owner, stranger };
};

test('the owner answers with one tap or a text, and ends the chat after a question', async () => {
    const { stranger } = await inChat();
    await tap('Coming in 5 minutes');
    await sees('Sent');
    await type(REPLY, 'Sorry!');
    await tap('Send');
    await sees('Sorry!');
    expect(await field(REPLY)).toHaveDisplayValue('');
    expect((await stranger.messages()).map(({ noteId, text }) => noteId ?? text)).toEqual([
        'car.move',
        'reply.five',
        'Sorry!',
    ]);

    await tap('End chat');
    await tap('End it now');
    await sees('You ended it.');
    expect(screen.queryByLabelText(REPLY)).toBeNull();
});

test('a refused reply says why and stays typed', async () => {
    await inChat();
    await tap('Send');
    await sees(/^Choose a note or write/);
    await type(REPLY, 'x'.repeat(101));
    await tap('Send');
    await sees('Keep it to 100 characters.');
    await type(REPLY, 'Call 202-555-0143');
    await tap('Send');
    await sees(/cannot be sent.*202-555-0143/);
    expect(await field(REPLY)).toHaveDisplayValue('Call 202-555-0143');
});

test('a reply whose answer was lost is sent again and stored once', async () => {
    const { stranger } = await inChat();
    let sends = 0;
    phone.losesAnswer = (request) => /^POST .*messages$/.test(request) && (sends += 1) === 1;
    await tap('On my way now');
    await waitFor(() => expect(sends).toBe(2));
    expect((await stranger.messages()).filter(({ side }) => side === 'owner')).toHaveLength(1);
});

test('a reply sent again by hand after an undone edit is still stored once', async () => {
    const { stranger } = await inChat();
    // With the socket and every answer gone too, nothing tells the app that its reply arrived.
    phone.sockets.forEach((socket) => socket.removeAllListeners('message'));
    await type(REPLY, 'Coming');
    const send = await button('Send');
    phone.losesAnswer = () => true;
    fireEvent.press(send);
    await waitFor(() => expect(useReplyStore.getState().replies[stranger.room.id].error).toBeTruthy());
    await type(REPLY, 'Coming!');
    await type(REPLY, 'Coming');

    phone.losesAnswer = () => false;
    await act(() => useReplyStore.getState().send(stranger.room.id));
    await sees('Coming');
    expect(await field(REPLY)).toHaveDisplayValue('');
    expect((await stranger.messages()).filter(({ side }) => side === 'owner')).toHaveLength(1);
});

test("the countdown follows the server's clock after a sleep, and the chat ends with it", async () => {
    await inChat();
    await setInFront(false);
    await server.advance(20 * MINUTE_MS);
    await setInFront(true);
    await screen.findByRole('timer', { name: /^Time left (10:00|9:\d\d)$/ });
    await server.advance(10 * MINUTE_MS);
    expect(await sees('This chat has ended')).toBeOnTheScreen();
});

test('a chat that closed unread is marked missed on its code and in the Inbox until it is opened', async () => {
    const { code } = await launchAsOwner();
    await strangerWrites(code);
    await server.advance(30 * MINUTE_MS);
    await sees('1 missed');
    await tap(/^Inbox/, 'tab');
    await sees('Closed');
    await tap(/Missed/);
    await sees('This chat has ended');
    await tap('Back');
    await heading('Inbox');
    await gone('Missed');
});

test('notes are shown in the notes language', async () => {
    const { code } = await launchAsOwner();
    await strangerWrites(code);
    await tap('Settings');
    await tap('한국어', 'radio');
    await screen.findByRole('radio', { name: '한국어', checked: true });
    await tap('Back');
    await openChat();
    await sees(STRINGS.ko.notes['car.move']);
    expect(await button(STRINGS.ko.notes['reply.five'])).toBeEnabled();
});

test('the Inbox is newest first, draws only part of a long list, and fetches older pages at its end', async () => {
    const { token } = await server.signIn(OWNER_PHONE);
    const code = await server.createCode(token, { label: 'Van' });
    for (let number = 1; number <= 55; number += 1) {
        await server.advance(31 * MINUTE_MS);
        await strangerWrites(code, { text: `Chat ${number}` });
    }
    await launchAsOwner();
    await tap(/^Inbox/, 'tab');
    await sees('Chat 55');
    const list = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
    expect(list().props.data).toHaveLength(50);
    expect(screen.getAllByText(/^Chat \d+$/).length).toBeLessThan(20);

    fireEvent(list(), 'endReached');
    await waitFor(() => expect(list().props.data).toHaveLength(55));
    expect(list().props.data.map(({ messages }) => messages[0].text)).toEqual(
        Array.from({ length: 55 }, (_, index) => `Chat ${55 - index}`),
    );
});

test("a chat's link signs the owner in and lands there; a link to no chat of theirs says so", async () => {
    const { token } = await server.signIn(OWNER_PHONE);
    const { room } = await strangerWrites(await server.createCode(token));
    phone.initialUrl = `qrmessaging://chat/${room.id}`;
    launchApp();
    await enterPhone();
    await button('End chat');
    await sees(MOVE);

    await openUrl('qrmessaging://chat/someone-elses');
    expect(await heading('This chat is not here')).toBeOnTheScreen();
});
