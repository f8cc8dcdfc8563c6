import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import Tap from '@/components/buttons/Tap';
import TextButton from '@/components/buttons/TextButton';
import Pager from '@/components/layout/Pager';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { region } from '@/device/region';
import { useTextScale } from '@/device/textScale';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { navigation, openDay } from '@/lib/routes';
import { getWrittenSlots } from '@/storage/journal/entries';
import { addDays, getDayOfMonth, getWeekStart, listDates } from '@/utils/dates';
import { countOf } from '@/utils/words';

type WeekDayProps = { date: string; today: string; isChosen: boolean; entryCount: number };

function WeekDay({ date, today, isChosen, entryCount }: WeekDayProps): ReactNode {
  const restingTone = date === today ? 'accent' : date < today ? 'quiet' : 'text';
  const tone = isChosen ? 'onAccent' : restingTone;
  const name = [
    formatDate(date, 'long', today),
    date === today && 'today',
    entryCount && countOf(entryCount, 'entry', 'entries')
  ];
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      aria-label={name.filter(Boolean).join(', ')}
      className={`flex-1 items-center justify-center rounded-md ${isChosen ? 'bg-accent' : ''}`}
      onPress={() => openDay(date, today)}
    >
      <AppText variant="weekday" tone={tone}>
        {formatDate(date, 'weekdayShort').toUpperCase()}
      </AppText>
      <AppText variant="dayNumber" tone={tone}>
        {getDayOfMonth(date)}
      </AppText>
      <View className="h-1.5 flex-row gap-0.5">
        {Array.from({ length: entryCount }, (_, dot) => (
          <View
            key={dot}
            className={`h-1.5 w-1.5 rounded-full ${isChosen ? 'bg-onAccent' : 'bg-quiet'}`}
          />
        ))}
      </View>
    </Tap>
  );
}

export default function WeekStrip({ date }: { date: string }): ReactNode {
  const today = useToday();
  const textScale = useTextScale();
  const weekStart = getWeekStart(date, region.firstWeekday);
  const slots = useRead(getWrittenSlots, {
    from: addDays(weekStart, -7),
    to: addDays(weekStart, 13)
  });

  return (
    <View className="rounded-lg bg-card pb-2 max-[359px]:-mx-2.5">
      <View className="flex-row items-center pl-3.5">
        <AppText variant="caption" className="flex-1" numberOfLines={1} maxScale={1.3}>
          {formatDate(date, 'monthYear')}
        </AppText>
        {date !== today && (
          <TextButton label="Today" name="Back to today" onPress={() => openDay(today, today)} />
        )}
        <RoundButton
          icon="calendar-blank-outline"
          look="bare"
          tone="accent"
          label="Jump to a day"
          onPress={() => navigation.navigate('GoToDate', { date })}
        />
      </View>
      <Pager
        height={18 + 34 * Math.min(textScale, 1.5)}
        onTurn={(by) => openDay(addDays(date, by * 7), today)}
        renderPage={(offset) => (
          <View
            role="radiogroup"
            aria-label="Week"
            className="flex-1 flex-row justify-center min-[360px]:px-1.5"
          >
            {listDates(addDays(weekStart, offset * 7), 7).map((day) => (
              <WeekDay
                key={day}
                date={day}
                today={today}
                isChosen={day === date}
                entryCount={slots?.filter((slot) => slot.date === day).length ?? 0}
              />
            ))}
          </View>
        )}
      />
    </View>
  );
}
