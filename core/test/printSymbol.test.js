import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import QRCode from 'qrcode';
import { codeUrl } from '../links.js';
import { describeQr } from '../print/qrSymbol.js';
import { ICON_KEYS_BY_PURPOSE } from '../purposes.js';

const ICON_KEYS = Object.values(ICON_KEYS_BY_PURPOSE).flat();
const SHORTEST_URL = codeUrl('https://a.co', 'abcdefghjkmn');

const urlOfLength = (length, slug = 'abcdefghjkmn') =>
    codeUrl(`https://${'a'.repeat(1 + length - SHORTEST_URL.length)}.co`, slug);

test('level, side and icon follow the length of the URL', () => {
    for (const [lengths, expected] of [
        [[27, 32], { level: 'Q', modules: 29, iconModules: 5 }],
        [[33, 46], { level: 'Q', modules: 33, iconModules: 7 }],
        [[47, 60], { level: 'Q', modules: 37, iconModules: 7 }],
        [[61, 74], { level: 'Q', modules: 41, iconModules: 7 }],
        [[75, 84], { level: 'M', modules: 37, iconModules: 7 }],
        [[85, 106], { level: 'M', modules: 41, iconModules: 7 }],
        [[107, 108], { level: 'Q', modules: 49, iconModules: 9 }],
    ]) {
        for (const length of lengths) {
            const { level, modules, iconModules } = describeQr(urlOfLength(length), 'car');
            assert.deepEqual({ level, modules, iconModules }, expected, `${length} characters`);
        }
    }
});

test('up to 106 characters, the icon is about a fifth of the side and covers only data modules', () => {
    const lengths = fc.integer({ min: SHORTEST_URL.length, max: 106 });
    const coversOnlyData = (length, slug) => {
        const url = urlOfLength(length, slug);
        const { level, modules, quietModules, iconModules } = describeQr(url, 'car');
        // The call that react-native-qrcode-svg makes.
        const matrix = QRCode.create(url, { errorCorrectionLevel: level }).modules;
        const offset = (modules - iconModules) / 2;

        assert.equal(modules, matrix.size);
        assert.equal(quietModules, 4);
        assert.ok(Number.isInteger(offset));
        assert.ok(iconModules / modules > 0.17 && iconModules / modules < 0.22);
        for (let row = offset; row < offset + iconModules; row += 1) {
            for (let column = offset; column < offset + iconModules; column += 1) {
                assert.ok(!matrix.isReserved(row, column), `pattern at ${row}, ${column}`);
            }
        }
    };
    fc.assert(fc.property(lengths, fc.stringMatching(/^[0-9A-Za-z]{12}$/), coversOnlyData), {
        seed: 3,
        numRuns: 200,
    });
});

test('each icon has a logo of its own, in ASCII, black on a white ground that fills the box', () => {
    const logos = ICON_KEYS.map((iconKey) => describeQr(urlOfLength(37), iconKey).logoSvg);

    assert.equal(new Set(logos).size, ICON_KEYS.length);
    for (const logo of logos) {
        assert.match(logo, /^[ -~]+$/);
        assert.match(logo, /^<svg [^>]*viewBox="0 0 7 7"><rect width="7" height="7" fill="#fff"\/>/);
        assert.doesNotMatch(logo, /currentColor/);
    }
});
