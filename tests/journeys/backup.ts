// All names and text are made up.
import { PROMPT, replaceAll, saveBackup, writeEvening } from './steps/backup';
import { addEvent } from './steps/calendar';
import { check } from './steps/common';
import { addHabit, addQuickTask, labelDay } from './steps/planner';
import { addAnniversary } from './steps/reminders';

const OFFER = 'Back up your journal';

async function seesOfferOn(user, date, isOffered) {
  await user.setClock(`${date}T09:00`);
  await user.launch();
  await user.counts('button', /^Evening reflection/, 1);
  await user.seesValue('New task', '');
  await user.counts('button', OFFER, isOffered ? 1 : 0);
}

export const backup = {
  async 'acceptance 12: export, delete the data, import, and all is as it was'(user) {
    await user.launch();
    await addHabit(user, 'Walk');
    await user.tap('Walk', 'checkbox');
    await addQuickTask(user, 'Send the invoice');
    await labelDay(user, 'Wedding day');
    await user.tap('Calendar', 'tab');
    await addEvent(user, 'Picnic');
    await user.launch('/anniversaries');
    await addAnniversary(user, { name: 'Mum', month: 'Jun', day: 10, leadDays: 3 });
    await user.launch('/journal/2027-03-10/evening');
    await user.tap('Dismiss tip');
    await user.type('What went well today?', 'The speeches.');
    await user.sees('Saved');
    await user.launch('/settings/backup');
    await user.sees('Never exported');
    const first = await saveBackup(user);
    await user.sees('Last exported on 10 March');

    await user.reinstall();
    await user.launch('/history');
    await user.sees('0 days');
    await user.launch('/settings/backup');
    await user.importBackup(first.slice(0, -20));
    await user.sees('cut short');
    await user.importBackup(first);
    await user.sees('Backup of 10 March 2027');
    await replaceAll(user);
    await user.counts('button', /^Restore/, 0);
    check(JSON.parse(await user.exportBackup()).tables, JSON.parse(first).tables);

    await user.launch();
    await user.seesChecked('Walk');
    await user.counts('button', /^Picnic/, 1);
    await user.tap('Evening reflection, written');
    await user.seesValue('What went well today?', 'The speeches.');
    await user.seesNo('Rather talk?');
  },

  async 'an entry outlives two imports, and comes back through the preview'(user) {
    await writeEvening(user, '2027-03-09', 'An older day.');
    await user.launch('/settings/backup');
    const old = await user.exportBackup();
    await writeEvening(user, '2027-03-10', 'Leo swam a length.');

    await user.launch('/settings/backup');
    await user.importBackup(old);
    await user.sees('newer than this backup, or missing from it: 1 journal entry.');
    await replaceAll(user);
    await user.importBackup(old);
    await user.sees('Backup of 10 March 2027');
    await user.seesNo('newer than');
    await replaceAll(user);

    await user.counts('button', /^Restore/, 2);
    await user.tap(/^Restore.*2 entries/);
    await user.sees('Safety copy of 10 March 2027');
    await replaceAll(user);
    await user.counts('button', /^Restore/, 3);
    await user.launch('/journal/2027-03-10/evening');
    await user.seesValue(PROMPT, 'Leo swam a length.');
  },

  async 'a share counts as a backup only when the user says that the file was saved'(user) {
    await user.launch('/settings/backup');
    await user.exportBackup();
    await user.launch('/settings/backup');
    await user.sees('Never exported');
    await user.exportBackup();
    await user.tap('No');
    await user.seesNo('Did you save the file?');
    await user.sees('Never exported');
  },

  async 'Today offers a backup after a week of writing, and then every 30 days'(user) {
    await writeEvening(user, '2027-03-10', 'The first day.');
    await seesOfferOn(user, '2027-03-16', false);
    await seesOfferOn(user, '2027-03-17', true);
    await user.tap(OFFER);
    await saveBackup(user);
    await seesOfferOn(user, '2027-04-15', false);
    await seesOfferOn(user, '2027-04-16', true);
    await user.tap('Offer a backup again in 30 days');
    await user.counts('button', OFFER, 0);
    await seesOfferOn(user, '2027-05-16', true);
  },

  async 'a backup made under a wrong clock does not silence the offer'(user) {
    await writeEvening(user, '2027-03-10', 'The first day.');
    await user.setClock('2037-03-10T09:00');
    await user.launch('/settings/backup');
    await saveBackup(user);
    await seesOfferOn(user, '2027-04-10', true);
    await user.tap(OFFER);
    await user.sees('while the phone’s date was wrong');
  }
};
