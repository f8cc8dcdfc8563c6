import type { Session } from './records/journal';
import type { DayKind } from './records/planner';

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
