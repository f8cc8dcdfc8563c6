import { dequal } from 'dequal';

import type { EventContent, EventRow } from '@/lib/records/calendar';

import { getContent, SYNCED_FIELDS, type SyncedField } from './content';
import { getBase, isQueued } from './syncState';
import { toWhenColumns, toWholeDays } from './when';

type Merge = {
  /** What the app shows from now on. On a conflict it keeps the user's side. */
  content: EventContent;
  base: EventContent;
  /** The user's changes that the phone lacks. */
  outgoing: Partial<EventContent>;
  conflicts: SyncedField[];
};

/** What an unconfirmed update may have left. From all-day to timed, iOS goes by way of whole days. */
export function getSentOutcomes(row: EventRow): Partial<EventContent>[] {
  if (!isQueued(row) || !row.sync.sent) return [];
  const { sent, base } = row.sync;
  if (!sent.when || sent.when.allDay || !base?.when.allDay) return [sent];
  const { startDate, endDate } = toWhenColumns(sent.when);
  return [sent, { ...sent, when: toWholeDays(startDate, endDate) }];
}

/** Merges the user's version and the phone's field by field, against the base. */
export function mergeEvent(row: EventRow, theirs: EventContent): Merge {
  const mine = getContent(row);
  const merge: Merge = { content: { ...mine }, base: { ...theirs }, outgoing: {}, conflicts: [] };
  for (const field of SYNCED_FIELDS) {
    const hasLanded = getSentOutcomes(row).some((sent) => dequal(sent[field], theirs[field]));
    const base = hasLanded ? theirs[field] : (getBase(row) ?? mine)[field];
    if (dequal(mine[field], theirs[field]) || dequal(mine[field], base)) {
      Object.assign(merge.content, { [field]: theirs[field] });
    } else if (dequal(theirs[field], base) || field === 'noteName') {
      // The line in the notes is the app's own, so it is never worth a question.
      Object.assign(merge.outgoing, { [field]: mine[field] });
    } else {
      Object.assign(merge.base, { [field]: base });
      merge.conflicts.push(field);
    }
  }
  return merge;
}
