import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';

import EventRow from '@/components/calendar/EventRow';
import FreeWriteRow from '@/components/journal/FreeWriteRow';
import ReviewRow from '@/components/reviews/ReviewRow';
import type { DayKind, Task } from '@/lib/records/planner';
import type { DayRow } from '@/rules/planner/dayList';

import MovableTaskRow from './MovableTaskRow';
import { EarlierTaskRow, MoveAllRow, UnfinishedHeading } from './UnfinishedTasks';

type DayListRowProps = {
  row: DayRow;
  date: string;
  dayKind: DayKind;
  isFirst: boolean;
  isLast: boolean;
  onToggleUnfinished: () => void;
  onShift: (task: Task, by: number) => void;
};

function DayListRow({ row, date, onToggleUnfinished, ...movable }: DayListRowProps): ReactNode {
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
      return <EarlierTaskRow task={row.task} />;
    case 'task':
      return <MovableTaskRow task={row.task} {...movable} />;
    case 'event':
      return <EventRow event={row.event} date={date} />;
    case 'review':
      return <ReviewRow review={row.review} />;
    case 'freeWrite':
      return <FreeWriteRow session={row.session} />;
  }
}

export default memo(DayListRow, dequal);
