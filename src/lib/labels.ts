import type { Anniversary } from './records/anniversaries';
import type { Session } from './records/journal';
import type { DayKind } from './records/planner';
import type { Goal, StepKey } from './records/reviews';

export const sessionLabels = {
  morning: {
    name: 'Morning',
    title: 'Morning check-in',
    icon: 'weather-sunset-up',
    tone: 'warning'
  },
  evening: { name: 'Evening', title: 'Evening reflection', icon: 'weather-night', tone: 'accent' }
} as const satisfies Record<Session, object>;

export const dayKindLabels = {
  work: { name: 'Work', day: 'Work day', icon: 'briefcase-outline' },
  hybrid: { name: 'Hybrid', day: 'Hybrid day', icon: 'swap-horizontal' },
  home: { name: 'Home', day: 'Home day', icon: 'home-outline' },
  off: { name: 'Off', day: 'Day off', icon: 'beach' }
} as const satisfies Record<DayKind, object>;

export function getKindChoices<Kind extends DayKind>(
  kinds: readonly Kind[]
): { value: Kind; label: string }[] {
  return kinds.map((value) => ({ value, label: dayKindLabels[value].name }));
}

export const stepLabels = {
  wentWell: { name: 'Went well', action: 'what went well' },
  improve: { name: 'Improve', action: 'what to improve' },
  goals: { name: 'Goals', action: 'set goals' },
  wheel: { name: 'Wheel of Life', action: 'Wheel of Life' },
  habits: { name: 'Habit review', action: 'habit review' }
} as const satisfies Record<StepKey, object>;

export const goalStatusLabels = {
  active: { name: 'Active', icon: 'flag-outline' },
  achieved: { name: 'Achieved', icon: 'flag-checkered' },
  dropped: { name: 'Dropped', icon: 'flag-off-outline' }
} as const satisfies Record<Goal['status'], object>;

export const anniversaryKindLabels = {
  birthday: { name: 'Birthday', icon: 'cake-variant-outline' },
  anniversary: { name: 'Anniversary', icon: 'heart-outline' },
  other: { name: 'Other', icon: 'star-outline' }
} as const satisfies Record<Anniversary['kind'], object>;
