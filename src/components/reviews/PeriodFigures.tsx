import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import { useTextScale } from '@/device/textScale';
import { type Figures, isEmptyPeriod } from '@/rules/reviews/figures';
import { countOf } from '@/utils/words';

type FigureProps = { name: string; count: number; days?: number };

function Figure({ name, count, days }: FigureProps): ReactNode {
  const isLarge = useTextScale() > 1.2;
  const total = days ? ` of ${countOf(days, 'day')}` : '';
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${count}${total}`}
      className={`max-w-full pr-2 ${isLarge ? 'min-w-[50%]' : 'min-w-[33%]'}`}
    >
      <AppText variant="heading" maxScale={1.5}>
        {count}
        <AppText variant="small" tone="quiet">
          {total}
        </AppText>
      </AppText>
      <AppText variant="small">{name}</AppText>
    </View>
  );
}

export default function PeriodFigures({ figures }: { figures: Figures }): ReactNode {
  if (isEmptyPeriod(figures)) return null;
  const { journal, tasksDone, habits } = figures;
  return (
    <View className="flex-row flex-wrap gap-y-2.5 rounded-lg bg-card py-3 pl-4 pr-2">
      {journal.count > 0 && <Figure name="Journal" {...journal} />}
      {tasksDone > 0 && <Figure name="Tasks done" count={tasksDone} />}
      {habits.map(({ id, ...habit }) => (
        <Figure key={id} {...habit} />
      ))}
    </View>
  );
}
