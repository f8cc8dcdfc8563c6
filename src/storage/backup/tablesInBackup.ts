import type { TableName } from '@/lib/records/tables';
import { calendarInBackup } from '@/storage/calendar/inBackup';
import { journalInBackup } from '@/storage/journal/inBackup';
import { plannerInBackup } from '@/storage/planner/inBackup';
import { reviewsInBackup } from '@/storage/reviews/inBackup';

import type { BackupRules, TableInBackup } from './backupRules';

export const tablesInBackup = {
  ...journalInBackup,
  ...plannerInBackup,
  ...calendarInBackup,
  ...reviewsInBackup
};

export function getBackupRules(name: TableName): TableInBackup<object> {
  return ((tablesInBackup as BackupRules)[name] ?? {}) as TableInBackup<object>;
}
