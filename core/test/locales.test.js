import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fill } from '../locales/fill.js';
import { pickLocale, STRINGS } from '../locales/index.js';
import { noteIdsFor } from '../notes.js';
import { PURPOSES } from '../purposes.js';

const flatten = (strings, prefix = '') =>
    Object.entries(strings).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}/`),
    );

const gapsByKey = (strings) =>
    Object.fromEntries(flatten(strings).map(([key, text]) => [key, text.match(/\{\w+\}/g)?.sort()]));

const NOTE_SETS = ['sender', 'owner'].flatMap((side) => PURPOSES.map((purpose) => noteIdsFor(side, purpose)));
const english = new Map(flatten(STRINGS.en));

for (const [locale, strings] of Object.entries(STRINGS)) {
    test(`${locale} has a valid tag, and tells apart the notes that are offered together`, () => {
        assert.deepEqual(Intl.getCanonicalLocales(strings.tag), [strings.tag]);
        for (const ids of NOTE_SETS) {
            const texts = ids.map((id) => strings.notes[id]);
            assert.deepEqual([...new Set(texts)], texts);
        }
    });

    if (locale === 'en') continue;

    test(`${locale} has the keys and gaps of English, each translated`, () => {
        assert.deepEqual(gapsByKey(strings), gapsByKey(STRINGS.en));
        const untranslated = flatten(strings).filter(([key, text]) => !text || text === english.get(key));
        assert.deepEqual(untranslated, []);
    });
}

test('every note and purpose has its words, and no words are left over', () => {
    const noteIds = [...new Set(NOTE_SETS.flat())];
    assert.deepEqual(Object.keys(STRINGS.en.notes).sort(), noteIds.sort());
    assert.deepEqual(Object.keys(STRINGS.en.purposes), PURPOSES);
});

test('the first known language wins, whatever its region, and English is the fallback', () => {
    const wishes = [['fr-FR', 'ko-KR', 'en'], ['zh_CN'], ['ES-419'], ['de'], []];
    assert.deepEqual(wishes.map(pickLocale), ['ko', 'zh', 'es', 'en', 'en']);
});

test('a value that looks like a gap or a replacement pattern stays as typed', () => {
    assert.equal(fill('{excerpt} of {max}', { excerpt: '{max} $&', max: 100 }), '{max} $& of 100');
});
