import { screen, waitFor } from '@testing-library/react-native';
import {
    button,
    field,
    gone,
    heading,
    launchApp,
    OWNER_PHONE,
    relaunchApp,
    sees,
    setOnline,
    signIn,
    storedText,
    tap,
    type,
} from './support/app';
import { phone } from './support/phone';
import { server } from './support/server';

const openSignIn = async () => {
    launchApp();
    await tap('Continue with phone number');
};

const serverUser = async () => (await server.signIn(OWNER_PHONE)).user;

test('a new owner signs in, sees the empty state, and is still signed in after a restart', async () => {
    launchApp();
    await signIn('(202) 555-0143');
    await button('Create your first code');
    await relaunchApp();
    expect(await heading('My Codes')).toBeOnTheScreen();
});

test('a number is read in the chosen country, however it is typed or pasted', async () => {
    await openSignIn();
    await sees(/printed in the server's console/);
    await tap(/^Country: United States/);
    await type('Search by name or code', 'south korea');
    await tap('South Korea +82');
    for (const [typed, shown] of [
        ['010-2345-6789', '+82 10 2345 6789'],
        ['０１０２３４５６７８０', '+82 10 2345 6780'],
        ['\u202a+1 202\u2011555\u20110199\u202c', '+1 202 555 0199'],
    ]) {
        await type('Phone number', typed);
        await tap('Send code');
        expect(await sees(`For ${shown}`)).toBeOnTheScreen();
        await tap('Change number');
    }
});

test('a bad number names its fault beside the field and stays typed', async () => {
    await openSignIn();
    await tap('Send code');
    await sees('Enter your phone number');
    await type('Phone number', '555-0143');
    await tap('Send code');
    await sees(/area code/);
    expect(await field('Phone number')).toHaveDisplayValue('555-0143');
});

test('with no network a toast says so, and the number is kept for the next try', async () => {
    await openSignIn();
    await setOnline(false);
    await type('Phone number', '202 555 0143');
    await tap('Send code');
    await sees(/^No network/);
    expect(await field('Phone number')).toHaveDisplayValue('202 555 0143');

    await setOnline(true);
    await tap('Send code');
    await type('6-digit code', 'Your code is 123 456. It lasts 5 minutes.');
    await heading('My Codes');
});

test('the third wrong code starts a visible wait', async () => {
    await openSignIn();
    await type('Phone number', OWNER_PHONE);
    await tap('Send code');
    for (const wrong of ['111111', '222222']) {
        await type('6-digit code', wrong);
        await sees('That code is wrong');
    }
    await type('6-digit code', '333333');
    await sees(/try again in \d:\d\d/);
    expect(await button('Sign in')).toBeDisabled();
});

test("a new account starts in the phone's language and country; an old one keeps its own", async () => {
    await server.signIn('+821023456789');
    await server.advance(3_600_000);
    phone.languageTag = 'ko-KR';
    launchApp();
    await signIn('010 2345 6789');
    await tap('Settings');
    await tap('Sign out');
    await tap('Sign out of this device');

    await signIn(OWNER_PHONE);
    await waitFor(async () => expect((await serverUser()).locale).toBe('ko'));
    expect((await server.signIn('+821023456789')).user.locale).toBe('en');
});

test('each sign-in registers the same installation id, and signing out clears it and the cache', async () => {
    await server.createCode((await server.signIn(OWNER_PHONE)).token);
    launchApp();
    await signIn();
    await waitFor(async () => expect((await serverUser()).pushToken).toMatch(/^[\da-f]{32}$/));
    const { pushToken } = await serverUser();
    await waitFor(async () => expect(await storedText()).toContain('Blue car'));

    await tap('Settings');
    await tap('Sign out');
    await tap('Sign out of this device');
    await waitFor(async () => expect((await serverUser()).pushToken).toBeNull());
    expect(await storedText()).not.toMatch(/Blue car|2025550143/);

    await signIn('+12025550199');
    await button('Create your first code');
    await gone('Blue car');
    await waitFor(async () => expect((await server.signIn('+12025550199')).user.pushToken).toBe(pushToken));
});

test.each([
    ['http://localhost:3000', /not encrypted/],
    ['', /without a server address/],
])('a release build with the server address "%s" refuses to start', async (address, reason) => {
    process.env.EXPO_PUBLIC_SERVER_URL = address;
    const release = jest.replaceProperty(global, '__DEV__', false);
    launchApp();
    await sees(reason).finally(release.restore);
    expect(screen.queryByRole('button')).toBeNull();
});
