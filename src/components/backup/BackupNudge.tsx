import { memo, type ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import { useLastBackup } from '@/hooks/backup/useLastBackup';
import { navigation } from '@/lib/routes';

function BackupNudge(): ReactNode {
  return (
    useLastBackup()?.isOverdue && (
      <TextButton
        icon="shield-outline"
        tone="quiet"
        label="No backup for 30 days or more. Make one?"
        onPress={() => navigation.navigate('Backup')}
      />
    )
  );
}

export default memo(BackupNudge);
