// Controls, lone surrogates, and the invisible marks that pasting brings along or that reorder text.
// The joiners U+200C and U+200D stay: emoji and several scripts need them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DIGIT = /\p{Nd}/u;

/** Text as it is stored: composed, trimmed, with pasted invisible marks dropped. */
export const tidyText = (text) =>
    text.replace(INVISIBLE, '').replace(/\r\n?/g, '\n').replaceAll('\t', ' ').normalize('NFC').trim();

export const tidyLine = (text) => tidyText(text).replace(/ *\n\s*/g, ' ');

export const isPrintable = (text) => !UNPRINTABLE.test(text.replaceAll('\n', ''));

/** Unicode lays each script's digits out as a run from 0 to 9, some runs back to back. */
const digitValue = (digit) => {
    const code = digit.codePointAt(0);
    let start = code;
    while (DIGIT.test(String.fromCodePoint(start - 1))) start -= 1;
    return (code - start) % 10;
};

/** Folds full-width forms, any script's digits and every kind of dash to ASCII, and drops invisible marks. */
export const foldToAscii = (text) =>
    text
        .normalize('NFKC')
        .replace(/[\p{Cf}\ufe0f\u20e3]/gu, '')
        .replace(/[\p{Pd}\u2212]/gu, '-')
        .replace(/(?![0-9])\p{Nd}/gu, digitValue);

/** The digits of a typed or pasted number, without its spaces and dashes. */
export const compactDigits = (text) => foldToAscii(text).replace(/[\s-]/g, '');
