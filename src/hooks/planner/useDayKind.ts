import { useRead, useWeekRead } from '@/hooks/useRead';
import type { DayKind, DayPattern } from '@/lib/records/planner';
import { getDayKind } from '@/rules/planner/taskFlags';
import { getDayOverrides, getDayType } from '@/storage/planner/days';

/** The usual week, and the overrides in the date's own week. */
export function useDayPattern(date: string): DayPattern | undefined {
  const dayType = useRead(getDayType);
  const overrides = useWeekRead(getDayOverrides, date);
  return dayType && overrides && { ...dayType, overrides };
}

export function useDayKind(date: string): DayKind | undefined {
  const pattern = useDayPattern(date);
  return pattern && getDayKind(pattern, date);
}
