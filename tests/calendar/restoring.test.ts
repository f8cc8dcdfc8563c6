import { exportText, importFile } from '../support/backups';
import {
  allDay,
  app,
  onPhone,
  pauseAt,
  recordCalls,
  setUpFamily,
  writesAmong
} from '../support/calendarApp';
import { phone, resetPhone, simulated } from '../support/phone';
import { disk } from '../support/sqlite';

test('18: on another phone no link is trusted until it matches, and nothing queued is replayed', async () => {
  const { family } = await setUpFamily();
  const mia = await app.addPerson('Mia');
  for (const [index, title] of ['Shared', 'Edited', 'Deleted', 'Unmatched', 'Moved'].entries())
    await app.add(title, `2027-06-1${index}`, family, { personIds: [mia] });
  phone.addEvent(family, allDay('Theirs', '2027-06-20'));
  await app.view('2027-06');
  await app.edit('Theirs', { personIds: [mia] });
  await app.edit('Edited', { title: 'Edited, queued' });
  await app.remove('Deleted');
  await app.add('Never sent', '2027-06-21', family);
  const backup = await exportText(app.db);
  expect(JSON.parse(backup).tables.events.map(({ title }) => title)).not.toContain('Theirs');
  const oldEvents = phone.events();

  // The old calendar id now names Work, and the old event ids name strangers in it.
  disk.wipe();
  resetPhone();
  phone.setPermission('granted');
  const [work, newFamily] = ['Work', 'Family'].map((title) => phone.addCalendar({ title }));
  expect(work).toBe(family);
  oldEvents.forEach(({ start }, index) =>
    phone.addEvent(newFamily, allDay(`Stranger ${index}`, start))
  );
  const changes = {
    Shared: { title: 'Shared, renamed' },
    Moved: { start: '2027-09-01', end: '2027-09-01' }
  };
  for (const event of oldEvents)
    if (event.title !== 'Unmatched')
      phone.addEvent(newFamily, { ...event, ...changes[event.title] });
  const before = structuredClone(simulated.state.events);

  await app.launch();
  await importFile(app.db, backup);
  const calls = await recordCalls(async () => {
    await app.view('2027-06');
    await app.sync.run();
  });
  expect([writesAmong(calls), simulated.state.events]).toEqual([[], before]);
  const shown = (await app.events()).filter(({ title }) => !title.startsWith('Stranger'));
  expect(
    shown.map(({ title, row, people }) => [title, row.sync.state === 'shared', people[0]?.name])
  ).toEqual([
    ['Shared, renamed', true, 'Mia'],
    ['Edited', true, 'Mia'],
    ['Deleted', true, 'Mia'],
    ['Unmatched', false, 'Mia'],
    ['Theirs', true, 'Mia'],
    ['Never sent', false, undefined],
    ['Moved', true, 'Mia']
  ]);

  await app.edit('Unmatched', { title: 'Still local' });
  await app.remove('Never sent');
  expect(writesAmong(await recordCalls(app.sync.run))).toEqual([]);
});

test('an edit made after a restore, before the event is linked again, is not lost', async () => {
  const { family } = await setUpFamily();
  await app.add('Trip', '2027-06-10', family);
  await app.sync.run();
  await importFile(app.db, await exportText(app.db));
  await app.edit('Trip', { title: 'Zoo' });
  await app.view('2027-06');
  expect([await app.titles(), onPhone()]).toEqual([['Zoo'], ['Zoo']]);
});

test('a sync that began before an import writes nothing after it', async () => {
  const { family } = await setUpFamily();
  const backup = await exportText(app.db);
  phone.addEvent(family, allDay('Theirs', '2027-06-20'));
  const resume = await pauseAt('listEvents', 'after', () => app.view('2027-06'));
  await importFile(app.db, backup);
  await resume();
  expect([disk.rows('select * from events'), app.news.failure]).toEqual([[], null]);
});
