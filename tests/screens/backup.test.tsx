import { fireEvent } from '@testing-library/react-native';

import { backup } from '../journeys/backup';
import { PROMPT, restoreFile, writeEvening } from '../journeys/steps/backup';
import { addEvent, connectFamily } from '../journeys/steps/calendar';
import { addQuickTask } from '../journeys/steps/planner';
import { files } from '../support/files';
import { makeUpBackup } from '../support/madeUpYears';
import { phone } from '../support/phone';
import { user } from '../support/phoneUser';
import { disk, failWrites } from '../support/sqlite';

const sample = JSON.stringify(makeUpBackup({ today: '2027-03-10', days: 3 }));

test.each(Object.entries(backup))('%s', (_name, journey) => journey(user));

test('an editor that was open before an import is closed, and its text is in the safety copy', async () => {
  await user.launch('/journal/2027-03-10/evening');
  await user.type(PROMPT, 'Written just before');
  await user.followLink('/settings/backup');
  await restoreFile(user, sample);
  await user.wait(6000);
  expect(disk.rows("select id from journalEntries where answers like '%just before%'")).toEqual([]);
  expect(disk.rows("select 1 from safetyCopyParts where json like '%just before%'")).toHaveLength(
    1
  );

  await user.tap(/^Remove the copy/);
  await user.tap('Remove');
  await user.seesNo('Safety copies');
  await user.tap('Back');
  await user.counts('tab', 'History', 1);
});

test.each(['during', 'after'])(
  'an Undo from before an import writes nothing %s it',
  async (when) => {
    await user.launch();
    await addQuickTask(user, 'Post the letter');
    await user.tap('Edit Post the letter');
    await user.tap('Delete');
    await user.followLink('/settings/backup');
    const withoutIt = await user.exportBackup();
    await user.importBackup(withoutIt);

    const { promise: paused, resolve: resume } = Promise.withResolvers();
    disk.gate = () => paused;
    await user.tap('Replace all data');
    const undo = await user.find('button', 'Undo');
    if (when === 'during') await fireEvent.press(undo);
    resume();
    await user.sees('Backup restored');
    await user.counts('button', 'Undo', 0);
    expect(JSON.parse(await user.exportBackup()).tables).toEqual(JSON.parse(withoutIt).tables);
  }
);

test('a backup is exported while the database can’t be written', async () => {
  await writeEvening(user, '2027-03-10', 'Safe all the same.');
  await user.tap('Dismiss tip');
  await user.launch('/settings/backup');
  failWrites();
  expect(await user.exportBackup()).toContain('Safe all the same.');
  await user.tap('Yes, it’s saved');
  await user.sees('couldn’t note the date of your backup. The phone’s storage is full.');
});

test('a row that fails its check is named, and the journal is exported all the same', async () => {
  await writeEvening(user, '2027-03-10', 'Safe all the same.');
  disk.open().exec("insert into dayLabels values ('3000-01-01', 'Far', 'far')");
  await user.launch('/settings/backup');
  await user.tap('Export backup');
  await user.sees('an import would refuse it. In “dayLabels”, row 1, field “date”');
  expect(files.shared.text).toContain('Safe all the same.');
});

test('export and import name the calendar changes that are waiting', async () => {
  await connectFamily(user);
  phone.setWrites('fail');
  await user.launch('/calendar/2027-03');
  await addEvent(user, 'Picnic');
  await user.followLink('/settings/backup');
  const text = await user.exportBackup();
  await user.sees(/1 calendar change is still waiting.*from this backup/);
  await user.importBackup(text);
  await user.sees(/1 calendar change is still waiting.*if you replace/);
});

test('an import that brings reminders asks for notifications, and arms them', async () => {
  await user.launch('/settings/backup');
  await restoreFile(user, sample);
  await user.eventually(() =>
    expect(phone.reminders().map(({ id }) => id)).toContainEqual(
      expect.stringMatching(/^anniversary/)
    )
  );
});

test('an import says so when notifications stay off', async () => {
  phone.setNotificationPermission('denied');
  await user.launch('/settings/backup');
  await restoreFile(user, sample);
  await user.sees('Notifications are off');
});
