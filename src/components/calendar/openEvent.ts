import { navigation } from '@/lib/routes';
import type { ShownEvent } from '@/rules/calendar/shownEvents';

export function openEvent({ id }: ShownEvent): void {
  navigation.navigate('Event', { id });
}
