import { groupBy } from '@/utils/lists';

import { type OldSeries, planSeriesUpgrades, type SeriesUpgrade } from './taskSeries';
import type { Upgrades } from './upgrade';

type Row = Record<string, unknown>;
type Context = { today: string; readTable: (name: string) => Row[] };
type SeriesById = Map<unknown, Row & Partial<SeriesUpgrade>>;

const FIRST_DATE = '1600-01-01';
const LAST_DATE = '2999-12-31';

// Every batch of a file needs the same answer, which takes both whole tables to work out.
const upgradedFiles = new WeakMap<Row[], SeriesById>();

/** Format 1 could step just past the dates that a backup accepts. */
function clampDate(date: unknown): unknown {
  if (typeof date !== 'string') return date;
  return date.startsWith('1599-') ? FIRST_DATE : /^300\d-/.test(date) ? LAST_DATE : date;
}

function upgradeSeries({ readTable, today }: Context): SeriesById {
  const rows = readTable('taskSeries');
  const known = upgradedFiles.get(rows);
  if (known) return known;
  const stored = groupBy(readTable('tasks'), ({ seriesId }) => seriesId);
  const withSlots = rows.map((row) => {
    const slots = (stored.get(row.id) ?? []).map((task) => task.occurrenceDate ?? task.date).sort();
    return { ...row, firstSlot: slots[0], lastSlot: slots.at(-1) } as OldSeries;
  });
  const upgrades = planSeriesUpgrades(withSlots, today);
  const byId = new Map(rows.map((row) => [row.id, { ...row, ...upgrades.get(row.id as string) }]));
  upgradedFiles.set(rows, byId);
  return byId;
}

function upgradeTask(row: Row, place: number, allSeries: SeriesById): Row {
  const date = clampDate(row.date);
  const series = allSeries.get(row.seriesId);
  if (!series) return { ...row, date, order: place };
  const day = String(row.date);
  const isRunning = day >= String(series.startDate) && day <= String(series.endDate ?? LAST_DATE);
  return {
    ...row,
    date,
    order: isRunning && (row.occurrenceDate ?? day) === day ? series.order : place,
    seriesId: series.partOf ?? row.seriesId,
    ownDetails: ['title', 'tag'].filter((name) => row[name] !== series[name])
  };
}

export const plannerUpgrades: Upgrades = {
  habitChecks: (rows) => rows.filter(({ date }) => clampDate(date) === date),
  taskSeries(rows, context) {
    const allSeries = upgradeSeries(context);
    return rows.map((row) => ({ ...allSeries.get(row.id), ...row }));
  },
  tasks(rows, context) {
    const allSeries = upgradeSeries(context);
    return rows.map((row, index) => upgradeTask(row, context.rowsBefore + index + 1, allSeries));
  }
};
