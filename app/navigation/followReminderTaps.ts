import { StackActions } from '@react-navigation/native';

import { reminders } from '@/device/reminders';
import { stepKeySchema } from '@/lib/records/reviews';
import { navigation, openTab } from '@/lib/routes';
import { parseReminderId } from '@/rules/reminders/plan';

// Going back to a screen that is already open means that one text never has two editors.
const REUSE = { pop: true };

/** Opens the screen that a reminder is about. */
function openReminder(id: string): void {
  const { kind, parts } = parseReminderId(id);
  const [first = '', second] = parts;
  switch (kind) {
    case 'journal':
      return navigation.navigate(
        'Entry',
        { date: first, session: second === 'morning' ? second : 'evening' },
        REUSE
      );
    case 'review':
      return navigation.navigate(
        'Review',
        { periodKey: first, step: stepKeySchema.safeParse(second).data },
        REUSE
      );
    case 'task':
      return openTab('Today', { date: first });
    case 'event':
      // Pushed, so that another event's open editor keeps what was typed in it.
      return navigation.dispatch(StackActions.push('Event', { id: parts.slice(1).join(':') }));
    case 'anniversary':
      return navigation.navigate('Anniversaries');
  }
}

/** Call this once the navigator is ready. It also follows the tap that launched the app. */
export function followReminderTaps(): (() => void) | undefined {
  return reminders?.onTap(openReminder);
}
