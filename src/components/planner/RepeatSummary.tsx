import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import Hint from '@/components/text/Hint';
import { formatDate, formatWeekday, orderedWeekdays } from '@/device/formats';
import { useToday } from '@/hooks/useToday';
import type { TaskForm } from '@/lib/records/planner';
import {
  generateFormSchema,
  previewRepeat,
  type RepeatPreview
} from '@/rules/planner/repeatPreview';
import type { TaskInSeries } from '@/rules/planner/taskForm';

type RepeatSummaryProps = { control: Control<TaskForm>; opened: TaskInSeries | null };

const SHORTEST_MONTH = 28;

function describeWeekdays(weekdays: number[]): string {
  if (weekdays.join('') === '12345') return 'from Monday to Friday';
  const names = orderedWeekdays
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'weekday'));
  return `on ${[names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ')}`;
}

function describeSchedule({ unit, interval, weekdays, dayOfMonth }: RepeatPreview): string {
  const every = interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
  if (unit === 'day') return every;
  if (unit === 'week') return `${every} ${describeWeekdays(weekdays)}`;
  const orLast = dayOfMonth > SHORTEST_MONTH ? ', or the last day of a shorter month' : '';
  return `${every} on day ${dayOfMonth}${orLast}`;
}

/** The rule in words, and its next dates from today. */
export default function RepeatSummary({ control, opened }: RepeatSummaryProps): ReactNode {
  const today = useToday();
  const [date, unit, interval, weekdays, endDate] = useWatch({
    control,
    name: ['date', 'unit', 'interval', 'weekdays', 'endDate']
  });
  if (!unit) return null;

  // Only the rule has to be right, so any title will do.
  const filled = { title: 'Task', tag: null, time: null, date, unit, interval, weekdays, endDate };
  const form = generateFormSchema(opened).safeParse(filled).data;
  const preview = form && previewRepeat(opened, form, today);
  if (!preview) return null;

  const until = preview.endDate ? `, until ${formatDate(preview.endDate, 'dayMonth', today)}` : '';
  const next = preview.nextDates.map((each) => formatDate(each, 'short', today)).join(' · ');
  return (
    <Hint>
      {`${describeSchedule(preview)}${until}.\n${next ? `Next: ${next}` : 'No dates are left.'}`}
    </Hint>
  );
}
