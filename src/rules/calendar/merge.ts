import { dequal } from 'dequal';

import type { EventContent, EventRow } from '@/lib/records/calendar';

import { getContent, pickFields, SYNCED_FIELDS, type SyncedField, toAlertSet } from './content';
import { getBase, isQueued } from './syncState';
import { getSpan, toWhenColumns, toWholeDays } from './when';

type Merge = {
  /** What the app shows from now on. On a conflict it keeps the user's side. */
  content: EventContent;
  base: EventContent;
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

/** Alerts are a set: each side's additions and removals hold, unless both replaced the same one. */
function mergeAlerts(base: number[], mine: number[], theirs: number[]): number[] | null {
  const without = (list: number[], others: number[]): number[] =>
    list.filter((minutes) => !others.includes(minutes));
  const [added, removed] = [without(mine, base), without(base, mine)];
  const isClash = [without(removed, theirs), without(added, theirs), without(theirs, base)].every(
    ({ length }) => length
  );
  return isClash ? null : toAlertSet([...without(theirs, removed), ...added]);
}

/** Merges the user's version and the phone's field by field, against the base. */
export function mergeEvent(row: EventRow, theirs: EventContent): Merge {
  const mine = getContent(row);
  const before = { ...(getBase(row) ?? mine) };
  for (const sent of getSentOutcomes(row)) {
    const landed = SYNCED_FIELDS.filter((field) => dequal(sent[field], theirs[field]));
    Object.assign(before, pickFields(theirs, landed));
  }
  const alerts = mergeAlerts(before.alerts, mine.alerts, theirs.alerts);
  if (alerts) [mine.alerts, before.alerts] = [alerts, theirs.alerts];

  const merge: Merge = { content: mine, base: { ...theirs }, conflicts: [] };
  for (const field of SYNCED_FIELDS) {
    const [didI, didThey] = [mine, theirs].map((side) => !dequal(side[field], before[field]));
    if (!didI) Object.assign(merge.content, pickFields(theirs, [field]));
    // The line in the notes is the app's own, so it is never worth a question.
    else if (didThey && !dequal(mine[field], theirs[field]) && field !== 'noteName')
      merge.conflicts.push(field);
  }
  Object.assign(merge.base, pickFields(before, merge.conflicts));
  // Family may have moved the event past the last date that the user gave it.
  const { when, repeat } = merge.content;
  const { from } = getSpan(when);
  if (!theirs.repeat && repeat?.until && repeat.until < from)
    merge.content.repeat = { ...repeat, until: from };
  return merge;
}
