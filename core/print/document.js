import { STRINGS } from '../locales/index.js';
import { FONT_CSS } from './typesetting.js';

// Browsers offer the title as the PDF's file name, so it says nothing about the owner.
const TITLE = 'QR code';

// Print engines round the page's size, and a drawing of its full height would spill onto a second page.
const BLANK_FOOT_MM = 1;

/**
 * An HTML document with one page for each string of SVG shapes, drawn in millimetres. SVG keeps the layout
 * apart from the device's text size, minimum font size and "print backgrounds" settings.
 */
export const printDocument = ({ pages, widthMm, heightMm, locale }) => {
    const viewBox = `0 0 ${widthMm} ${heightMm - BLANK_FOOT_MM}`;
    return (
        `<!doctype html><html lang="${STRINGS[locale].tag}"><head><meta charset="utf-8"><title>${TITLE}</title><style>` +
        `@page{size:${widthMm}mm ${heightMm}mm;margin:0}body{margin:0}` +
        `svg{display:block;width:${widthMm}mm;max-width:100%;margin:0 auto}svg+svg{break-before:page}` +
        `${FONT_CSS}</style></head><body>` +
        pages.map((shapes) => `<svg viewBox="${viewBox}">${shapes}</svg>`).join('') +
        '</body></html>'
    );
};
