import type { ReactNode } from 'react';
import { View } from 'react-native';

import BadAddress from '@/components/feedback/BadAddress';
import Screen from '@/components/layout/Screen';
import DayPlan from '@/components/planner/DayPlan';
import WeekStrip from '@/components/planner/WeekStrip';
import { useSyncedRange } from '@/hooks/calendar/useSyncedRange';
import { useDay } from '@/hooks/planner/useDay';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/lib/routes';
import { getDateFault } from '@/rules/addresses';
import { widenRange } from '@/utils/dates';

type DayProps = { chosenDate: string; today: string };

// The days around it are read too, so that they are ready when the user turns to them.
const DAYS_READ_AROUND = 7;

function Day({ chosenDate, today }: DayProps): ReactNode {
  const day = useDay(chosenDate);
  // Only once the day is read, so that the sync's queries don't hold it up.
  useSyncedRange(day && widenRange({ from: day.date, to: day.date }, DAYS_READ_AROUND));
  if (!day) return null;

  return (
    // Until the chosen day is read, the last one is still drawn and must not take a tap.
    <View className="gap-2" style={{ pointerEvents: day.date === chosenDate ? 'auto' : 'none' }}>
      <DayPlan day={day} today={today} />
    </View>
  );
}

export default function TodayTab({ route }: ScreenProps<'Today'>): ReactNode {
  const today = useToday();
  const date = route.params?.date ?? today;
  const fault = getDateFault(date);
  if (fault) return <BadAddress reason={fault} />;

  return (
    <Screen header={<WeekStrip date={date} />}>
      <Day chosenDate={date} today={today} />
    </Screen>
  );
}
