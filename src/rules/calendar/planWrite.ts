import type { DeviceEvent, EventExtras } from '@/lib/deviceTypes';
import { getRealChanges } from '@/utils/changes';

import { getChangedFields, getContent, getPhoneContent, toContentColumns } from './content';
import { getIdentity, getLink } from './identity';
import { mergeEvent } from './merge';
import { writeNoteLine } from './noteLine';
import { planCreate, planForCopy, planMove } from './planCopy';
import { amend, getCalendarId, type QueuedRow } from './syncState';
import {
  park,
  parkAsUnknown,
  parkUnlessWritable,
  planDelete,
  type Situation,
  type Step
} from './writeSteps';

function planForOriginal(situation: Situation, event: DeviceEvent, extras?: EventExtras): Step {
  const { row, newMarker } = situation;
  if (event.seriesId) return park(situation, 'repeats');
  if (row.sync.state === 'creating') {
    const { calendarId: moveTo, ...rest } = row.sync;
    const base = rest.base ?? getContent(row);
    return {
      before: { ...getLink(row, event), sync: { ...rest, state: 'updating', base, moveTo } }
    };
  }
  const newLink = getRealChanges(row, getLink(row, event));
  if (newLink) return { before: newLink };
  if (!extras) return park(situation, 'failed');
  // An event that was edited while its delete was under way is kept, and offers "Add again".
  if (row.sync.state === 'deleting')
    return planDelete(situation, event, ({ sync }) => (sync.state === 'deleting' ? null : {}));

  const theirs = getPhoneContent(event);
  const { content, base, outgoing, conflicts } = mergeEvent(row, theirs);
  const columns = toContentColumns(content);
  if (conflicts.length) {
    const parked = amend(row, { base, sent: null, problem: 'conflict', theirs });
    return { before: { ...columns, ...parked }, isLast: true };
  }
  const merged = getRealChanges(row, { ...columns, ...amend(row, { base, sent: null }) });
  if (merged) return { before: merged };

  const move = planMove(situation, event, extras);
  if (move) return move;
  const { noteName, ...fields } = outgoing;
  const marker = row.marker ?? newMarker;
  const line =
    noteName === undefined ? {} : { notes: writeNoteLine(event.notes, marker, noteName) };
  return (
    parkUnlessWritable(situation, event.calendarId) ?? {
      before: amend(row, { sent: outgoing }),
      write: { kind: 'update', target: event, changes: { ...fields, ...line } },
      after: (now) => amend(now, { base: { ...base, ...outgoing }, sent: null })
    }
  );
}

/** The last step of a row that needs nothing more from the phone. */
export function planFinish(row: QueuedRow): Step | null {
  const { sync } = row;
  if (sync.copy || sync.state === 'creating') return null;
  if (sync.state === 'deleting') return sync.base ? null : { before: null, isLast: true };
  const isInPlace = getCalendarId(row) === row.deviceCalendarId;
  const isAgreed = !sync.sent && !getChangedFields(sync.base, getContent(row)).length;
  return isInPlace && isAgreed ? { before: { sync: { state: 'shared' } }, isLast: true } : null;
}

/** The next step for a queued event. It is asked again after each step, until one is the last. */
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
