// All names and text are made up.
import { save } from './steps/common';
import { addHabit, addQuickTask, labelDay, seesTasksOn } from './steps/planner';

async function returnAt(user, time) {
  await user.background();
  await user.setClock(time);
  await user.foreground();
}

export const today = {
  async 'a new user’s first Today says where to begin, also beside a review'(user) {
    await user.launch();
    await user.sees('March review: what went well');
    await user.sees('Begin with a few words in your journal');
  },

  async 'a day chosen last night is not where this morning’s entry goes'(user) {
    await user.setClock('2027-03-11T23:55');
    await user.launch();
    await user.tap(/^Tuesday/, 'radio');
    await user.sees('2 days ago');
    await returnAt(user, '2027-03-12T00:05');
    await user.sees('12 March · Today');
    await user.tap('Morning check-in');
    await user.type('How are you arriving this morning?', 'Early.');
    await user.tap('Back');
    await user.counts('radio', /^Friday.*1 entry/, 1);
    await user.counts('radio', /^Tuesday.*entry/, 0);
  },

  async 'a day first opened as tomorrow moves on at each midnight'(user) {
    await user.launch();
    await user.tap(/^Thursday/, 'radio');
    await user.sees('11 March · Tomorrow');
    await returnAt(user, '2027-03-11T23:59');
    await user.sees('11 March · Today');
    await user.wait(61_000);
    await user.sees('12 March · Today');
  },

  async 'the chosen day outlasts a short absence, but not a long one or the Today tab'(user) {
    await user.launch();
    await user.tap(/^Friday/, 'radio');
    await returnAt(user, '2027-03-10T09:14');
    await user.sees('In 2 days');
    await returnAt(user, '2027-03-10T09:30');
    await user.sees('10 March · Today');

    await user.tap(/^Jump to a day/);
    await user.pick('Date', '2029-08-20');
    await user.tap('Go');
    await user.sees('20 August 2029');
    await user.tap('Settings', 'tab');
    await user.tap('Today', 'tab');
    await user.sees('10 March · Today');
  },

  async 'editing a day from History leads back to History, and Today stays on today'(user) {
    await user.launch('/day/2027-03-02');
    await labelDay(user, 'Pancakes');
    await user.launch('/history');
    await user.tap(/Pancakes/);
    await user.tap('Edit');
    await addQuickTask(user, 'Buy lemons');
    await user.tap('Back');
    await user.counts('button', 'Edit', 1);
    await user.tap('Back');
    await user.tap('Today', 'tab');
    await user.sees('10 March · Today');
    await seesTasksOn(user, '2027-03-02', 'Buy lemons', 1);
  },

  async 'a half-typed task survives the app being closed, and keeps its day'(user) {
    await user.launch();
    await user.type('New task', 'Ring the');
    await user.launch();
    await user.seesValue('New task', 'Ring the');
    await user.type('New task', 'Ring the vet');
    await user.launch('/day/2027-03-17');
    await user.sees(/Added “Ring the vet” to Wednesday,? 10 March/);
    await seesTasksOn(user, '2027-03-10', 'Ring the', 1);
  },

  async 'a sixth habit is announced before typing, with a way to make room'(user) {
    await user.launch('/settings/habits');
    for (const name of ['Walk', 'Read', 'Stretch', 'Spanish', 'Bed']) await addHabit(user, name);
    await user.tap('Add habit');
    await user.sees('Five habits is the most');
    await user.type('Name', 'Swim');
    await user.tap('Save');
    await user.sees('archive one first');
    await user.tap('Archive Read');
    await user.seesNo('archive one first');
    await save(user);
    await user.counts('button', 'Swim', 1);
    await user.counts('button', 'Un-archive Read', 1);
  },

  async 'an archived habit keeps the name just typed, and its ticks stay on their days'(user) {
    await user.launch('/day/2027-03-09');
    await addHabit(user, 'Walk');
    await user.tap('Walk', 'checkbox');
    await user.launch('/settings/habits');
    await addHabit(user, ' walk');
    await user.sees('already have a habit called “Walk”');
    await user.type('Name', 'Read');
    await save(user);
    await user.tap(/^Walk/);
    await user.type('Name', 'Long walk');
    await user.tap('Archive');
    await user.counts('button', 'Un-archive Long walk', 1);

    await user.launch();
    await user.counts('checkbox', /./, 1);
    await user.tap(/^Tuesday/, 'radio');
    await user.tap('Long walk, archived', 'checkbox');
    await user.counts('checkbox', /./, 1);
    await user.tap('Undo');
    await user.seesChecked('Long walk, archived');
  },

  async 'an event is added from the day that is shown'(user) {
    await user.launch('/day/2027-03-13');
    await user.tap('Add event');
    await user.type('Title', 'Jumble sale');
    await save(user);
    await user.counts('button', /^Jumble sale/, 1);
    await user.tap('Back to today');
    await user.counts('button', /^Jumble sale/, 0);
  }
};
