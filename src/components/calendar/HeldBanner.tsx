import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { useHeldEvents } from '@/hooks/calendar/useHeldEvents';
import { navigation } from '@/lib/routes';
import { countOf } from '@/utils/words';

const MOST_NAMED = 3;

/** One tap publishes only when the banner itself names every event and the calendar. */
export default function HeldBanner(): ReactNode {
  const events = useHeldEvents();
  const [calendar] = events?.usable ?? [];
  if (!events?.held.length || !calendar) return null;

  const { held, usable, publish } = events;
  const titles = held.slice(0, MOST_NAMED).map(({ title }) => `“${title}”`);
  const more = held.length > MOST_NAMED ? ` and ${held.length - MOST_NAMED} more` : '';
  const saysAll = usable.length === 1 && !more && !held.some(({ hasExceptions }) => hasExceptions);
  const question = `Add ${held.length === 1 ? 'it' : 'them'} to ${saysAll ? calendar.title : 'one of your calendars'}?`;

  return (
    <Banner
      icon="calendar-arrow-right"
      message={`You made ${countOf(held.length, 'event')} while no calendar was connected: ${titles.join(', ')}${more}. ${question}`}
    >
      <TextButton
        label="Add to calendar"
        onPress={() => (saysAll ? void publish(held, calendar) : navigation.navigate('HeldEvents'))}
      />
      <TextButton label="Keep on this phone" onPress={() => void publish(held, null)} />
    </Banner>
  );
}
