import { tableList, type TableName } from '@/lib/records/tables';
import { BadFile } from '@/rules/backup/badFile';
import type { Row } from '@/rules/backup/rowChecker';

import { calendarUpgrades } from './calendar';
import { journalUpgrades } from './journal';
import { plannerUpgrades } from './planner';
import { reviewUpgrades } from './reviews';
import type { UncheckedTables, UpgradeDates } from './upgrade';

export const VERSION_1_TABLES = [
  'settings',
  'prompts',
  'journalEntries',
  'freeWrites',
  'habits',
  'habitChecks',
  'reviews',
  'goals',
  'wheelScores',
  'taskSeries',
  'tasks',
  'dayTypes',
  'dayOverrides',
  'dayLabels',
  'calendars',
  'people',
  'events',
  'eventPeople',
  'anniversaries'
];

const upgrades = { ...plannerUpgrades, ...journalUpgrades, ...calendarUpgrades, ...reviewUpgrades };

function isRow(value: unknown): value is Row {
  return typeof value === 'object' && value !== null;
}

/** Gives a format 1 file's tables as format 2 has them. Read each table's batches in order. */
export function upgradeToVersion2(old: UncheckedTables, dates: UpgradeDates): UncheckedTables {
  const wholeTables: Record<string, Row[]> = {};
  const readTable = (name: string): Row[] =>
    (wholeTables[name] ??= (old[name] ?? []).flatMap((read) => read()).filter(isRow));

  function upgradeTable(name: TableName): UncheckedTables[string] {
    const batches = old[name] ?? [() => []];
    const upgrade = upgrades[name];
    if (!upgrade) return batches;
    const starts: number[] = [];
    return batches.map((read, batch) => () => {
      const rows = read();
      const rowsBefore = starts[batch] ?? 0;
      starts[batch + 1] = rowsBefore + rows.length;
      try {
        if (rows.every(isRow)) return upgrade(rows, { ...dates, rowsBefore, readTable });
      } catch (error) {
        if (error instanceof BadFile) throw error;
      }
      throw new BadFile(
        `In “${name}”, one of rows ${rowsBefore + 1} to ${rowsBefore + rows.length} is damaged.`
      );
    });
  }

  return Object.fromEntries(tableList.map(([name]) => [name, upgradeTable(name)]));
}
