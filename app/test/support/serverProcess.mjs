/** The real server in a process of its own, since Jest's sandbox cannot load it. Its parent calls it by message. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { startTestServer } from '../../../server/test/support/testServer.js';

let server;
let published;
let ntfyStatus;

// Stands in for the operator's ntfy server.
const ntfy = createServer(async (request, response) => {
    published.push(await json(request));
    response.writeHead(ntfyStatus).end('{}');
}).listen(0, '127.0.0.1');
await once(ntfy, 'listening');

const commands = {
    async start({ withNtfy, withoutCards }) {
        published = [];
        ntfyStatus = 200;
        server = await startTestServer({
            frozen: true,
            env: withNtfy ? { NTFY_URL: `http://127.0.0.1:${ntfy.address().port}` } : {},
            gateways: withoutCards ? { cards: null } : undefined,
        });
        return server.url;
    },
    publishedToNtfy: () => published,
    breakNtfy: () => (ntfyStatus = 500),
};

process.on('message', async ({ id, name, args }) => {
    try {
        process.send({ id, value: await (commands[name] ?? server[name])(...args) });
    } catch (error) {
        process.send({ id, failure: error.stack });
    }
});
process.on('disconnect', () => process.exit());
