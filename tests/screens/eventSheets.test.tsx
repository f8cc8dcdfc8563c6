// The event and person sheets on the simulated phone. All names and events are made up.
import {
  addEvent,
  allDay,
  chooseFromMenu,
  connectFamily,
  phoneHolds,
  setUpFamily,
  showCalendar
} from '../journeys/steps/calendar';
import { save } from '../journeys/steps/common';
import { phone } from '../support/phone';
import { user } from '../support/phoneUser';

async function comeBack() {
  await user.background();
  await user.foreground();
}

async function open(calendarId, event) {
  const id = phone.addEvent(calendarId, event);
  await user.launch('/calendar');
  await user.tap(new RegExp(`^${event.title || 'Untitled'} · `));
  return id;
}

const onPhone = (...events) => user.eventually(() => expect(phone.events()).toMatchObject(events));

test('with several calendars and no clue, a new event asks which, and the next one remembers', async () => {
  const family = await connectFamily(user);
  await showCalendar(user, { title: 'Work' });
  await user.launch('/event/new?date=2027-03-12');
  await user.type('Title', 'Picnic');
  await user.tap('Save');
  await user.sees('Which calendar?');
  await user.tap('Family');
  await onPhone({ title: 'Picnic', calendarId: family });
  await user.tap('Add event');
  await user.find('button', 'Calendar, Family');
});

test('a calendar’s first person owns it until a second joins, and nobody is a choice', async () => {
  const family = await connectFamily(user);
  phone.addEvent(family, allDay('Fair', '2027-03-12'));
  async function join(name) {
    await user.launch('/settings/people');
    await user.tap('Add person');
    await user.type('Name', name);
    await user.tap('Family', 'radio');
  }
  await join('Mia');
  await user.seesChecked('It’s their own calendar', true, 'switch');
  await save(user);
  await open(family, allDay('Bins', '2027-03-11'));
  await user.tap('Mia', 'checkbox');
  await user.sees('stays on this phone');
  await save(user);
  await user.counts('button', /^(Bins · Family|Fair · Mia)/, 2);
  expect(phone.events().filter(({ notes }) => notes)).toEqual([]);

  await join('Leo');
  await user.counts('switch', 'It’s their own calendar', 0);
  await save(user);
  await user.sees('no longer Mia’s');
  await user.tap(/^Mia/);
  await user.tap('Delete');
  await user.tap('Delete');
  await user.launch('/calendar');
  await user.counts('button', /^(Bins|Fair) · Family/, 2);
});

test('a hidden calendar hides the app’s own events too, and they return up to date', async () => {
  await connectFamily(user);
  await user.launch('/calendar');
  await addEvent(user, 'Picnic');
  await phoneHolds(user, ['Picnic']);
  async function switchFamily() {
    await user.tap('People and calendars');
    await user.tap(/^Calendars/);
    await user.tap('Family', 'switch');
    await user.tap('Back');
    await user.tap('Back');
  }
  await switchFamily();
  await user.sees('Family is hidden here');
  await user.counts('button', /^Picnic/, 0);
  phone.editEvent(phone.events()[0].id, { start: '2027-03-20', end: '2027-03-20' });
  await switchFamily();
  await user.counts('button', /^Picnic.*20 March/, 1);
});

test('an untitled event with HTML notes and three alerts takes a person, and loses nothing', async () => {
  const family = await setUpFamily(user, 'Mia');
  const notes = `Bring&nbsp;shoes<br><b>Gate 2</b><p>${'More. '.repeat(5000)}</p>`;
  await open(family, allDay('', '2027-03-12', { notes, alarms: [10, 60, 1440] }));
  await user.sees(/^Bring\sshoes\sGate 2/);
  await user.find('button', /^Edit the notes in Calendar/);
  await user.find('button', 'Alert, 10 minutes before, 1 hour before, 1 day before');
  await user.tap('Mia', 'checkbox');
  await chooseFromMenu(user, 'Alert', '30 minutes before');
  await save(user);
  await user.counts('button', /^Untitled · Mia/, 1);
  await onPhone({ title: '', notes, alarms: [60, 1440, 30] });
});

test('Duplicate carries what was typed to a new event, and leaves the first alone', async () => {
  await open(
    await connectFamily(user),
    allDay('Dentist', '2027-03-12', { location: 'Church Road' })
  );
  await user.type('Title', 'Dentist again');
  await user.tap('Duplicate');
  await user.sees('New event');
  await user.tap('Close');
  await user.tap('Keep editing');
  await user.pick('Starts', '2027-04-02');
  await save(user);
  await onPhone(
    { title: 'Dentist', start: '2027-03-12' },
    { title: 'Dentist again', start: '2027-04-02', end: '2027-04-02', location: 'Church Road' }
  );
});

