import type { EventRow } from '@/lib/records/calendar';
import type { RowChanges } from '@/rules/calendar/syncState';
import type { Db } from '@/storage/schema';
import { getRealChanges } from '@/utils/changes';

import { moveAssignment } from './assignments';
import { deleteEventRows, updateEventRow } from './events';

/** Stores what really changes. Someone else's event that gets a new id takes its people along. */
export async function changeEventRow(db: Db, row: EventRow, wanted: RowChanges): Promise<void> {
  if (!wanted) return deleteEventRows(db, [row.id]);
  const changes = getRealChanges(row, wanted);
  if (!changes) return;
  await updateEventRow(db, row.id, changes);
  const { deviceCalendarId } = { ...row, ...changes };
  if (row.origin === 'phone' && row.deviceEventId && changes.deviceEventId && deviceCalendarId)
    await moveAssignment(db, row.deviceEventId, changes.deviceEventId, deviceCalendarId);
}
