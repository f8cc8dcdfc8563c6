import { connectFamily } from '../journeys/steps/calendar';
import { save } from '../journeys/steps/common';
import { makeUpBackup } from '../support/madeUpYears';
import { phone } from '../support/phone';
import { user } from '../support/phoneUser';
import { disk } from '../support/sqlite';

// Their size is set by the family and the phone, and not by the years.
const BOUNDED = /^SCAN (settings|dayTypes|habits|people|calendars|json_each)\b/;

// An index that narrows only by one of these still visits most of its table.
const BROAD = /\((seriesId|done|state|origin|linked)=\?\)$/;

test('no query behind Today or the Calendar walks a table that grows', async () => {
  const family = await connectFamily(user);
  phone.addEvent(family, { title: 'Fair', allDay: true, start: '2027-03-10', end: '2027-03-10' });
  await user.launch('/settings/backup');
  await user.importBackup(JSON.stringify(makeUpBackup({ today: '2027-03-10', days: 20 })));
  await user.tap('Replace all data');
  await user.sees('Backup restored');

  await user.kill();
  disk.log = [];
  await user.launch();
  await user.tap(/^Unfinished earlier/);
  await user.tap(/^Tuesday/, 'radio');
  await user.tap('Calendar', 'tab');
  await user.tap(/^Fair/);
  await user.type('Title', 'Spring fair');
  await save(user);
  await user.tap('Next month');

  // Arming reminders reads every anniversary, but only after the screens are drawn.
  const queries = new Map(
    disk.log
      .filter(
        ({ sql }) =>
          /^(select|update|delete)/.test(sql) &&
          sql !== 'select * from "anniversaries" order by rowid'
      )
      .map(({ sql, params }) => [sql, params])
  );
  const plans = [...queries].flatMap(([sql, params]) =>
    disk
      .open()
      .prepare(`explain query plan ${sql}`)
      .all(...params)
      .map(({ detail }) => ({ sql, detail }))
  );
  for (const table of [
    'tasks',
    'events',
    'journalEntries',
    'habitChecks',
    'reviews',
    'freeWrites',
    'eventPeople'
  ]) {
    expect(plans.map(({ detail }) => detail)).toContainEqual(
      expect.stringMatching(`^SEARCH ${table} `)
    );
  }
  expect(
    plans.filter(
      ({ detail }) => (detail.startsWith('SCAN') && !BOUNDED.test(detail)) || BROAD.test(detail)
    )
  ).toEqual([]);
});
