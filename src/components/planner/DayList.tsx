import { useSetAtom } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type FlatList, View } from 'react-native';

import { swipedRowAtom } from '@/atoms/swipedRow';
import Chip from '@/components/buttons/Chip';
import DragList from '@/components/layout/DragList';
import { ROOM_AT_END } from '@/components/layout/Screen';
import { useSlots } from '@/hooks/useSlots';
import type { DayKind, Task } from '@/lib/records/planner';
import { navigation } from '@/lib/routes';
import { type DayRow, isUnderUnfinished } from '@/rules/planner/dayList';
import type { Slot } from '@/utils/slots';

import DayListRow from './DayListRow';
import QuickTask from './QuickTask';

type DayListProps = {
  date: string;
  dayKind: DayKind;
  rows: DayRow[];
  isUnfinishedOpen: boolean;
  above: ReactElement;
  below: ReactNode;
  onToggleUnfinished: () => void;
  onShift: (task: Task, by: number) => void;
};

function isDraggable({ item, phase }: Slot<DayRow>): boolean {
  return item.kind === 'task' && !item.task.time && phase !== 'leaving';
}

/** The day's rows, which end in the quick row. */
export default function DayList({
  date,
  dayKind,
  rows,
  isUnfinishedOpen,
  above,
  below,
  onToggleUnfinished,
  onShift
}: DayListProps): ReactNode {
  const allSlots = useSlots(rows, date);
  const setSwipedRow = useSetAtom(swipedRowAtom);
  const list = useRef<FlatList<Slot<DayRow>>>(null);
  const isTyping = useRef(false);

  // Rows that are folded away don't linger as moved ones do.
  const slots = allSlots.filter(({ item }) => isUnfinishedOpen || !isUnderUnfinished(item));
  const first = slots.findIndex(isDraggable);
  const last = slots.map(isDraggable).lastIndexOf(true);

  useEffect(
    () => () => {
      setSwipedRow(null);
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
    [date, setSwipedRow]
  );

  function handleMove(from: number, to: number): void {
    const moved = slots[from]?.item;
    const passed = to > from ? slots.slice(from + 1, to + 1) : slots.slice(to, from);
    if (moved?.kind === 'task')
      onShift(moved.task, Math.sign(to - from) * passed.filter(isDraggable).length);
  }

  // The keyboard shortens the list, and each new task lengthens it.
  function keepQuickRowInView(): void {
    if (isTyping.current) list.current?.getScrollResponder()?.scrollToEnd({ animated: false });
  }

  return (
    <DragList
      listRef={list}
      items={slots}
      header={above}
      footer={
        <View className="px-4" style={{ paddingBottom: ROOM_AT_END }}>
          <QuickTask
            date={date}
            aside={
              <Chip
                icon="calendar-plus"
                label="Event"
                aria-label="Add event"
                onPress={() => navigation.navigate('Event', { id: 'new', date })}
              />
            }
            onTypingChange={(value) => (isTyping.current = value)}
          />
          {below}
        </View>
      }
      renderItem={({ item: { item, phase }, index }) => (
        <DayListRow
          row={item}
          phase={phase}
          date={date}
          dayKind={dayKind}
          isFirst={index === first}
          isLast={index === last}
          onToggleUnfinished={onToggleUnfinished}
          onShift={onShift}
        />
      )}
      onMove={handleMove}
      onLayout={keepQuickRowInView}
      onContentSizeChange={keepQuickRowInView}
    />
  );
}
