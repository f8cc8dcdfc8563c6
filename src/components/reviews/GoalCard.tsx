import type { ReactNode } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import { goalStatusLabels } from '@/lib/labels/reviews';
import type { Goal } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';
import { describeHabit, type HabitProgress } from '@/rules/reviews/figures';
import { joinParts } from '@/utils/words';

type GoalCardProps = {
  goal: Goal;
  /** Given these, the card says how the goal's habit is going. */
  habits?: HabitProgress[];
  /** As a finished step shows it: whole, and not to be edited. */
  isReadOnly?: boolean;
};

const CARD = 'items-start gap-0.5 rounded-lg bg-card px-4 py-3';

export default function GoalCard({ goal, habits, isReadOnly }: GoalCardProps): ReactNode {
  const today = useToday();
  const { accent, warning } = usePalette();

  const { id, reviewId, title, plan, system, status, closedOn } = goal;
  const isActive = status === 'active';
  const habit = isActive && habits?.find((each) => each.id === goal.linkedHabitId);
  const state = isActive
    ? habit && describeHabit(habit, today)
    : joinParts(goalStatusLabels[status].name, closedOn && formatDate(closedOn, 'dayMonth', today));
  const lacksHabit = habit && habit.archived;
  const color = lacksHabit || status === 'dropped' ? warning : accent;
  const lines = [`Plan: ${plan}`, `System: ${system}`];

  const content = (
    <>
      <AppText variant="strong" className="max-w-full">
        {title}
      </AppText>
      {lines.map((line) => (
        <AppText
          key={line}
          variant="caption"
          tone="quiet"
          className="max-w-full"
          numberOfLines={isReadOnly ? undefined : 3}
        >
          {line}
        </AppText>
      ))}
      {!!state && (
        <View
          className="mt-1.5 max-w-full flex-row items-center gap-1.5 rounded-lg border px-2.5 py-1"
          style={{ borderColor: color }}
        >
          <Icon
            name={lacksHabit ? 'archive-outline' : goalStatusLabels[status].icon}
            size={16}
            color={color}
          />
          <AppText variant="caption" color={color} maxScale={1.5} className="shrink">
            {state}
          </AppText>
        </View>
      )}
    </>
  );
  if (isReadOnly) return <View className={CARD}>{content}</View>;
  return (
    <Tap
      aria-label={[title, ...lines, state].filter(Boolean).join(', ')}
      className={CARD}
      onPress={() => navigation.navigate('Goal', { reviewId, id })}
    >
      {content}
    </Tap>
  );
}
