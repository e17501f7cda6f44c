import { toGrey } from '../support/decoders.js';
import { htmlToPdf, mapPdfPages, MM_PER_INCH, pdfToPngs, POINTS_PER_INCH } from '../support/printing.js';

/** A code whose URL has 37 characters, the length that the size targets are set for. */
export const CODE = {
    url: 'https://scanme.example/c/7hKp2WxRb9Tn',
    purpose: 'car',
    iconKey: 'car',
    locale: 'en',
    trial: false,
};

export const printFirstPage = async (browser, html, dpi) =>
    (await pdfToPngs(await htmlToPdf(browser, html), dpi))[0];

export const pageSizesMm = (pdf) =>
    mapPdfPages(pdf, ({ view }) => view.slice(2).map((points) => (points * MM_PER_INCH) / POINTS_PER_INCH));

const longestRun = (flags) =>
    [...flags.map(Number).join('').matchAll(/1+/g)]
        .map(({ 0: run, index }) => ({ start: index, end: index + run.length }))
        .sort((a, b) => b.end - b.start - (a.end - a.start))[0];

/** A ruler for a page's picture. Every length and box is in millimetres. */
export const rulerFor = async (png, dpi) => {
    const { pixels, width, height } = await toGrey(png);
    const toPixels = (mm) => Math.round((mm * dpi) / MM_PER_INCH);
    const toMm = (count) => (count * MM_PER_INCH) / dpi;

    /** The columns of the first and last ink in each of the box's rows, or null for a blank row. */
    const inkByRow = (box) => {
        const [left, top, right, bottom] = [box.left, box.top, box.right, box.bottom].map(toPixels);
        return Array.from({ length: Math.min(bottom, height) - top }, (_, index) => {
            const start = (top + index) * width;
            const row = pixels.subarray(start + left, start + Math.min(right, width));
            const first = row.findIndex((grey) => grey < 128);
            const last = row.findLastIndex((grey) => grey < 128);
            return first < 0 ? null : { row: top + index, first: left + first, last: left + last };
        });
    };

    const boundsOf = (rows) => ({
        left: toMm(Math.min(...rows.map(({ first }) => first))),
        top: toMm(rows[0].row),
        right: toMm(Math.max(...rows.map(({ last }) => last)) + 1),
        bottom: toMm(rows.at(-1).row + 1),
    });

    return {
        isDark: (x, y) => pixels[toPixels(y) * width + toPixels(x)] < 128,
        isBlank: (box) => inkByRow(box).every((row) => row === null),
        inkBounds: (box) => boundsOf(inkByRow(box).filter(Boolean)),
        /** The code is the tallest thing on a card with ink in every row. */
        codeBounds: (box) => {
            const rows = inkByRow(box);
            const { start, end } = longestRun(rows.map(Boolean));
            return boundsOf(rows.slice(start, end));
        },
    };
};

export const grow = ({ left, top, right, bottom }, by) => ({
    left: left - by,
    top: top - by,
    right: right + by,
    bottom: bottom + by,
});

/** The four strips between a box and a larger one around it. */
export const stripsBetween = (inner, outer) => [
    { ...outer, bottom: inner.top },
    { ...outer, top: inner.bottom },
    { ...outer, right: inner.left },
    { ...outer, left: inner.right },
];
