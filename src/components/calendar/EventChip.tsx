import type { ReactNode } from 'react';

import Chip from '@/components/buttons/Chip';
import { useInk } from '@/hooks/useInk';
import { usePalette } from '@/hooks/usePalette';
import { chipHasIcon, getChipLabel } from '@/rules/calendar/eventDay';
import type { ShownEvent } from '@/rules/calendar/shownEvents';

import { getChipName } from './eventWords';
import { openEvent } from './openEvent';

type EventChipProps = { event: ShownEvent; date: string };

/** An event that fills the day. */
export default function EventChip({ event, date }: EventChipProps): ReactNode {
  const ink = useInk();
  const palette = usePalette();
  const [person] = event.people;
  return (
    <Chip
      aria-label={getChipName(event, date)}
      label={getChipLabel(event, date)}
      icon={chipHasIcon(event) ? 'alert-outline' : undefined}
      iconColor={palette.warning}
      color={person ? ink(person.color) : palette.quiet}
      onPress={() => openEvent(event)}
    />
  );
}
