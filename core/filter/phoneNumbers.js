const MIN_DIGITS = 7;

const DIGIT_WORDS = [
    'zero|oh|cero',
    'one|uno|um',
    'two|dos|dois',
    'three|tres|três',
    'four|cuatro|quatro',
    'five|cinco',
    'six|seis',
    'seven|siete|sete',
    'eight|ocho|oito',
    'nine|nueve|nove',
].join('|');
const DIGIT_SIGNS = '공영일이삼사오육륙칠팔구零〇一幺二两三四五六七八九';
const DIGIT = `\\d|(?<![a-z])(?:${DIGIT_WORDS})(?![a-z])|[${DIGIT_SIGNS}]`;
const EACH_DIGIT = new RegExp(DIGIT, 'giu');
const RUN = new RegExp(`[+(]{0,2}(?:${DIGIT})(?:[\\s.,/()_*~|·•ㅡ、-]{0,4}(?:${DIGIT}))+`, 'giu');

/** A pattern that counts only when it is not one piece of a longer chain of digits. */
const whole = (pattern) => new RegExp(`(?<![\\d+]|\\d[.,/-])(?:${pattern})(?!\\d|[.,/-]\\d)`, 'giu');

const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
const HOUR = '(?:[01]?\\d|2[0-4])';
const YEAR = '20[2-4]\\d';
const CLOCK = `${HOUR}[:.h][0-5]\\d(?::[0-5]\\d)?`;
const MILITARY = '(?:[01]\\d|2[0-3])(?:00|15|30|45)';
const AMOUNT = '[1-9]\\d{0,2}(?:[., ]\\d{3}){1,2}(?:[.,]\\d\\d)?|[1-9]\\d{0,6}(?:[.,]\\d\\d)?';
const CURRENCY = '\\p{Sc}|won|krw|usd|eur|euros?|dollars?|pounds?|pesos?|yuan|rmb|yen|rp|rs\\.?|원|元|块|円';
const UNIT =
    'min|mins|minutes?|minutos?|sec|seconds|hours?|hrs?|m|cm|km|metres?|meters?|metros?|ft|feet|am|pm';

/** Numbers with a plain meaning in a car park. */
const INNOCENT = [
    whole(`${YEAR}[-./] ?${MONTH}[-./] ?${DAY}`),
    whole(`${DAY}[-./]${DAY}[-./]${YEAR}`),
    whole(`${DAY}/${DAY}(?:/\\d\\d)?|${DAY}[-.]${DAY}[-.]\\d\\d(?=,? ${CLOCK})`),
    whole(`${CLOCK}(?: ?[-~/] ?${CLOCK})?|${MILITARY} ?[-~] ?${MILITARY}`),
    whole(`(?<=(?:\\p{Sc}|\\b(?:${CURRENCY})) ?)(?:${AMOUNT})(?: ?[-~] ?(?:${AMOUNT}))?`),
    whole(`(?:(?:${AMOUNT}) ?[-~] ?)?(?:${AMOUNT})(?= ?(?:${CURRENCY})(?![a-z]))`),
    whole('[1-9]\\d{0,2}(?:,\\d{3})+(?:\\.\\d\\d)?|[1-9]\\d{0,2}(?:[. ]\\d{3})?[. ]000'),
    whole(`\\d{1,3}(?:[-.,]\\d{1,2})?(?= ?(?:${UNIT})\\b| ?(?:분|시|층|分|点|层))`),
    whole(
        '(?<=(?:plate|reg|registration|matrícula|placa|번호판|차량 ?번호|车牌号?)(?: number| no\\.?| is| es|[:은는是 ])*)\\d(?:[ .-]?\\d){3,7}(?! \\d)',
    ),
    // The figure of a level or zone, as in B2.
    whole('(?<=\\b[a-z])\\d{1,2}(?=,? )'),
];

const countDigits = (text) => text.match(EACH_DIGIT)?.length ?? 0;

/** "204 205 206" and "1203-1205". */
const risesInSmallSteps = (numbers) => {
    const [first, ...rest] = numbers.split(/\D+/).map(Number);
    const steps = rest.map((number, index) => number - (index ? rest[index - 1] : first));
    return first < 10_000 && steps.every((step) => step > 0 && step <= 20);
};

/** Neighbouring bays, or short numbers set apart by commas as in a sentence. */
const isListOfPlaces = (run) => {
    if (!/^[1-9][\d\s.,/~、-]+$/.test(run)) return false;
    const items = run.split(/[,.] |、/);
    const looksDialled = /^\d{3}\D+\d{3,4}\D+\d{4}$/.test(run) || items.every((item) => item.length === 1);
    if (looksDialled) return risesInSmallSteps(run);
    return items.every((item) => countDigits(item) < MIN_DIGITS || risesInSmallSteps(item));
};

/** Finds a run of seven or more digits, in figures or in words, that has no other meaning. */
export const findPhoneNumber = (text) => {
    if (countDigits(text) < MIN_DIGITS) return undefined;
    // People type the letter O for a zero.
    const zeroed = text.replace(/(?<![a-z])o(?=\d)|(?<=\d)o(?![a-z])/gi, '0');
    const masked = INNOCENT.reduce(
        (rest, pattern) => rest.replace(pattern, (found) => '#'.repeat(found.length)),
        zeroed,
    );
    const run = [...masked.matchAll(RUN)].find(
        ([found]) => countDigits(found) >= MIN_DIGITS && !isListOfPlaces(found),
    );
    return run && text.slice(run.index, run.index + run[0].length);
};
