import { CARD_SIZE, cardSizeAt, drawCard } from './card.js';
import { printDocument } from './document.js';

export const STICKER_WIDTHS_MM = { small: 60, large: CARD_SIZE.widthMm };

/** An order's artwork as an HTML document: one page a sticker, at its true size. */
export const renderStickerArtwork = ({ size, quantity, ...code }) => {
    const widthMm = STICKER_WIDTHS_MM[size];
    const pages = Array(quantity).fill(drawCard(code, widthMm));
    return printDocument({ pages, ...cardSizeAt(widthMm), locale: code.locale });
};
