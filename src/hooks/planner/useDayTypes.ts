import { useNavigation } from '@react-navigation/native';

import { formatDate } from '@/device/formats';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useInstantValue } from '@/hooks/useInstantValue';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { useAction, useNotices, useWrite } from '@/hooks/useWrite';
import { dayKindLabels } from '@/lib/labels/planner';
import { LAST_DATE } from '@/lib/limits';
import type { DateRange } from '@/lib/records/fields';
import type { DayKind, DayPattern, DayType, Weekday } from '@/lib/records/planner';
import { type DaySpan, daySpanSchema } from '@/rules/planner/daySpans';
import {
  clearDaySpan,
  getDayOverrides,
  getDayType,
  setDayOverride,
  setDaySpan,
  setWeekdayKind
} from '@/storage/planner/days';

export function describeDates({ from, to }: DateRange, today: string): string {
  return from === to
    ? formatDate(from, 'long', today)
    : `${formatDate(from, 'short', today)} to ${formatDate(to, 'short', today)}`;
}

/** The usual week, and the overrides from today on. */
export function useComingDayPattern(): DayPattern | undefined {
  const dayType = useRead(getDayType);
  const overrides = useRead(getDayOverrides, { from: useToday(), to: LAST_DATE });
  return dayType && overrides && { ...dayType, overrides };
}

export function useWeekdayKind(
  { weekdayDefaults }: DayType,
  weekday: number
): [DayKind, (kind: DayKind) => void] {
  const key = String(weekday) as Weekday;
  return useInstantValue(weekdayDefaults[key], (db, kind) => setWeekdayKind(db, key, kind));
}

/** Gives one date a type, and closes the sheet once that is saved. */
export function useDayKindChoice(date: string): (kind: DayKind) => Promise<void> {
  const act = useAction();
  const screen = useNavigation();
  return async (kind) => {
    const isSaved = await act((db) => setDayOverride(db, date, kind));
    if (isSaved && screen.isFocused()) screen.goBack();
  };
}

/** Dates that come with a type are an exception that exists; without one they start a new one. */
export function useDaySpanEditor(
  opened: (DateRange & { type?: DayKind }) | undefined
): Editor<DaySpan> & { onDelete?: () => void } {
  const write = useWrite();
  const today = useToday();
  const { show, offerUndo } = useNotices();
  const { from = today, to = today, type } = opened ?? {};

  const editor = useEditor(daySpanSchema, { from, to, type: type ?? 'off' }, async (span) => {
    await write(async (db) => {
      if (type) await clearDaySpan(db, { from, to });
      await setDaySpan(db, span);
    });
    show(`Set to ${dayKindLabels[span.type].name}: ${describeDates(span, today)}`);
  });

  async function clear(): Promise<void> {
    const undo = await write((db) => clearDaySpan(db, { from, to }));
    offerUndo(`Back to the usual: ${describeDates({ from, to }, today)}`, undo);
  }

  return { ...editor, onDelete: type && (() => void editor.finishWith(clear)) };
}
