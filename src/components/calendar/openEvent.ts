import { navigation } from '@/lib/routes';
import type { DayEvent } from '@/rules/calendar/eventDay';

export function openEvent({ id, from }: DayEvent): void {
  navigation.navigate('Event', { id, date: from });
}