test('the same event in two calendars is one row, whose sheet reaches either', async () => {
  const family = await connectFamily(user);
  const school = await showCalendar(user, { title: 'School', readOnly: true });
  phone.addEvent(school, allDay('Fair', '2027-03-12'));
  await open(family, allDay('Fair', '2027-03-12'));
  await user.tap(/^Also in School/);
  await user.sees('Its calendar is read-only');
  await user.tap('Close');
  await user.counts('button', /^Fair · Family, School/, 1);
});

test('a waiting deletion is listed and can be cancelled', async () => {
  await open(await connectFamily(user), allDay('Fair', '2027-03-12'));
  phone.setWrites('fail');
  await user.tap('Delete');
  await user.tap('Delete');
  await user.tap(/1 change waiting/);
  await user.sees('To be deleted from Family');
  await user.tap('Cancel: Fair');
  await user.tap('Cancel the change');
  await user.sees('Nothing is waiting');
  phone.setWrites('ok');
  await user.launch('/calendar');
  await user.sees('Up to date');
  await user.counts('button', /^Fair/, 1);
  await phoneHolds(user, ['Fair']);
});

test('when family changes an event whose deletion waits, the user chooses', async () => {
  const id = await open(await connectFamily(user), allDay('Fair', '2027-03-12'));
  phone.setWrites('fail');
  await user.tap('Delete');
  await user.tap('Delete');
  phone.editEvent(id, { title: 'Spring fair' });
  phone.setWrites('ok');
  await comeBack();
  await user.tap('Sort it out');
  await user.tap('Keep it');
  await user.seesValue('Title', 'Spring fair');
  await phoneHolds(user, ['Spring fair']);
});

test('after “Use theirs” the form shows their version, and keeps what was typed', async () => {
  const id = await open(await connectFamily(user), allDay('Fair', '2027-03-12'));
  await user.type('Title', 'My fair');
  phone.editEvent(id, { title: 'Their fair' });
  await comeBack();
  await save(user);
  await user.tap('Today', 'tab');
  await user.tap(/^Friday/, 'radio');
  await user.tap(/^My fair.*Needs attention/);
  await user.type('Place', 'The green');
  await user.tap('Use theirs');
  await user.seesValue('Title', 'Their fair');
  await user.seesValue('Place', 'The green');
  await save(user);
  await onPhone({ title: 'Their fair', location: 'The green' });
});

test('an open editor saves after the phone has changed every id', async () => {
  const family = await connectFamily(user);
  await showCalendar(user, { title: 'Work' });
  await open(family, allDay('Fair', '2027-03-12'));
  await user.type('Place', 'The green');
  phone.renumber();
  await comeBack();
  await chooseFromMenu(user, 'Calendar', 'Work');
  await save(user);
  await user.counts('button', /^Fair · Work · The green · Friday/, 1);
  await onPhone({ title: 'Fair', location: 'The green' });
});

test('20:00 to midnight stays one day when made all-day, and the spring gap keeps the length', async () => {
  await connectFamily(user);
  async function addTimed(title, date, start, end) {
    await user.launch(`/event/new?date=${date}`);
    await user.type('Title', title);
    await user.tap('All day', 'switch');
    await user.pick('Start time', start);
    await user.pick('End time', end);
  }
  await addTimed('Party', '2027-03-12', '20:00', '00:00');
  await user.pick('Ends', '2027-03-13');
  await user.tap('All day', 'switch');
  await save(user);
  await phoneHolds(user, ['Party']);
  await addTimed('Night feed', '2027-03-28', '02:30', '03:15');
  await save(user);
  await onPhone(
    { start: '2027-03-12', end: '2027-03-12' },
    { start: '2027-03-28T01:30:00.000Z', end: '2027-03-28T02:15:00.000Z' }
  );
});

test('after a restore, an event that was once shared is added again only from its sheet, with a warning', async () => {
  await connectFamily(user);
  await user.launch('/calendar');
  await addEvent(user, 'Picnic');
  await phoneHolds(user, ['Picnic']);
  await user.launch('/settings/backup');
  const backup = await user.exportBackup();
  phone.removeEvent(phone.events()[0].id);
  await user.importBackup(backup);
  await user.tap('Replace all data');
  await user.sees('Backup restored');

  await user.launch('/calendar');
  await user.counts('button', 'Add to calendar', 0);
  await user.tap(/^Picnic/);
  await user.tap('Add again');
  await user.sees('family will see it twice');
  expect(phone.events()).toEqual([]);
  await user.tap('Add again');
  await phoneHolds(user, ['Picnic']);
});
