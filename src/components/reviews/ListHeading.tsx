import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';

type ListHeadingProps = { title: string; children?: ReactNode };

/** A section's heading as a row of a long list, with room for a button beside it. */
export default function ListHeading({ title, children }: ListHeadingProps): ReactNode {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
      <AppText variant="heading" role="heading" aria-level={2} className="shrink">
        {title}
      </AppText>
      {children}
    </View>
  );
}
