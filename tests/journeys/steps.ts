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

/** Gives the simulated phone a Family calendar, and chooses it in the app. */
export async function connectFamily(user) {
  await user.launch('/settings/calendars');
  const id = await user.phone('addCalendar', { title: 'Family' });
  await user.tap('Allow calendar access');
  await user.tap('Family', 'switch');
  await user.seesChecked('Family', true, 'switch');
  return id;
}

export async function addPerson(user, name) {
  await user.tap('Add person');
  await user.type('Name', name);
  await save(user);
}

export async function addEvent(user, title) {
  await user.tap('Add event');
  await user.type('Title', title);
  await save(user);
}

/** An assertion that works under both test runners. */
export function check(actual, expected) {
  const [got, wanted] = [actual, expected].map((value) => JSON.stringify(value));
  if (got !== wanted) throw new Error(`Expected ${wanted}, got ${got}`);
}

export async function labelDay(user, text) {
  await user.tap('Add day label');
  await user.type('Day label', text);
  await save(user);
}

export async function addAnniversary(user, { name, month, day, year = '', leadDays }) {
  await user.tap('Add anniversary');
  await user.type('Name', name);
  await user.tap(month, 'radio');
  for (const [field, value] of [
    ['Day', day],
    ['Year', year],
    ['Lead days', leadDays]
  ])
    await user.type(field, String(value));
  await save(user);
}
