import { foldEntry, foldText } from '@/rules/history/searchText';
import type { BackupRules } from '@/storage/backup/backupRules';

export const journalInBackup = {
  journalEntries: { derive: (entry) => ({ folded: foldEntry(entry) }) },
  freeWrites: { derive: ({ body }) => ({ folded: foldText(body) }) }
} satisfies BackupRules;
