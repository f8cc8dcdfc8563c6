import { save } from './common';

export const MORNING = 'How are you arriving this morning?';
export const EVENING = 'What went well today?';

export async function addAnniversary(user, { name, month, day, year = '', leadDays }) {
  await user.tap('Add anniversary');
  await user.type('Name', name);
  await user.tap(/^Month/);
  await user.tap(new RegExp(`^${month}`), 'menuitem');
  for (const [field, value] of [
    ['Day', day],
    ['Year', year],
    ['Remind me', leadDays]
  ])
    await user.type(field, String(value));
  await save(user);
}

export async function armedIds(user, kind) {
  const armed = await user.phone('reminders');
  return armed
    .map(({ id }) => id)
    .filter((id) => id.startsWith(kind))
    .sort();
}
