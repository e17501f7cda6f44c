import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { palette } from '@qr-messaging/core/palette.js';
import { build, transform } from 'esbuild';

// The web views inside camera and messenger apps can be years behind the phone's own browser.
const SCRIPT_TARGET = 'es2018';
const STYLE_TARGETS = ['chrome64', 'safari12'];

const source = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const bundle = async (entry, options) => {
    const { outputFiles } = await build({
        entryPoints: [source(`browser/${entry}`)],
        outdir: source('dist'),
        target: SCRIPT_TARGET,
        charset: 'utf8',
        bundle: true,
        minify: true,
        write: false,
        ...options,
    });
    return { name: basename(outputFiles[0].path), code: outputFiles[0].text.trim() };
};

const paletteColour = (reference, name) => {
    if (!palette[name]) throw new Error(`${reference} is not in the palette`);
    return palette[name];
};

/** A style sheet, minified, with each `var(--name)` replaced by that colour of the palette. */
export const compileStyle = async (name) => {
    const sheet = await readFile(source(`styles/${name}`), 'utf8');
    const coloured = sheet.replace(/var\(--(\w+)\)/g, paletteColour);
    const { code } = await transform(coloured, { loader: 'css', minify: true, target: STYLE_TARGETS });
    return code.trim();
};

export const compileLoader = async () => (await bundle('loader.js')).code;

/** The chat's script for one language, as `{name, code}`. The name holds a hash of the code. */
export const compileChatScript = ({ locale, strings: { tag, notes, chat, errors }, chatStyle }) =>
    bundle('main.js', {
        entryNames: `${locale}-[hash]`,
        define: {
            STRINGS: JSON.stringify({ tag, notes, chat, errors }),
            CHAT_STYLE: JSON.stringify(chatStyle),
        },
    });
