import { formatDate } from '@/device/formats';
import type { SeriesScope, Task, TaskForm } from '@/lib/records/planner';
import type { Move } from '@/storage/planner/taskMoves';
import { countOf } from '@/utils/words';

function nameDay(date: string, today: string): string {
  return date === today ? 'today' : formatDate(date, 'long', today);
}

export function describeMove({ date, moved, skipped }: Move, today: string): string {
  const day = nameDay(date, today);
  const [only, ...others] = [...moved, ...skipped];
  if (only && !others.length)
    return moved.length
      ? `Moved to ${day}: ${only.title}`
      : `Skipped, as ${day} already has it: ${only.title}`;
  const repeats = countOf(skipped.length, 'repeating task');
  if (!moved.length) return `Skipped ${repeats} that ${day} already has`;
  const summary = `Moved ${countOf(moved.length, 'task')} to ${day}`;
  return skipped.length ? `${summary}, and skipped ${repeats} already there` : summary;
}

export function describeSave(title: string, date: string, today: string): string {
  return `Saved to ${nameDay(date, today)}: ${title}`;
}

export function describeDeletion({ title, date }: Task, scope: SeriesScope, today: string): string {
  return `Task deleted${scope === 'future' ? ` from ${nameDay(date, today)} on` : ''}: ${title}`;
}

export function describeSeriesEdit(task: Task, { title, date }: TaskForm, today: string): string {
  return date === task.date
    ? `Changed from ${nameDay(date, today)} on: ${title}`
    : describeSave(title, date, today);
}
