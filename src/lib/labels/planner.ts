import type { DayKind } from '@/lib/records/planner';

export const dayKindLabels = {
  work: { name: 'Work', day: 'Work day', meaning: 'Away at work', icon: 'briefcase-outline' },
  hybrid: {
    name: 'Hybrid',
    day: 'Hybrid day',
    meaning: 'Working from home',
    icon: 'home-city-outline'
  },
  home: { name: 'Home', day: 'Home day', meaning: 'At home, not working', icon: 'home-outline' },
  off: { name: 'Off', day: 'Day off', meaning: 'A day of rest', icon: 'beach' }
} as const satisfies Record<DayKind, object>;

export function getKindChoices<Kind extends DayKind>(
  kinds: readonly Kind[]
): { value: Kind; label: string }[] {
  return kinds.map((value) => ({ value, label: dayKindLabels[value].name }));
}
