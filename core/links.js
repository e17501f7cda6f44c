export const SLUG_LENGTH = 12;
export const APP_SCHEME = 'qrmessaging';

const SLUG = /^[0-9A-Za-z]{12}$/;

export const isSlug = (value) => typeof value === 'string' && SLUG.test(value);

/** The URL printed in a code. Printed codes work for good, so this shape never changes. */
export const codeUrl = (origin, slug) => `${origin}/c/${slug}`;

/** The slug in scanned text, or null unless the text is exactly one of this origin's code URLs. */
export const slugFromUrl = (text, origin) => {
    const url = text.trim();
    const slug = url.slice(-SLUG_LENGTH);
    return isSlug(slug) && url === codeUrl(origin, slug) ? slug : null;
};

/** A link to a place in the app: the installed app for `native`, else its web build. */
export const appUrl = (origin, path, client = 'web') =>
    client === 'native' ? `${APP_SCHEME}://${path}` : `${origin}/app/${path}`;

export const socketUrl = (origin) => `${origin.replace(/^http/, 'ws')}/ws`;
