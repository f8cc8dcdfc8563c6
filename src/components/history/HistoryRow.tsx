import type { ReactNode } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTextScale } from '@/device/textScale';
import { type Found, useLaterHistoryDay } from '@/hooks/history/useHistory';
import { useToday } from '@/hooks/useToday';
import { sourceLabels } from '@/lib/labels/journal';
import { navigation } from '@/lib/routes';
import type { HistoryFilter } from '@/lib/routes/journal';
import type { HistoryDay } from '@/rules/history/snippets';
import { getYear } from '@/utils/dates';

import Marked from './Marked';

type DayRowProps = { date: string; day: HistoryDay | undefined; filter: HistoryFilter };
type HistoryRowProps = { found: Found; date: string; index: number };

function DayRow({ date, day, filter }: DayRowProps): ReactNode {
  const today = useToday();
  const isStacked = useTextScale() > 1.2;
  const previewLines = isStacked ? 3 : 2;
  return (
    <Tap
      className={`gap-x-2 border-b border-divider py-3 ${isStacked ? '' : 'flex-row'}`}
      // Until its words are read, a row holds about the room that they will take.
      style={day ? undefined : { height: 120 }}
      onPress={() => navigation.navigate('PastDay', { date, ...filter })}
    >
      <View className={isStacked ? 'flex-row items-baseline gap-2' : 'min-w-16'}>
        <AppText variant="strong" tone={date === today ? 'accent' : 'text'} className="uppercase">
          {formatDate(date, 'dayMonthShort')}
        </AppText>
        <AppText variant="small" tone="quiet">
          {getYear(date)}
        </AppText>
      </View>
      <View className={`gap-1 ${isStacked ? '' : 'flex-1'}`}>
        {day?.label && (
          <AppText variant="strong">
            <Marked pieces={day.label} />
          </AppText>
        )}
        {day?.snippets.map(({ source, pieces }, index) => (
          <View key={index} className="flex-row gap-2">
            <View className="pt-1">
              <Icon name={sourceLabels[source].icon} size={16} tone={sourceLabels[source].tone} />
            </View>
            {/* A snippet with a match is shown whole, so that the match can't be cut off. */}
            <AppText
              className="flex-1"
              numberOfLines={pieces.length > 1 ? undefined : previewLines}
            >
              <Marked pieces={pieces} />
            </AppText>
          </View>
        ))}
        {day && !day.label && !day.snippets.length && (
          <AppText tone="quiet">A free write with no words</AppText>
        )}
      </View>
    </Tap>
  );
}

function LaterRow({ found, date, index }: HistoryRowProps): ReactNode {
  const day = useLaterHistoryDay(found, index);
  return <DayRow date={date} day={day} filter={found.filter} />;
}

export default function HistoryRow({ found, date, index }: HistoryRowProps): ReactNode {
  const day = found.firstPage[index];
  if (!day) return <LaterRow found={found} date={date} index={index} />;
  return <DayRow date={date} day={day} filter={found.filter} />;
}
