import { save } from './common';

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
