import { find } from 'linkifyjs';

const SCHEME = /\b(?:[a-z][a-z\d+]*:\/\/|www\.|(?:mailto|skype|whatsapp):)\S+|\b(?:tel|sms):\s?\+?\d[\d-]*/i;
const DISGUISED_DOT =
    /[a-z\d-]+(?:\s*[[(](?:\.|dot)[\])]\s*|\s+(?:dot|punto)\s+|\s+\.\s*|\s*。\s*)(?:com|net|org)\b/i;
const BARE_WORDS = /^\p{L}[\p{L}\d]*(?:\.\p{L}+)+$|^\d+\.\p{L}+$/u;
const INVITATION = /\b(?:at|on|to|via|see|visit|open|try|en|em|visita|visite)[\s:]+$/i;

const words = (list) => new Set(list.split(' '));

// Endings that mean a site however they are written.
const SITE_ENDINGS = words(
    'com net org edu gov info biz io co app dev xyz top site online shop store link click ly gg kr cn uk ru',
);
// Endings that are also words that people type after a full stop with no space.
const WORD_ENDINGS = words(
    'now here today you call car cars bike auto taxi drive open next new free fast help how wow lol best day ' +
        'love work run one like meet read talk cool box dog pet red blue black green fire safe security baby ' +
        'mom dad kids house school office hospital casa moto audi bmw ford honda hyundai kia nissan toyota',
);
// These are countries too, so they pass only where the sentence goes on.
const SHORT_WORD_ENDINGS = words(
    'am as at be by do id im in is it me my no so to us es la se si su tu va al mr ms st',
);

/** "Sorry.Call me" and "ok.im coming" are sentences, though .call and .im are real domains. */
const isMissingSpace = ({ value, start, end }, text) => {
    if (!BARE_WORDS.test(value)) return false;
    const ending = value.slice(value.lastIndexOf('.') + 1);
    const lower = ending.toLowerCase();
    if (SITE_ENDINGS.has(lower)) return false;
    if (/^\p{Lu}\p{Ll}+$/u.test(ending) || /^\d+\.[ap]m$/i.test(value)) return true;
    if (INVITATION.test(text.slice(0, start))) return false;
    return (
        WORD_ENDINGS.has(lower) ||
        (SHORT_WORD_ENDINGS.has(lower) && /^[\s,'’]+[\p{L}\d]/u.test(text.slice(end)))
    );
};

export const findLink = (text) => {
    const marked = text.match(SCHEME) ?? text.match(DISGUISED_DOT);
    if (marked) return marked[0];
    if (!/\S\.\S/.test(text)) return undefined;
    // Korean and Chinese are written up against a link, which would hide its ending.
    const spaced = text.replace(/[\p{sc=Hangul}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu, ' ');
    return (
        find(spaced).find((link) => !isMissingSpace(link, spaced))?.value ??
        text.match(/\b\d{1,3}(?:\.\d{1,3}){3}[:/]\S+/)?.[0]
    );
};
