import type { DayKind } from '@/lib/records/planner';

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
