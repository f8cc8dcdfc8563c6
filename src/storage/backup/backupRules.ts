import type { RawBuilder } from 'kysely';

import type { Records, TableName } from '@/lib/records/tables';

export type TableInBackup<Row> = {
  /** The rows that a backup holds. Without it, all of them. */
  keptRows?: RawBuilder<boolean>;
  /** Columns that a backup leaves out, and an import works out again. They join the table's type. */
  derive?: (row: Row) => object;
};

/** How a subject's stored tables differ from what a backup holds of them. */
export type BackupRules = { [Name in TableName]?: TableInBackup<Records[Name]> };
