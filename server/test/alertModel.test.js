import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { newSenderToken, succeeded } from './support/apiClient.js';
import { startTestServer } from './support/testServer.js';

const MINUTE = 60_000;

/** The product's rules for one code whose senders share an address, written apart from the server. */
class Rules {
    now = 0;
    interval = 2 * MINUTE;
    active = true;
    gatewayUp = true;
    rooms = [];

    messages = () => this.rooms.flatMap((room) => room.messages);
    latestRoom = (sender) => this.rooms.findLast((room) => room.sender === sender);

    /** Gives the HTTP status. */
    send(sender) {
        if (!this.active) return 410;
        if (!this.latestRoom(sender)?.open) {
            if (this.rooms.filter(({ openedAt }) => this.now - openedAt < 60 * MINUTE).length >= 3)
                return 429;
            this.rooms.push({ sender, openedAt: this.now, open: true, messages: [] });
        }
        const { messages } = this.latestRoom(sender);
        if (messages.length >= 5) return 429;
        messages.push({
            alerts: [],
            failures: 0,
            beat: this.now - this.interval,
            delivered: false,
            read: false,
        });
        return 200;
    }

    #alertIfDue(message) {
        const regular = message.beat + this.interval;
        if (
            message.read ||
            message.alerts.length >= 15 ||
            this.now < (message.failures ? message.retryAt : regular)
        )
            return;
        message.alerts.push(this.now);
        if (!message.failures) message.beat = regular;
        if (this.now - message.beat > this.interval / 2) message.beat = this.now;
        message.retryAt = this.now + Math.min(10_000 * 2 ** message.failures, this.interval);
        message.failures = this.gatewayUp ? 0 : message.failures + 1;
        message.delivered ||= this.gatewayUp;
    }

    advance(milliseconds) {
        this.now += milliseconds;
        for (const room of this.rooms) {
            room.open &&= this.active && this.now - room.openedAt < 30 * MINUTE;
            if (room.open) room.messages.forEach((message) => this.#alertIfDue(message));
        }
    }
}

const ACTIONS = {
    async send({ server, rules, code, senders }, sender) {
        const { status, body } = await server.send(code, senders[sender]);
        assert.equal(status, rules.send(sender));
        if (status !== 200) return;
        rules.latestRoom(sender).id ??= body.room.id;
        rules.latestRoom(sender).messages.at(-1).id = body.message.id;
        assert.equal(body.room.id, rules.latestRoom(sender).id);
    },
    async read({ server, rules, token }, sender) {
        const room = rules.latestRoom(sender);
        if (!room) return;
        await succeeded(server.call('POST', `/rooms/${room.id}/read`, { token }));
        for (const message of room.messages) message.read = message.delivered = true;
    },
    async end({ server, rules, senders }, sender) {
        const room = rules.latestRoom(sender);
        if (!room) return;
        await succeeded(server.call('POST', `/rooms/${room.id}/end`, { sender: senders[sender] }));
        room.open = false;
    },
    async setActive({ server, rules, token, code }, active) {
        await succeeded(server.call('PATCH', `/codes/${code.id}`, { token, body: { active } }));
        rules.active = active;
    },
    async setInterval({ server, rules, token }, repeatIntervalMin) {
        await succeeded(server.call('PATCH', '/me', { token, body: { repeatIntervalMin } }));
        rules.interval = repeatIntervalMin * MINUTE;
    },
    setGateway: ({ rules }, up) => (rules.gatewayUp = up),
    restart: ({ server }) => server.restart(),
    async wait({ server, rules }, [steps, milliseconds]) {
        for (let step = 0; step < steps; step += 1) {
            await server.advance(milliseconds);
            rules.advance(milliseconds);
        }
    },
};

const either = fc.constantFrom(0, 1);
const action = (weight, name, argument) => ({ weight, arbitrary: fc.tuple(fc.constant(name), argument) });
const history = fc.array(
    fc.oneof(
        action(8, 'send', either),
        action(2, 'read', either),
        action(1, 'end', either),
        action(1, 'setActive', fc.constantFrom(true, true, false)),
        action(2, 'setInterval', fc.constantFrom(1, 2, 5)),
        action(2, 'setGateway', fc.boolean()),
        action(1, 'restart', fc.constant(null)),
        action(
            6,
            'wait',
            fc.tuple(fc.constantFrom(1, 1, 3, 16), fc.constantFrom(1000, 10_000, 45_000, MINUTE, 7 * MINUTE)),
        ),
    ),
    { minLength: 20, maxLength: 40 },
);

const compare = async ({ server, rules, senders }, alertTimes) => {
    assert.deepEqual(alertTimes, Object.fromEntries(rules.messages().map(({ id, alerts }) => [id, alerts])));
    for (const expected of rules.rooms) {
        const { room, messages } = await server.thread(expected, { sender: senders[expected.sender] });
        const unread = expected.open ? expected.messages.filter(({ read }) => !read) : [];
        const reminders = unread.some(({ alerts }) => alerts.length < 15) ? 'active' : 'exhausted';
        assert.deepEqual(
            [
                room.state === 'open',
                room.reminders,
                messages.map(({ deliveredAt, readAt }) => [Boolean(deliveredAt), Boolean(readAt)]),
            ],
            [
                expected.open,
                unread.length ? reminders : 'idle',
                expected.messages.map(({ delivered, read }) => [delivered, read]),
            ],
        );
    }
};

test('any history of sends, reads, faults and clock steps follows the rules', async () => {
    let exhausted = 0;
    const follows = async (steps) => {
        const rules = new Rules();
        const alertTimes = {};
        const send = async (userId, { messageId, count }) => {
            (alertTimes[messageId] ??= [])[count - 1] = server.clock.now() - start;
            if (!rules.gatewayUp) throw new Error('Refused');
            return 'delivered';
        };
        const server = await startTestServer({ frozen: true, gateways: { push: { send } } });
        const start = server.clock.now();
        try {
            const { token } = await server.signIn();
            const world = {
                server,
                rules,
                token,
                code: await server.createCode(token),
                senders: [newSenderToken(), newSenderToken()],
            };
            for (const [name, argument] of steps) {
                await ACTIONS[name](world, argument);
                await ACTIONS.wait(world, [1, 0]);
                await compare(world, alertTimes);
            }
            exhausted += rules.messages().filter(({ alerts }) => alerts.length === 15).length;
        } finally {
            await server.close();
        }
    };
    await fc.assert(fc.asyncProperty(history, follows), { seed: 2027, numRuns: 25 });
    assert.ok(exhausted > 0, 'some history reached the 15th alert');
});
