// All names and text are made up.
import { dailyLoop } from './dailyLoop';
import { check, save, storedTables } from './steps/common';
import { finishEarly, openPrompts, writeEntry } from './steps/journal';

const ANY_PROMPT = /./;

export const journal = {
  ...dailyLoop,

  async 'acceptance 3: yesterday’s evening entry is saved as backfilled'(user) {
    await user.launch();
    await user.tap(/^Tuesday,? 9 March/, 'radio');
    await user.tap('Evening reflection');
    await user.seesNo('Backfilled');
    await user.type('What went well today?', 'Walked back by the canal.');
    await user.sees('Backfilled');
    await user.sees('Saved');
    await user.launch('/journal/2027-03-09/evening');
    await user.seesValue('What went well today?', 'Walked back by the canal.');
    await user.sees('Backfilled');
  },

  async 'prompts change while old answers keep their wording'(user) {
    await user.launch('/journal/2027-03-10/evening');
    await user.type('What went well today?', 'The soup.');
    await user.sees('Saved');
    await openPrompts(user, 'Evening');
    await user.tap('What went well today?');
    await user.type('Prompt', 'What was good?');
    await save(user);
    for (const text of ['What would you do differently?', 'What can wait until tomorrow?']) {
      await user.tap(text);
      await user.tap('Delete');
    }
    await user.tap('What was good?');
    await user.tap('Delete');
    await user.sees('at least one prompt');
    await user.tap('Close');
    await user.tap('Add prompt: evening');
    await user.type('Prompt', 'Who helped?');
    await save(user);
    await user.tap('Reorder Who helped?');
    await user.tap('Move up');
    await user.tap('Back');
    // An unwritten entry's card asks its first prompt.
    await user.tap(/^Thursday/, 'radio');
    await user.sees('Who helped?');
    await user.seesNo('What was good?');

    await user.launch('/journal/2027-03-10/evening');
    await user.seesValue('What went well today?', 'The soup.');
    await user.seesValue('Who helped?', '');
    await user.seesNo('What would you do differently?');
    await openPrompts(user, 'Evening');
    await user.tap('Restore defaults: evening');
    await user.tap('Restore');
    await user.sees('What can wait until tomorrow?');
    await user.seesNo('Who helped?');
  },

  async 'text typed just before the app is backgrounded and killed is kept'(user) {
    await user.launch('/journal/2027-03-10/morning');
    await user.type('How are you arriving this morning?', 'In a hurry');
    await user.background();
    await user.launch('/journal/2027-03-10/morning');
    await user.seesValue('How are you arriving this morning?', 'In a hurry');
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
    await finishEarly(user);
    await user.sees('Finished after 3:');
    await user.tap('Back');
    await user.counts('button', /^Free write · 3:\d\d$/, 1);
    const [{ body, completed }] = (await storedTables(user)).freeWrites;
    check([body, completed], ['One, two', false]);
  },

  async 'a resumed free write belongs to the day on which it was resumed'(user) {
    await user.setClock('2027-01-11T09:00');
    await user.launch('/free-write');
    await user.type(ANY_PROMPT, 'Begun');
    await user.tap('Pause');
    await user.sees('Saved');
    await user.setClock('2027-01-20T09:00');
    await user.launch();
    await user.tap('Resume');
    await user.type(ANY_PROMPT, 'Begun, and carried on');
    await user.tap('Pause');
    await user.sees('Saved');
    await user.launch('/history');
    await user.counts('button', /^20 Jan 2027.*carried on/, 1);

    await user.setClock('2027-01-22T09:00');
    await user.launch('/free-write');
    await user.tap('Resume');
    await user.tap('Back');
    await user.tap('History', 'tab');
    await user.counts('button', /^22 Jan 2027.*carried on/, 1);
    await user.sees('1 day');
  },

  async 'setting the clock forward or back does not change a free write’s time'(user) {
    await user.launch('/free-write');
    await user.type(ANY_PROMPT, 'One');
    await user.setClock('2027-03-10T10:00');
    await user.wait(60_000);
    await user.sees(/^(19:00|18:5\d)$/);
    await user.setClock('2027-03-10T08:00');
    await user.wait(60_000);
    await user.sees(/^(18:00|17:5\d)$/);
  },

  async 'Finish asks first, on the page and on Today'(user) {
    await user.launch('/free-write');
    await user.type(ANY_PROMPT, 'Half a thought');
    await user.tap('Finish');
    await user.tap('Not yet');
    await user.type(ANY_PROMPT, 'A whole thought');
    await user.tap('Back');
    await user.tap('Finish');
    await user.tap('Not yet');
    await user.sees('A free write is paused');
    await finishEarly(user);
    await user.seesNo('A free write is paused');
    await user.launch('/history?q=whole');
    await user.sees('1 day');
  },

  async 'a free write can be deleted, with Undo'(user) {
    await user.launch('/free-write');
    await user.type(ANY_PROMPT, 'Better forgotten');
    await finishEarly(user);
    await user.tap('Delete');
    await user.sees('Free write deleted');
    await user.counts('button', /^Free write · /, 0);
    await user.tap('Undo');
    await user.tap(/^Free write · /);
    await user.sees('The text is locked');
    await user.tap('Delete');
    await user.tap('History', 'tab');
    await user.sees('0 days');
  },

  async 'a deleted prompt comes back in its place with Undo'(user) {
    await user.launch('/settings/prompts');
    await user.tap('How are you arriving this morning?');
    await user.tap('Delete');
    await user.counts('button', 'How are you arriving this morning?', 0);
    await user.tap('Undo');
    await user.tap('Back');
    await user.counts('button', 'Morning check-in', 1);
    await user.sees('How are you arriving this morning?');
  },

  async 'a prompt that is deleted and added again shows once in an old entry'(user) {
    const prompt = 'How are you arriving this morning?';
    await writeEntry(user, '2027-03-09/morning', { [prompt]: 'Early' });
    await user.launch('/settings/prompts');
    await user.tap(prompt);
    await user.tap('Delete');
    await user.tap('Add prompt: morning');
    await user.type('Prompt', prompt);
    await save(user);
    await user.launch('/journal/2027-03-09/morning');
    await user.counts('heading', prompt, 1);
    await user.seesValue(prompt, 'Early');
  }
};
