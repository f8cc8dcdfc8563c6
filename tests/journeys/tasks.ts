// All names and text are made up. Today is Wednesday 10 March 2027.
import { check, save, storedTables } from './steps/common';
import { addRepeatingTask, seesTasksOn } from './steps/planner';

async function reopenOn(user, moment) {
  await user.setClock(moment);
  await user.launch();
}

export const tasks = {
  async 'a Monday, Wednesday, Friday task takes six taps besides typing'(user) {
    await user.launch('/day/2027-03-11');
    await user.tap('Add task');
    await user.type('Title', 'Gym');
    await user.tap('Weeks', 'radio');
    for (const weekday of ['Monday', 'Wednesday', 'Friday']) await user.tap(weekday, 'checkbox');
    await user.sees(
      /Every week on Monday, Wednesday and Friday\.\s+Next: Fri,? 12 Mar · Mon,? 15 Mar · Wed,? 17 Mar/
    );
    await save(user);
    await user.sees(/Saved to Friday,? 12 March: Gym/);
    await seesTasksOn(user, '2027-03-15', 'Gym', 1);
    await seesTasksOn(user, '2027-03-16', 'Gym', 0);
  },

  async 'a task sent to tomorrow from its editor says so, and Undo brings it back'(user) {
    await user.launch();
    await user.tap('Add task');
    await user.type('Title', 'Ring the vet');
    await user.tap('Add time');
    await user.pick('Time', '14:30');
    await save(user);
    await user.launch();
    await user.sees('14:30');
    await user.tap('Edit Ring the vet');
    await user.tap('Remove time');
    await user.tap('Tomorrow');
    await save(user);
    await user.sees(/Moved to Thursday,? 11 March: Ring the vet/);
    await user.counts('checkbox', /^Ring/, 0);
    await user.tap('Undo');
    await user.counts('checkbox', /^Ring/, 1);
    await user.seesNo('14:30');
  },

  async 'a missed weekly task is offered once, with Skip, and a daily one is not'(user) {
    await user.launch('/day/2027-03-11');
    await addRepeatingTask(user, 'Bins', 'Weeks', 1);
    await addRepeatingTask(user, 'Water', 'Days', 1);
    await reopenOn(user, '2027-03-20T09:00');
    await user.tap(/^Unfinished earlier · 1/);
    await user.counts('checkbox', /^Bins/, 1);
    await user.counts('checkbox', /^Water/, 1);
    await user.tap(/^Skip/);
    await user.sees('Skipped: Bins');
    await user.seesNo('Unfinished earlier');
    await user.tap('Undo');
    await user.sees('Unfinished earlier · 1');
  },

  async 'an end date set from a renamed week passes on nothing else'(user) {
    await user.launch();
    await addRepeatingTask(user, 'Swim', 'Weeks', 1);
    await user.tap('Edit Swim');
    await user.type('Title', 'Gala, bring £5');
    await user.tap('Save');
    await user.tap('This occurrence');
    await user.tap('Edit Gala, bring £5');
    await user.tap('Stop repeating', 'switch');
    await user.pick('Ends', '2027-03-09');
    await user.tap('Save');
    await user.sees('The end can’t be before the start.');
    await user.pick('Ends', '2027-03-20');
    await user.seesNo('The end can’t be before the start.');
    await user.tap('Save');
    await user.tap('This and future occurrences');
    await user.counts('button', 'Save', 0);
    await user.counts('checkbox', /^Gala/, 1);
    await seesTasksOn(user, '2027-03-17', 'Swim', 1);
    await seesTasksOn(user, '2027-03-24', '', 0);
  },

  async 'day types say what they mean, and a week away is one exception'(user) {
    await user.launch('/day/2027-03-15');
    await user.tap('Day type: Work day');
    for (const meaning of [
      'Away at work',
      'Working from home',
      'At home, not working',
      'A day of rest'
    ])
      await user.sees(meaning);
    await user.tap('Several days');
    await user.pick('Ends', '2028-03-21');
    await user.tap('Save');
    await user.sees('up to a year');
    await user.pick('Ends', '2027-03-21');
    await save(user);
    await user.tap(/^Friday/, 'radio');
    await user.counts('button', 'Day type: Day off', 1);

    await user.launch('/settings/day-types');
    await user.tap(/^Mon,? 15 Mar to Sun,? 21 Mar, Off/);
    await user.tap('Delete');
    await user.counts('button', /15 Mar to/, 0);
    await user.tap('Undo');
    await user.counts('button', /15 Mar to/, 1);
  },

  async 'a task on the last date is not moved past it, and the backup still holds it'(user) {
    await user.launch('/day/2999-12-31');
    await user.tap('Add task');
    await user.type('Title', 'Fix the gate');
    await user.tap('Home', 'radio');
    await save(user);
    await user.tap('Move');
    await user.sees('Choose a date for it');
    check(
      (await storedTables(user)).tasks.map(({ date }) => date),
      ['2999-12-31']
    );
  }
};
