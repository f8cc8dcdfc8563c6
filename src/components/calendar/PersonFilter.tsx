import type { ReactNode } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import { setPreference } from '@/device/preferences';
import { ANNIVERSARIES_FILTER, OTHERS_FILTER } from '@/hooks/calendar/useCalendarItems';
import { useInk } from '@/hooks/useInk';
import { usePreference } from '@/hooks/usePreference';
import type { Person } from '@/lib/records/calendar';
import { anniversaryColor, nobodyColor } from '@/lib/theme';

type PersonFilterProps = { people: Person[]; hasAnniversaries: boolean };

const OTHERS = { id: OTHERS_FILTER, name: 'Others', color: nobodyColor };
const ANNIVERSARIES = { id: ANNIVERSARIES_FILTER, name: 'Birthdays', color: anniversaryColor };

export default function PersonFilter({ people, hasAnniversaries }: PersonFilterProps): ReactNode {
  const ink = useInk();
  const hidden = usePreference('hiddenCalendarFilters');

  const filters = [
    ...people,
    ...(people.length ? [OTHERS] : []),
    ...(hasAnniversaries ? [ANNIVERSARIES] : [])
  ];
  if (!filters.length) return null;

  function handleToggle(id: string): void {
    setPreference(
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
