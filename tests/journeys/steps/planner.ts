import { save } from './common';

export async function addHabit(user, name) {
  await user.tap('Add habit');
  await user.type('Name', name);
  await user.tap('Save');
}

export async function addQuickTask(user, title) {
  await user.type('New task', title);
  await user.pressReturn('New task');
}

export async function addRepeatingTask(user, title, unit, every) {
  await user.tap('Add task');
  await user.type('Title', title);
  await user.tap(unit, 'radio');
  await user.type('Every', String(every));
  await save(user);
}

export async function seesTasksOn(user, date, title, count) {
  await user.launch(`/day/${date}`);
  await user.seesValue('New task', '');
  await user.counts('checkbox', new RegExp(`^${title}`), count);
}

export async function labelDay(user, text) {
  await user.tap('Add day label');
  await user.type('Day label', text);
  await save(user);
}
