import { dequal } from 'dequal';

import type { DeviceEvent } from '@/lib/deviceTypes';
import { contentSchema, type EventContent } from '@/lib/records/eventSync';

import { readNoteLine } from './noteLine';
import { getWhen, toWhenColumns, type WhenColumns } from './when';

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

export function getPhoneContent({ title, when, notes }: DeviceEvent): EventContent {
  return { title, when, noteName: readNoteLine(notes).noteName };
}
