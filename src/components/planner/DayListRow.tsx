import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import EventRow from '@/components/calendar/EventRow';
import FreeWriteRow from '@/components/journal/FreeWriteRow';
import Eased from '@/components/layout/Eased';
import ReviewRow from '@/components/reviews/ReviewRow';
import type { DayKind, Task } from '@/lib/records/planner';
import { type DayRow, isUnderUnfinished } from '@/rules/planner/dayList';
import type { Phase } from '@/utils/slots';

import MovableTaskRow from './MovableTaskRow';
import { EarlierTaskRow, MoveAllRow, UnfinishedHeading } from './UnfinishedTasks';

type FixedRowProps = {
  row: Exclude<DayRow, { kind: 'task' }>;
  phase: Phase;
  date: string;
  onToggleUnfinished: () => void;
};

type DayListRowProps = Omit<FixedRowProps, 'row'> & {
  row: DayRow;
  dayKind: DayKind;
  isFirst: boolean;
  isLast: boolean;
  onShift: (task: Task, by: number) => void;
};

function FixedRow({ row, phase, date, onToggleUnfinished }: FixedRowProps): ReactNode {
  switch (row.kind) {
    case 'unfinished':
      return (
        <UnfinishedHeading
          count={row.count}
          titles={row.titles}
          isOpen={row.isOpen}
          onToggle={onToggleUnfinished}
        />
      );
    case 'moveAll':
      return <MoveAllRow />;
    case 'earlier':
      return <EarlierTaskRow task={row.task} isLeaving={phase === 'leaving'} />;
    case 'event':
      return <EventRow event={row.event} date={date} />;
    case 'review':
      return <ReviewRow review={row.review} />;
    case 'freeWrite':
      return <FreeWriteRow session={row.session} />;
  }
}

function DayListRow({
  row,
  phase,
  date,
  onToggleUnfinished,
  ...movable
}: DayListRowProps): ReactNode {
  return (
    <Eased phase={phase}>
      {row.kind === 'task' ? (
        <MovableTaskRow task={row.task} {...movable} />
      ) : (
        <View className={`px-4 ${isUnderUnfinished(row) ? 'bg-card' : ''}`}>
          <FixedRow row={row} phase={phase} date={date} onToggleUnfinished={onToggleUnfinished} />
        </View>
      )}
    </Eased>
  );
}

export default memo(DayListRow, dequal);
