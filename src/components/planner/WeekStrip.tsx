import { useAtomValue, useSetAtom } from 'jotai';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { chosenDayAtom, turnWeeksAtom } from '@/atoms/chosenDay';
import Tap from '@/components/buttons/Tap';
import Pager from '@/components/layout/Pager';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { region } from '@/device/region';
import { useTextScale } from '@/device/textScale';
import { useEntryCounts } from '@/hooks/journal/useDayJournal';
import { useToday } from '@/hooks/useToday';
import { addDays, getDayOfMonth, getWeekStart, listDates } from '@/utils/dates';
import { countOf } from '@/utils/words';

type WeekDayProps = { date: string; today: string; isChosen: boolean; entryCount: number };

const WeekDay = memo(function WeekDay({
  date,
  today,
  isChosen,
  entryCount
}: WeekDayProps): ReactNode {
  const choose = useSetAtom(chosenDayAtom);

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
      className={`flex-1 items-center justify-center rounded-[12px] ${isChosen ? 'bg-accent' : ''}`}
      onPress={() => choose(date)}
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
            className={`h-[5px] w-[5px] rounded-full ${isChosen ? 'bg-onAccent' : 'bg-quiet'}`}
          />
        ))}
      </View>
    </Tap>
  );
});

/** Reads the chosen day itself, so that a change of day doesn't redraw the pager around it. */
function Week({ offset }: { offset: number }): ReactNode {
  const today = useToday();
  const chosen = useAtomValue(chosenDayAtom);
  const weekStart = addDays(getWeekStart(chosen, region.firstWeekday), offset * 7);
  const entryCounts = useEntryCounts(weekStart);
  return (
    <View
      role="radiogroup"
      aria-label="Week"
      className="flex-1 flex-row justify-center py-1 min-[360px]:px-1"
    >
      {listDates(weekStart, 7).map((date, column) => (
        <WeekDay
          key={column}
          date={date}
          today={today}
          isChosen={date === chosen}
          entryCount={entryCounts[date] ?? 0}
        />
      ))}
    </View>
  );
}

export default function WeekStrip(): ReactNode {
  const textScale = useTextScale();
  const turnWeeks = useSetAtom(turnWeeksAtom);
  return (
    <View className="rounded-lg bg-card max-[359px]:-mx-2.5">
      <Pager
        height={22 + 34 * Math.min(textScale, 1.5)}
        renderPage={(offset) => <Week offset={offset} />}
        onTurn={turnWeeks}
      />
    </View>
  );
}
