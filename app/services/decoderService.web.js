const overrides = { locateFile: (name) => `${process.env.EXPO_BASE_URL}/${name}` };

export const decoderService = {
    /** Points the browser's decoder at our own copy of its WebAssembly, in place of a CDN's. */
    async prepare() {
        const { prepareZXingModule } = await import('barcode-detector');
        prepareZXingModule({ overrides });
    },
};
