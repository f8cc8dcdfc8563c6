// All names and text are made up.
import { discard, save } from './steps/common';
import { addHabit, addQuickTask, addRepeatingTask, seesTasksOn } from './steps/planner';

export const planner = {
  async 'acceptance 1: a fresh install is empty and invites a habit'(user) {
    await user.launch();
    await user.sees('Add your first habit');
    await user.counts('checkbox', /./, 0);
    await user.counts('button', /written/, 0);
    await user.counts('button', 'Morning check-in', 1);
  },

  async 'acceptance 2: a sixth habit is blocked until one is archived'(user) {
    await user.launch('/settings/habits');
    for (const name of ['Walk', 'Read', 'Stretch', 'Spanish', 'Bed']) await addHabit(user, name);
    await user.sees('5 of 5');
    await user.launch('/settings/habits');
    await addHabit(user, 'Sixth');
    await user.sees('archive one first');
    await user.seesValue('Name', 'Sixth');
    await discard(user);

    await user.tap(/^Read/);
    await user.tap('Archive');
    await addHabit(user, 'Sixth');
    await user.sees('5 of 5');
    await user.tap('Un-archive Read');
    await user.sees('archive one first');
    await user.launch();
    await user.counts('checkbox', /./, 5);
    await user.counts('checkbox', 'Read', 0);
  },

  async 'acceptance 4: every 6 weeks from 1 March falls on 12 April'(user) {
    await user.launch('/day/2027-03-01');
    await user.tap('Add task');
    await user.type('Title', 'Descale the kettle');
    await user.tap('Weeks', 'radio');
    await user.type('Every', '6');
    await user.sees(/Every 6 weeks on Monday\.\s+Next: Mon,? 12 Apr · Mon,? 24 May · Mon,? 5 Jul/);
    await save(user);
    await seesTasksOn(user, '2027-04-12', 'Descale', 1);
    await seesTasksOn(user, '2027-04-13', 'Descale', 0);
  },

  async 'acceptance 5: a work task on a home Saturday is flagged and moves'(user) {
    await user.launch('/settings/day-types');
    await user.tap('Off', 'radio', 'Saturday');
    await user.tap('Home', 'radio', 'Saturday');
    await user.tap('Off', 'radio', 'Monday');
    await user.tap('Hybrid', 'radio', 'Tuesday');
    await user.launch('/day/2027-03-13');
    await user.tap('Add task');
    await user.type('Title', 'Send the invoice');
    await user.tap('Work', 'radio');
    await save(user);
    await user.launch('/day/2027-03-13');
    await user.sees(/⚠.*Work task on a home day/);
    await user.tap('Move');
    await user.sees(/Moved to Tuesday,? 16 March/);
    await user.tap('Undo');
    await user.tap('Move');
    await user.counts('checkbox', /^Send/, 0);
    await seesTasksOn(user, '2027-03-16', 'Send', 1);
    await user.seesNo('Work task on');
  },

  async 'a day’s ticks, tasks, label, type and words are there after a restart'(user) {
    await user.launch();
    await addHabit(user, 'Walk');
    await user.tap('Walk', 'checkbox');
    await addQuickTask(user, 'Buy stamps');
    await addQuickTask(user, 'Post the letter');
    await user.tap('Buy stamps', 'checkbox');
    await user.tap('Add day label');
    await user.type('Day label', 'First frost');
    await save(user);
    await user.tap('Day type: Work day');
    await user.tap('Off', 'radio');
    await user.tap('Morning check-in');
    await user.tap('Dismiss tip');
    await user.type('How are you arriving this morning?', 'Rested.');
    await user.tap('Add notes');
    await user.type('Notes', '<b>"100%"</b>; drop table');
    await user.tap('Back');
    await user.counts('button', 'Morning check-in, written', 1);

    await user.launch();
    await user.seesChecked('Walk');
    await user.seesChecked('Buy stamps');
    await user.seesChecked('Post the letter', false);
    await user.counts('radio', /10 March, today, 1 entry/, 1);
    await user.sees('First frost');
    await user.tap('Day type: Day off');
    await user.tap('Use the usual type');
    await user.counts('button', 'Day type: Work day', 1);
    await user.tap('Morning check-in, written');
    await user.seesValue('Notes', '<b>"100%"</b>; drop table');
    await user.seesNo('Rather talk?');
    await user.seesNo('Backfilled');
  },

  async 'an occurrence is edited or deleted alone, or with those after it'(user) {
    await user.launch();
    await addRepeatingTask(user, 'Water', 'Days', 1);
    await user.launch('/day/2027-03-12');
    await user.tap('Edit Water');
    await user.type('Title', 'Feed');
    await user.tap('Save');
    await user.tap('This and future occurrences');
    await user.tap('Edit Feed');
    await user.tap('Delete');
    await user.tap('This occurrence');
    await user.counts('checkbox', /^Feed/, 0);
    await user.tap('Undo');
    await user.counts('checkbox', /^Feed/, 1);
    await user.tap(/^Sunday,? 14 March/, 'radio');
    await user.sees('In 4 days');
    await user.tap('Edit Feed');
    await user.tap('Delete');
    await user.tap('This and future occurrences');
    await user.sees('Task deleted');
    await seesTasksOn(user, '2027-03-11', 'Water', 1);
    await seesTasksOn(user, '2027-03-13', 'Feed', 1);
    await seesTasksOn(user, '2027-03-15', 'Feed', 0);
  },

  async 'unfinished tasks keep their date until they are moved to today'(user) {
    await user.launch('/day/2027-03-08');
    for (const title of ['Call', 'Book', 'Mend', 'Pay']) await addQuickTask(user, title);
    await user.counts('checkbox', /./, 4);
    await user.tap('Back to today');
    await user.tap(/^Unfinished earlier · 4/);
    await user.tap(/^Call/, 'checkbox');
    await user.sees('Unfinished earlier · 3');
    await user.tap('Move to today: Book');
    await user.sees('Unfinished earlier · 2');
    await user.tap('Move all to today');
    await user.seesNo('Unfinished earlier');
    await seesTasksOn(user, '2027-03-10', '', 3);
    await seesTasksOn(user, '2027-03-08', '', 1);
  },

  async 'impossible tasks and addresses are refused with a reason'(user) {
    await user.launch();
    await user.tap('Add task');
    for (const [title, message] of [
      ['   ', 'Enter a title.'],
      ['x'.repeat(121), 'Keep the title to 120 characters']
    ]) {
      await user.type('Title', title);
      await user.tap('Save');
      await user.sees(message);
    }
    await user.type('Title', 'Stretch');
    await user.tap('Days', 'radio');
    for (const every of ['0', '53', '1.5', '']) {
      await user.type('Every', every);
      await user.tap('Save');
      await user.sees('whole number from 1 to 52');
    }
    await user.type('Every', '2');
    await user.tap('Stop repeating', 'switch');
    await user.pick('Ends', '2027-03-09');
    await user.tap('Save');
    await user.sees('The end can’t be before the start.');
    await user.tap('Close');
    await user.tap('Keep editing');
    await user.seesValue('Title', 'Stretch');
    await seesTasksOn(user, '2027-03-10', '', 0);

    for (const [path, message] of [
      ['/day/2027-02-30', 'is not a valid date'],
      ['/journal/soon/morning', 'is not a valid date'],
      ['/journal/2027-03-10/noon', 'either “morning” or “evening”'],
      ['/nowhere', 'doesn’t lead anywhere']
    ]) {
      await user.launch(path);
      await user.sees(message);
      await user.tap('Go to today');
      await user.sees('10 March · Today');
    }
  },

  async 'today advances overnight, and offers last night’s reflection before four'(user) {
    await user.launch();
    await user.background();
    await user.setClock('2027-03-11T03:30');
    await user.foreground();
    await user.sees('11 March · Today');
    await user.tap('Reflect on last night');
    await user.sees(/Wednesday,? 10 March/);
    await user.type('What went well today?', 'Stayed up talking.');
    await user.tap('Back');
    await user.sees('11 March · Today');
    await user.seesNo('Still up?');
  }
};
