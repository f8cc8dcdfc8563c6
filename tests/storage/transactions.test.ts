import { beginWork, openDatabase } from '@/storage/database';
import { createHabit } from '@/storage/planner/habits';

import { disk } from '../support/sqlite';

test('overlapping transactions queue, and one that fails takes only its own work with it', async () => {
  const write = beginWork(await openDatabase('journal.db'));
  const outcomes = await Promise.allSettled([
    write((tx) => createHabit(tx, 'Kept', new Date())),
    write(async (tx) => {
      await createHabit(tx, 'Lost', new Date());
      throw new Error('Interrupted');
    }),
    write((tx) => createHabit(tx, 'Also kept', new Date()))
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(disk.rows('select name from habits')).toEqual([{ name: 'Kept' }, { name: 'Also kept' }]);
});
