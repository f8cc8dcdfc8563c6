import { reminders } from '@/device/reminders';
import { stepKeySchema } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';

/** A reminder's id says what it is about. Call this once the navigator is ready. */
export function followReminderTaps(): (() => void) | undefined {
  return reminders?.onTap((id) => {
    const [kind, periodKey = '', step] = id.split(':');
    if (kind === 'review')
      navigation.navigate('Review', { periodKey, step: stepKeySchema.safeParse(step).data });
    else navigation.navigate('Anniversaries');
  });
}
