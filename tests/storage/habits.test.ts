import { openDatabase } from '@/storage/database';
import {
  archiveHabit,
  createHabit,
  getActiveHabits,
  renameHabit,
  reorderHabits,
  unarchiveHabit
} from '@/storage/planner/habits';

import { disk } from '../support/sqlite';

let db;
let ids;

const getNames = async () => (await getActiveHabits(db)).map(({ name }) => name).join('');

beforeEach(async () => {
  db = await openDatabase('journal.db');
  ids = {};
  for (const name of 'abcde') ids[name] = await createHabit(db, name, new Date());
});

test('the schema itself refuses a sixth active habit', async () => {
  await archiveHabit(db, ids.b);
  ids.f = await createHabit(db, 'f', new Date());
  await reorderHabits(
    db,
    [...'cadef'].map((name) => ids[name])
  );
  expect(await getNames()).toBe('cadef');
  expect(() => disk.open().exec('update habits set archived = 0')).toThrow('five active habits');
  expect(() => disk.open().exec("insert into habits values ('g', 'g', 0, 0, '')")).toThrow(
    'five active habits'
  );
});

test('un-archiving puts a habit back in its place, once', async () => {
  await archiveHabit(db, ids.b);
  await unarchiveHabit(db, ids.b);
  await unarchiveHabit(db, ids.b);
  expect(await getNames()).toBe('abcde');
});

test('no way of adding or renaming gives two active habits one name', async () => {
  const refusal = 'already have a habit called';
  await archiveHabit(db, ids.b);
  await expect(createHabit(db, ' A ', new Date())).rejects.toThrow(refusal);
  await expect(renameHabit(db, ids.c, 'a')).rejects.toThrow(refusal);
  await renameHabit(db, ids.a, 'A');
  await renameHabit(db, ids.c, 'b');
  await expect(unarchiveHabit(db, ids.b)).rejects.toThrow(refusal);
  expect(await getNames()).toBe('Abde');
});
