import { useKeepAwake } from 'expo-keep-awake';

import { remindedLoop } from '../journeys/dailyLoop';
import { journal } from '../journeys/journal';
import { save } from '../journeys/steps/common';
import { openPrompts, writeEntry } from '../journeys/steps/journal';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

test.each(Object.entries({ ...journal, ...remindedLoop }))('%s', (_name, journey) => journey(user));

test('a free write that is killed with no warning keeps its time to within five seconds', async () => {
  await user.launch('/free-write');
  await user.type(/./, 'Then I sat and thought');
  expect(useKeepAwake).toHaveBeenCalled();
  await user.wait(300_000);
  await user.launch('/free-write');
  await user.sees(/^15:0[0-5]$/);
  await user.counts('button', 'Finish', 1);
  await user.tap('Resume');
  await user.seesValue(/./, 'Then I sat and thought');
});

test('a free write that is left blank stores nothing', async () => {
  await user.launch('/free-write');
  await user.wait(30_000);
  await user.tap('Back');
  expect(disk.rows('select * from freeWrites')).toEqual([]);
});

test('blank text is not stored, and is not called saved', async () => {
  await user.launch('/free-write');
  await user.type(/./, '  ');
  await user.tap('Pause');
  await user.sees('Paused');
  await user.seesNo('Saved');
  await user.launch('/journal/2027-03-10/evening');
  await user.type('What went well today?', ' \n');
  await user.wait(1100);
  await user.seesNo('Saved');
  expect(disk.rows('select id from freeWrites union select id from journalEntries')).toEqual([]);
});

function setPrompts(count) {
  disk.open().exec("update prompts set active = 0 where session <> 'free'");
  const insert = disk.open().prepare('insert into prompts values (?, ?, ?, ?, 1, 0)');
  for (const session of ['morning', 'evening'])
    for (let order = 1; order <= count; order++)
      insert.run(`own-${session}-${order}`, session, `My ${session} ${order}?`, order);
}

test.each([1, 10])(
  'the evening quotes the morning with %i prompts of the user’s own',
  async (count) => {
    await user.launch();
    setPrompts(count);
    await writeEntry(user, '2027-03-10/morning', {
      'My morning 1?': 'First',
      [`My morning ${count}?`]: 'Last'
    });
    await user.seesValue('New task', '');
    await writeEntry(user, '2027-03-10/evening', { [`My evening ${count}?`]: 'Closed' });
    await user.sees(`This morning · My morning ${count}?`);
    await user.sees(/^Last$/);
    await user.seesNo(/^First$/);
    await user.seesValue('New task for tomorrow', '');
  }
);

test('the limit of ten prompts is announced before typing, and a repeat is refused', async () => {
  await user.launch();
  setPrompts(10);
  await openPrompts(user, 'Evening');
  await user.sees('up to 10 prompts. Delete one');
  await user.seesDisabled('Add prompt: evening');
  await user.tap('My evening 2?');
  await user.tap('Delete');
  await user.seesNo('up to 10 prompts');
  await user.tap('Add prompt: evening');
  await user.type('Prompt', 'my evening 3?');
  await user.tap('Save');
  await user.sees('You already have this prompt');
  await user.type('Prompt', 'Who helped?');
  await save(user);
  await user.seesDisabled('Add prompt: evening');
});

test('the morning recalls the Systems of active goals only', async () => {
  await user.launch();
  await user.counts('button', /^March review/, 1);
  for (const status of ['active', 'dropped'])
    disk.open().exec(
      `insert into goals (id, reviewId, title, plan, system, status)
       select '${status}', id, 'Coast path', 'Book huts', 'The ${status} system', '${status}' from reviews`
    );
  await user.launch('/journal/2027-03-10/morning');
  await user.sees('The active system');
  await user.seesNo('The dropped system');
});
