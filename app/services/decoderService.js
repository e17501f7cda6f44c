export const decoderService = {
    /** A phone's decoder is built into the camera module. */
    prepare: async () => {},
};
