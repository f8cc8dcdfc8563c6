// All names and text are made up.
import { writeEntry } from './steps/journal';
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
    for (const below of ['Evening reflection, written', 'Edit', /^9 Mar 2027/]) {
      await user.tap('Back');
      await user.counts('button', below, 1);
    }
    await user.tap('Today', 'tab');
    await user.sees('10 March · Today');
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

  async 'every word is found in any of a day’s texts, and the results can be read in turn'(user) {
    const [morning, evening] = ['How are you arriving this morning?', 'What went well today?'];
    await writeEntry(user, '2027-03-02/evening', {
      [evening]: 'We bought the cake and rehearsed the vows'
    });
    await writeEntry(user, '2027-03-04/evening', { [evening]: 'Cupcakes for tea' });
    await writeEntry(user, '2027-03-06/morning', { [morning]: 'Learning my vows' });
    await writeEntry(user, '2027-03-06/evening', { [evening]: 'Cut the cake' });
    await user.launch('/history');
    await user.counts('button', /^6 Mar 2027.*Learning my vows.*Cut the cake/, 1);
    for (const [query, count] of [
      ['"cake"', '2 days'],
      ['cake', '3 days'],
      ['cake vows', '2 days']
    ]) {
      await user.type('Search', query);
      await user.sees(count);
    }
    await user.tap(/^6 Mar 2027/);
    await user.seesDisabled('Next day');
    await user.tap('Previous day');
    await user.sees('2 March · 8 days ago');
    // A marked match is a text of its own.
    await user.sees(/^vows$/);
    await user.seesDisabled('Previous day');
    await user.tap('Next day');
    await user.sees('6 March · 4 days ago');
    await user.tap('Back');
    await user.seesValue('Search', 'cake vows');
  },

  async 'opening “By dates” hides nothing, and “By label” lists the labelled days'(user) {
    await writeEntry(user, '2020-05-01/evening', { 'What went well today?': 'Long ago' });
    await user.launch('/day/2027-08-14');
    await labelDay(user, 'Wedding day');
    await user.tap('History', 'tab');
    await user.tap('By dates', 'checkbox');
    await user.wait(1000);
    await user.tap('By label', 'checkbox');
    await user.sees('1 day');
    await user.counts('button', /^14 Aug 2027.*Wedding day/, 1);
    await user.tap('By label', 'checkbox');
    await user.sees('2 days');
  },

  async 'a review’s answers are found on the first day of its period'(user) {
    await user.launch();
    await user.tap(/^March review/);
    await user.type('What went well in February?', 'The allotment came through');
    await user.sees('Saved');
    await user.launch('/history?q=allotment');
    await user.tap(/^1 Mar 2027/);
    await user.tap('Open the review');
    await user.seesValue('What went well in February?', 'The allotment came through');
  }
};
