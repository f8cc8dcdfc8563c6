import * as fc from 'fast-check';

import { generateAnswerFields } from '@/rules/journal/entryText';
import { getMissedDays } from '@/rules/journal/missedDays';
import { openDatabase } from '@/storage/database';
import { getEntry, getEntryOutlines, saveEntry } from '@/storage/journal/entries';
import { createPrompt, deletePrompt, getPrompts } from '@/storage/journal/prompts';

import { sampling } from '../support/property';

const SLOT = { date: '2027-03-10', session: 'evening' };

let db;

const field = (promptId, answer) => ({ promptId, promptText: `${promptId}?`, answer });
const prompt = (id) => ({ id, text: `${id}?` });

beforeEach(async () => {
  db = await openDatabase('journal.db');
});

test('a session holds at most ten prompts, also after an Undo', async () => {
  const undo = await deletePrompt(db, (await getPrompts(db, 'morning'))[0]);
  for (let count = 2; count < 10; count++) await createPrompt(db, 'morning', `Prompt ${count}`);
  await expect(createPrompt(db, 'morning', 'One more')).rejects.toThrow('up to 10 prompts');
  await expect(undo(db)).rejects.toThrow('up to 10 prompts');
  expect(await getPrompts(db, 'morning')).toHaveLength(10);
});

test('an entry becomes backfilled by a late save, and goes when it is cleared', async () => {
  await saveEntry(db, SLOT, { answers: [], notes: 'On the day' }, new Date('2027-03-10T23:59'));
  expect((await getEntry(db, SLOT)).backfilled).toBe(false);
  await saveEntry(db, SLOT, { answers: [], notes: 'Later' }, new Date('2027-03-11T00:01'));
  expect(await getEntry(db, SLOT)).toMatchObject({
    backfilled: true,
    createdAt: '2027-03-10T22:59:00.000Z'
  });
  await saveEntry(db, SLOT, { answers: [], notes: ' \n' }, new Date());
  expect(await getEntry(db, SLOT)).toBeNull();
});

test.each([
  [[' \n', `\n${'é'.repeat(500)}`, 'Third'], null, 'é'.repeat(80)],
  [['', ''], 'Only a note', 'Only a note']
])(
  'a week’s read gives only the first words that were written (%#)',
  async (texts, notes, firstWords) => {
    const answers = texts.map((text, index) => field(`p${index}`, text));
    await saveEntry(db, SLOT, { answers, notes }, new Date());
    expect(await getEntryOutlines(db, { from: SLOT.date, to: SLOT.date })).toMatchObject([
      { firstWords }
    ]);
  }
);

test('an old entry offers its unanswered prompts below, in today’s order', () => {
  const saved = [field('a', ''), field('b', 'Yes'), field('c', ''), field('gone', '')];
  const fields = generateAnswerFields(saved, ['new', 'c', 'b', 'a'].map(prompt));
  expect(fields.map(({ promptId }) => promptId)).toEqual(['a', 'b', 'new', 'c']);
});

test('whatever happens to the prompts, answers stay as saved and no wording is offered twice', () => {
  const [id, text] = [fc.constantFrom(...'abcde'), fc.constantFrom(...'VWXYZ')];
  const answers = fc.uniqueArray(
    fc.record({ promptId: id, promptText: text, answer: fc.constantFrom('', ' ', 'Yes') }),
    { selector: ({ promptId }) => promptId }
  );
  const prompts = fc.uniqueArray(fc.record({ id, text }), { selector: (each) => each.id });
  const written = (fields) => fields.filter(({ answer }) => answer.trim());
  fc.assert(
    fc.property(answers, prompts, (saved, current) => {
      const fields = generateAnswerFields(saved, current);
      expect(written(fields)).toEqual(written(saved));
      expect(new Set(fields.map(({ promptId }) => promptId)).size).toBe(fields.length);
      for (const { promptText } of fields.filter(({ answer }) => !answer))
        expect(fields.filter((other) => other.promptText === promptText)).toHaveLength(1);
      for (const each of current)
        expect(
          fields.some(
            ({ promptId, promptText }) => promptId === each.id || promptText === each.text
          )
        ).toBe(true);
    }),
    sampling(300)
  );
});

test.each([
  ['nothing was ever written', { firstEntryDate: null }, []],
  ['the first entry is recent', { firstEntryDate: '2027-03-07' }, [9]],
  ['the gap is longer than a week', {}, [3, 4, 5, 6, 9]],
  ['some were dismissed', { dismissedUpTo: '2027-03-05' }, [6, 9]],
  ['the dismissal was made under a wrong clock', { dismissedUpTo: '2037-03-05' }, [3, 4, 5, 6, 9]]
])('missed days, when %s', (_case, changes, days) => {
  const soFar = {
    firstEntryDate: '2026-01-01',
    writtenDates: ['2027-03-07', '2027-03-08'],
    dismissedUpTo: null,
    ...changes
  };
  expect(getMissedDays('2027-03-10', soFar)).toEqual(days.map((day) => `2027-03-0${day}`));
});
