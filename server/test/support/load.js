import { randomUUID } from 'node:crypto';
import { newSenderToken } from './apiClient.js';

/** Senders who keep opening chats until their server stops answering, recording what it acknowledged. */
export const sendUntilDown = (server, token, acknowledged, senders = 8) => {
    const keepSending = async () => {
        for (;;) {
            const code = await server.createCode(token);
            const tokens = [newSenderToken(), newSenderToken(), newSenderToken()];
            for (let index = 0; index < 15; index += 1) {
                const { status, body } = await server.send(code, tokens[index % 3], {
                    clientId: randomUUID(),
                    noteId: 'car.move',
                });
                if (status !== 200) return;
                acknowledged.push(body.message.id);
            }
        }
    };
    return Promise.allSettled(Array.from({ length: senders }, keepSending));
};

/** The ids among these that the database lacks. */
export const missingMessages = async (database, ids) => {
    const stored = new Set((await database.sql('select id from messages')).map(({ id }) => id));
    return ids.filter((id) => !stored.has(id));
};
