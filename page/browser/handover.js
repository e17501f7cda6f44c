/** What the inline loader and the chat's script share. They are separate bundles, so it lives in the DOM. */
const flags = document.documentElement.dataset;

export const isLive = () => flags.live;
export const markLive = () => (flags.live = true);

export const wasSentEarly = () => flags.sentEarly;
export const markEarlySend = () => (flags.sentEarly = true);

export const typedDraft = () => {
    const { note, text } = document.forms[0];
    return { noteId: note.value || null, text: text.value };
};
