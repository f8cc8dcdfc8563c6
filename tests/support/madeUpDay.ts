// One made-up day, 10 March 2027, brought into the browser build as a backup.
import { makeUpBackup } from './madeUpYears';

const DAY = '2027-03-10';

export function listTasks(count: number, date = DAY) {
  return Array.from({ length: count }, (_, order) => ({
    id: `task-${date}-${order}`,
    title: `Task ${order + 1}`,
    date,
    tag: null,
    done: false,
    seriesId: null,
    reviewId: null,
    order
  }));
}

export const BUSY_DAY = {
  tasks: listTasks(8),
  habits: ['Walk', 'Read', 'Physiotherapy', 'Spanish', 'In bed by eleven'].map((name, order) => ({
    id: name,
    name,
    order,
    archived: false,
    createdAt: `${DAY}T07:00:00Z`
  })),
  events: ['Half-term', 'Sam away', 'Non-uniform day'].map((title) => ({
    id: title,
    title,
    startDate: DAY,
    endDate: DAY,
    allDay: true,
    startTime: null,
    endTime: null,
    personId: null,
    deviceEventId: null,
    deviceCalendarId: null
  })),
  anniversaries: ['Mum', 'Grandad'].map((name, index) => ({
    id: name,
    name,
    kind: 'birthday',
    month: 3,
    day: 10 + 4 * index,
    year: 1950,
    leadDays: 7,
    notificationIds: []
  }))
};

/** Opens Today with only these records, besides prompts and settings. */
export async function startWith(user, records) {
  const backup = makeUpBackup({ today: DAY, days: 1 });
  const { prompts, dayTypes, settings } = backup.tables;
  const empty = Object.fromEntries(Object.keys(backup.tables).map((name) => [name, []]));
  const tables = { ...empty, prompts, dayTypes, settings, ...records };
  await user.launch('/settings/backup');
  await user.importBackup(JSON.stringify({ ...backup, tables }));
  await user.tap('Replace all data');
  await user.sees('Backup restored');
  await user.launch();
}
