import type { ReactNode } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTextScale } from '@/device/textScale';
import { useInk } from '@/hooks/useInk';
import { useToday } from '@/hooks/useToday';
import { anniversaryKindLabels } from '@/lib/labels/anniversaries';
import { navigation } from '@/lib/routes';
import { anniversaryColor } from '@/lib/theme';
import {
  type DatedAnniversary,
  describeAge,
  getAnniversaryTitle
} from '@/rules/anniversaries/yearlyDates';
import { getCountdown, joinParts } from '@/utils/words';

export default function AnniversaryRow({ anniversary, date }: DatedAnniversary): ReactNode {
  const today = useToday();
  const ink = useInk();
  const isStacked = useTextScale() > 1.2;

  const { id, kind, month, day } = anniversary;
  const title = getAnniversaryTitle(anniversary);
  const detail = joinParts(
    describeAge(anniversary, today),
    month === 2 && day === 29 && '29 February'
  );
  const [when, countdown] = [formatDate(date, 'dayMonthShort'), getCountdown(date, today)];
  // Reversed, so that the name is read out first and the date is seen first.
  const direction = isStacked ? 'flex-col-reverse' : 'flex-row-reverse items-center justify-end';

  return (
    <Tap
      aria-label={joinParts(title, detail, when, countdown)}
      className={`gap-x-3 border-b border-divider py-2.5 ${direction}`}
      onPress={() => navigation.navigate('Anniversary', { id })}
    >
      <View className="shrink">
        <AppText>{title}</AppText>
        {!!detail && (
          <AppText variant="small" tone="quiet">
            {detail}
          </AppText>
        )}
      </View>
      {!isStacked && (
        <Icon name={anniversaryKindLabels[kind].icon} size={18} color={ink(anniversaryColor)} />
      )}
      <View className={isStacked ? 'flex-row flex-wrap items-baseline gap-x-2' : 'min-w-16'}>
        <AppText variant="strong" tone={date === today ? 'accent' : 'text'}>
          {when.toUpperCase()}
        </AppText>
        <AppText variant="small" tone="quiet">
          {countdown}
        </AppText>
      </View>
    </Tap>
  );
}
