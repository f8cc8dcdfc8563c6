// All names and text are made up.
import { writeEntry } from './steps/journal';
import { addHabit, addQuickTask, seesTasksOn } from './steps/planner';

const ARRIVING = 'How are you arriving this morning?';
const INTENTION = 'What one thing would make today feel well spent?';
const WENT_WELL = 'What went well today?';

async function addForTomorrow(user, title) {
  await user.type('New task for tomorrow', title);
  await user.pressReturn('New task for tomorrow');
  await user.counts('checkbox', title, 1);
}

/** These need a phone's notifications. */
export const remindedLoop = {
  async 'from an evening notification, the day is written up and tomorrow planned on one page'(
    user
  ) {
    await writeEntry(user, '2027-03-10/morning', { [INTENTION]: 'Sending the invoice' });
    await user.tap('Remind me');
    for (const title of ['Invoice', 'Ferns', 'Gate']) await addQuickTask(user, title);
    await user.tap('Done');
    await user.counts('button', 'Morning check-in, written', 1);

    await user.setClock('2027-03-10T21:00');
    await user.phone('tapReminder', 'journal:2027-03-10:evening');
    await user.sees(`This morning · ${INTENTION}`);
    await user.type(WENT_WELL, 'The invoice went at eleven');
    await user.tap(/^Invoice/, 'checkbox');
    await user.sees('1 of 3 tasks');
    await user.seesChecked(/^Invoice/);
    await user.tap('Move to tomorrow: Ferns');
    await user.sees(/Moved.* (tomorrow|11 March)/i);
    await user.tap('Move to tomorrow: Gate');
    await user.counts('button', /^Move to tomorrow/, 0);
    await addForTomorrow(user, 'Library');
    await user.seesValue(WENT_WELL, 'The invoice went at eleven');
    await user.tap('Done');

    await user.counts('button', 'Evening reflection, written', 1);
    await user.counts('checkbox', /^(Ferns|Gate|Library)/, 0);
    await seesTasksOn(user, '2027-03-11', '(Ferns|Gate|Library)', 3);
  }
};

export const dailyLoop = {
  async 'the evening opens with the morning’s last answer, and unfolds to the rest of the day'(
    user
  ) {
    await user.launch('/journal/2027-03-10/evening');
    await user.sees('Nothing was planned');
    await user.seesNo('This morning');
    await user.tap('Done');
    await addHabit(user, 'Walk');
    await user.counts('checkbox', 'Walk', 1);
    await writeEntry(user, '2027-03-10/morning', {
      [ARRIVING]: 'Slowly',
      [INTENTION]: 'A clear desk'
    });
    await addQuickTask(user, 'Shred the letters');
    await user.tap('Shred the letters', 'checkbox');
    await user.tap('Done');

    await user.tap('Evening reflection');
    await user.sees('1 of 1 task · 0 of 1 habit');
    await user.seesNo('Slowly');
    await user.tap(/A clear desk/);
    await user.sees('Slowly');
    await user.seesChecked('Shred the letters');
    await user.tap('Walk', 'checkbox');
    await user.sees('1 of 1 task · 1 of 1 habit');
  },

  async 'Tomorrow stays until 04:00, and then the entry recalls its own day'(user) {
    await user.launch();
    for (const title of ['Ferns', 'Gate']) await addQuickTask(user, title);
    await user.counts('checkbox', 'Gate', 1);
    await user.setClock('2027-03-11T03:30');
    await user.launch();
    await user.tap('Reflect on last night');
    await user.tap('Move to tomorrow: Ferns');
    await addForTomorrow(user, 'Library');
    await seesTasksOn(user, '2027-03-11', '(Ferns|Library)', 2);

    await user.setClock('2027-03-11T04:00');
    await user.launch('/journal/2027-03-10/evening');
    await user.counts('heading', 'That day', 1);
    await user.counts('checkbox', 'Gate', 1);
    await user.counts('heading', 'Tomorrow', 0);
  },

  async 'missed days are offered in turn, until they are filled in or dismissed'(user) {
    await writeEntry(user, '2027-03-10/evening', { [WENT_WELL]: 'A start' });
    await user.setClock('2027-03-13T09:00');
    await user.launch();
    await user.tap(/^Catch up on Thursday.*2 days/);
    await user.type(WENT_WELL, 'As far as I recall');
    await user.tap('Done');
    await user.counts('button', 'Catch up on yesterday', 1);
    await user.tap('Dismiss catching up');
    await user.seesNo('Catch up');

    await user.setClock('2027-03-14T09:00');
    await user.launch();
    await user.counts('button', 'Catch up on yesterday', 1);
  }
};
