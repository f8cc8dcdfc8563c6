// Both upgrades to format 2, of databases and of backup files, use this. It must not change.
import { getSteps, type StepRule } from '@/rules/stepping';
import { addDays } from '@/utils/dates';
import { groupBy } from '@/utils/lists';

export type OldSeries = StepRule & {
  id: string;
  title: string;
  /** The first and last dates that its stored tasks stand for. */
  firstSlot?: string | null;
  lastSlot?: string | null;
};

export type SeriesUpgrade = { order: number; partOf: string | null; missedFrom: string | null };

/**
 * A "this and future" edit in format 1 ended a series on the eve of an occurrence, started another
 * on that day, and kept no link. Two series are joined only where that is clearly what happened.
 */
function isContinuedBy(earlier: OldSeries, later: OldSeries): boolean {
  // A file's rows are checked only afterwards, and stepping backwards would never end.
  if (!(earlier.interval >= 1)) return false;
  const day = later.startDate;
  const wasDue =
    getSteps({ ...earlier, endDate: null }, { from: day, to: day }, 'clamp').length > 0;
  const isDaily = earlier.unit === 'day' && earlier.interval === 1;
  const hasSameRhythm = earlier.unit === later.unit && earlier.interval === later.interval;
  const isAlike = earlier.title === later.title || (hasSameRhythm && !isDaily);
  const areRowsApart = (earlier.lastSlot ?? '') < day && (later.firstSlot ?? day) >= day;
  return wasDue && isAlike && areRowsApart;
}

/** Takes every series in the order in which they were made, and answers by id. */
export function planSeriesUpgrades(all: OldSeries[], today: string): Map<string, SeriesUpgrade> {
  const upgrades = new Map<string, SeriesUpgrade>();
  const byStart = groupBy(all, ({ startDate }) => startDate);
  const byEnd = groupBy(all, ({ endDate }) => endDate);

  function findFirstPart(series: OldSeries): string | null {
    const ended = byEnd.get(addDays(series.startDate, -1)) ?? [];
    const [earlier, another] = ended.filter((each) => isContinuedBy(each, series));
    const upgraded = earlier && !another && upgrades.get(earlier.id);
    if (!upgraded) return null;
    const rivals = byStart.get(series.startDate)?.filter((each) => isContinuedBy(earlier, each));
    return rivals?.length === 1 ? (upgraded.partOf ?? earlier.id) : null;
  }

  for (const [index, series] of all.entries()) {
    const { endDate } = series;
    upgrades.set(series.id, {
      // Format 1 listed series first, as they were made, and then the other tasks.
      order: index - all.length,
      partOf: findFirstPart(series),
      missedFrom: endDate && endDate < today ? addDays(endDate, 1) : null
    });
  }
  return upgrades;
}
