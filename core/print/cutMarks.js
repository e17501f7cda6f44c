import { drawText } from './typesetting.js';

// Guides lie just outside the trim, so no ink falls in a code's quiet zone. Lengths are in millimetres.
const OUTSET = 0.4;
const MARK_GAP = 3;
const MARK_LENGTH = 7;
const LABEL_STYLE = { face: 'mono', size: 3, leading: 1 };

const hairline = (path, dashes = 'none') =>
    `<path d="${path}" fill="none" stroke="#000" stroke-width="0.15" stroke-dasharray="${dashes}"/>`;

/** A dashed outline to follow with scissors, around a piece whose corner is at the origin. */
export const drawCutLine = ({ widthMm, heightMm }) =>
    hairline(`M${-OUTSET} ${-OUTSET}H${widthMm + OUTSET}V${heightMm + OUTSET}H${-OUTSET}z`, '1 1.5');

/** Corner marks for a knife and ruler, and the lengths between them, which show a scaled print. */
export const drawCutMarks = ({ widthMm, heightMm }) => {
    const [left, right, top, bottom] = [-OUTSET, widthMm + OUTSET, -OUTSET, heightMm + OUTSET];
    const corner = (x, y) => {
        const [outX, outY] = [Math.sign(x), Math.sign(y)];
        return (
            `M${x + outX * MARK_GAP} ${y}h${outX * MARK_LENGTH}` +
            `M${x} ${y + outY * MARK_GAP}v${outY * MARK_LENGTH}`
        );
    };
    const label = (lengthMm, x) =>
        drawText({ ...LABEL_STYLE, lines: [`${lengthMm} mm`] }, x, -MARK_GAP - MARK_LENGTH / 2 - 2);
    return (
        hairline(corner(left, top) + corner(right, top) + corner(left, bottom) + corner(right, bottom)) +
        label(widthMm, widthMm / 2) +
        `<g transform="rotate(-90)">${label(heightMm, -heightMm / 2)}</g>`
    );
};
