import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import { useTextScale } from '@/device/textScale';

type HeadingProps = { title: string; subtitle?: string; children?: ReactNode };

/** A screen's large title, with its round buttons beside it. */
export default function Heading({ title, subtitle, children }: HeadingProps): ReactNode {
  // Large text needs the whole width for the subtitle.
  const isLarge = useTextScale() > 1.2;
  const caption = !!subtitle && (
    <AppText variant="caption" tone="quiet">
      {subtitle}
    </AppText>
  );
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="shrink grow">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {!isLarge && caption}
        </View>
        {!!children && <View className="flex-row gap-2">{children}</View>}
      </View>
      {isLarge && caption}
    </View>
  );
}
