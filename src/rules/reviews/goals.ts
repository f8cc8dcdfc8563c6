import type { Goal } from '@/lib/records/reviews';

/** What archiving the habit would mean for the goals, or null when it carries none. */
export function getCarrierWarning(activeGoals: Goal[], habitId: string): string | null {
  const titles = activeGoals
    .filter(({ linkedHabitId }) => linkedHabitId === habitId)
    .map(({ title }) => `“${title}”`);
  if (!titles.length) return null;
  const noun = titles.length > 1 ? 'goals' : 'goal';
  return `This habit carries your ${noun} ${titles.join(' and ')}, which will have no habit until you choose another.`;
}
