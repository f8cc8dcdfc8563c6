// All names and text are made up.
import { check, save, storedTables } from './steps/common';

const ANY_PROMPT = /./;

export const journal = {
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
    await user.launch('/settings/prompts');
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
    await user.tap('Earlier: Who helped?');
    await user.seesDisabled('Earlier: Who helped?');

    await user.launch('/journal/2027-03-10/evening');
    await user.seesValue('What went well today?', 'The soup.');
    await user.seesValue('Who helped?', '');
    await user.seesNo('What would you do differently?');
    await user.launch('/settings/prompts');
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
    await user.tap('Finish');
    await user.sees('Finish early?');
    await user.tap('Finish');
    await user.sees('Finished after 3:');
    await user.tap('Back');
    await user.counts('button', /^Free write · 3:\d\d$/, 1);
    const [{ body, completed }] = (await storedTables(user)).freeWrites;
    check([body, completed], ['One, two', false]);
  }
};
