import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { agendaStartAtom } from '@/atoms/calendarView';
import Chip from '@/components/buttons/Chip';
import { useCalendarChoice } from '@/hooks/calendar/useCalendarChoice';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';

/** Floats over the agenda's column of dates while another day is chosen. */
export default function BackToToday(): ReactNode {
  const today = useToday();
  const { accent } = usePalette();
  const { chooseDay } = useCalendarChoice();
  if (useAtomValue(agendaStartAtom) === today) return null;
  return (
    <View className="absolute bottom-0 left-4">
      <Chip
        label="Today"
        aria-label="Back to today"
        color={accent}
        onPress={() => chooseDay(today)}
      />
    </View>
  );
}
