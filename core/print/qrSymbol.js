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

/** The icon in a square of modules. A group, since renderers disagree on nested svg elements. */
const drawIcon = (iconKey, iconModules) => {
    const [, width, shapes] = iconSvg(iconKey, '#000').match(/viewBox="0 0 (\d+) \d+">(.*)<\/svg>/s);
    const inset = ICON_PADDING_MODULES;
    return `<g transform="translate(${inset} ${inset}) scale(${(iconModules - 2 * inset) / width})">${shapes}</g>`;
};

/** One path with a hole for the icon: separate shapes, or a white patch on top, print with hairline seams. */
const darkModulesPath = (modules, iconOffset) => {
    const indexes = [...Array(modules.size).keys()];
    const isCentral = (index) => index >= iconOffset && index < modules.size - iconOffset;
    return indexes
        .flatMap((y) => {
            const row = indexes.map((x) => (isCentral(x) && isCentral(y) ? 0 : modules.get(y, x))).join('');
            return [...row.matchAll(/1+/g)].map(({ 0: run, index: x }) => `M${x} ${y}h${run.length}v1H${x}z`);
        })
        .join('');
};

/** What a renderer needs to draw the same code as the printout. logoSvg covers iconModules squared. */
export const describeQr = (url, iconKey) => {
    const { level, symbol } = encode(url);
    const modules = symbol.modules.size;
    const iconModules = iconModulesFor(modules);
    const logoSvg =
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${iconModules} ${iconModules}">` +
        `<rect width="${iconModules}" height="${iconModules}" fill="#fff"/>` +
        `${drawIcon(iconKey, iconModules)}</svg>`;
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
        `<path d="${darkModulesPath(modules, iconOffset)}"/>` +
        `<g transform="translate(${iconOffset} ${iconOffset})">${drawIcon(iconKey, iconModules)}</g></g>`
    );
};
