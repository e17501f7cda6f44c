let frame;

export const printService = {
    /** expo-print would print the app's own page, so the document gets a frame of its own. */
    async print(html) {
        // Some browsers return from print() with the dialog still open, so a frame stays until the next one.
        frame?.remove();
        frame = Object.assign(document.createElement('iframe'), {
            srcdoc: html,
            title: 'Print',
            inert: true,
        });
        frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
        await new Promise((resolve) => {
            frame.onload = resolve;
            document.body.append(frame);
        });
        frame.contentWindow.print();
    },
};
