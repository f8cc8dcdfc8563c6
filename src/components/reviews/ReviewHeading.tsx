import type { ReactNode } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import Heading from '@/components/layout/Heading';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import type { ReviewFlow } from '@/hooks/reviews/useReviewFlow';
import { useToday } from '@/hooks/useToday';
import { stepLabels } from '@/lib/labels/reviews';
import { getReviewPurpose, getReviewTitle } from '@/rules/reviews/names';

/** The review's title, over a strip of its steps and their days. */
export default function ReviewHeading({ flow }: { flow: ReviewFlow }): ReactNode {
  const today = useToday();
  const { review, shown, show } = flow;
  return (
    <>
      <Heading title={getReviewTitle(review, today)} subtitle={getReviewPurpose(review)} />
      <View
        role="radiogroup"
        aria-label="Steps"
        className="flex-row flex-wrap rounded-lg bg-card p-0.5"
      >
        {review.steps.map(({ key, dueDate, done }) => {
          const day = formatDate(dueDate, 'dayMonthShort');
          const isShown = key === shown;
          return (
            <Tap
              key={key}
              role="radio"
              aria-checked={isShown}
              aria-label={stepLabels[key].name + (done ? ', done' : '')}
              accessibilityHint={`Due on ${day}`}
              className={`grow items-center justify-center rounded-lg px-1 py-1.5 ${isShown ? 'bg-accent' : ''}`}
              onPress={() => show(key)}
            >
              <AppText variant="small" tone={isShown ? 'onAccent' : 'text'}>
                {stepLabels[key].name}
              </AppText>
              <View className="flex-row items-center gap-0.5">
                {done && (
                  <Icon name="check-circle" size={12} tone={isShown ? 'onAccent' : 'accent'} />
                )}
                <AppText variant="weekday" maxScale={1.5} tone={isShown ? 'onAccent' : 'quiet'}>
                  {day.toUpperCase()}
                </AppText>
              </View>
            </Tap>
          );
        })}
      </View>
    </>
  );
}
