import type { ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import LongText from '@/components/form/LongText';
import Frame from '@/components/layout/Frame';
import LongList from '@/components/layout/LongList';
import { ROOM_BELOW_CARET } from '@/components/layout/Screen';
import Section from '@/components/layout/Section';
import WritingHeader from '@/components/layout/WritingHeader';
import AppText from '@/components/text/AppText';
import { useFigures } from '@/hooks/reviews/useFigures';
import { useOwnWords } from '@/hooks/reviews/useOwnWords';
import { getDraftKey, useReviewText } from '@/hooks/reviews/useReview';
import type { ReviewFlow } from '@/hooks/reviews/useReviewFlow';
import type { WritingStepKey } from '@/lib/records/reviews';
import { getPeriodName, getQuestion } from '@/rules/reviews/names';
import { getPreviousPeriod, type ReviewPeriod } from '@/rules/reviews/periods';
import { isStepDone } from '@/rules/reviews/periods';

import OwnWordsRow from './OwnWordsRow';
import PeriodFigures from './PeriodFigures';
import ReviewHeading from './ReviewHeading';
import StepButtons from './StepButtons';

type WritingStepProps = { flow: ReviewFlow; step: WritingStepKey };
type OwnWordsListProps = { review: ReviewPeriod; hasLabels: boolean; children: ReactNode };

function Scroller(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={ROOM_BELOW_CARET} {...props} />;
}

/** Its children, and under them what the user wrote in the period. */
function OwnWordsList({ review, hasLabels, children }: OwnWordsListProps): ReactNode {
  const { rows, onToggle } = useOwnWords(review, hasLabels);
  const header = (
    <View className="gap-4">
      {children}
      {rows.length > 0 && (
        <AppText variant="heading" role="heading" aria-level={2}>
          {`${getPeriodName(getPreviousPeriod(review))} in your own words`}
        </AppText>
      )}
    </View>
  );
  return (
    <LongList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <OwnWordsRow row={item} onToggle={onToggle} />}
      renderScrollComponent={Scroller}
      ListHeaderComponent={header}
    />
  );
}

export default function WritingStep({ flow, step }: WritingStepProps): ReactNode {
  const { review } = flow;
  const { opening, onChange } = useReviewText(review, step);
  const figures = useFigures(review);

  const isFirst = step === 'wentWell';
  const question = getQuestion(review, step);
  return (
    <Frame header={<WritingHeader draftKey={getDraftKey(review, step)} />}>
      {opening !== undefined && figures && (
        <OwnWordsList review={review} hasLabels={isFirst}>
          <ReviewHeading flow={flow} />
          {isFirst && <PeriodFigures figures={figures} />}
          <Section title={question}>
            <LongText
              label={question}
              initialText={opening}
              minHeight={100}
              readOnly={isStepDone(review, step)}
              onChange={onChange}
            />
          </Section>
          <StepButtons flow={flow} step={step} />
        </OwnWordsList>
      )}
    </Frame>
  );
}
