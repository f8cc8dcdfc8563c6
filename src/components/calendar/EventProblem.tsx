import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { calendarAccessAtom } from '@/atoms/calendar';
import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { useToday } from '@/hooks/useToday';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';
import type { WayOut } from '@/rules/calendar/resolutions';
import { getEventStatus } from '@/rules/calendar/status';

import { describeVersion } from './fieldWords';

type EventProblemProps = { live: OpenedEvent; onResolve: (way: WayOut) => void };

/** Why an event is not as its calendar has it, and what the user can do about that. */
export default function EventProblem({ live, onResolve }: EventProblemProps): ReactNode {
  const today = useToday();
  const access = useAtomValue(calendarAccessAtom);
  const { event, household, waysOut, conflict } = live;
  if (!waysOut.length) return null;

  const { kind, text } = getEventStatus(event.row, household.calendars, access);
  const versions = conflict
    ? [
        `Yours: ${describeVersion(conflict.mine, conflict.fields, today)}`,
        `Theirs: ${describeVersion(conflict.theirs, conflict.fields, today)}`
      ]
    : [];
  return (
    <Banner
      icon={kind === 'attention' ? 'alert-outline' : 'information-outline'}
      tone={kind === 'attention' ? 'warning' : 'accent'}
      message={[text, ...versions].join('\n')}
    >
      {waysOut.map((way) => (
        <TextButton key={way.resolution} label={way.label} onPress={() => onResolve(way)} />
      ))}
    </Banner>
  );
}
