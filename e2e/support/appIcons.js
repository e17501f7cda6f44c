import { describeQr } from '@qr-messaging/core/print/qrSymbol.js';
import { ICON_KEYS_BY_PURPOSE } from '@qr-messaging/core/purposes.js';
import sharp from 'sharp';
import { readBarcodes } from 'zxing-wasm/reader';
import './decoders.js';

const SIDE = 48;

const thumbnail = (image) => image.resize(SIDE, SIDE, { fit: 'fill' }).greyscale().raw().toBuffer();

const difference = (a, b) => a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0);

/** Which of all the icons the middle of a pictured code looks most like. */
export const iconInQr = async (png) => {
    const [{ text, position }] = await readBarcodes(png, { formats: ['QRCode'] });
    const { modules, iconModules } = describeQr(text, 'car');
    const moduleSize = (position.topRight.x - position.topLeft.x) / modules;
    const inset = ((modules - iconModules) / 2) * moduleSize;
    const side = Math.round(iconModules * moduleSize);
    const left = Math.round(position.topLeft.x + inset);
    const top = Math.round(position.topLeft.y + inset);
    const middle = await thumbnail(sharp(png).extract({ left, top, width: side, height: side }));

    const scored = await Promise.all(
        Object.values(ICON_KEYS_BY_PURPOSE)
            .flat()
            .map(async (iconKey) => {
                const icon = sharp(Buffer.from(describeQr(text, iconKey).logoSvg), { density: 1200 });
                return { iconKey, score: difference(middle, await thumbnail(icon.flatten())) };
            }),
    );
    return scored.sort((a, b) => a.score - b.score)[0].iconKey;
};
