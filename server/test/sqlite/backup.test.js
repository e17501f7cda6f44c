import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sqliteFile } from '../../db/openDatabase.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { serverFor, startTestServer } from '../support/testServer.js';

test('a backup taken while the server runs restores whole, with its secret only', async (t) => {
    const env = { SECRET: 'a'.repeat(32) };
    const server = await serverFor(t, { env });
    const { token, user, code, sender, room, message } = await server.startChat();
    const database = await createTestDatabase();
    t.after(database.remove);
    await server.sql(`VACUUM INTO '${sqliteFile(database.env.DATA_DIR)}';`);

    await assert.rejects(startTestServer({ database }), /SECRET is not the one/);
    const restored = await serverFor(t, { database, env });
    assert.deepEqual((await restored.signIn(user.phoneE164)).user, user);
    assert.equal((await restored.thread(room, { token })).messages[0].id, message.id);
    assert.equal((await restored.send(code, sender)).body.room.id, room.id);
});
