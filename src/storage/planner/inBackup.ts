import { foldText } from '@/rules/history/searchText';
import type { BackupRules } from '@/storage/backup/backupRules';

export const plannerInBackup = {
  dayLabels: { derive: ({ text }) => ({ folded: foldText(text) }) }
} satisfies BackupRules;
