import { sql } from 'kysely';

import type { Event, EventRow } from '@/lib/records/calendar';
import type { BackupRules } from '@/storage/backup/backupRules';

const OWN_EVENTS = sql<boolean>`origin = 'app'
  and json_extract(sync, '$.state') not in ('deleting', 'leftBehind', 'gone')`;

/** No link from a backup is trusted, and no change that was waiting is made. */
function getRestoredState({ deviceCalendarId, keptLocal }: Event): Pick<EventRow, 'sync'> {
  return {
    sync: { state: deviceCalendarId ? 'restored' : keptLocal ? 'local' : 'held', base: null }
  };
}

/** What is only cached from the phone stays out of a backup. */
export const calendarInBackup = {
  events: { keptRows: OWN_EVENTS, derive: getRestoredState },
  calendars: {
    keptRows: sql<boolean>`(shown or id in (select deviceCalendarId from events where ${OWN_EVENTS}
      union select deviceCalendarId from people union select deviceCalendarId from eventPeople))`
  }
} satisfies BackupRules;
