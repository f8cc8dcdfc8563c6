import type { ReactNode } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import Tap from '@/components/buttons/Tap';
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
        <View className="max-w-full pt-1.5">
          <Chip
            label={state}
            icon={lacksHabit ? 'archive-outline' : goalStatusLabels[status].icon}
            color={lacksHabit || status === 'dropped' ? warning : accent}
          />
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
