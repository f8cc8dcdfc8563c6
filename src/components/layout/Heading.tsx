import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

type HeadingProps = { title: string; subtitle?: string; children?: ReactNode };

/** A screen's large title, with its round buttons beside it. */
export default function Heading({ title, subtitle, children }: HeadingProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="shrink grow">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" tone="quiet">
            {subtitle}
          </AppText>
        )}
      </View>
      {!!children && <View className="flex-row gap-2">{children}</View>}
    </View>
  );
}
