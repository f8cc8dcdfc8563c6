import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Choices from '@/components/form/Choices';
import Section from '@/components/layout/Section';
import AppText from '@/components/text/AppText';
import Hint from '@/components/text/Hint';
import { useRead } from '@/hooks/useRead';
import { useAction } from '@/hooks/useWrite';
import { MAX_HABITS } from '@/lib/limits';
import type { HabitChoice, Review } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';
import { getPeriodRange, getPreviousPeriod } from '@/rules/reviews/periods';
import { getAllHabits } from '@/storage/planner/habits';
import { getFigures } from '@/storage/reviews/figures';
import { keepHabit, removeHabit } from '@/storage/reviews/habitChoices';
import { compareText } from '@/utils/lists';

const CHOICES = [
  { value: 'keep', label: 'Keep' },
  { value: 'replace', label: 'Replace' },
  { value: 'remove', label: 'Remove' }
] as const;

const OUTCOMES: Partial<Record<HabitChoice, string>> = {
  replace: 'Replaced. Its ticks are kept.',
  new: 'New from this review.'
};

export default function HabitsStep({ review }: { review: Review }): ReactNode {
  const act = useAction();
  const habits = useRead(getAllHabits);
  const rates = useRead(getFigures, getPeriodRange(getPreviousPeriod(review)))?.habits;
  if (!habits) return null;

  const choices = new Map(review.habitChoices.map(({ habitId, choice }) => [habitId, choice]));
  // By age, so that a row stays where it is when its habit is archived.
  const listed = habits
    .filter(({ id, archived }) => !archived || choices.has(id))
    .sort((a, b) => compareText(a.createdAt, b.createdAt) || a.order - b.order);

  function handleChoice(id: string, choice: HabitChoice): void {
    if (choice === 'replace') navigation.navigate('Habit', { id, replaceIn: review.id });
    else void act((db) => (choice === 'keep' ? keepHabit : removeHabit)(db, review.id, id));
  }

  return (
    <Section title="Which habits still serve you?">
      <Hint>
        {listed.length
          ? 'A habit that you replace or remove is archived, with all its ticks.'
          : 'You have no habits yet.'}
      </Hint>
      {listed.map(({ id, name }) => {
        const choice = choices.get(id);
        const outcome = choice && OUTCOMES[choice];
        const rate = rates?.find((each) => each.id === id);
        return (
          <View key={id} className="border-b border-divider pb-2">
            <AppText className="px-1">
              {name}
              {rate && (
                <AppText variant="caption" tone="quiet">{` · ${rate.percent}% of days`}</AppText>
              )}
            </AppText>
            {outcome ? (
              <Hint>{outcome}</Hint>
            ) : (
              <Choices<HabitChoice>
                label={name}
                choices={CHOICES}
                value={choice}
                onChange={(value) => handleChoice(id, value)}
              />
            )}
          </View>
        );
      })}
      {habits.filter(({ archived }) => !archived).length < MAX_HABITS && (
        <TextButton icon="plus" label="Add habit" onPress={() => navigation.navigate('Habit')} />
      )}
    </Section>
  );
}
