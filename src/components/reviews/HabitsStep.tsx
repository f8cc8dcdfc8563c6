import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Choices from '@/components/form/Choices';
import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import Section from '@/components/layout/Section';
import AppText from '@/components/text/AppText';
import Hint from '@/components/text/Hint';
import { useFigures } from '@/hooks/reviews/useFigures';
import { useHabitReview } from '@/hooks/reviews/useHabitReview';
import { habitOutcomeLabels } from '@/lib/labels/reviews';
import type { Review } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';
import { countOf } from '@/utils/words';

const CHOICES = [
  { value: 'keep', label: 'Keep' },
  { value: 'replace', label: 'Replace' },
  { value: 'remove', label: 'Remove' }
] as const;

export function FinishedHabits({ review }: { review: Review }): ReactNode {
  const habits = useHabitReview(review)?.habits;
  return (
    <Section title="Habits">
      <Group>
        {habits?.map(({ id, name, choice = 'keep' }) => (
          <Row key={id} title={name} detail={habitOutcomeLabels[choice]} />
        ))}
      </Group>
      {habits?.length === 0 && <Hint>You changed no habits.</Hint>}
    </Section>
  );
}

export default function HabitsStep({ review }: { review: Review }): ReactNode {
  const step = useHabitReview(review);
  const counts = useFigures(review)?.habits;
  if (!step) return null;

  return (
    <Section title="Which habits still serve you?">
      <Hint>
        {step.habits.length
          ? 'A habit that you replace or remove is archived, with all its ticks.'
          : 'You have no habits yet.'}
      </Hint>
      {step.habits.map((habit) => {
        const { id, name, choice } = habit;
        const ticks = counts?.find((each) => each.id === id);
        return (
          <View key={id} className="border-b border-divider pb-2">
            <AppText className="px-1">
              {name}
              {ticks && (
                <AppText variant="caption" tone="quiet">
                  {` · ${ticks.count} of ${countOf(ticks.days, 'day')}`}
                </AppText>
              )}
            </AppText>
            {choice === 'replace' || choice === 'new' ? (
              <Hint>{habitOutcomeLabels[choice]}</Hint>
            ) : (
              <Choices
                label={name}
                choices={CHOICES}
                value={choice}
                onChange={(value) => void step.choose(habit, value)}
              />
            )}
          </View>
        );
      })}
      {step.hasFreeSlot && (
        <TextButton icon="plus" label="Add habit" onPress={() => navigation.navigate('Habit')} />
      )}
    </Section>
  );
}
