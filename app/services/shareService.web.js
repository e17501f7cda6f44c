const FILE_NAME = 'qr-code.png';

const download = (href) => Object.assign(document.createElement('a'), { href, download: FILE_NAME }).click();

export const shareService = {
    /** Uses the browser's share sheet where it takes files, and saves the image where it does not. */
    async shareView(view) {
        const { captureRef } = await import('react-native-view-shot');
        const uri = await captureRef(view, { format: 'png', result: 'data-uri' });
        const files = [new File([await (await fetch(uri)).blob()], FILE_NAME, { type: 'image/png' })];
        if (!navigator.canShare?.({ files })) return download(uri);
        await navigator.share({ files }).catch(({ name }) => name === 'AbortError' || download(uri));
    },
};
