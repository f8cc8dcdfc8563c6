// All names and text are made up.
import { addEvent } from './steps/calendar';
import { check } from './steps/common';
import { addHabit, addQuickTask, labelDay } from './steps/planner';
import { addAnniversary } from './steps/reminders';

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
