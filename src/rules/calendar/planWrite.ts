// Decides the next step for a queued event, from its row and from what the phone said about it.
import type { DeviceEvent, EventExtras, EventWrite } from '@/lib/deviceTypes';
import type { EventContent } from '@/lib/records/calendar';
import { getRealChanges } from '@/utils/changes';

import {
  getChangedFields,
  getContent,
  getContentChanges,
  getNextAlertChange,
  getPhoneContent,
  pickFields,
  toPhoneNotes
} from './content';
import { getIdentity, getLink } from './identity';
import { mergeEvent } from './merge';
import { readNoteLine } from './noteLine';
import { needsCopy, planCopyRemoval, planCreate, planForCopy, planMove } from './planCopy';
import { isSharedSeries } from './rows';
import { isDateOf } from './series';
import { amend, type QueuedRow } from './syncState';
import { isSameWhen, toWhenColumns } from './when';
import {
  park,
  parkAsUnknown,
  parkUnlessWritable,
  planDelete,
  type Situation,
  type Step
} from './writeSteps';

/** The app knows one date of a series, and the phone answers with its first. */
function isSameSeriesTime(row: QueuedRow, mine: EventContent, theirs: EventContent): boolean {
  // Someone else's rule may name weekdays, which the app can't see.
  if (row.origin === 'phone')
    return toWhenColumns(mine.when).startTime === toWhenColumns(theirs.when).startTime;
  return isDateOf(mine, theirs.when);
}

/** Alerts don't count, because the user may not have been shown them. */
function hasFamilyChanged(row: QueuedRow, theirs: EventContent): boolean {
  const { versions } = getIdentity(row);
  const isSameTime = (mine: EventContent): boolean =>
    isSharedSeries(row) ? isSameSeriesTime(row, mine, theirs) : isSameWhen(mine.when, theirs.when);
  const isOnward = row.sync.state === 'deleting' && row.sync.isOnward;
  return (
    (!isOnward && !versions.some(isSameTime)) ||
    (['title', 'place', 'notes'] as const).some((field) =>
      versions.every((version) => version[field] !== theirs[field])
    )
  );
}

function planRemoval(situation: Situation, event: DeviceEvent, isConfirmed: boolean): Step {
  const { row, copy } = situation;
  const theirs = getPhoneContent(event);
  if (!isConfirmed && hasFamilyChanged(row, theirs))
    return { before: amend(row, { problem: 'changed', theirs }), isLast: true };
  if (row.sync.copy && copy.kind === 'found')
    return planCopyRemoval(situation, row.sync.copy, copy.event);
  // An event that was edited while its delete was under way is kept, and offers "Add again".
  return planDelete(situation, event, ({ sync }) => (sync.state === 'deleting' ? null : {}));
}

/** Writes only the fields in which the row differs from the phone's event. */
function planUpdate(situation: Situation, event: DeviceEvent, theirs: EventContent): Step {
  const { row, newMarker } = situation;
  const { alert, alerts } = getNextAlertChange(theirs.alerts, row.alerts);
  const next = { ...getContent(row), alerts };
  const sent = pickFields(next, getChangedFields(theirs, next));
  const { noteName, notes, alerts: newAlerts, repeat, ...plainFields } = sent;
  const changes: Partial<EventWrite> = { ...plainFields, ...(newAlerts && { alert }) };
  if (noteName !== undefined || notes !== undefined) {
    const marker =
      row.origin === 'app' ? (row.marker ?? newMarker) : readNoteLine(event.notes).marker;
    changes.notes = toPhoneNotes(next, event.notes, marker);
  }
  if (event.seriesId && (sent.when || repeat !== undefined)) return park(situation, 'handOver');
  return (
    parkUnlessWritable(situation, event.calendarId) ?? {
      before: amend(row, { sent }),
      write: { kind: 'update', target: event, changes },
      after: (now) => amend(now, { base: next, sent: null })
    }
  );
}

function planMerge(situation: Situation, event: DeviceEvent, extras: EventExtras): Step {
  const { row } = situation;
  const theirs = getPhoneContent(event);
  const { content, base, conflicts } = mergeEvent(row, theirs);
  // The app's line is never added to someone else's event for the sake of its people.
  if (row.origin === 'phone' && !readNoteLine(event.notes).marker) content.noteName = null;
  const columns = getContentChanges(row, content);
  if (conflicts.length) {
    const parked = amend(row, { base, sent: null, problem: 'conflict', theirs });
    return { before: { ...columns, ...parked }, isLast: true };
  }
  const merged = getRealChanges(row, { ...columns, ...amend(row, { base, sent: null }) });
  if (merged) return { before: merged };
  if (!needsCopy(row)) return planUpdate(situation, event, theirs);
  return event.seriesId ? park(situation, 'handOver') : planMove(situation, { event, extras });
}

function planForOriginal(situation: Situation, event: DeviceEvent, extras?: EventExtras): Step {
  const { row } = situation;
  const link = getLink(row, event);
  if (row.sync.state === 'creating') {
    const { calendarId, ...rest } = row.sync;
    const [base, moveTo] = [rest.base ?? getContent(row), event.seriesId ? null : calendarId];
    return { before: { ...link, sync: { ...rest, state: 'updating', base, moveTo } } };
  }
  // Family made it repeat, or changed the first date, which then no longer speaks for the series.
  if (event.seriesId && (!row.seriesId || (event.isChanged && !row.isOccurrence)))
    return park(situation, 'handOver');
  const newLink = getRealChanges(row, link);
  if (newLink) return { before: newLink };
  if (row.sync.state === 'deleting') return planRemoval(situation, event, row.sync.isConfirmed);
  // One date can only be skipped, so this is a skip that was cancelled in time.
  if (row.isOccurrence) return { before: { sync: { state: 'shared' } }, isLast: true };
  return extras ? planMerge(situation, event, extras) : park(situation, 'failed');
}

/** The last step of a row that needs nothing more from the phone. */
export function planFinish(row: QueuedRow): Step | null {
  const { sync } = row;
  if (sync.copy || sync.state === 'creating') return null;
  if (sync.state === 'withdrawing')
    return { before: { sync: { state: 'local', base: null } }, isLast: true };
  if (sync.state === 'deleting') return sync.base ? null : { before: null, isLast: true };
  if (sync.sent || needsCopy(row) || getChangedFields(sync.base, getContent(row)).length)
    return null;
  const isNeeded = row.origin === 'app' || !isSharedSeries(row);
  return { before: isNeeded ? { sync: { state: 'shared' } } : null, isLast: true };
}

/** It is asked again after each step, until one is the last. */
export function planWrite(situation: Situation): Step {
  const { row, original } = situation;
  const { sync } = row;
  const step = planFinish(row) ?? (sync.copy && planForCopy(situation, sync.copy));
  if (step) return step;
  if (original.kind === 'found') return planForOriginal(situation, original.event, original.extras);
  if (original.kind === 'unknown') return parkAsUnknown(situation, getIdentity(row).calendarId);
  if (sync.state === 'creating') return planCreate(situation, sync.calendarId);
  return sync.state === 'deleting' ? { before: null, isLast: true } : park(situation, 'deleted');
}
