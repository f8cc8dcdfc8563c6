import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { calendarAccessAtom } from '@/atoms/calendar';
import BackupNudge from '@/components/backup/BackupNudge';
import AccessBanner from '@/components/calendar/AccessBanner';
import EmptyState from '@/components/feedback/EmptyState';
import CatchUp from '@/components/journal/CatchUp';
import EntryCards from '@/components/journal/EntryCards';
import PausedFreeWrite from '@/components/journal/PausedFreeWrite';
import type { Day } from '@/hooks/planner/useDay';
import { useDayOrder } from '@/hooks/planner/useDayOrder';
import { useUnfinishedTasks } from '@/hooks/planner/useTasks';
import { useToday } from '@/hooks/useToday';
import { isDraggable, listUnfinishedGroup, listWriting, mergeDay } from '@/rules/planner/dayList';

import DayChips from './DayChips';
import DayHeading from './DayHeading';
import DayList from './DayList';
import DayListRow from './DayListRow';
import HabitCircles from './HabitCircles';

type DayPlanProps = { day: Day; canTurn: boolean };

function getEmptyMessage({ date, previews }: Day, today: string): string {
  if (date < today) return 'Nothing was planned.';
  return date === today && !previews.some(({ isWritten }) => isWritten)
    ? 'A clear day. Begin with a few words in your journal, or add a task.'
    : 'Nothing planned yet.';
}

export default function DayPlan({ day, canTurn }: DayPlanProps): ReactNode {
  const today = useToday();
  const isDenied = useAtomValue(calendarAccessAtom) === 'denied';
  const [tasks, shiftTask] = useDayOrder(day.tasks);
  const [unfoldedOn, setUnfoldedOn] = useState<string | null>(null);
  const { date } = day;
  const isUnfinishedOpen = unfoldedOn === date;
  const earlier = useUnfinishedTasks(isUnfinishedOpen, date);

  const rows = [
    ...listUnfinishedGroup(day.unfinished, isUnfinishedOpen ? (earlier ?? []) : null),
    ...mergeDay(day.events, tasks, date),
    ...listWriting(day.reviews, day.freeWrites)
  ];
  // A new user's first day may hold a review already, and must still say where to begin.
  const isClear = !day.events.length && rows.every(({ kind }) => kind === 'review');
  const draggable = rows.filter(isDraggable);

  function handleToggleUnfinished(): void {
    setUnfoldedOn((shown) => (shown === today ? null : today));
  }

  return (
    <DayList
      date={date}
      rows={rows.map((row) => ({
        ...row,
        node: (
          <DayListRow
            row={row}
            date={date}
            dayKind={day.kind}
            isFirst={row === draggable[0]}
            isLast={row === draggable.at(-1)}
            onToggleUnfinished={handleToggleUnfinished}
            onShift={shiftTask}
          />
        )
      }))}
      isUnfinishedOpen={isUnfinishedOpen}
      above={
        <View className="gap-1 px-4 pb-1">
          <DayHeading date={date} canTurn={canTurn} />
          <View className="pt-1">
            <HabitCircles habits={day.habits} />
          </View>
          <DayChips
            date={date}
            kind={day.kind}
            label={day.label}
            events={day.events}
            anniversaries={day.anniversaries}
          />
          <EntryCards date={date} previews={day.previews} />
          {date === today && (
            <>
              <PausedFreeWrite />
              <BackupNudge />
              <CatchUp />
            </>
          )}
        </View>
      }
      below={
        <View className="pt-4">
          {isDenied && day.events.length > 0 && <AccessBanner />}
          {isClear && <EmptyState message={getEmptyMessage(day, today)} />}
        </View>
      }
      onShift={shiftTask}
    />
  );
}
