import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import { formatWeekday, orderedWeekdays } from '@/device/formats';
import { region } from '@/device/region';
import { addDays, getWeekStart, listDates } from '@/utils/dates';
import { chunk } from '@/utils/lists';

type HabitWeeksProps = { doneDates: Set<string>; today: string };

const WEEKS = 4;

export function getFirstShownDate(today: string): string {
  return addDays(getWeekStart(today, region.firstWeekday), -7 * (WEEKS - 1));
}

/** The last four weeks as rows of dots: filled when ticked, a ring when not. */
export default function HabitWeeks({ doneDates, today }: HabitWeeksProps): ReactNode {
  const dates = listDates(getFirstShownDate(today), WEEKS * 7);
  const passed = dates.filter((date) => date <= today);
  const doneCount = passed.filter((date) => doneDates.has(date)).length;

  function getDotLook(date: string): string {
    if (doneDates.has(date)) return 'bg-accent';
    return date > today ? '' : 'border border-quiet';
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Ticked on ${doneCount} of the last ${passed.length} days`}
      className="gap-1.5 px-4 pb-4"
    >
      <View className="flex-row">
        {orderedWeekdays.map((weekday) => (
          <AppText key={weekday} variant="weekday" tone="quiet" className="flex-1 text-center">
            {formatWeekday(weekday, 'weekdayShort').toUpperCase()}
          </AppText>
        ))}
      </View>
      {chunk(dates, 7).map((week) => (
        <View key={week[0]} className="flex-row justify-around">
          {week.map((date) => (
            <View key={date} className={`h-3 w-3 rounded-full ${getDotLook(date)}`} />
          ))}
        </View>
      ))}
    </View>
  );
}
