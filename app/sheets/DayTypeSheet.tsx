import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Sheet from '@/components/layout/Sheet';
import DayKindChoices from '@/components/planner/DayKindChoices';
import Hint from '@/components/text/Hint';
import { formatDate } from '@/device/formats';
import { useDayPattern } from '@/hooks/planner/useDayKind';
import { useDayKindChoice } from '@/hooks/planner/useDayTypes';
import { useToday } from '@/hooks/useToday';
import { dayKindLabels } from '@/lib/labels/planner';
import { navigation, type ScreenProps } from '@/lib/routes';
import { getDayKind, getUsualKind } from '@/rules/planner/taskFlags';

export default function DayTypeSheet({ route: { params } }: ScreenProps<'DayType'>): ReactNode {
  const { date } = params;
  const today = useToday();
  const pattern = useDayPattern(date);
  const choose = useDayKindChoice(date);
  if (!pattern) return null;

  const usualKind = getUsualKind(pattern, date);
  const isOverridden = pattern.overrides.some((override) => override.date === date);

  function handleSeveralDays(): void {
    navigation.dispatch(StackActions.replace('DayOverride', { from: date, to: date }));
  }

  return (
    <Sheet title={formatDate(date, 'long', today)}>
      <DayKindChoices value={getDayKind(pattern, date)} onChange={choose} />
      <Hint>
        This changes only this date. {formatDate(date, 'weekday')} is usually a{' '}
        {dayKindLabels[usualKind].day.toLowerCase()}.
      </Hint>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <TextButton icon="calendar-range" label="Several days" onPress={handleSeveralDays} />
        {isOverridden && (
          <TextButton icon="restore" label="Use the usual type" onPress={() => choose(usualKind)} />
        )}
      </View>
    </Sheet>
  );
}
