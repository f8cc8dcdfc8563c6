// All names and text are made up.
import { check, save } from './steps/common';
import { addAnniversary, armedIds, EVENING, MORNING } from './steps/reminders';

async function firstReminder(user) {
  return (await user.phone('reminders'))
    .filter(({ id }) => id.startsWith('anniversary'))
    .map(({ fireAt }) => fireAt)
    .sort()[0];
}

export const reminders = {
  async 'acceptance 6: 10 June with a lead of 3 is announced on 7 June'(user) {
    await user.launch('/anniversaries');
    await addAnniversary(user, { name: 'Mum', month: 'Jun', day: 10, year: 1976, leadDays: 3 });
    await user.sees('51 this year');
    await user.eventually(async () => check(await firstReminder(user), '2027-06-07T07:00:00.000Z'));
    await user.launch('/settings/notifications');
    await user.sees('Notifications are on');
    await user.pick('Reminder time', '18:30');
    await user.eventually(async () => check(await firstReminder(user), '2027-06-07T16:30:00.000Z'));

    await user.launch('/calendar/2027-06');
    await user.tap(/^Mum’s birthday.*turns 51/);
    await user.tap('Delete');
    await user.tap('Delete');
    await user.eventually(async () => check(await firstReminder(user), undefined));
  },

  async 'with notifications denied, a reminder shows in the app from its lead day'(user) {
    await user.launch();
    await user.phone('setNotificationPermission', 'denied');
    await user.launch('/anniversaries');
    await addAnniversary(user, { name: 'Mum', month: 'Mar', day: 14, leadDays: 3 });
    await user.sees('permission is denied');
    await user.tap('Back');
    await user.seesValue('New task', '');
    await user.counts('button', /^Mum/, 0);
    await user.tap(/^Thursday/, 'radio');
    await user.counts('button', 'Mum · in 3 days · birthday', 1);
    check(await user.phone('reminders'), []);
  },

  async 'an impossible anniversary is explained, and the form keeps what was typed'(user) {
    await user.launch('/anniversaries');
    await user.tap('Add anniversary');
    await user.type('Name', 'Gran');
    await user.tap(/^Month/);
    await user.tap('April', 'menuitem');
    for (const [field, wrong, message, right] of [
      ['Day', '31', 'April has only 30 days', '30'],
      ['Remind me', '61', 'from 0 to 60', '60'],
      ['Year', '2028', 'can’t be in the future', '1950']
    ]) {
      await user.type(field, wrong);
      await user.tap('Save');
      await user.sees(message);
      await user.seesValue(field, wrong);
      await user.type(field, right);
    }
    await save(user);
    await user.counts('button', /^Gran’s birthday · 77 this year/, 1);
  },

  async 'a birthday entered inside its lead is announced on the day, as the editor says'(user) {
    await user.launch('/anniversaries');
    await addAnniversary(user, { name: 'Mum', month: 'Mar', day: 14, leadDays: 7 });
    await user.eventually(async () => check(await firstReminder(user), '2027-03-14T08:00:00.000Z'));
    await user.tap(/^Mum’s birthday/);
    await user.sees(/The next notification comes on Sunday,? 14 March at 09:00/);
    await user.type('Remind me', '2');
    await user.sees(/comes on Friday,? 12 March at 09:00/);
    await user.type('Day', '2');
    await user.type('Year', '1958');
    await save(user);
    await user.sees('69 this year · turns 70');
  },

  async 'journal reminders are offered after the first entry, and skip what is written'(user) {
    await user.launch('/journal/2027-03-10/morning');
    await user.counts('button', 'Remind me', 0);
    await user.type(MORNING, 'A first line');
    await user.tap('Remind me');
    await user.eventually(async () => check((await armedIds(user, 'journal')).length, 19));
    check(JSON.stringify(await user.phone('reminders')).includes('A first line'), false);

    await user.launch('/settings/notifications');
    await user.pick('Evening time', '21:30');
    await user.tap('Morning reminder', 'switch');
    await user.sees('Today at 21:30');
    await user.eventually(async () => check((await armedIds(user, 'journal')).length, 10));

    await user.phone('tapReminder', 'journal:2027-03-10:evening');
    await user.type(EVENING, 'A good day');
    await user.sees('Saved');
    await user.counts('button', 'Remind me', 0);
    await user.eventually(async () =>
      check((await armedIds(user, 'journal'))[0], 'journal:2027-03-11:evening')
    );
  }
};
