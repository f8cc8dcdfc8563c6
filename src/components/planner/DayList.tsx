import { useSetAtom } from 'jotai';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useRef
} from 'react';
import { type FlatList, useWindowDimensions, View } from 'react-native';

import { swipedRowAtom } from '@/atoms/swipedRow';
import Chip from '@/components/buttons/Chip';
import DragList from '@/components/layout/DragList';
import { ROOM_AT_END } from '@/components/layout/Screen';
import { useSlots } from '@/hooks/useSlots';
import { useStableHandler } from '@/hooks/useStableHandler';
import type { Task } from '@/lib/records/planner';
import { navigation } from '@/lib/routes';
import { isDraggable, isUnderUnfinished } from '@/rules/planner/dayList';

import DayListSlot, { type DrawnRow, SlotsContext } from './DayListSlot';
import QuickTask from './QuickTask';

type DayListProps = {
  date: string;
  rows: DrawnRow[];
  isUnfinishedOpen: boolean;
  above: ReactNode;
  below: ReactNode;
  onShift: (task: Task, by: number) => void;
};

type Ends = { header?: ReactNode; footer?: ReactNode };

const ROW_HEIGHT = 49;
// About what the strip, the day's heading and the tab bar take.
const HEIGHT_AROUND_ROWS = 420;

// Like the rows, these reach their places without the list being drawn again.
const EndsContext = createContext<Ends>({});

function End({ name }: { name: keyof Ends }): ReactNode {
  return useContext(EndsContext)[name];
}

function renderSlot({ item }: { item: string }): ReactElement {
  return <DayListSlot slotKey={item} />;
}

/** The day's rows, which end in the quick row. */
export default function DayList({
  date,
  rows,
  isUnfinishedOpen,
  above,
  below,
  onShift
}: DayListProps): ReactNode {
  const { height } = useWindowDimensions();
  const allSlots = useSlots(
    rows,
    date,
    Math.max(1, Math.ceil((height - HEIGHT_AROUND_ROWS) / ROW_HEIGHT))
  );
  const setSwipedRow = useSetAtom(swipedRowAtom);
  const list = useRef<FlatList<string>>(null);
  const isTyping = useRef(false);

  // Rows that are folded away don't linger as moved ones do.
  const slots = allSlots.filter(({ item }) => isUnfinishedOpen || !isUnderUnfinished(item));
  const keyList = JSON.stringify(slots.map(({ key }) => key));
  const keys = useMemo((): string[] => JSON.parse(keyList), [keyList]);

  useEffect(
    () => () => {
      setSwipedRow(null);
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
    [date, setSwipedRow]
  );

  const handleMove = useStableHandler((from: number, to: number) => {
    const moved = slots[from]?.item;
    const passed = (to > from ? slots.slice(from + 1, to + 1) : slots.slice(to, from)).filter(
      ({ item, phase }) => isDraggable(item) && phase !== 'leaving'
    );
    if (moved?.kind === 'task') onShift(moved.task, Math.sign(to - from) * passed.length);
  });
  const handleAddEvent = useStableHandler(() => navigation.navigate('Event', { id: 'new', date }));

  // The keyboard shortens the list, and each new task lengthens it.
  function keepQuickRowInView(): void {
    if (isTyping.current) list.current?.getScrollResponder()?.scrollToEnd({ animated: false });
  }

  const footer = (
    <View className="px-4" style={{ paddingBottom: ROOM_AT_END }}>
      <QuickTask
        date={date}
        aside={
          <Chip
            icon="calendar-plus"
            label="Event"
            aria-label="Add event"
            onPress={handleAddEvent}
          />
        }
        onTypingChange={(value) => (isTyping.current = value)}
      />
      {below}
    </View>
  );

  return (
    <EndsContext value={{ header: above, footer }}>
      <SlotsContext value={new Map(slots.map((slot) => [slot.key, slot]))}>
        <DragList
          listRef={list}
          keys={keys}
          header={<End name="header" />}
          footer={<End name="footer" />}
          renderItem={renderSlot}
          onMove={handleMove}
          onScrollBeginDrag={() => (isTyping.current = false)}
          onLayout={keepQuickRowInView}
          onContentSizeChange={keepQuickRowInView}
        />
      </SlotsContext>
    </EndsContext>
  );
}
