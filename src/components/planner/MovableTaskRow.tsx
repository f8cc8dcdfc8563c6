import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import { swipedRowAtom } from '@/atoms/swipedRow';
import Tap from '@/components/buttons/Tap';
import Icon, { type IconName } from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useTaskActions } from '@/hooks/planner/useTaskActions';
import { getActionProps, getShiftActions, type RowAction, useDragRow } from '@/hooks/useDragRow';
import type { DayKind, Task } from '@/lib/records/planner';

import TaskRow from './TaskRow';

type MovableTaskRowProps = {
  task: Task;
  dayKind: DayKind;
  isFirst: boolean;
  isLast: boolean;
  onShift: (task: Task, by: number) => void;
};

function useSwipeActions(task: Task): (RowAction & { icon: IconName; fill: string })[] {
  const { moveToTomorrow, remove } = useTaskActions();
  return [
    {
      label: 'Tomorrow',
      icon: 'arrow-right',
      fill: 'bg-accent',
      onPress: () => moveToTomorrow(task)
    },
    { label: 'Delete', icon: 'trash-can-outline', fill: 'bg-danger', onPress: () => remove(task) }
  ];
}

export function TaskSwipeButtons({ task }: { task: Task }): ReactNode {
  const setSwipedRow = useSetAtom(swipedRowAtom);
  return useSwipeActions(task).map(({ label, icon, fill, onPress }) => (
    <Tap
      key={label}
      aria-label={label}
      className={`flex-1 items-center justify-center ${fill}`}
      onPress={() => {
        setSwipedRow(null);
        onPress();
      }}
    >
      <Icon name={icon} size={18} tone="onAccent" />
      <AppText variant="small" tone="onAccent" maxScale={1.3}>
        {label}
      </AppText>
    </Tap>
  ));
}

/** A task in the day's list. A screen reader is offered what dragging and swiping it do. */
export default function MovableTaskRow({
  task,
  dayKind,
  onShift,
  ...ends
}: MovableTaskRowProps): ReactNode {
  const swipes = useSwipeActions(task);
  const drag = useDragRow();
  const shifts = task.time ? [] : getShiftActions(ends, (by) => onShift(task, by));
  return (
    <TaskRow
      task={task}
      dayKind={dayKind}
      {...(!task.time && drag)}
      {...getActionProps([...shifts, ...swipes])}
    />
  );
}
