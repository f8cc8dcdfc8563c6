import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calendarAccessAtom } from '@/atoms/calendar';
import AnniversaryChips from '@/components/anniversaries/AnniversaryChips';
import BackupNudge from '@/components/backup/BackupNudge';
import RoundButton from '@/components/buttons/RoundButton';
import AccessBanner from '@/components/calendar/AccessBanner';
import { EventChips, EventRows } from '@/components/calendar/DayEvents';
import BadAddress from '@/components/feedback/BadAddress';
import EntryCards from '@/components/journal/EntryCards';
import FreeWriteRows from '@/components/journal/FreeWriteRows';
import PausedFreeWrite from '@/components/journal/PausedFreeWrite';
import Heading from '@/components/layout/Heading';
import Screen from '@/components/layout/Screen';
import DayChips from '@/components/planner/DayChips';
import HabitCircles from '@/components/planner/HabitCircles';
import QuickTask from '@/components/planner/QuickTask';
import TaskRow from '@/components/planner/TaskRow';
import UnfinishedTasks from '@/components/planner/UnfinishedTasks';
import WeekStrip from '@/components/planner/WeekStrip';
import ReviewStepRows from '@/components/reviews/ReviewStepRows';
import { formatDate } from '@/device/formats';
import { useSyncedRange } from '@/hooks/calendar/useSyncedRange';
import { useDay } from '@/hooks/planner/useDay';
import { useToday } from '@/hooks/useToday';
import { navigation, type ScreenProps } from '@/lib/routes';
import { getDateFault } from '@/utils/addresses';
import { widenRange } from '@/utils/dates';
import { getRelativeLabel, joinParts } from '@/utils/words';

type DayProps = { chosenDate: string; today: string };

// The days around it are read too, so that they are ready when the user turns to them.
const DAYS_READ_AROUND = 7;

function Day({ chosenDate, today }: DayProps): ReactNode {
  const day = useDay(chosenDate);
  const isDenied = useAtomValue(calendarAccessAtom) === 'denied';
  useSyncedRange(widenRange({ from: chosenDate, to: chosenDate }, DAYS_READ_AROUND));
  if (!day) return null;

  const { date } = day;
  return (
    // Until the chosen day is read, the last one is still drawn and must not take a tap.
    <View className="gap-2" style={{ pointerEvents: date === chosenDate ? 'auto' : 'none' }}>
      <Heading
        title={formatDate(date, 'weekday')}
        subtitle={joinParts(formatDate(date, 'dayMonth', today), getRelativeLabel(date, today))}
      >
        <RoundButton
          icon="timer-edit-outline"
          label="Free write"
          onPress={() => navigation.navigate('FreeWrite')}
        />
        <RoundButton
          icon="plus"
          look="filled"
          label="Add task"
          onPress={() => navigation.navigate('Task', { date })}
        />
      </Heading>
      <HabitCircles habits={day.habits} />
      <View className="flex-row flex-wrap gap-x-1.5">
        <DayChips date={date} kind={day.kind} label={day.label} />
        <EventChips date={date} events={day.events} />
        <AnniversaryChips date={date} announced={day.anniversaries} />
      </View>
      {date === today && <PausedFreeWrite />}
      <EntryCards date={date} previews={day.previews} />
      <View>
        <EventRows date={date} events={day.events} />
        <ReviewStepRows date={date} today={today} reviews={day.reviews} areLate={false} />
        <FreeWriteRows sessions={day.freeWrites} />
        {day.tasks.map((task) => (
          <TaskRow key={task.id} task={task} dayKind={day.kind} />
        ))}
        <QuickTask date={chosenDate} />
        <ReviewStepRows date={date} today={today} reviews={day.reviews} areLate />
        {date === today && <UnfinishedTasks today={today} />}
      </View>
      {isDenied && day.events.length > 0 && <AccessBanner />}
      {date === today && <BackupNudge />}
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
