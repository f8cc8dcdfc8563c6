import type { Session } from '@/lib/records/journal';

export const sessionLabels = {
  morning: {
    name: 'Morning',
    title: 'Morning check-in',
    icon: 'weather-sunset-up',
    tone: 'warning'
  },
  evening: { name: 'Evening', title: 'Evening reflection', icon: 'weather-night', tone: 'accent' }
} as const satisfies Record<Session, object>;
