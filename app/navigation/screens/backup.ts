import type { BackupRoutes } from '@/lib/routes/backup';

import BackupPage from '../../pages/BackupPage';
import type { ScreenList } from './screenList';

export const backupScreens: ScreenList<BackupRoutes> = {
  Backup: { load: () => BackupPage, address: 'settings/backup' }
};
