import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { useTaskActions } from '@/hooks/planner/useTaskActions';
import { getActionProps, getShiftActions, useDragRow } from '@/hooks/useDragRow';
import type { DayKind, Task } from '@/lib/records/planner';

import SwipeRow, { type SwipeAction } from './SwipeRow';
import TaskRow from './TaskRow';

type MovableTaskRowProps = {
  task: Task;
  dayKind: DayKind;
  isFirst: boolean;
  isLast: boolean;
  onShift: (task: Task, by: number) => void;
};

/** A task in the day's list. It can be swiped, and dragged unless its time gives it its place. */
export default function MovableTaskRow({
  task,
  dayKind,
  onShift,
  ...ends
}: MovableTaskRowProps): ReactNode {
  const { moveToTomorrow, remove } = useTaskActions();
  const drag = useDragRow();
  const isLifted = useIsActive();

  const swipes: SwipeAction[] = [
    { label: 'Tomorrow', icon: 'arrow-right', onPress: () => moveToTomorrow(task) },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: () => remove(task) }
  ];
  const shifts = task.time ? [] : getShiftActions(ends, (by) => onShift(task, by));

  return (
    <SwipeRow actions={swipes}>
      <View className={`px-4 ${isLifted ? 'bg-card' : 'bg-page'}`}>
        <TaskRow
          task={task}
          dayKind={dayKind}
          {...(!task.time && drag)}
          {...getActionProps([...shifts, ...swipes])}
        />
      </View>
    </SwipeRow>
  );
}
