import type { BackupRules } from '@/storage/backup/backupRules';

export const reviewsInBackup = {} satisfies BackupRules;
