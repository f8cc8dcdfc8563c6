import { dequal } from 'dequal';

import type { DeviceEvent, EventWrite } from '@/lib/deviceTypes';
import { contentSchema, type EventContent } from '@/lib/records/eventSync';
import { toStorableText } from '@/rules/storableText';

import { readNoteLine, removeNoteLine, writeNoteLine } from './noteLine';
import { getWhen, isSameWhen, toWhenColumns, type WhenColumns } from './when';

export type SyncedField = keyof EventContent;

/** A row has a column for each synced field, and several for `when`. */
type ContentColumns = Omit<EventContent, 'when'> & WhenColumns;

export const SYNCED_FIELDS = contentSchema.keyof().options;

export function pickFields(
  content: Partial<EventContent>,
  fields: SyncedField[]
): Partial<EventContent> {
  return Object.fromEntries(fields.map((field) => [field, content[field]]));
}

export function getChangedFields(before: EventContent, after: EventContent): SyncedField[] {
  return SYNCED_FIELDS.filter((field) => !dequal(before[field], after[field]));
}

export function getContent(row: ContentColumns): EventContent {
  return { ...pickFields(row, SYNCED_FIELDS), when: getWhen(row) } as EventContent;
}

export function toContentColumns({ when, ...others }: EventContent): ContentColumns {
  return { ...others, ...toWhenColumns(when) };
}

/** Travel changes no stored date, so the time columns are left alone while the instants hold. */
export function getContentChanges(
  row: ContentColumns,
  content: Partial<EventContent>
): Partial<ContentColumns> {
  const { when, ...others } = content;
  return !when || isSameWhen(when, getWhen(row)) ? others : { ...others, ...toWhenColumns(when) };
}

export function toAlertSet(alerts: number[]): number[] {
  return [...new Set(alerts)].sort((a, b) => a - b);
}

/** Where a listing leaves the alerts out, those already known stand. */
export function getPhoneContent(event: DeviceEvent, knownAlerts: number[] = []): EventContent {
  const notes = toStorableText(event.notes);
  return {
    title: event.title,
    when: event.when,
    repeat: event.isChanged ? null : (event.repeat ?? null),
    noteName: readNoteLine(notes).noteName,
    place: event.place ?? '',
    notes: removeNoteLine(notes),
    alerts: event.alerts ? toAlertSet(event.alerts) : knownAlerts
  };
}

/** The notes to write. Unless the user changed their text, it stays exactly as the phone has it. */
export function toPhoneNotes(
  { notes, noteName }: EventContent,
  phoneNotes: string,
  marker: string | null
): string {
  const text = notes === removeNoteLine(toStorableText(phoneNotes)) ? phoneNotes : notes;
  return marker ? writeNoteLine(text, marker, noteName) : text;
}

/** The phone changes one alert in a write. Answers with that change, and the alerts that it leaves. */
export function getNextAlertChange(
  present: number[],
  wanted: number[]
): Required<Pick<EventWrite, 'alert'>> & Pick<EventContent, 'alerts'> {
  const from = present.find((minutes) => !wanted.includes(minutes)) ?? null;
  const to = wanted.find((minutes) => !present.includes(minutes)) ?? null;
  return { alert: { from, to }, alerts: replaceAlert(present, from, to) };
}

export function replaceAlert(alerts: number[], from: number | null, to: number | null): number[] {
  const others = alerts.filter((minutes) => minutes !== from);
  return to === null ? others : toAlertSet([...others, to]);
}
