import type { ReactNode } from 'react';

import Chip from '@/components/buttons/Chip';
import { dayKindLabels } from '@/lib/labels/planner';
import type { DayKind } from '@/lib/records/planner';
import { navigation } from '@/lib/routes';

type DayChipsProps = { date: string; kind: DayKind; label: string };

export default function DayChips({ date, kind, label }: DayChipsProps): ReactNode {
  const { day, icon } = dayKindLabels[kind];
  return (
    <>
      <Chip
        icon={icon}
        label={day}
        aria-label={`Day type: ${day}`}
        onPress={() => navigation.navigate('DayType', { date })}
      />
      <Chip
        icon={label ? 'tag-outline' : 'tag-plus-outline'}
        label={label || 'Add day label'}
        aria-label={label ? `Day label: ${label}` : 'Add day label'}
        isQuiet={!label}
        onPress={() => navigation.navigate('DayLabel', { date })}
      />
    </>
  );
}
