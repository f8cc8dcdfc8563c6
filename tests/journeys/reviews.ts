// All names and text are made up.
import { discard, save } from './steps/common';
import { addHabit } from './steps/planner';

const AREAS = ['Health', 'Work', 'Money', 'Family', 'Partner', 'Friends', 'Growth', 'Fun'];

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
  }
};
