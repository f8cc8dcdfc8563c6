// These run on the simulated phone. All names and events are made up.
import {
  addEvent,
  addPerson,
  allDay,
  chooseFromMenu,
  connectFamily,
  phoneHolds,
  refresh,
  setUpFamily,
  showCalendar,
  titlesOnPhone
} from './steps/calendar';
import { check, discard, save } from './steps/common';

export const familyCalendar = {
  async 'acceptance 7: with permission denied an event shows, under a banner'(user) {
    await user.launch();
    await user.phone('setPermission', 'denied');
    await user.launch('/calendar/2027-03');
    await addEvent(user, 'School trip');
    await user.counts('button', /^School trip.*On this phone only/, 1);
    await user.sees('Calendar permission is off');
    await user.counts('button', 'Open Settings', 1);
    await user.tap('Today', 'tab');
    await user.counts('button', /^School trip/, 1);
    await user.counts('button', 'Open Settings', 1);
  },

  async 'set-up leads from the banner to a shared event in four taps'(user) {
    await user.launch('/calendar/2027-03');
    await user.phone('addCalendar', { title: 'Family' });
    await user.phone('addCalendar', { title: 'School', readOnly: true });
    await user.tap('Allow calendar access');
    await user.sees('Read-only');
    await user.seesChecked('Family', false, 'switch');
    await user.tap('Family', 'switch');
    await user.tap('Next: add your family');
    await addPerson(user, 'Mia');
    await user.tap('Back');
    await user.tap('Back');

    await user.tap(/^Friday,? 19 March/, 'radio');
    await user.tap('Add event');
    await user.type('Title', 'School trip');
    await user.tap('Mia', 'checkbox');
    await save(user);
    await phoneHolds(user, ['School trip']);
    const [{ allDay, start, end, notes }] = await user.phone('events');
    check(
      [allDay, start, end, notes.startsWith('[For Mia')],
      [true, '2027-03-19', '2027-03-19', true]
    );
    await user.sees('Up to date');
    await user.tap(/^School trip · Mia/);
    await user.sees('Saved to Family');
  },

  async 'family’s changes show in the agenda and on Today, and can be filtered'(user) {
    const family = await setUpFamily(user, 'Mia');
    const camp = await user.phone('addEvent', family, {
      title: 'Camp',
      allDay: true,
      start: '2027-03-09',
      end: '2027-03-11',
      notes: '[For Mia, gjp0123456789abcd]'
    });
    await user.phone('addEvent', family, {
      title: 'Dentist',
      allDay: false,
      start: '2027-03-10T14:30:00Z',
      end: '2027-03-10T15:00:00Z',
      location: '14 Church Road'
    });
    await user.launch();
    await user.counts('button', 'Camp · 2 of 3 · Mia', 1);
    await user.counts('button', 'Dentist · Family · 14 Church Road · 15:30', 1);

    await user.launch('/calendar/2027-03');
    await user.counts('button', /^Camp/, 3);
    await user.tap('Show Mia', 'checkbox');
    await user.sees('Showing only Mia');
    await user.counts('button', /^Dentist/, 0);
    await user.phone('editEvent', camp, { start: '2027-04-20', end: '2027-04-20' });
    await refresh(user);
    await user.counts('button', /^Camp.*March$/, 0);
    await user.counts('button', /^Camp.*20 April$/, 1);
    await user.tap('Next month');
    await user.counts('button', /^Camp · Mia/, 1);
    await user.phone('removeEvent', camp);
    await user.background();
    await user.foreground();
    await user.sees('Nothing planned for those shown');
  },

  async 'bad input is explained, and the form keeps what was typed'(user) {
    await connectFamily(user);
    await showCalendar(user, { title: 'School', readOnly: true });
    await user.launch('/event/new?date=2027-03-15');
    await user.tap('Save');
    await user.sees('Enter a title');
    await user.type('Title', 'Camp');
    await user.pick('Ends', '2027-03-14');
    await user.tap('Save');
    await user.sees('The end can’t be before the start');
    await user.pick('Ends', '2027-03-17');
    await user.seesNo('The end can’t be before the start');
    await chooseFromMenu(user, 'Repeat', 'Weekly');
    await user.tap('Last date, None');
    await user.pick('Last date', '2027-03-01');
    await user.type('Notes', 'x'.repeat(20_000));
    await user.tap('Save');
    await user.sees(/last date can’t be before/i);
    await user.sees(/notes.*characters/i);
    await user.seesValue('Title', 'Camp');
    await user.seesValue('Notes', 'x'.repeat(20_000));

    await user.type('Notes', 'Bring a torch');
    await chooseFromMenu(user, 'Repeat', 'Never');
    await user.tap(/^Calendar, /);
    await user.counts('menuitem', /School/, 0);
    await user.tap('Family', 'menuitem');
    await user.pick('Starts', '2027-03-20');
    await user.tap('All day', 'switch');
    await user.pick('Start time', '23:30');
    await save(user);
    await phoneHolds(user, ['Camp']);
    const [{ start, end }] = await user.phone('events');
    check([start, end], ['2027-03-20T22:30:00.000Z', '2027-03-22T23:30:00.000Z']);
  },

  async 'a failed write waits, a conflict asks, and a delete says that it is for everyone'(user) {
    await connectFamily(user);
    await user.launch('/calendar/2027-03');
    await user.phone('setWrites', 'fail');
    await addEvent(user, 'Picnic');
    await user.sees('1 change waiting');
    await user.phone('setWrites', 'fail-after-insert');
    await user.launch('/calendar/2027-03');
    await phoneHolds(user, ['Picnic']);
    await user.launch('/calendar/2027-03');
    await user.sees('Up to date');

    await user.tap(/^Picnic/);
    await user.type('Title', 'Picnic in the park');
    await user.phone('editEvent', (await user.phone('events'))[0].id, { title: 'Picnic indoors' });
    await save(user);
    await user.tap('Sort it out');
    await user.sees('Theirs: “Picnic indoors”');
    await user.tap('Keep mine');
    await phoneHolds(user, ['Picnic in the park']);

    await user.sees('Saved to Family');
    await user.tap('Delete');
    await user.sees('for everyone');
    await user.tap('Delete');
    await phoneHolds(user, []);
  },

  async 'what is typed before “Add again” stays in the editor, to be saved'(user) {
    await connectFamily(user);
    await user.launch('/calendar/2027-03');
    await addEvent(user, 'Picnic');
    await phoneHolds(user, ['Picnic']);
    await user.tap(/^Picnic/);
    await user.type('Title', 'Picnic at noon');
    await user.phone('removeEvent', (await user.phone('events'))[0].id);
    await save(user);

    await user.tap('Sort it out');
    await user.type('Title', 'Picnic at one');
    await user.tap('Add again');
    await user.sees('Saved to Family');
    await user.seesValue('Title', 'Picnic at one');
    await save(user);
    await phoneHolds(user, ['Picnic at one']);
  },

  async 'events made before access are published only when the user says so'(user) {
    await user.launch('/calendar/2027-03');
    await addEvent(user, 'Picnic');
    await connectFamily(user);
    await user.launch('/calendar/2027-03');
    await user.sees('“Picnic”. Add it to Family?');
    check(await titlesOnPhone(user), []);
    await user.tap('Add to calendar');
    await phoneHolds(user, ['Picnic']);
    await user.seesNo('You made');
  },

  async 'with Work and Family shown, the user names the calendar that takes earlier events'(user) {
    await user.launch('/calendar/2027-03');
    await addEvent(user, 'Picnic');
    await addEvent(user, 'Surprise party');
    await user.phone('addCalendar', { title: 'Work' });
    const family = await connectFamily(user);
    await user.tap('Work', 'switch');
    await user.launch('/calendar/2027-03');
    await user.tap('Add to calendar');
    await user.sees('Which calendar?');
    check(await titlesOnPhone(user), []);
    await user.tap(/^Surprise party/, 'checkbox');
    await user.tap('Family');
    await phoneHolds(user, ['Picnic']);
    check((await user.phone('events'))[0].calendarId, family);
    await user.counts('checkbox', /^Surprise party/, 1);
  },

  async 'an event saved as “This phone only” is never published with the others'(user) {
    await user.launch('/calendar/2027-03');
    await addEvent(user, 'Picnic');
    await addEvent(user, 'Surprise party');
    await connectFamily(user);
    await user.launch('/calendar/2027-03');
    await user.tap(/^Surprise party/);
    await chooseFromMenu(user, 'Calendar', 'This phone only');
    await save(user);
    await user.sees('You made 1 event');
    await user.tap('Add to calendar');
    await user.seesNo('You made');
    await user.sees('Up to date');
    await phoneHolds(user, ['Picnic']);
  },

  async 'a weekly lesson for two children takes 16 taps, and is one series on the phone'(user) {
    await setUpFamily(user, 'Mia', 'Leo');
    await user.launch('/calendar');
    let taps = 0;
    const counted =
      (action, cost) =>
      (...args) => {
        taps += cost;
        return user[action](...args);
      };
    const parent = {
      ...user,
      tap: counted('tap', 1),
      pick: counted('pick', 2),
      type: counted('type', 1)
    };

    await parent.tap('Add event');
    // The title has the focus already.
    await user.type('Title', 'Swim');
    await parent.tap('Mia', 'checkbox');
    await parent.tap('Leo', 'checkbox');
    await parent.tap('All day', 'switch');
    await parent.pick('Starts', '2027-03-13');
    await parent.pick('Start time', '10:00');
    await parent.pick('End time', '10:45');
    await chooseFromMenu(parent, 'Repeat', 'Weekly');
    await user.sees(/Next: Sat,? 13 Mar · Sat,? 20 Mar · Sat,? 27 Mar/);
    await parent.type('Place', 'Leisure centre');
    await chooseFromMenu(parent, 'Alert', '30 minutes before');
    await save(parent);
    check(taps, 16);

    await user.sees(/“Swim” is on Saturday,? 13 March/);
    await phoneHolds(user, ['Swim']);
    const [{ start, end, repeat, location, alarms, notes }] = await user.phone('events');
    check(
      [start, end, repeat.unit, location, alarms, /For Mia.+Leo/.test(notes)],
      ['2027-03-13T09:00:00.000Z', '2027-03-13T09:45:00.000Z', 'week', 'Leisure centre', [30], true]
    );
    await user.counts('button', /^Swim · Mia, Leo · Leisure centre · 10:00 · .* 3 April$/, 1);
  },

  async 'an event in a read-only calendar is view-only, and its whole series takes a person'(user) {
    await setUpFamily(user, 'Mia');
    await user.tap('Add person');
    await user.type('Name', 'mia');
    await user.tap('Save');
    await user.sees('There is already a Mia');
    await discard(user);
    const school = await showCalendar(user, { title: 'School', readOnly: true });
    const repeat = { unit: 'week', interval: 1, until: '2027-03-18' };
    const notes = 'Bring&nbsp;shoes<br><b>Gate 2</b>';
    await user.phone('addEvent', school, allDay('Swim', '2027-03-11', { repeat, notes }));
    await user.launch('/calendar/2027-03');
    await user.tap(/^Swim.*11 March/);
    await user.sees(/^Bring\sshoes\sGate 2$/);
    await user.counts('button', 'Open in Calendar', 1);
    await user.counts('button', /^(Save|Delete)$/, 0);
    await user.tap('Mia', 'checkbox');
    await user.tap('Close');
    await user.counts('button', /^Swim · Mia/, 2);
  }
};
