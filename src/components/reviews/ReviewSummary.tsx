import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Page from '@/components/layout/Page';
import Section from '@/components/layout/Section';
import AppText from '@/components/text/AppText';
import Hint from '@/components/text/Hint';
import { useFigures } from '@/hooks/reviews/useFigures';
import type { ReviewFlow } from '@/hooks/reviews/useReviewFlow';
import { WRITING_STEPS } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';
import { isBlank } from '@/rules/journal/entryText';
import { getQuestion } from '@/rules/reviews/names';
import { isStepDone } from '@/rules/reviews/periods';

import { FinishedGoals } from './GoalsStep';
import { FinishedHabits } from './HabitsStep';
import PeriodFigures from './PeriodFigures';
import ReviewHeading from './ReviewHeading';
import { FinishedWheel } from './WheelStep';

export default function ReviewSummary({ flow }: { flow: ReviewFlow }): ReactNode {
  const { review } = flow;
  const figures = useFigures(review);
  return (
    <Page corner={<TextButton look="filled" label="Done" onPress={() => navigation.goBack()} />}>
      <ReviewHeading flow={flow} />
      <Hint>This review is finished. Here is its summary.</Hint>
      {figures && <PeriodFigures figures={figures} />}
      {WRITING_STEPS.filter((step) => !isBlank(review[step])).map((step) => (
        <Section key={step} title={getQuestion(review, step)}>
          <View className="rounded-lg bg-card px-4 py-3">
            <AppText selectable>{review[step].trim()}</AppText>
          </View>
        </Section>
      ))}
      <FinishedGoals review={review} />
      {isStepDone(review, 'wheel') && <FinishedWheel review={review} />}
      {isStepDone(review, 'habits') && <FinishedHabits review={review} />}
    </Page>
  );
}
