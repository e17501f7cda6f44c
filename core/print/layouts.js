import { CARD_SIZE, cardSizeAt, drawCard } from './card.js';
import { drawCutLine, drawCutMarks } from './cutMarks.js';
import { printDocument } from './document.js';
import { STICKER_WIDTHS_MM } from './stickers.js';

const A4 = { widthMm: 210, heightMm: 297 };
const LETTER = { widthMm: 215.9, heightMm: 279.4 };
const WITHIN_A4_AND_LETTER = { widthMm: A4.widthMm, heightMm: LETTER.heightMm };

const SHEET_ROWS_AND_COLUMNS = [-1, 0, 1];
const SHEET_GAP_MM = 3;

/** Centres a piece on the paper, or a number of whole pieces and gaps away from the centre. */
const place = (shapes, piece, paper, column = 0, row = 0) => {
    const x = (paper.widthMm - piece.widthMm) / 2 + column * (piece.widthMm + SHEET_GAP_MM);
    const y = (paper.heightMm - piece.heightMm) / 2 + row * (piece.heightMm + SHEET_GAP_MM);
    return `<g transform="translate(${x} ${y})">${shapes}</g>`;
};

const drawCardToCutOut = (code, paper) =>
    place(drawCard(code) + drawCutLine(CARD_SIZE) + drawCutMarks(CARD_SIZE), CARD_SIZE, paper);

const drawStickerSheet = (code, paper) => {
    const size = cardSizeAt(STICKER_WIDTHS_MM.small);
    const sticker = drawCard(code, size.widthMm) + drawCutLine(size);
    return SHEET_ROWS_AND_COLUMNS.flatMap((row) =>
        SHEET_ROWS_AND_COLUMNS.map((column) => place(sticker, size, paper, column, row)),
    ).join('');
};

const LAYOUTS = {
    a6: {
        name: 'A6 card',
        description: 'Windshield size, on A6 paper',
        paper: CARD_SIZE,
        draw: (code) => drawCard(code),
    },
    a4: {
        name: 'Card on A4',
        description: 'The A6 card at true size, with cut marks',
        paper: A4,
        draw: drawCardToCutOut,
    },
    letter: {
        name: 'Card on US Letter',
        description: 'The A6 card at true size, with cut marks',
        paper: LETTER,
        draw: drawCardToCutOut,
    },
    stickers: {
        name: 'Sticker sheet',
        description: 'Nine small stickers, on A4 or US Letter',
        paper: WITHIN_A4_AND_LETTER,
        draw: drawStickerSheet,
    },
};

export const PRINT_LAYOUTS = Object.entries(LAYOUTS).map(([id, { name, description, paper }]) => ({
    id,
    name,
    description,
    ...paper,
}));

/** A one-page HTML document with no script and no outside resource. */
export const renderPrintLayout = ({ layout, ...code }) => {
    const { draw, paper } = LAYOUTS[layout];
    return printDocument({ pages: [draw(code, paper)], ...paper, locale: code.locale });
};
