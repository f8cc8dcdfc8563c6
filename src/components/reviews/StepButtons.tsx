import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import type { ReviewFlow } from '@/hooks/reviews/useReviewFlow';
import type { StepKey } from '@/lib/records/reviews';
import { isStepDone } from '@/rules/reviews/periods';

type StepButtonsProps = { flow: ReviewFlow; step: StepKey };

export default function StepButtons({ flow, step }: StepButtonsProps): ReactNode {
  const { review } = flow;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      {isStepDone(review, step) ? (
        <TextButton look="card" label="Reopen this step" onPress={() => flow.reopen(step)} />
      ) : (
        <TextButton look="filled" label="Mark step done" onPress={() => void flow.finish(step)} />
      )}
      <View className="max-w-full">
        {review.status === 'done' ? (
          <TextButton label="See the summary" onPress={() => flow.show('summary')} />
        ) : (
          <TextButton
            tone="quiet"
            label={review.setAside ? 'Take this review up again' : 'Set this review aside'}
            onPress={() => void flow.toggleSetAside()}
          />
        )}
      </View>
    </View>
  );
}
