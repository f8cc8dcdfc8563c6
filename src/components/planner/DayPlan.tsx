import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { calendarAccessAtom } from '@/atoms/calendar';
import AnniversaryChips from '@/components/anniversaries/AnniversaryChips';
import BackupNudge from '@/components/backup/BackupNudge';
import RoundButton from '@/components/buttons/RoundButton';
import AccessBanner from '@/components/calendar/AccessBanner';
import { EventChips, EventRows } from '@/components/calendar/DayEvents';
import EntryCards from '@/components/journal/EntryCards';
import FreeWriteRows from '@/components/journal/FreeWriteRows';
import PausedFreeWrite from '@/components/journal/PausedFreeWrite';
import Heading from '@/components/layout/Heading';
import DayChips from '@/components/planner/DayChips';
import HabitCircles from '@/components/planner/HabitCircles';
import QuickTask from '@/components/planner/QuickTask';
import TaskRow from '@/components/planner/TaskRow';
import UnfinishedTasks from '@/components/planner/UnfinishedTasks';
import ReviewStepRows from '@/components/reviews/ReviewStepRows';
import { formatDate } from '@/device/formats';
import type { Day } from '@/hooks/planner/useDay';
import { navigation } from '@/lib/routes';
import { getRelativeLabel, joinParts } from '@/utils/words';

type DayPlanProps = { day: Day; today: string };

function DayPlan({ day, today }: DayPlanProps): ReactNode {
  const isDenied = useAtomValue(calendarAccessAtom) === 'denied';

  const { date } = day;
  return (
    <>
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
        <QuickTask date={date} />
        <ReviewStepRows date={date} today={today} reviews={day.reviews} areLate />
        {date === today && <UnfinishedTasks today={today} />}
      </View>
      {isDenied && day.events.length > 0 && <AccessBanner />}
      {date === today && <BackupNudge />}
    </>
  );
}

export default memo(DayPlan);
