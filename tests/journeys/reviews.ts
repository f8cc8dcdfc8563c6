// All names and text are made up.
import { discard, save } from './steps/common';
import { addHabit } from './steps/planner';
import { addGoal, AREAS } from './steps/reviews';

export const reviews = {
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
    await user.counts('button', /review:/, 1);
    await user.tap('Q2 review: what went well, 2 more waiting');
    await user.sees('5 APR');
    await user.sees('Looking back on Q1, setting goals for Q2');
    await user.tap('Set this review aside');
    await user.sees('Q2 review set aside');
    await user.counts('button', /review:/, 0);
    await user.tap('Undo');
    await user.counts('button', /review:/, 1);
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
    await user.counts('button', /^Run 10 km/, 0);
    await user.tap('Achieved · 1');
    await user.tap(/^Run 10 km.*Achieved · 10 March/);
    await user.tap('Delete');
    await user.tap('Delete');
    await user.sees('Goals that you achieve or drop are kept here');
    await user.tap('Back');
    await user.tap('Today', 'tab');
    await user.counts('checkbox', 'Run', 1);
  },

  async 'a quarter review, from its first word to its last habit'(user) {
    await user.setClock('2027-04-06T08:00');
    await user.launch('/settings/habits');
    for (const name of ['Walk', 'Read', 'Stretch', 'Spanish', 'Bed']) await addHabit(user, name);
    await user.launch('/reviews/2027-Q2');
    await user.type('What went well in Q1?', 'We kept Sundays free.');
    await user.seesNo('of 90 days');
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
    for (const text of [
      'This review is finished',
      'We kept Sundays free.',
      'Fewer late nights.',
      'A Title',
      'Replaced',
      'Removed'
    ])
      await user.sees(text);
    await user.tap('Done');
    await user.counts('checkbox', /^(Walk|Stretch|Spanish|Draw|Read|Bed)$/, 4);
    await user.counts('button', /review:/, 0);
    await user.tap('Reviews', 'tab');
    await user.tap('Q2 review, Done');
    await user.tap('Went well, done', 'radio');
    await user.seesLocked();
    await user.tap('Reopen this step');
    await user.seesValue('What went well in Q1?', 'We kept Sundays free.');
    await user.tap('Back');
    await user.counts('button', /^Q2 review, 4 of 5/, 1);
  },

  async 'a finished step reads as it was left'(user) {
    await user.setClock('2027-04-06T08:00');
    await user.launch('/reviews/2027-Q2?step=goals');
    await addGoal(user, 'Swim a mile', 'Swim');
    await user.tap('Mark step done');
    await user.counts('radio', 'Goals, done', 1);
    await user.tap('Habit review', 'radio');
    await user.tap('Mark step done');
    await user.counts('radio', 'Habit review, done', 1);

    await user.setClock('2027-06-10T08:00');
    await user.launch('/reviews');
    await user.sees('June review');
    await addGoal(user, 'Learn the ukulele', 'Strum');
    await user.tap(/^Swim a mile/);
    await user.type('Title', 'Swim two miles');
    await save(user);
    await user.tap(/^Q2 review/);
    await user.tap('Goals, done', 'radio');
    await user.sees('Swim a mile');
    await user.seesNo('ukulele');
    await user.counts('button', 'Add goal', 0);
    await user.tap('Habit review, done', 'radio');
    await user.sees('Kept');
    await user.seesNo('Strum');
    await user.counts('radio', 'Remove', 0);
  },

  async 'a goal shows how its habit is going, and warns before the habit goes'(user) {
    await user.setClock('2027-04-06T08:00');
    await user.launch('/reviews');
    await addGoal(user, 'Swim a mile', 'Swim');
    await user.tap('Today', 'tab');
    await user.tap('Swim', 'checkbox');
    await user.tap('Reviews', 'tab');
    await user.counts('img', 'Swim, 1 of 28 days', 1);
    await user.sees('Swim · 1 of the last 7 days');
    await user.tap(/^Q2 review, /);
    await user.tap('Habit review', 'radio');
    await user.tap('Remove', 'radio', 'Swim');
    await user.sees('This habit carries your goal “Swim a mile”');
    await user.tap('Archive');
    await user.tap('Back');
    await user.sees('Swim · archived');
  },

  async 'a clock set to 2037 and back leaves no review due, and keeps what was written'(user) {
    await user.launch('/reviews');
    await user.sees('March review');
    await user.setClock('2037-08-10T09:00');
    await user.launch('/reviews');
    await user.counts('button', /review, 0 of/, 4);
    await addGoal(user, 'Set in 2037');
    await user.setClock('2027-03-10T10:00');
    await user.launch();
    await user.counts('button', /^March review:/, 1);
    await user.tap('Reviews', 'tab');
    await user.sees('Set in 2037');
    await user.counts('button', /review, \d of/, 1);
    await addGoal(user, 'Set in March');
    await user.launch('/reviews/2027-03?step=goals');
    await user.sees('Do these still hold?');
    await user.counts('button', /^Set in/, 2);
  },

  async 'a clock set back a year and put right leaves no overdue steps'(user) {
    for (const year of [2027, 2026, 2027]) {
      await user.setClock(`${year}-05-10T09:00`);
      await user.launch('/reviews');
      await user.sees('May review');
    }
    await user.wait(500);
    await user.launch('/reviews');
    await user.sees('May review');
    await user.counts('button', /review, \d of/, 1);
  }
};
