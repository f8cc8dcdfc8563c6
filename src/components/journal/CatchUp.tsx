import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import Tap from '@/components/buttons/Tap';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useMissedDays } from '@/hooks/journal/useMissedDays';
import { useToday } from '@/hooks/useToday';
import { getDaysBetween } from '@/utils/dates';

import { openEntry } from './openWriting';

function nameRecentDay(date: string, today: string): string {
  const daysAgo = getDaysBetween(date, today);
  if (daysAgo === 1) return 'yesterday';
  return `${daysAgo < 7 ? '' : 'last '}${formatDate(date, 'weekday')}`;
}

/** Offers the missed days one at a time, oldest first. */
export default function CatchUp(): ReactNode {
  const today = useToday();
  const { dates, onDismiss } = useMissedDays();

  const [date] = dates;
  if (!date) return null;
  return (
    <View className="-my-1.5 -mr-2 flex-row items-center">
      <Tap
        className="flex-1 justify-center"
        onPress={() => openEntry({ date, session: 'evening' })}
      >
        <AppText variant="caption" tone="accent">
          Catch up on {nameRecentDay(date, today)}
          {dates.length > 1 && (
            <AppText variant="caption" tone="quiet">
              {` · ${dates.length} days to fill in`}
            </AppText>
          )}
        </AppText>
      </Tap>
      <RoundButton icon="close" look="bare" label="Dismiss catching up" onPress={onDismiss} />
    </View>
  );
}
