export async function addHabit(user, name) {
  await user.tap('Add habit');
  await user.type('Name', name);
  await user.tap('Save');
}

export async function addQuickTask(user, title) {
  await user.type('New task', title);
  await user.pressReturn('New task');
}

export async function save(user) {
  await user.tap('Save');
  await user.counts('button', 'Save', 0);
}

export async function discard(user) {
  await user.tap('Close');
  await user.tap('Discard');
  await user.counts('button', 'Save', 0);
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
