import { check, save } from './common';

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

/** Family is connected, and these people are known. */
export async function setUpFamily(user, ...names) {
  const id = await connectFamily(user);
  await user.tap('Next: add your family');
  for (const name of names) await addPerson(user, name);
  return id;
}

export async function showCalendar(user, calendar) {
  const id = await user.phone('addCalendar', calendar);
  await user.launch('/settings/calendars');
  await user.tap(calendar.title, 'switch');
  await user.seesChecked(calendar.title, true, 'switch');
  return id;
}

export async function chooseFromMenu(user, menu, choice) {
  await user.tap(new RegExp(`^${menu}, `));
  await user.tap(choice, 'menuitem');
}

export const refresh = (user) => user.tap(/^Refresh/);

export const titlesOnPhone = async (user) => (await user.phone('events')).map(({ title }) => title);

export const phoneHolds = (user, titles) =>
  user.eventually(async () => check(await titlesOnPhone(user), titles));

export const allDay = (title, start, rest = {}) => ({
  title,
  allDay: true,
  start,
  end: start,
  ...rest
});
