/** Settings and headers that let a test on loopback speak from any address. */
export const BEHIND_PROXY = { TRUST_PROXY: '127.0.0.1' };
export const from = (address) => ({ 'x-forwarded-for': address });
