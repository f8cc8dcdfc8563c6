import type { EventRow } from '@/lib/records/calendar';

import { getContent, pickFields, toContentColumns } from './content';
import { mergeEvent } from './merge';
import { afterEdit, getCalendarId, type QueuedRow } from './syncState';

export type Resolution = 'mine' | 'theirs' | 'addAgain' | 'keepLocal' | 'discard';

/** What the user's answer to a problem changes. The queue then checks the phone afresh. */
export function resolve(row: QueuedRow, resolution: Resolution): Partial<EventRow> {
  const { theirs } = row.sync;
  const base = row.sync.base ?? getContent(row);
  const local = {
    deviceEventId: null,
    deviceCalendarId: null,
    sync: { state: 'local', base }
  } as const;
  if (resolution === 'keepLocal') return local;
  if (resolution === 'addAgain')
    return { ...local, sync: afterEdit({ ...row, ...local }, base, getCalendarId(row)) };
  if (resolution === 'discard') return { ...toContentColumns(base), sync: { state: 'shared' } };
  if (!theirs) return {};
  const { content, conflicts } = mergeEvent(row, theirs);
  const taken = resolution === 'theirs' ? pickFields(theirs, conflicts) : {};
  return { ...toContentColumns({ ...content, ...taken }), sync: afterEdit(row, theirs) };
}
