import { dequal } from 'dequal';

import type { EventContent, EventRow } from '@/lib/records/calendar';

import { getContent, toWhenColumns, toWholeDays } from './when';

type Merge = {
  /** What the app shows from now on. On a conflict it keeps the user's side. */
  content: EventContent;
  /** The new last-agreed copy. */
  synced: EventContent;
  /** The user's changes that the phone lacks. */
  outgoing: Partial<EventContent>;
  conflicts: (keyof EventContent)[];
};

const FIELDS = ['title', 'when', 'noteName'] as const;

/** What an unconfirmed update may have left. From all-day to timed, iOS goes by way of whole days. */
export function getSentOutcomes({ sent, synced }: EventRow): Partial<EventContent>[] {
  if (!sent) return [];
  if (!sent.when || sent.when.allDay || !synced?.when.allDay) return [sent];
  const { startDate, endDate } = toWhenColumns(sent.when);
  return [sent, { ...sent, when: toWholeDays(startDate, endDate) }];
}

/** Merges field by field, against the copy that app and phone last agreed on. */
export function mergeEvent(row: EventRow, theirs: EventContent): Merge {
  const mine = getContent(row);
  const merge: Merge = { content: { ...mine }, synced: { ...theirs }, outgoing: {}, conflicts: [] };
  for (const field of FIELDS) {
    const hasLanded = getSentOutcomes(row).some((sent) => dequal(sent[field], theirs[field]));
    const base = hasLanded ? theirs[field] : (row.synced ?? mine)[field];
    if (dequal(mine[field], theirs[field]) || dequal(mine[field], base)) {
      Object.assign(merge.content, { [field]: theirs[field] });
    } else if (dequal(theirs[field], base) || field === 'noteName') {
      // The line in the notes is the app's own, so it is never worth a question.
      Object.assign(merge.outgoing, { [field]: mine[field] });
    } else {
      Object.assign(merge.synced, { [field]: base });
      merge.conflicts.push(field);
    }
  }
  return merge;
}
