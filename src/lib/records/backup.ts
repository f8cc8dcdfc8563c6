import type { Records, TableName } from './tables';

export const countedTables = [
  'journalEntries',
  'freeWrites',
  'habits',
  'tasks',
  'taskSeries',
  'events',
  'anniversaries',
  'reviews'
] as const satisfies TableName[];

export type CountedTable = (typeof countedTables)[number];
export type Counts = Record<CountedTable, number>;

export type WrittenTable = 'journalEntries' | 'freeWrites' | 'reviews';

/** For each piece of writing, by its key, a number that grows as more is written. */
export type Writing = Record<WrittenTable, Map<string, number>>;

/** A backup that is ready to import. Its rows are handed over in batches. */
export type Backup = {
  source: 'file' | 'safetyCopy';
  exportedAt: string;
  tables: { [Name in TableName]: { count: number; batches: (() => Records[Name][])[] } };
  writing: Writing;
};

/** What an import would replace. */
export type Comparison = {
  counts: Counts;
  isEmpty: boolean;
  /** Pieces of writing that the backup lacks, or holds in an earlier state. */
  newerWriting: Record<WrittenTable, number>;
  waitingChanges: number;
};

export type SafetyCopy = { id: number; madeAt: string; counts: Counts };
