import axios from 'axios';
import { serverUrl } from '../config/server';

const TIMEOUT_MS = 12_000;
const OFFLINE = { code: 'offline', message: 'No network. Check your connection and try again.' };
const SIGNED_OUT = { code: 'unauthorized', message: 'Please sign in again' };

const hooks = { getToken: () => null, onUnauthorized() {}, onReachable() {} };

/** How the stores lend their state to this service, which imports none of them. */
export const setApiHooks = (given) => Object.assign(hooks, given);

/** Resolves with the answer's body. Rejects with the API's error, or `offline` when no API answer came. */
export const request = async (method, url, { body, params, authorization } = {}) => {
    const response = await axios
        .request({
            method,
            url,
            params,
            baseURL: serverUrl(),
            data: body,
            headers: { Authorization: authorization },
            timeout: TIMEOUT_MS,
            validateStatus: null,
        })
        .catch(() => null);
    // A captive portal or a proxy's error page answers too, but not in the API's JSON.
    const answer = typeof response?.data === 'object' ? response.data : null;
    const succeeded = Boolean(answer) && response.status < 300;
    hooks.onReachable(succeeded || Boolean(answer?.code));
    if (succeeded) return answer;
    throw answer?.code ? answer : OFFLINE;
};

/** A request as the signed-in owner. An answer that outlives its session never reaches the cache. */
export const ownerRequest = async (method, url, options) => {
    const token = hooks.getToken();
    if (!token) throw SIGNED_OUT;
    try {
        const answer = await request(method, url, { ...options, authorization: `Bearer ${token}` });
        if (token !== hooks.getToken()) throw SIGNED_OUT;
        return answer;
    } catch (error) {
        if (error.code === 'unauthorized' && token === hooks.getToken()) hooks.onUnauthorized();
        throw error;
    }
};
