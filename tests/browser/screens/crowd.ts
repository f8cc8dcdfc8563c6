// All names and text are made up.
import { restoreFile } from '../../journeys/steps/backup';
import { allDay } from '../../journeys/steps/calendar';
import { makeUpBackup, makeUpText } from '../../support/madeUpYears';

const LONG = 'Wolfeschlegelsteinhausen-Bergerdorff Jr';
const SCHOOL = `${LONG} School`;
const TODAY = '2027-04-06';

function makeUpCrowd() {
  const backup = makeUpBackup({
    today: TODAY,
    days: 37,
    anniversaryCount: 60,
    makeText: (random, length) =>
      makeUpText(
        random,
        length < 13 ? 39 : length < 31 ? 40 + (length % 8 ? 0 : 70) : Math.min(length, 600)
      )
  });
  const { people, habits, taskSeries, reviews, calendars, events } = backup.tables;
  people[0].name = LONG;
  habits[0].name = LONG;
  taskSeries.push({ ...taskSeries[0], id: 'bins', title: 'Bins' });
  calendars.push({ ...calendars[0], id: 'school', title: SCHOOL });
  const review = reviews.at(-1);
  review.status = 'in_progress';
  review.steps.forEach((step) => (step.done = false));
  for (const event of events.slice(-4))
    Object.assign(event, { deviceEventId: null, deviceCalendarId: null });
  return JSON.stringify(backup);
}

/** Fills the app and the phone with long names and full days. */
export async function crowd(user) {
  await user.launch('/settings/backup');
  await user.phone('setPermission', 'granted');
  const family = await user.phone('addCalendar', { title: 'Family' });
  const school = await user.phone('addCalendar', { title: SCHOOL, readOnly: true });
  await user.phone('addEvent', school, allDay('Term starts', TODAY, { location: LONG }));
  await user.phone(
    'addEvent',
    family,
    allDay(`Lesson with ${LONG}`, TODAY, { seriesId: 'lessons' })
  );
  await user.phone('addEvent', family, {
    title: `Festival of ${LONG}`,
    allDay: false,
    start: '2027-04-03T10:00:00Z',
    end: '2027-04-13T10:00:00Z'
  });
  // Twice, so that there is a safety copy.
  for (let count = 0; count < 2; count++) await restoreFile(user, makeUpCrowd());
  await user.launch('/calendar');
  await user.sees('Up to date');
}
