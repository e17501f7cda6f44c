import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSenderChat } from '@qr-messaging/core/chat/senderChat.js';
import fc from 'fast-check';
import { startTestServer } from '../../server/test/support/testServer.js';
import { createOwner, eventually } from '../support/pageRig.js';

const SPEED_UP = 100;
const clock = {
    now: Date.now,
    setTimeout: (action, delay) => setTimeout(action, delay / SPEED_UP),
    clearTimeout,
};

const fates = fc.array(fc.constantFrom('arrives', 'request lost', 'answer lost', 'answer lost', 'doubled'), {
    maxLength: 30,
    size: 'max',
});
const reactions = fc.array(fc.constantFrom('tap again', 'reload', 'edit and undo'), { minLength: 1 });

test('whatever the link loses or doubles, each message is stored and shown once, in order', async (t) => {
    const server = await startTestServer();
    t.after(() => server.close());

    const run = async ([...fateQueue], reactionCycle) => {
        const owner = await createOwner(server);
        const texts = ['one', 'two', 'three'];
        let saved;
        let failures = 0;

        const request = async (method, path, { body, authorization }) => {
            const fate = fateQueue.shift();
            const deliver = () => server.call(method, path, { body, headers: { authorization } });
            if (fate === 'request lost') throw { code: 'offline' };
            const [answer] = await Promise.all([deliver(), fate === 'doubled' && deliver()]);
            if (fate === 'answer lost') throw { code: 'offline' };
            if (answer.status >= 300) throw answer.body;
            return answer.body;
        };
        const load = () =>
            createSenderChat({
                slug: owner.code.slug,
                request,
                clock,
                saved,
                save: (record) => (saved = record),
                randomId: () => crypto.randomUUID(),
            });

        let chat = load();
        try {
            for (const text of texts) {
                chat.setDraft({ text });
                await chat.send();
                while (chat.getState().draft.text) {
                    const reaction = reactionCycle[failures++ % reactionCycle.length];
                    if (reaction === 'reload') {
                        chat.stop();
                        chat = load();
                    } else if (reaction === 'edit and undo') {
                        chat.setDraft({ text: `${text}!` });
                        chat.setDraft({ text });
                    }
                    await chat.send();
                }
            }
            const textsOf = (messages) => messages.map(({ text }) => text);
            assert.deepEqual([textsOf(await owner.messages()), (await owner.rooms()).length], [texts, 1]);
            await eventually(() => assert.deepEqual(textsOf(chat.getState().messages), texts));
        } finally {
            chat.stop();
        }
    };

    await fc.assert(fc.asyncProperty(fates, reactions, run), { seed: 30, numRuns: 40, endOnFailure: true });
});
