const isRecord = (value) => typeof value?.senderToken === 'string' && typeof value.draft?.text === 'string';

/** In-app browsers leave storage null, or throw on any use of it. */
const firstThatWorks = (...ways) => {
    for (const way of ways) {
        try {
            return way();
        } catch {
            continue;
        }
    }
};

/** `{saved, save}` for the chat client. Without storage, the tab's history entry carries it over a reload. */
export const openStore = (key) => ({
    saved: [history.state, firstThatWorks(() => JSON.parse(localStorage.getItem(key)))].find(isRecord),
    save: (record) =>
        firstThatWorks(
            () => {
                localStorage.setItem(key, JSON.stringify(record));
                if (history.state) history.replaceState(null, '');
            },
            () => history.replaceState(record, ''),
        ),
});
