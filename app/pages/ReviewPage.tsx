import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import TextButton from '@/components/buttons/TextButton';
import EmptyState from '@/components/feedback/EmptyState';
import SaveState from '@/components/feedback/SaveState';
import Page from '@/components/layout/Page';
import GoalsStep from '@/components/reviews/GoalsStep';
import HabitsStep from '@/components/reviews/HabitsStep';
import WheelStep from '@/components/reviews/WheelStep';
import WritingStep, { getReviewDraftKey } from '@/components/reviews/WritingStep';
import { usePalette } from '@/hooks/usePalette';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { useAction } from '@/hooks/useWrite';
import { stepLabels } from '@/lib/labels/reviews';
import type { Review, StepKey } from '@/lib/records/reviews';
import { navigation, openTab, type ScreenProps } from '@/lib/routes';
import { getReviewPurpose, getReviewTitle } from '@/rules/reviews/names';
import { getReview, setStepDone, updateReview } from '@/storage/reviews/reviews';

type StepProps = { review: Review; step?: StepKey };

function StepContent({ review, step }: Required<StepProps>): ReactNode {
  if (step === 'goals') return <GoalsStep review={review} />;
  if (step === 'wheel') return <WheelStep review={review} />;
  if (step === 'habits') return <HabitsStep review={review} />;
  return <WritingStep key={step} review={review} field={step} />;
}

function ReviewFlow({ review, step: asked }: StepProps): ReactNode {
  const act = useAction();
  const today = useToday();
  const { accent } = usePalette();
  const { id, steps, status, setAside } = review;
  const [step, setStep] = useState(
    () =>
      (steps.find(({ key }) => key === asked) ?? steps.find(({ done }) => !done))?.key ?? 'wentWell'
  );

  const isDone = steps.some(({ key, done }) => key === step && done);

  // Steps are meant for a day each, so the next is opened only if it is already due.
  async function handleDone(): Promise<void> {
    if (!(await act((db) => setStepDone(db, id, step, true)))) return;
    const next = steps.find(({ key, done, dueDate }) => !done && key !== step && dueDate <= today);
    if (next) setStep(next.key);
    else navigation.goBack();
  }

  async function handleSetAside(): Promise<void> {
    const isSaved = await act((db) => updateReview(db, id, () => ({ setAside: !setAside })));
    if (isSaved && !setAside) navigation.goBack();
  }

  return (
    <Page
      title={getReviewTitle(review, today)}
      subtitle={getReviewPurpose(review)}
      corner={<SaveState key={step} draftKey={getReviewDraftKey(review, step)} />}
    >
      <View role="radiogroup" aria-label="Steps" className="-my-2 flex-row flex-wrap gap-x-1.5">
        {steps.map(({ key, done }) => (
          <Chip
            key={key}
            role="radio"
            aria-checked={key === step}
            aria-label={stepLabels[key].name + (done ? ', done' : '')}
            label={stepLabels[key].name}
            icon={done ? 'check-circle' : key === step ? 'circle' : undefined}
            color={key === step ? accent : undefined}
            onPress={() => setStep(key)}
          />
        ))}
      </View>
      <StepContent review={review} step={step} />
      {isDone ? (
        <TextButton
          look="card"
          label="Reopen this step"
          onPress={() => void act((db) => setStepDone(db, id, step, false))}
        />
      ) : (
        <TextButton look="filled" label="Mark step done" onPress={() => void handleDone()} />
      )}
      {status !== 'done' && (
        <TextButton
          tone="quiet"
          label={setAside ? 'Take this review up again' : 'Set this review aside'}
          onPress={() => void handleSetAside()}
        />
      )}
    </Page>
  );
}

export default function ReviewPage({ route: { params } }: ScreenProps<'Review'>): ReactNode {
  const review = useRead(getReview, params.periodKey);
  if (review) return <ReviewFlow review={review} step={params.step} />;
  return (
    review === null && (
      <Page title="Review">
        <EmptyState
          message="There is no review for that period."
          action={{ label: 'See your reviews', onPress: () => openTab('Reviews') }}
        />
      </Page>
    )
  );
}
