import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';
import { useCalendarFilter } from '@/hooks/calendar/useCalendarFilter';

/** The filter outlasts a launch and its chips may be scrolled away, so the list says that it is on. */
export default function FilterNote(): ReactNode {
  const { filters, chosen, choose } = useCalendarFilter();
  const names = filters.filter(({ id }) => chosen.includes(id)).map(({ name }) => name);
  if (!names.length) return null;
  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="caption" tone="quiet" aria-live="polite" className="flex-1">
        {`Showing only ${names.join(', ')}`}
      </AppText>
      <TextButton label="Show all" onPress={() => choose([])} />
    </View>
  );
}
