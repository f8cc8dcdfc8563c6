import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTextScale } from '@/device/textScale';
import { getCountdown } from '@/utils/words';

type DatedRowProps = { date: string; today: string; children: ReactNode };

/** One date of a list: the date, what is on it, and how far off it is. */
export default function DatedRow({ date, today, children }: DatedRowProps): ReactNode {
  const isStacked = useTextScale() > 1.2;
  const day = (
    <AppText
      variant="strong"
      tone={date === today ? 'accent' : 'quiet'}
      className={isStacked ? '' : 'w-16 pt-3'}
    >
      {formatDate(date, 'dayMonthShort').toUpperCase()}
    </AppText>
  );
  const countdown = (
    <AppText variant="small" tone="quiet" className={isStacked ? '' : 'pt-3.5'}>
      {getCountdown(date, today)}
    </AppText>
  );
  return isStacked ? (
    <View className="border-b border-divider pt-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        {day}
        {countdown}
      </View>
      {children}
    </View>
  ) : (
    <View className="flex-row gap-2 border-b border-divider">
      {day}
      <View className="flex-1">{children}</View>
      {countdown}
    </View>
  );
}
