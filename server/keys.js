import { createCipheriv, createDecipheriv, createHmac, hash, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
// 132 bits: beyond any guess, and short enough to keep the indexes small.
const HASH_LENGTH = 22;

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

/** For values that are already random, such as tokens. */
export const hashToken = (token) => hash('sha256', token, 'base64url').slice(0, HASH_LENGTH);

/** Hashing and encryption under keys derived from `SECRET`. Stored data depends on every label here. */
export const deriveKeys = (secret) => {
    const derive = (label) => Buffer.from(hkdfSync('sha256', secret, 'qr-messaging', label, 32));
    const hashKey = derive('hash');
    const cipherKey = derive('cipher');

    return {
        /** For values that could be guessed, such as numbers and addresses. */
        hash: (kind, value) =>
            createHmac('sha256', hashKey)
                .update(`${kind}:${value}`)
                .digest('base64url')
                .slice(0, HASH_LENGTH),
        encrypt(text) {
            const nonce = randomBytes(NONCE_BYTES);
            const cipher = createCipheriv(CIPHER, cipherKey, nonce);
            return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
                'base64url',
            );
        },
        decrypt(sealed) {
            const bytes = Buffer.from(sealed, 'base64url');
            const decipher = createDecipheriv(CIPHER, cipherKey, bytes.subarray(0, NONCE_BYTES));
            decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
            return Buffer.concat([
                decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
                decipher.final(),
            ]).toString();
        },
    };
};
