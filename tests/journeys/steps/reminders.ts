import { save } from './common';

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
