import type { ReactNode } from 'react';

import EmptyState from '@/components/feedback/EmptyState';
import Page from '@/components/layout/Page';
import GoalsStep, { FinishedGoals } from '@/components/reviews/GoalsStep';
import HabitsStep, { FinishedHabits } from '@/components/reviews/HabitsStep';
import ReviewHeading from '@/components/reviews/ReviewHeading';
import ReviewSummary from '@/components/reviews/ReviewSummary';
import StepButtons from '@/components/reviews/StepButtons';
import WheelStep, { FinishedWheel } from '@/components/reviews/WheelStep';
import WritingStep from '@/components/reviews/WritingStep';
import { useReview } from '@/hooks/reviews/useReview';
import { useReviewFlow } from '@/hooks/reviews/useReviewFlow';
import type { Review, StepKey } from '@/lib/records/reviews';
import { openTab, type ScreenProps } from '@/lib/routes';
import { isStepDone } from '@/rules/reviews/periods';

const STEPS = {
  goals: { Open: GoalsStep, Finished: FinishedGoals },
  wheel: { Open: WheelStep, Finished: FinishedWheel },
  habits: { Open: HabitsStep, Finished: FinishedHabits }
};

// Each step has its own key. It then starts at the top, and a double tap on "Mark step done" is
// seen to land on a different button.
function ReviewSteps({ review, asked }: { review: Review; asked?: StepKey }): ReactNode {
  const flow = useReviewFlow(review, asked);
  const step = flow.shown;
  if (step === 'summary') return <ReviewSummary flow={flow} />;
  if (step === 'wentWell' || step === 'improve')
    return <WritingStep key={step} flow={flow} step={step} />;
  const { Open, Finished } = STEPS[step];
  return (
    <Page key={step}>
      <ReviewHeading flow={flow} />
      {isStepDone(review, step) ? <Finished review={review} /> : <Open review={review} />}
      <StepButtons flow={flow} step={step} />
    </Page>
  );
}

export default function ReviewPage({ route: { params } }: ScreenProps<'Review'>): ReactNode {
  const review = useReview(params.periodKey);
  if (!review) return null;
  if (typeof review === 'object') return <ReviewSteps review={review} asked={params.step} />;
  return (
    <Page title="Review">
      {review === 'none' && (
        <EmptyState
          message="There is no review for that period."
          action={{ label: 'See your reviews', onPress: () => openTab('Reviews') }}
        />
      )}
    </Page>
  );
}
