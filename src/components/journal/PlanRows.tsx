import type { ReactNode } from 'react';

import EventRow from '@/components/calendar/EventRow';
import TaskRow from '@/components/planner/TaskRow';
import { isChipOn } from '@/rules/calendar/eventDay';
import type { DayPlans } from '@/rules/journal/dayPlans';
import { mergeDay } from '@/rules/planner/dayList';

import ShortList from './ShortList';

/** A day's events and tasks in the planner's order, all-day events first. */
export default function PlanRows({ plans }: { plans: DayPlans }): ReactNode {
  const { date, kind, events, tasks } = plans;
  return (
    <ShortList date={date}>
      {events
        .filter((event) => isChipOn(event, date))
        .map((event) => (
          <EventRow key={event.id} event={event} date={date} />
        ))}
      {mergeDay(events, tasks, date).map((row) =>
        row.kind === 'event' ? (
          <EventRow key={row.key} event={row.event} date={date} />
        ) : (
          <TaskRow key={row.key} task={row.task} dayKind={kind} />
        )
      )}
    </ShortList>
  );
}
