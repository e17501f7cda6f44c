// The package's main entry also pulls in renderers that need Node or a canvas.
import qrEncoder from 'qrcode/lib/core/qrcode.js';
import { iconSvg } from '../icons.js';

const QUIET_MODULES = 4;
const MAX_ICON_SHARE = 0.215;
const ICON_PADDING_MODULES = 0.5;

// From version 7 the icon would cover an alignment pattern.
const LAST_VERSION_WITH_FREE_CENTRE = 6;

/** Level Q, unless only level M keeps the centre free. */
const encode = (url) => {
    const candidates = ['Q', 'M'].map((level) => ({
        level,
        symbol: qrEncoder.create(url, { errorCorrectionLevel: level }),
    }));
    return candidates.find(({ symbol }) => symbol.version <= LAST_VERSION_WITH_FREE_CENTRE) ?? candidates[0];
};

/** A symbol's side is odd, so only an odd icon is both centred and aligned to modules. */
const iconModulesFor = (modules) => 2 * Math.floor((modules * MAX_ICON_SHARE - 1) / 2) + 1;

/** The icon on its white ground, in modules. A group, since renderers disagree on nested svg elements. */
const logoShapes = (iconKey, iconModules) => {
    const [, width, shapes] = iconSvg(iconKey, '#000').match(/viewBox="0 0 (\d+) \d+">(.*)<\/svg>/s);
    const scale = (iconModules - 2 * ICON_PADDING_MODULES) / width;
    return (
        `<rect width="${iconModules}" height="${iconModules}" fill="#fff"/>` +
        `<g transform="translate(${ICON_PADDING_MODULES} ${ICON_PADDING_MODULES}) scale(${scale})">${shapes}</g>`
    );
};

/** One path for all dark modules: separate shapes would print with hairline seams between them. */
const darkModulesPath = ({ size, data }) =>
    Array.from({ length: size }, (_, y) => {
        const row = data.subarray(y * size, (y + 1) * size).join('');
        return [...row.matchAll(/1+/g)].map(({ 0: run, index: x }) => `M${x} ${y}h${run.length}v1H${x}z`);
    })
        .flat()
        .join('');

/** What a renderer needs to draw the same code as the printout. logoSvg covers iconModules squared. */
export const describeQr = (url, iconKey) => {
    const { level, symbol } = encode(url);
    const modules = symbol.modules.size;
    const iconModules = iconModulesFor(modules);
    const logoSvg =
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${iconModules} ${iconModules}">` +
        `${logoShapes(iconKey, iconModules)}</svg>`;
    return { level, modules, quietModules: QUIET_MODULES, iconModules, logoSvg };
};

/** SVG shapes for the code and its icon, in a square of the given side that includes the quiet zone. */
export const drawQr = (url, iconKey, side) => {
    const { modules } = encode(url).symbol;
    const iconModules = iconModulesFor(modules.size);
    const iconOffset = (modules.size - iconModules) / 2;
    const moduleSize = side / (modules.size + 2 * QUIET_MODULES);
    return (
        `<g transform="scale(${moduleSize}) translate(${QUIET_MODULES} ${QUIET_MODULES})">` +
        `<path d="${darkModulesPath(modules)}"/>` +
        `<g transform="translate(${iconOffset} ${iconOffset})">${logoShapes(iconKey, iconModules)}</g></g>`
    );
};
