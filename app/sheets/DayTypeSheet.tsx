import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Choices from '@/components/form/Choices';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { formatDate } from '@/device/formats';
import { useSnapshot } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { useAction } from '@/hooks/useWrite';
import { dayKindLabels, getKindChoices } from '@/lib/labels/planner';
import { type DayKind, dayKindSchema } from '@/lib/records/planner';
import { navigation, type ScreenProps } from '@/lib/routes';
import { getDayKind } from '@/rules/planner/taskFlags';
import { getDayPattern, setDayOverride } from '@/storage/planner/days';

export default function DayTypeSheet({ route: { params } }: ScreenProps<'DayType'>): ReactNode {
  const { date } = params;
  const act = useAction();
  const today = useToday();
  const pattern = useSnapshot(getDayPattern, { from: date, to: date });
  if (!pattern) return null;

  const usualKind = getDayKind({ ...pattern, overrides: [] }, date);

  async function handleChoose(kind: DayKind | null): Promise<void> {
    const isSaved = await act((db) => setDayOverride(db, date, kind));
    if (isSaved && navigation.getCurrentRoute()?.name === 'DayType') navigation.goBack();
  }

  return (
    <Sheet title={formatDate(date, 'long', today)}>
      <Choices
        label="Day type"
        choices={getKindChoices(dayKindSchema.options)}
        value={getDayKind(pattern, date)}
        onChange={handleChoose}
      />
      <Hint>
        This changes only this date. {formatDate(date, 'weekday')} is usually a{' '}
        {dayKindLabels[usualKind].day.toLowerCase()}.
      </Hint>
      {pattern.overrides.length > 0 && (
        <TextButton icon="restore" label="Use the usual type" onPress={() => handleChoose(null)} />
      )}
    </Sheet>
  );
}
