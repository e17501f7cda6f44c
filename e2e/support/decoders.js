import { readFileSync } from 'node:fs';
import { scanGrayBuffer } from '@undecaf/zbar-wasm';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left alone, zxing-wasm fetches its binary from a CDN.
const wasmBinary = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary } });

/** An image's pixels, one byte each, on a white ground. */
export const toGrey = async (image) => {
    const { data, info } = await sharp(image)
        .flatten({ background: '#fff' })
        .greyscale()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
};

const readWithZxing = async ({ pixels, width, height }) => {
    const header = Buffer.from(`P5 ${width} ${height} 255\n`);
    const found = await readBarcodes(Buffer.concat([header, pixels]), { formats: ['QRCode'] });
    return found.filter(({ isValid }) => isValid).map(({ text }) => text);
};

const readWithZbar = async ({ pixels, width, height }) => {
    const found = await scanGrayBuffer(new Uint8Array(pixels).buffer, width, height);
    return found.filter(({ typeName }) => typeName === 'ZBAR_QRCODE').map((symbol) => symbol.decode());
};

/** Two independent decoders. Each takes grey pixels and answers the text of every QR code it finds. */
export const DECODERS = { zxing: readWithZxing, zbar: readWithZbar };

export const decodeQr = async (png) => {
    const grey = await toGrey(png);
    return { zxing: await readWithZxing(grey), zbar: await readWithZbar(grey) };
};
