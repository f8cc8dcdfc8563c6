import { MAX_PROMPTS } from '@/lib/limits';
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

/** Every kind of writing that History shows. */
export const sourceLabels = {
  ...sessionLabels,
  freeWrite: { icon: 'timer-edit-outline', tone: 'quiet' },
  review: { icon: 'compass-outline', tone: 'quiet' }
} as const;

export const promptLimitMessage = `An entry holds up to ${MAX_PROMPTS} prompts. Delete one to add another.`;
