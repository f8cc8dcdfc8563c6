import { gunzipSync } from 'node:zlib';

import { openDatabase } from '@/storage/database';
import { describeDays, findDays } from '@/storage/history/search';
import { saveEntry } from '@/storage/journal/entries';
import { saveFreeWrite } from '@/storage/journal/freeWrites';
import { setDayLabel } from '@/storage/planner/days';

import { NOW } from '../support/backups';
import { hasSharedData, readSharedData } from '../support/sharedData';

const OPEN = { text: '', label: '', from: '', to: '' };

let db;

const write = (date, answer, notes = null) =>
  saveEntry(
    db,
    { date, session: 'evening' },
    { answers: [{ promptId: 'p', promptText: 'What stood out?', answer }], notes },
    NOW
  );
const find = (filter) => findDays(db, { ...OPEN, ...filter });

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
  ['said “no”', '"no"', '“no”'],
  ['Große Straße', 'strasse', 'Straße'],
  ['two\u00a0\n words', 'two words', 'two words'],
  ['a 🎂 day', '🎂', '🎂'],
  ["'); drop table tasks; --", "'); drop", "'); drop"]
])('%j is found by %j, with the match marked', async (text, query, match) => {
  await write('2027-03-01', text);
  await write('2027-03-02', 'Something else entirely');
  const dates = await find({ text: query });
  expect(await describeDays(db, dates, { ...OPEN, text: query })).toMatchObject([
    { date: '2027-03-01', snippet: { match } }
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
  expect(await find({ text: 'lake' })).toHaveLength(4);
  expect(await find({ text: 'heron' })).toEqual(['2026-05-01']);
  expect(await find({ label: 'holi' })).toEqual(['2027-07-01', '2026-05-01']);
  expect(await find({ from: '2027-05-01', to: '2027-06-01' })).toEqual([
    '2027-06-01',
    '2027-05-01'
  ]);
  expect(await find({ text: 'lake', label: 'holiday', to: '2026-12-31' })).toEqual(['2026-05-01']);
  for (const text of ['stood out', 'door', 'lake heron']) expect(await find({ text })).toEqual([]);
  const [{ snippet }] = await describeDays(db, ['2027-06-01'], { ...OPEN, text: 'lake' });
  expect(snippet).toEqual({
    before: expect.stringMatching(/^…(far ){5,10}$/),
    match: 'lake',
    after: ''
  });
});

(hasSharedData ? test : test.skip)('a public diary gives its known counts', async () => {
  for (const line of gunzipSync(readSharedData('diary.jsonl.gz')).toString().trim().split('\n')) {
    const { date, text } = JSON.parse(line);
    await write(date, text);
  }
  const counts = [];
  for (const text of ['wedding', 'plague', 'parmazan', 'coffeehouse', '£', '%', "lord's day"])
    counts.push((await find({ text })).length);
  expect(counts).toEqual([22, 141, 1, 78, 669, 0, 325]);
});
