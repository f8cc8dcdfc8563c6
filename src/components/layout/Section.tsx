import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

type SectionProps = { title: string; children: ReactNode };

export default function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
