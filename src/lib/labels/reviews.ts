import type { Goal, HabitChoice, StepKey } from '@/lib/records/reviews';

export const stepLabels = {
  wentWell: { name: 'Went well', action: 'what went well' },
  improve: { name: 'Improve', action: 'what to improve' },
  goals: { name: 'Goals', action: 'set goals' },
  wheel: { name: 'Wheel of Life', action: 'Wheel of Life' },
  habits: { name: 'Habit review', action: 'habit review' }
} as const satisfies Record<StepKey, object>;

export const goalStatusLabels = {
  active: { name: 'Active', icon: 'check-circle' },
  achieved: { name: 'Achieved', icon: 'flag-checkered' },
  dropped: { name: 'Dropped', icon: 'flag-off-outline' }
} as const satisfies Record<Goal['status'], object>;

export const habitOutcomeLabels: Record<HabitChoice, string> = {
  keep: 'Kept',
  replace: 'Replaced',
  remove: 'Removed',
  new: 'New from this review'
};
