// All names and text are made up.
import { addAnniversary, addEvent, addHabit, addQuickTask, check, labelDay } from './steps';

export const historyAndBackup = {
  async 'acceptance 3: a backfilled entry appears in History, and opens read-only'(user) {
    await user.launch('/journal/2027-03-09/evening');
    await user.type('What went well today?', 'Walked back by the canal.');
    await user.tap('Back');
    await user.tap('History', 'tab');
    await user.sees('1 day');
    await user.tap(/^9 Mar 2027.*Walked back by the canal/);
    await user.sees('Backfilled');
    await user.counts('textbox', 'What went well today?', 0);
    await user.tap('Edit');
    await user.tap('Evening reflection, written');
    await user.seesValue('What went well today?', 'Walked back by the canal.');
    await user.launch('/history/2027-03-08');
    await user.sees('Nothing was written on this day');
  },

  async 'acceptance 11: a label is found by searching, and by the filters'(user) {
    await user.launch('/day/2027-02-01');
    await labelDay(user, 'Wedding plans');
    await user.tap('Back to today');
    await labelDay(user, 'Wedding day');
    await user.tap('History', 'tab');
    await user.type('Search', 'wedding');
    await user.sees('2 days');
    await user.tap('By dates', 'checkbox');
    await user.pick('From', '2027-03-01');
    await user.counts('button', /Wedding plans/, 0);
    await user.counts('button', /^10 Mar 2027.*Wedding day/, 1);
    await user.tap('By label', 'checkbox');
    await user.type('Label', 'plans');
    await user.sees('Nothing matches');
    await user.launch('/history?q=WEDDING%20day');
    await user.sees('1 day');
  },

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
    const first = await user.exportBackup();
    await user.sees('Last exported on 10 March');

    await user.reinstall();
    await user.launch('/history');
    await user.sees('0 days');
    await user.launch('/settings/backup');
    await user.importBackup(first.slice(0, -20));
    await user.sees('cut short');
    await user.importBackup(first);
    await user.sees('Backup of 10 March 2027');
    await user.tap('Replace all data');
    await user.sees('Backup restored');
    check(JSON.parse(await user.exportBackup()).tables, JSON.parse(first).tables);

    await user.launch();
    await user.seesChecked('Walk');
    await user.counts('button', /^Picnic/, 1);
    await user.tap('Evening reflection, written');
    await user.seesValue('What went well today?', 'The speeches.');
    await user.seesNo('Rather talk?');

    await user.launch('/settings/backup');
    await user.tap('Restore the safety copy');
    await user.sees('Safety copy restored');
    await user.tap('Back');
    await user.sees('Add your first habit');
  },

  async 'after 30 days without a backup, Today says so once and quietly'(user) {
    await user.launch();
    await user.sees('March review');
    await user.setClock('2027-04-08T09:00');
    await user.launch();
    await user.sees('Q2 review');
    await user.seesNo('No backup');
    await user.setClock('2027-04-09T09:00');
    await user.launch();
    await user.tap(/^No backup for 30 days/);
    await user.exportBackup();
    await user.tap('Back');
    await user.sees('Q2 review');
    await user.seesNo('No backup');
  }
};
