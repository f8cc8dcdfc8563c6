import type { ReactNode } from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from '@/components/Icon';
import AppText from '@/components/text/AppText';
import ErrorText from '@/components/text/ErrorText';

type FieldRowProps = { label: string; icon?: IconName; error?: string; children: ReactNode };

export default function FieldRow({ label, icon, error, children }: FieldRowProps): ReactNode {
  return (
    <View className="py-1 pl-3 pr-2">
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-end gap-1.5 pl-1">
        <View className="shrink grow flex-row items-center gap-3">
          {icon && <Icon name={icon} size={20} tone="quiet" />}
          <AppText variant="control" className="shrink">
            {label}
          </AppText>
        </View>
        <View className="shrink flex-row flex-wrap items-center justify-end gap-1.5">
          {children}
        </View>
      </View>
      <ErrorText message={error} />
    </View>
  );
}
