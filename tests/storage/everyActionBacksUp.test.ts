import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { createMMKV } from 'react-native-mmkv';

import { isRefusal } from '@/lib/errors';
import { calendarTables } from '@/lib/records/calendar';
import { tableList } from '@/lib/records/tables';
import { catchUp } from '@/services/upkeep';
import { openDatabase } from '@/storage/database';
import { getTasksIn } from '@/storage/planner/tasks';

import { dumpDatabase, exportText, fixture, importFile, NOW } from '../support/backups';
import { allDay, app, setUpFamily } from '../support/calendarApp';
import { createActions, DATES } from '../support/everyAction';
import { createRandom } from '../support/madeUpYears';
import { phone, resetPhone } from '../support/phone';
import { sampling } from '../support/property';
import { disk } from '../support/sqlite';

const LISTED = [
  'prompts',
  'freeWrites',
  'habits',
  'reviews',
  'goals',
  'anniversaries',
  'people',
  'calendars'
];

/** Starts with the data of a released format, or with none. */
async function install(format) {
  disk.wipe();
  createMMKV().clearAll();
  resetPhone();
  const { family } = await setUpFamily();
  if (format) await importFile(app.db, readFileSync(fixture(`backup-v${format}.json`)));
  await app.choose(family);
  phone.addEvent(family, allDay('Made by family', '2027-03-12'));
  await app.view('2027-03');
  for (const now of [new Date('2027-01-01T09:00Z'), NOW]) await catchUp(app.db, now);
}

/** What the user can see, and so can act on. */
async function look(db) {
  const shown = { events: await app.events({ from: '2027-03-01', to: '2027-03-31' }), tasks: [] };
  for (const name of LISTED) shown[name] = await db.selectFrom(name).selectAll().execute();
  for (const date of DATES) shown.tasks.push(...(await getTasksIn(db, { from: date, to: date })));
  return shown;
}

/** The app may refuse an action, but must not fail in any other way. */
function attempt(work) {
  return app.write(work).catch((error) => {
    if (!isRefusal(error)) throw error;
  });
}

test('whatever the app’s actions store, export writes and import brings back identically', async () => {
  const [offered, succeeded] = [new Set(), new Set()];

  async function act(random) {
    const shown = await look(app.db);
    const result = await attempt(async (db) => {
      const actions = Object.entries(createActions(db, random, shown));
      for (const [name] of actions) offered.add(name);
      const possible = actions.filter(([, action]) => action);
      const untried = possible.filter(([name]) => !succeeded.has(name));
      const choices = untried.length && random(2) ? untried : possible;
      const [name, action] = choices[random(choices.length)];
      const answer = await action();
      succeeded.add(name);
      return answer;
    });
    return typeof result === 'function' ? result : result?.undo;
  }

  await fc.assert(
    fc.asyncProperty(fc.noShrink(fc.noBias(fc.nat())), async (seed) => {
      const random = createRandom(seed);
      await install(random(3));
      for (let step = 0, undo; step < 100; step++) {
        undo = (await act(random)) ?? undo;
        if (undo && !random(4)) undo = void (await attempt(undo));
        if (random(10)) continue;
        phone.setWrites(random(3) ? 'ok' : 'fail');
        await app.view('2027-03');
      }
      const [text, stored] = [await exportText(app.db), dumpDatabase()];

      disk.wipe();
      const db = await openDatabase('journal.db');
      await importFile(db, text);
      expect(JSON.parse(await exportText(db))).toEqual(JSON.parse(text));
      const restored = dumpDatabase();
      for (const [name] of tableList) {
        // The calendar's tables also hold what belongs to one phone.
        if (!(name in calendarTables)) expect(restored[name]).toEqual(stored[name]);
      }
    }),
    sampling(5)
  );
  expect(succeeded).toEqual(offered);
}, 600_000);
