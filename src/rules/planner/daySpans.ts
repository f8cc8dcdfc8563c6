import { z } from 'zod';

import { isoDate } from '@/lib/records/fields';
import {
  dayKindSchema,
  type DayOverride,
  type DayPattern,
  type DayType,
  END_BEFORE_START
} from '@/lib/records/planner';
import { addDays, getDaysBetween, listDates } from '@/utils/dates';

import { getUsualKind } from './taskFlags';

const MAX_SPAN_DAYS = 366;

/** Days in a row that have one type, whatever their weekdays usually are. */
export const daySpanSchema = z
  .object({ from: isoDate, to: isoDate, type: dayKindSchema })
  .refine(({ from, to }) => to >= from, { path: ['to'], message: END_BEFORE_START })
  .refine(({ from, to }) => !(getDaysBetween(from, to) >= MAX_SPAN_DAYS), {
    path: ['to'],
    message: 'An exception covers up to a year. For longer, change the usual week.'
  });

export type DaySpan = z.infer<typeof daySpanSchema>;

/** A date whose weekday already has the type needs no override. */
export function generateOverrides(dayType: DayType, { from, to, type }: DaySpan): DayOverride[] {
  return listDates(from, getDaysBetween(from, to) + 1)
    .filter((date) => getUsualKind(dayType, date) !== type)
    .map((date) => ({ date, type }));
}

function isContinuedBy(span: DaySpan, { date, type }: DayOverride, dayType: DayType): boolean {
  if (span.type !== type || getDaysBetween(span.to, date) >= 7) return false;
  const between = { from: addDays(span.to, 1), to: addDays(date, -1), type };
  return !generateOverrides(dayType, between).length;
}

/** Joins overrides, also across days that have that type anyway, such as a weekend at home. */
export function listDaySpans(pattern: DayPattern): DaySpan[] {
  const spans: DaySpan[] = [];
  for (const override of pattern.overrides) {
    const last = spans.at(-1);
    if (last && isContinuedBy(last, override, pattern)) last.to = override.date;
    else spans.push({ from: override.date, to: override.date, type: override.type });
  }
  return spans;
}
