import type { ReactNode } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import { useInk } from '@/hooks/useInk';
import type { Person } from '@/lib/records/calendar';
import { toggleId } from '@/rules/calendar/eventFilter';

type PeopleChoiceProps = { people: Person[]; value: string[]; onChange: (ids: string[]) => void };

/** Any number of people. With none chosen, the event is nobody's. */
export default function PeopleChoice({ people, value, onChange }: PeopleChoiceProps): ReactNode {
  const ink = useInk();
  if (!people.length) return null;
  return (
    <View role="group" aria-label="People" className="-my-1 flex-row flex-wrap gap-x-1.5">
      {people.map(({ id, name, color }) => {
        const isChosen = value.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={isChosen}
            label={name}
            icon={isChosen ? 'check' : 'circle'}
            iconColor={ink(color)}
            color={isChosen ? ink(color) : undefined}
            onPress={() => onChange(toggleId(value, id))}
          />
        );
      })}
    </View>
  );
}
