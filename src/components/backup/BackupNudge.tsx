import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useBackupOffer } from '@/hooks/backup/useLastBackup';
import { navigation } from '@/lib/routes';

const OFFER = 'Back up your journal';

export default function BackupNudge(): ReactNode {
  const { isDue, onDismiss } = useBackupOffer();

  if (!isDue) return null;
  return (
    <View className="-my-1.5 -mr-2 flex-row items-center">
      <Tap
        aria-label={OFFER}
        className="flex-1 flex-row items-center gap-2"
        onPress={() => navigation.navigate('Backup')}
      >
        <Icon name="shield-alert-outline" size={20} tone="warning" />
        <AppText variant="caption" tone="warning" className="shrink">
          {OFFER}
        </AppText>
        <Icon name="chevron-right" size={16} tone="warning" />
      </Tap>
      <RoundButton
        icon="close"
        look="bare"
        label="Offer a backup again in 30 days"
        onPress={onDismiss}
      />
    </View>
  );
}
