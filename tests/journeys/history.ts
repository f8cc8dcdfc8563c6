// All names and text are made up.
import { labelDay } from './steps/planner';

export const history = {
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
  }
};
