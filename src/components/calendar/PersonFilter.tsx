import type { ReactNode } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import { setFlagValue } from '@/device/flags';
import { ANNIVERSARIES_FILTER, OTHERS_FILTER } from '@/hooks/calendar/useCalendarItems';
import { useFlag } from '@/hooks/useFlag';
import { useInk } from '@/hooks/useInk';
import type { Person } from '@/lib/records/calendar';
import { anniversaryColor, nobodyColor } from '@/lib/theme';

type PersonFilterProps = { people: Person[]; hasAnniversaries: boolean };

const OTHERS = { id: OTHERS_FILTER, name: 'Others', color: nobodyColor };
const ANNIVERSARIES = { id: ANNIVERSARIES_FILTER, name: 'Birthdays', color: anniversaryColor };

export default function PersonFilter({ people, hasAnniversaries }: PersonFilterProps): ReactNode {
  const ink = useInk();
  const hidden = useFlag('hiddenCalendarFilters');

  const filters = [
    ...people,
    ...(people.length ? [OTHERS] : []),
    ...(hasAnniversaries ? [ANNIVERSARIES] : [])
  ];
  if (!filters.length) return null;

  function handleToggle(id: string): void {
    setFlagValue(
      'hiddenCalendarFilters',
      hidden.includes(id) ? hidden.filter((each) => each !== id) : [...hidden, id]
    );
  }

  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {filters.map(({ id, name, color }) => {
        const isShown = !hidden.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={isShown}
            aria-label={`Show ${name}`}
            label={name}
            icon={isShown ? 'circle' : 'eye-off-outline'}
            color={isShown ? ink(color) : undefined}
            isQuiet
            onPress={() => handleToggle(id)}
          />
        );
      })}
    </View>
  );
}
