import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { runExpo } from './expo.mjs';

const dist = new URL('../dist/', import.meta.url);

runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], { WEB_BASE_PATH: '/app' });

// The decoder has to be the very version that barcode-detector was built against.
const barcodeDetector = createRequire(import.meta.url).resolve('barcode-detector');
const decoder = createRequire(barcodeDetector).resolve('zxing-wasm/reader/zxing_reader.wasm');
copyFileSync(decoder, new URL('zxing_reader.wasm', dist));
