import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import { useCalendarFilter } from '@/hooks/calendar/useCalendarFilter';
import { useInk } from '@/hooks/useInk';
import { usePalette } from '@/hooks/usePalette';
import { toggleId } from '@/rules/calendar/eventFilter';

export default function FilterLine(): ReactNode {
  const ink = useInk();
  const palette = usePalette();
  const { filters, chosen, choose } = useCalendarFilter();
  if (!filters.length) return <View className="h-2" />;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Filter"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 6, paddingHorizontal: 16 }}
    >
      {filters.map(({ id, name, color }) => {
        const isChosen = chosen.includes(id);
        const tint = color ? ink(color) : palette.quiet;
        const dot = color ? 'circle' : 'calendar-blank-outline';
        return (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`Show ${name}`}
            label={name}
            icon={dot}
            color={isChosen || !chosen.length ? tint : undefined}
            isQuiet
            onPress={() => choose(toggleId(chosen, id))}
          />
        );
      })}
    </ScrollView>
  );
}
