import type { TableName } from '@/lib/records/tables';

/** A row as the file has it. Nothing has checked its fields yet. */
type OldRow = Record<string, unknown>;

/** Each table of a file, as batches of rows that are read when they are needed. */
export type UncheckedTables = Record<string, (() => unknown[])[]>;

export type UpgradeDates = { exportedAt: string; today: string };

type UpgradeContext = UpgradeDates & {
  /** How many rows of this table come before the batch. */
  rowsBefore: number;
  /** A whole table as format 1 has it. It is read once and then stays in memory. */
  readTable: (name: string) => OldRow[];
};

/**
 * For each table that changed: turns a batch of format 1 rows into format 2 rows, which are then
 * checked like any others. A table that format 1 lacked gets one empty batch. A batch may be read
 * twice, so the same rows must give the same result.
 */
export type Upgrades = Partial<
  Record<TableName, (rows: OldRow[], context: UpgradeContext) => object[]>
>;
