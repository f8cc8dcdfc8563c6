import { gunzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import { findMatches, markText } from '@/rules/history/marks';
import { parseQuery } from '@/rules/history/query';
import { openDatabase } from '@/storage/database';
import { findDays } from '@/storage/history/search';
import { describeDays } from '@/storage/history/writings';
import { saveEntry } from '@/storage/journal/entries';
import { saveFreeWrite } from '@/storage/journal/freeWrites';
import { setDayLabel } from '@/storage/planner/days';

import { NOW } from '../support/backups';
import { sampling } from '../support/property';
import { hasSharedData, readSharedData } from '../support/sharedData';

let db;

const write = (date, answer, notes = null) =>
  saveEntry(
    db,
    { date, session: 'evening' },
    { answers: [{ promptId: 'p', promptText: 'What stood out?', answer }], notes },
    NOW
  );
const find = (filter) => findDays(db, filter);
const snippetsOf = async (date, q) => (await describeDays(db, [date], { q }))[0].snippets;
const marksIn = (snippets) => snippets.flatMap(({ pieces }) => pieces.filter((_, at) => at % 2));

beforeEach(async () => {
  db = await openDatabase('journal.db');
});

test.each([
  ['Бабушка', 'бабушка', 'Бабушка'],
  ['el médico', 'medico', 'médico'],
  ['el me\u0301dico', 'MÉDICO', 'me\u0301dico'],
  ['前言你好世界', '你好', '你好'],
  ['up 5% today', '%', '%'],
  ['snake_case', '_', '_'],
  ["so it's done", 'it’s', "it's"],
  ['said “no”', '"no"', 'no'],
  ['Große Straße', 'strasse', 'Straße'],
  ['two\u00a0\n words', '“two words”', 'two words'],
  ['a 🎂 day', '🎂', '🎂'],
  ["'); drop table tasks; --", "'); drop", "');|drop"],
  ['Took the ferry with grandad', 'grandad ferry', 'ferry|grandad'],
  ['we bought the cake and rehearsed the vows', 'cake vows', 'cake|vows'],
  ['two cupcakes', 'cake', 'cake'],
  ['cupcakes, then cake.', '"cake"', 'cake'],
  ['the wedding cake', '"wedding ca', 'wedding|ca'],
  ['前言你好世界', '"你好"', '你好'],
  ['is a[1]*b? no', '"a[1]*b?"', 'a[1]*b?']
])('%j is found by %j, with the match marked', async (text, query, match) => {
  await write('2027-03-01', text);
  await write('2027-03-02', 'Something else entirely');
  expect(await find({ q: query })).toEqual(['2027-03-01']);
  expect(marksIn(await snippetsOf('2027-03-01', query))).toEqual(match.split('|'));
});

test.each([
  ['two cupcakes', '"cake"'],
  ['прабабушка', '"бабушка"'],
  ['the cake and the vows', '"cake vows"'],
  ['the cake', 'cake vows']
])('%j is not found by %j', async (text, q) => {
  await write('2027-03-01', text);
  expect(await find({ q })).toEqual([]);
});

test('words and phrases find the days that a plain list of words says they should', async () => {
  const word = fc.constantFrom('cake', 'cakes', 'vow', 'a', 'дом', 'дома');
  const words = (maxLength) => fc.array(word, { minLength: 1, maxLength });
  const days = fc.array(fc.tuple(words(4), words(4)), { minLength: 4, maxLength: 4 });
  const terms = fc.array(fc.oneof(word, words(2)), { minLength: 1, maxLength: 3 });
  const holds = (text, term) =>
    Array.isArray(term)
      ? text.some((_, start) => term.every((each, at) => text[start + at] === each))
      : text.some((each) => each.includes(term));
  await fc.assert(
    fc.asyncProperty(days, terms, async (written, wanted) => {
      const expected = [];
      for (const [index, texts] of written.entries()) {
        const date = `2027-03-0${index + 1}`;
        await write(date, texts[0].join(' '), texts[1].join(' '));
        if (wanted.every((term) => texts.some((text) => holds(text, term)))) expected.unshift(date);
      }
      const q = wanted
        .map((term) => (Array.isArray(term) ? `"${term.join(' ')}"` : term))
        .join(' ');
      expect(await find({ q })).toEqual(expected);
      for (const date of expected) expect(marksIn(await snippetsOf(date, q))).not.toEqual([]);
    }),
    sampling(100)
  );
});

test('marking changes no text, and marks the word wherever folding has shifted it', () => {
  const odd = fc.constantFrom(...'ßﬁ…İé\u0301\u00a0\u200b\n 😀한¨a');
  const filler = fc.string({ unit: fc.oneof(odd, fc.string({ unit: 'grapheme', maxLength: 1 })) });
  fc.assert(
    fc.property(filler, filler, (before, after) => {
      const text = `${before} Smørbrød ${after}`;
      const pieces = markText(text, findMatches(text, parseQuery('smorbrod')));
      expect(pieces).toEqual([`${before} `, 'Smørbrød', ` ${after}`]);
    }),
    sampling(300)
  );
});

test('a row shows each word, however far apart they are', async () => {
  await write('2027-03-01', `cake ${'and so on '.repeat(50)}vows`, 'rings');
  expect(marksIn(await snippetsOf('2027-03-01', 'rings vows cake'))).toEqual([
    'cake',
    'vows',
    'rings'
  ]);
});

test('dates, label and text filter alone and together, and prompts are not searched', async () => {
  await write('2026-05-01', 'By the lake', 'heron');
  await write('2027-05-01', 'Lake again');
  await saveFreeWrite(db, {
    id: 'f',
    date: '2027-06-01',
    promptText: 'A door',
    body: `${'far '.repeat(500)}lake`,
    startedAt: NOW.toISOString(),
    durationSec: 5,
    completed: false,
    draft: false
  });
  await setDayLabel(db, '2026-05-01', 'Holiday');
  await setDayLabel(db, '2027-07-01', 'Holiday at the lake');

  expect(await find({})).toEqual(['2027-07-01', '2027-06-01', '2027-05-01', '2026-05-01']);
  expect(await find({ q: 'lake' })).toHaveLength(4);
  expect(await find({ q: 'heron' })).toEqual(['2026-05-01']);
  expect(await find({ label: 'holi' })).toEqual(['2027-07-01', '2026-05-01']);
  expect(await find({ from: '2027-05-01', to: '2027-06-01' })).toEqual([
    '2027-06-01',
    '2027-05-01'
  ]);
  expect(await find({ q: 'lake', label: 'holiday', to: '2026-12-31' })).toEqual(['2026-05-01']);
  expect(await find({ label: '' })).toEqual(['2027-07-01', '2026-05-01']);
  expect(await find({ q: 'heron holiday lake' })).toEqual(['2026-05-01']);
  for (const q of ['stood out', 'door', '"lake heron"']) expect(await find({ q })).toEqual([]);
  expect(await snippetsOf('2027-06-01', 'lake')).toEqual([
    { source: 'freeWrite', pieces: [expect.stringMatching(/^…(far ){5,10}$/), 'lake', ''] }
  ]);
});

(hasSharedData ? test : test.skip)('a public diary gives its known counts', async () => {
  for (const line of gunzipSync(readSharedData('diary.jsonl.gz')).toString().trim().split('\n')) {
    const { date, text } = JSON.parse(line);
    await write(date, text);
  }
  const counts = [];
  for (const text of ['wedding', 'plague', 'parmazan', 'coffeehouse', '£', '%', `"lord's day"`])
    counts.push((await find({ q: text })).length);
  expect(counts).toEqual([22, 141, 1, 78, 669, 0, 325]);
});
