import { backup } from '../journeys/backup';
import { makeUpBackup } from '../support/madeUpYears';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

test.each(Object.entries(backup))('%s', (_name, journey) => journey(user));

test('an editor that was open before an import is closed, and History is paged', async () => {
  await user.launch('/journal/2027-03-10/evening');
  await user.type('What went well today?', 'Written just before');
  await user.followLink('/settings/backup');
  await user.importBackup(JSON.stringify(makeUpBackup({ today: '2027-03-10', days: 29 })));
  await user.tap('Replace all data');
  await user.sees('Backup restored');
  await user.wait(6000);
  expect(disk.rows("select id from journalEntries where folded like '%just before%'")).toEqual([]);
  expect(disk.rows("select part from safetyCopy where json like '%just before%'")).toHaveLength(1);

  await user.tap('Back');
  await user.tap('History', 'tab');
  await user.sees('30 days');
  await user.counts('button', /^\d+ \w+ 2027 /, 20);
  await user.tap('Show older');
  await user.counts('button', /^\d+ \w+ 2027 /, 30);
});

test('a database from a newer version is left alone', async () => {
  disk
    .open()
    .exec(
      "create table later (words); insert into later values ('mine'); pragma user_version = 99"
    );
  await user.launch();
  await user.sees('newer version');
  expect(disk.rows('select name from sqlite_schema')).toEqual([{ name: 'later' }]);
});
