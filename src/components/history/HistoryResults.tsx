import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTextScale } from '@/device/textScale';
import { usePalette } from '@/hooks/usePalette';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { navigation } from '@/lib/routes';
import type { Snippet } from '@/rules/history/searchText';
import { describeDays, type HistoryDay, type HistoryFilter } from '@/storage/history/search';
import { getYear } from '@/utils/dates';

type HistoryResultsProps = { dates: string[]; filter: HistoryFilter };

function Marked({ before, match, after }: Snippet): ReactNode {
  const { accent, onAccent } = usePalette();
  return (
    <>
      {before}
      {!!match && <Text style={{ backgroundColor: accent, color: onAccent }}>{match}</Text>}
      {after}
    </>
  );
}

function HistoryRow({ date, label, snippet }: HistoryDay): ReactNode {
  const today = useToday();
  const isStacked = useTextScale() > 1.2;
  return (
    <Tap
      className={`gap-x-2 border-b border-divider py-3 ${isStacked ? '' : 'flex-row'}`}
      onPress={() => navigation.navigate('PastDay', { date })}
    >
      <View className={isStacked ? '' : 'w-16'}>
        <AppText variant="strong" tone={date === today ? 'accent' : 'quiet'} className="uppercase">
          {formatDate(date, 'dayMonthShort')}
        </AppText>
        <AppText variant="small" tone="quiet">
          {getYear(date)}
        </AppText>
      </View>
      <View className={isStacked ? '' : 'flex-1'}>
        {label && (
          <AppText variant="strong">
            <Marked {...label} />
          </AppText>
        )}
        {snippet && (
          <AppText numberOfLines={isStacked ? 6 : 3}>
            <Marked {...snippet} />
          </AppText>
        )}
      </View>
    </Tap>
  );
}

/** One page of results. Each page reads its own days, so that a later one costs no more than the first. */
function HistoryResults({ dates, filter }: HistoryResultsProps): ReactNode {
  return useRead(describeDays, dates, filter)?.map((day) => <HistoryRow key={day.date} {...day} />);
}

export default memo(HistoryResults, dequal);
