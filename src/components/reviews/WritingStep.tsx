import type { ReactNode } from 'react';

import Banner from '@/components/feedback/Banner';
import LongText from '@/components/form/LongText';
import Section from '@/components/layout/Section';
import { useAutosave } from '@/hooks/useAutosave';
import { useRead, useSnapshot } from '@/hooks/useRead';
import type { Review } from '@/lib/records/reviews';
import { useDrafts } from '@/providers/DatabaseProvider';
import { getPeriodName } from '@/rules/reviews/names';
import { getPeriodRange, getPreviousPeriod } from '@/rules/reviews/periods';
import { getFigures } from '@/storage/reviews/figures';
import { getReview, updateReview } from '@/storage/reviews/reviews';
import { countOf } from '@/utils/words';

type WritingStepProps = { review: Review; field: 'wentWell' | 'improve' };

const LABELS_NAMED = 5;

export function getReviewDraftKey(review: Review, field: string): string {
  return `review:${review.id}:${field}`;
}

function PeriodFigures({ review }: { review: Review }): ReactNode {
  const figures = useRead(getFigures, getPeriodRange(getPreviousPeriod(review)));
  if (!figures) return null;
  const { dayCount, daysJournalled, tasksDone, labels, habits } = figures;
  const named =
    labels.slice(0, LABELS_NAMED).join(', ') + (labels.length > LABELS_NAMED ? ', …' : '');
  const lines = [
    `You journalled on ${daysJournalled} of ${dayCount} days, did ${countOf(tasksDone, 'task')} and labelled ${countOf(labels.length, 'day')}${named && ` (${named})`}.`,
    habits.map(({ name, percent }) => `${name}:\u00a0${percent}%`).join(' · ')
  ];
  return <Banner icon="chart-line" message={lines.filter(Boolean).join('\n')} />;
}

export default function WritingStep({ review, field }: WritingStepProps): ReactNode {
  const drafts = useDrafts();
  const draftKey = getReviewDraftKey(review, field);
  const autosave = useAutosave<string>(draftKey, (db, text) =>
    updateReview(db, review.id, () => ({ [field]: text }))
  );
  // Read afresh: the review in hand may be older than a save that has just finished.
  const opening = useSnapshot(
    async (db, key) => drafts.get<string>(draftKey) ?? (await getReview(db, key))?.[field] ?? '',
    review.periodKey
  );

  const question =
    field === 'wentWell'
      ? `What went well in ${getPeriodName(getPreviousPeriod(review))}?`
      : 'What would you like to improve?';
  return (
    <>
      {field === 'wentWell' && <PeriodFigures review={review} />}
      <Section title={question}>
        {opening !== undefined && (
          <LongText label={question} initialText={opening} minHeight={180} onChange={autosave} />
        )}
      </Section>
    </>
  );
}
