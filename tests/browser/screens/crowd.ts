// All names and text are made up.
import { makeUpBackup, makeUpText } from '../../support/madeUpYears';

const LONG = 'Wolfeschlegelsteinhausen-Bergerdorff Jr';

/** Fills the app and the phone with long names and full days. */
export async function crowd(user, onPreview?) {
  await user.launch('/settings/backup');
  const backup = makeUpBackup({
    today: '2027-04-06',
    days: 12,
    anniversaryCount: 60,
    makeText: (random, length) =>
      makeUpText(random, length < 13 ? 39 : length < 31 ? 40 + (length % 8 ? 0 : 70) : length)
  });
  backup.tables.people[0].name = LONG;
  backup.tables.habits[0].name = LONG;
  await user.phone('setPermission', 'granted');
  const family = await user.phone('addCalendar', { title: 'Family' });
  await user.phone('addCalendar', { title: `${LONG} and family`, readOnly: true });
  await user.phone('addEvent', family, {
    title: `Lesson with ${LONG}`,
    allDay: true,
    start: '2027-04-06',
    end: '2027-04-06',
    seriesId: 'lessons'
  });
  await user.phone('addEvent', family, {
    title: `Festival of ${LONG}`,
    allDay: false,
    start: '2027-04-03T10:00:00Z',
    end: '2027-04-13T10:00:00Z'
  });
  await user.importBackup(JSON.stringify(backup));
  await user.sees('Replace all data');
  await onPreview?.();
  await user.tap('Replace all data');
  await user.sees('Backup restored');
}
