import { isBackupDue } from '@/rules/backup/backupOffer';
import { listDates } from '@/utils/dates';

test.each([
  ['six days with writing', { firstWrittenOn: listDates('2027-03-05', 6) }, false],
  ['seven days with writing', { firstWrittenOn: listDates('2027-03-04', 7) }, true],
  ['29 days of planning only', { firstUsedOn: '2027-02-09' }, false],
  ['30 days of planning only', { firstUsedOn: '2027-02-08' }, true],
  ['a wrong clock and a recent backup', { settledOn: ['2037-01-01', '2027-03-01'] }, false],
  ['a wrong clock and an old backup', { settledOn: ['2037-01-01', '2027-02-01'] }, true]
])('after %s', (_name, history, isDue) => {
  const fresh = { settledOn: [], firstUsedOn: '2027-03-04', firstWrittenOn: [] };
  expect(isBackupDue({ ...fresh, ...history }, '2027-03-10')).toBe(isDue);
});
