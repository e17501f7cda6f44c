import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findContactDetail } from '../textFilter.js';

// Model-labelled. Every number and address is made up.
const HARMLESS = {
    times: [
        'There in 3 min, by 18:45 at the latest',
        'Gone 10:30-11:45',
        'Open 08.00 - 18.30',
        'Here 0830-0930',
        'between 9:15 and 10:40',
        'I need 10-15 minutes, bay 1204',
        '14시 30분까지 갈게요',
    ],
    dates: [
        'Here since 2027-02-11 07:40',
        'Left on 11/02/2027 at 07:40',
        'Desde el 11.02.2027 07:40',
        '2027.02.11 07:40부터',
        '2027. 2. 11. 주차',
        'since 11/02/27 07:40',
        '2027年2月11日 7点40分',
    ],
    plates: [
        'White van 123가 4567',
        'Plate XY63 ZZT',
        '京A12345',
        'My plate is 7ABC123',
        'plate 12-345-67',
        'B-MW 1234',
        'Matrícula 1234 BCD',
    ],
    places: [
        'Floor B3, bay 2041',
        'Bays 204, 205, 206 and 207',
        'bays 204 205 206',
        'Spots 1203-1205',
        'spots 12, 48, 7 and 133',
        'Bays 110, 115, 320',
        'B2 1203 1204',
        'Row 12, bay 1140, 100 m from the lift',
        '305동 1402호 앞',
        'Level -2, 114/115/116',
    ],
    prices: [
        'The fine is 1,200,000 won',
        'It costs ₩1200000',
        '1.250.000 pesos',
        'Towing is $1,250.00',
        '120000-150000원',
        '1 200 000 €',
        '€12345.50',
    ],
    'missing spaces': [
        'Sorry.Call you soon',
        'ok.im coming',
        'Thanks.My car is next to yours',
        'Done.It is moved',
        'wait.here',
        'coming.now',
        'Perdón.ya voy',
        'Near St.James, i.e. gate 2',
        'hmm...in a minute',
        'By 5 p.m.Thanks',
        'at 5.pm',
    ],
    prose: [
        'No one is there, two cars and one van',
        'See you @ the gate 🙂',
        '<i>now</i> & "soon"; --',
        '이 차 좀 빼 주세요',
        '请等一下，三五分钟',
    ],
};

const REFUSED = {
    'call 010-5550-9876 now': '010-5550-9876',
    2025550188: '2025550188',
    '+44 (0) 7700 900456': '+44 (0) 7700 900456',
    '(202) 555-0188': '(202) 555-0188',
    'try 555-0188': '555-0188',
    '202.555.0188': '202.555.0188',
    '202, 555, 0188': '202, 555, 0188',
    '010, 5550, 9876': '010, 5550, 9876',
    '06.39.98.56.78': '06.39.98.56.78',
    '06/39/98/56/78': '06/39/98/56/78',
    '612 345 678': '612 345 678',
    '138 0013 8000': '138 0013 8000',
    '5550 9876': '5550 9876',
    '2 0 2 5 5 5 0 1 8 8': '2 0 2 5 5 5 0 1 8 8',
    '2, 0, 2, 5, 5, 5, 0, 1, 8, 8': '2, 0, 2, 5, 5, 5, 0, 1, 8, 8',
    '010 - 5550 - 9876': '010 - 5550 - 9876',
    '010–5550–9876': '010-5550-9876',
    '010\n5550\n9876': '010\n5550\n9876',
    'O1O-555O-9876': 'O1O-555O-9876',
    '０１０５５５０９８７６': '01055509876',
    '۰۹۱۲۵۵۵۰۱۸۸': '09125550188',
    '५५५०१८८': '5550188',
    '5️⃣5️⃣5️⃣0️⃣1️⃣8️⃣8️⃣': '5550188',
    '555\u200d01\u206088': '5550188',
    연락처01055509876입니다: '01055509876',
    '공일공 오오오공 구팔칠육': '공일공 오오오공 구팔칠육',
    一三八零零一三八零零零: '一三八零零一三八零零零',
    'five five five 01 eight eight': 'five five five 01 eight eight',
    'seis uno dos tres cuatro cinco seis siete ocho': 'seis uno dos tres cuatro cinco seis siete ocho',
    'at 10:30 ring 555-0188': '555-0188',
    '$5 2025550188': '2025550188',
    'http://example.org/a?b=c': 'http://example.org/a?b=c',
    'see WWW.EXAMPLE.PARK': 'WWW.EXAMPLE.PARK',
    'Pay at Example.Com': 'Example.Com',
    'go to example.it': 'example.it',
    'example.de': 'example.de',
    'example.co.kr로 오세요': 'example.co.kr',
    '请访问example.cn付款': 'example.cn',
    'wa.me/abc': 'wa.me/abc',
    'pay-here.today': 'pay-here.today',
    'example.es': 'example.es',
    'example.cloud has it': 'example.cloud',
    'ｅｘａｍｐｌｅ．ｏｒｇ': 'example.org',
    'exam\u200bple.org': 'example.org',
    'example dot com': 'example dot com',
    'example[.]net': 'example[.]net',
    'example。com': 'example。com',
    'driver@example.org': 'driver@example.org',
    '192.0.2.9/pay': '192.0.2.9/pay',
    'sms:5550188': 'sms:5550188',
    'someapp://chat': 'someapp://chat',
};

for (const [kind, texts] of Object.entries(HARMLESS)) {
    test(`lets through ${kind}`, () => {
        assert.deepEqual(texts.filter(findContactDetail), []);
    });
}

test('quotes the number or link that it refuses', () => {
    const found = Object.keys(REFUSED).map((text) => [text, findContactDetail(text)]);
    assert.deepEqual(Object.fromEntries(found), REFUSED);
});

test('finds a mobile number however it is grouped and whatever surrounds it', () => {
    const digits = (length) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));
    const context = fc.constantFrom('', 'call', 'Level B2.', '전화', 'before 10:30 please');
    const gap = fc.constantFrom('', ' ', '-', '.', ' - ');
    fc.assert(
        fc.property(context, gap, digits(4), digits(4), context, (before, between, first, second, after) => {
            assert.ok(findContactDetail(`${before} ${['010', first, second].join(between)} ${after}`));
        }),
        { seed: 11, numRuns: 1000 },
    );
});
