// These run on the simulated phone. All names and text are made up.
import { addAnniversary, addHabit, check, discard, save } from './steps';

const AREAS = ['Health', 'Work', 'Money', 'Family', 'Partner', 'Friends', 'Growth', 'Fun'];
const ANY_PROMPT = /./;

async function storedTables(user) {
  await user.launch('/settings/backup');
  return JSON.parse(await user.exportBackup()).tables;
}

async function firstReminder(user) {
  return (await user.phone('reminders'))
    .filter(({ id }) => id.startsWith('anniversary'))
    .map(({ fireAt }) => fireAt)
    .sort()[0];
}

export const reviewsAndWriting = {
  async 'acceptance 6: 10 June with a lead of 3 is announced on 7 June'(user) {
    await user.launch('/anniversaries');
    await addAnniversary(user, { name: 'Mum', month: 'Jun', day: 10, year: 1976, leadDays: 3 });
    await user.sees('51 this year');
    await user.eventually(async () => check(await firstReminder(user), '2027-06-07T07:00:00.000Z'));
    await user.launch('/settings/notifications');
    await user.sees('Notifications are on');
    await user.pick('Reminder time', '18:30');
    await user.eventually(async () => check(await firstReminder(user), '2027-06-07T16:30:00.000Z'));

    await user.launch('/calendar/2027-06');
    await user.tap(/^Mum’s birthday · turns 51/);
    await user.tap('Delete');
    await user.tap('Delete');
    await user.eventually(async () => check(await firstReminder(user), undefined));
  },

  async 'with notifications denied, a reminder shows in the app from its lead day'(user) {
    await user.launch();
    await user.phone('setNotificationPermission', 'denied');
    await user.launch('/anniversaries');
    await addAnniversary(user, { name: 'Mum', month: 'Mar', day: 14, leadDays: 3 });
    await user.sees('permission is denied');
    await user.tap('Back');
    await user.seesValue('New task', '');
    await user.counts('button', /^Mum/, 0);
    await user.tap(/^Thursday/, 'radio');
    await user.counts('button', 'Mum’s birthday · in 3 days', 1);
    check(await user.phone('reminders'), []);
  },

  async 'an impossible anniversary is explained, and the form keeps what was typed'(user) {
    await user.launch('/anniversaries');
    await user.tap('Add anniversary');
    await user.type('Name', 'Gran');
    await user.tap('Apr', 'radio');
    for (const [field, wrong, message, right] of [
      ['Day', '31', 'April has only 30 days', '30'],
      ['Lead days', '61', 'from 0 to 60', '60'],
      ['Year', '2028', 'can’t be in the future', '1950']
    ]) {
      await user.type(field, wrong);
      await user.tap('Save');
      await user.sees(message);
      await user.seesValue(field, wrong);
      await user.type(field, right);
    }
    await save(user);
    await user.counts('button', /^Gran’s birthday · 77 this year/, 1);
  },

  async 'acceptance 8: a first launch on 1 April makes one quarter review over five days'(user) {
    await user.setClock('2027-04-01T08:00');
    await user.launch('/reviews');
    await user.counts('button', /^Q2 review, 0 of 5 steps/, 1);
    await user.seesNo('April review');
    const steps = [
      'what went well',
      'what to improve',
      'set goals',
      'Wheel of Life',
      'habit review'
    ];
    for (const [index, step] of steps.entries()) {
      await user.launch(`/day/2027-04-0${index + 1}`);
      await user.counts('button', `Q2 review: ${step}`, 1);
      await user.counts('button', /review:/, 1);
    }
    await user.setClock('2027-04-03T08:00');
    await user.launch();
    await user.counts('button', /review:/, 3);
    await user.tap('Q2 review: set goals');
    await user.sees('Looking back on Q1, setting goals for Q2');
    await user.tap('Set this review aside');
    await user.seesValue('New task', '');
    await user.counts('button', /review:/, 0);
  },

  async 'acceptance 9: a goal cannot be saved without a System'(user) {
    await user.launch('/reviews');
    await user.tap('Add goal');
    await user.type('Title', 'Run 10 km');
    await user.type('Plan', 'Add a kilometre a fortnight');
    await user.seesDisabled('Save');
    await user.type('System', '   ');
    await user.seesDisabled('Save');
    await user.type('System', 'Run before breakfast');
    await user.tap('New habit', 'radio');
    await user.type('Name', 'Run');
    await save(user);
    await user.tap(/^Run 10 km/);
    await user.seesChecked('Run', true, 'radio');
    await user.tap('Achieved', 'radio');
    await save(user);
    await user.seesNo('Run 10 km');
    await user.tap('Today', 'tab');
    await user.counts('checkbox', 'Run', 1);
  },

  async 'a quarter review, from its first word to its last habit'(user) {
    await user.setClock('2027-04-06T08:00');
    await user.launch('/settings/habits');
    for (const name of ['Walk', 'Read', 'Stretch', 'Spanish', 'Bed']) await addHabit(user, name);
    await user.launch('/reviews/2027-Q2');
    await user.sees('You journalled on 0 of 90 days');
    await user.type('What went well in Q1?', 'We kept Sundays free.');
    await user.tap('Mark step done');
    await user.type('What would you like to improve?', 'Fewer late nights.');
    await user.sees('Saved');
    await user.launch('/reviews/2027-Q2');
    await user.seesValue('What would you like to improve?', 'Fewer late nights.');
    await user.tap('Mark step done');

    await user.sees('What do you want to achieve in Q2?');
    await user.tap('Add goal');
    for (const field of ['Title', 'Plan', 'System']) await user.type(field, `A ${field}`);
    await user.tap('New habit', 'radio');
    await user.type('Name', 'Sixth');
    await user.tap('Save');
    await user.sees('archive one first');
    await user.seesValue('Plan', 'A Plan');
    await user.tap('Walk', 'radio');
    await save(user);
    await user.tap('Mark step done');

    await user.type('Health', '11');
    await user.sees('from 1 to 10');
    for (const area of AREAS.slice(1)) await user.type(area, '7');
    await user.tap('Mark step done');
    await user.sees('Still open: Health.');
    await user.type('Health', '9');
    await user.tap('Raise Health');
    await user.counts('img', /^Wheel of Life: Health 10, Work 7/, 1);
    await user.wait(9000);
    await user.tap('Mark step done');

    await user.tap('Keep', 'radio', 'Walk');
    await user.tap('Replace', 'radio', 'Read');
    await user.type('Name', 'Draw');
    await discard(user);
    await user.tap('Replace', 'radio', 'Read');
    await user.type('Name', 'Draw');
    await save(user);
    await user.tap('Remove', 'radio', 'Bed');
    await user.tap('Mark step done');
    await user.counts('checkbox', /^(Walk|Stretch|Spanish|Draw|Read|Bed)$/, 4);
    await user.counts('button', /review:/, 0);
    await user.tap('Reviews', 'tab');
    await user.tap('Q2 review, Done');
    await user.seesValue('What went well in Q1?', 'We kept Sundays free.');
    await user.tap('Reopen this step');
    await user.tap('Back');
    await user.counts('button', /^Q2 review, 4 of 5/, 1);
  },

  async 'acceptance 10: at 0:00 a free write locks and is saved whole'(user) {
    await user.launch('/free-write');
    await user.sees(/^(20:00|19:5\d)$/);
    await user.tap('New prompt');
    await user.type(ANY_PROMPT, 'It began with the rain');
    await user.counts('button', 'New prompt', 0);
    await user.wait(1_190_000);
    await user.type(ANY_PROMPT, 'It began with the rain, and ended');
    await user.wait(10_000);
    await user.sees('Time’s up');
    await user.sees('0:00');
    await user.seesLocked();
    await user.sees('Saved');
    const [{ body, completed, durationSec, draft }, another] = (await storedTables(user))
      .freeWrites;
    check(
      [body, completed, durationSec, draft, another],
      ['It began with the rain, and ended', true, 1200, false, undefined]
    );
    await user.launch('/history?q=rain');
    await user.sees('1 day');
  },

  async 'a free write keeps its text and time through a pause, the background and a kill'(user) {
    await user.launch();
    await user.tap('Free write');
    await user.type(ANY_PROMPT, 'One');
    await user.wait(60_000);
    await user.tap('Pause');
    await user.wait(600_000);
    await user.tap('Resume');
    await user.wait(60_000);
    await user.type(ANY_PROMPT, 'One, two');
    await user.background();
    await user.wait(600_000);
    await user.foreground();
    await user.sees('Paused');
    await user.sees(/^(18:00|17:5\d)$/);

    await user.launch();
    await user.sees(/paused with (18:00|17:5\d) left/);
    await user.tap('Resume');
    await user.seesValue(ANY_PROMPT, 'One, two');
    await user.wait(60_000);
    await user.tap('Finish');
    await user.sees('Finished after 3:');
    await user.tap('Back');
    await user.counts('button', /^Free write · 3:\d\d$/, 1);
    const [{ body, completed }] = (await storedTables(user)).freeWrites;
    check([body, completed], ['One, two', false]);
  }
};
