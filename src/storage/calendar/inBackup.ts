import { sql } from 'kysely';

import type { BackupRules } from '@/storage/backup/backupRules';

const OWN_EVENTS = sql<boolean>`origin = 'app' and state = 'shown'`;

/** What is only cached from the phone stays out of a backup. */
export const calendarInBackup = {
  events: { keptRows: OWN_EVENTS },
  calendars: {
    keptRows: sql<boolean>`(shown or id in (select deviceCalendarId from events where ${OWN_EVENTS}
      union select deviceCalendarId from people union select deviceCalendarId from eventPeople))`
  }
} satisfies BackupRules;
