import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import ErrorText from '@/components/text/ErrorText';

type FieldRowProps = { label: string; error?: string; children: ReactNode };

export default function FieldRow({ label, error, children }: FieldRowProps): ReactNode {
  return (
    <View className="py-1.5 pl-3 pr-2">
      <View className="min-h-11 flex-row flex-wrap items-center justify-end gap-1.5 pl-1">
        <AppText className="shrink grow">{label}</AppText>
        <View className="shrink flex-row flex-wrap items-center justify-end gap-1.5">
          {children}
        </View>
      </View>
      <ErrorText message={error} />
    </View>
  );
}
