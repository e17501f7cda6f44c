import { request } from 'undici';

export const GATEWAY_TIMEOUT_MS = 5000;

/** POSTs JSON text and resolves only on a 2xx. A redirect is a failure: following it would hand the body to a stranger. */
export const post = async (url, body, headers) => {
    const answer = await request(url, {
        method: 'POST',
        body,
        headers: { 'content-type': 'application/json', ...headers },
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await answer.body.dump();
    if (answer.statusCode < 200 || answer.statusCode > 299) {
        throw Object.assign(new Error(`${new URL(url).host} refused the call`), {
            code: `HTTP_${answer.statusCode}`,
        });
    }
};
