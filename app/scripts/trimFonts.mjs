import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';

const ICON_SOURCES = ['App.js', 'components', 'hooks', 'navigation', 'screens'];
// Latin with its extensions, punctuation and currency signs. Other scripts fall back to the system's font.
const TEXT_RANGES = [
    [0x20, 0x17f],
    [0x2010, 0x2027],
    [0x20a0, 0x20bf],
];

const filesAt = (path) =>
    path.endsWith('.js') ? [path] : readdirSync(path, { recursive: true }).map((name) => join(path, name));

const textCodePoints = () =>
    TEXT_RANGES.flatMap(([first, last]) =>
        Array.from({ length: last - first + 1 }, (_, index) => first + index),
    );

/** Every icon whose name, with or without `-outline`, is a string anywhere in the app. */
const iconCodePoints = (appFolder) => {
    const glyphs = createRequire(import.meta.url)(
        '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
    );
    return ICON_SOURCES.flatMap((name) => filesAt(join(appFolder, name)))
        .filter((file) => file.endsWith('.js'))
        .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [])
        .flatMap((name) => [glyphs[name], glyphs[`${name}-outline`]])
        .filter(Boolean);
};

/** Cuts the exported fonts down to the glyphs in use. Whole, they weigh as much as the script. */
export const trimFonts = async (appFolder, dist) => {
    const exported = filesAt(dist);
    for (const font of exported.filter((file) => file.endsWith('.ttf'))) {
        const codePoints = basename(font).startsWith('Ionicons')
            ? iconCodePoints(appFolder)
            : textCodePoints();
        const trimmed = await subsetFont(readFileSync(font), String.fromCodePoint(...codePoints), {
            targetFormat: 'sfnt',
        });
        // Browsers keep a file with a hash in its name for good, so the name has to follow the content.
        const renamed = font.replace(
            /[\da-f]{32}(?=\.ttf$)/,
            createHash('md5').update(trimmed).digest('hex'),
        );
        rmSync(font);
        writeFileSync(renamed, trimmed);
        for (const script of exported.filter((file) => file.endsWith('.js'))) {
            writeFileSync(script, readFileSync(script, 'utf8').replaceAll(basename(font), basename(renamed)));
        }
    }
};
