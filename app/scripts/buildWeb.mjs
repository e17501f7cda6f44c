import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { appFolder, runExpo } from './expo.mjs';
import { trimFonts } from './trimFonts.mjs';

const dist = join(appFolder, 'dist');

runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], { WEB_BASE_PATH: '/app' });
await trimFonts(appFolder, dist);

// The decoder has to be the very version that barcode-detector was built against.
const barcodeDetector = createRequire(import.meta.url).resolve('barcode-detector');
const decoder = createRequire(barcodeDetector).resolve('zxing-wasm/reader/zxing_reader.wasm');
copyFileSync(decoder, join(dist, 'zxing_reader.wasm'));
