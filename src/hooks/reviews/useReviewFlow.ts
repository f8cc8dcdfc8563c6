import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatDate } from '@/device/formats';
import { useToday } from '@/hooks/useToday';
import { useAction, useNotices } from '@/hooks/useWrite';
import { stepLabels } from '@/lib/labels/reviews';
import type { Review, StepKey } from '@/lib/records/reviews';
import { useDrafts } from '@/providers/DatabaseProvider';
import { getReviewTitle } from '@/rules/reviews/names';
import { isSecondTap } from '@/rules/secondTap';
import { updateReview } from '@/storage/reviews/reviews';
import { finishStep, reopenStep } from '@/storage/reviews/steps';
import type { Db } from '@/storage/schema';

import { getDraftKey } from './useReview';

export type ReviewFlow = {
  review: Review;
  shown: StepKey | 'summary';
  show: (shown: ReviewFlow['shown']) => void;
  finish: (step: StepKey) => Promise<void>;
  reopen: (step: StepKey) => void;
  toggleSetAside: () => Promise<void>;
};

/** Starts on the step that was asked for, or else the first open one, or else the summary. */
export function useReviewFlow(review: Review, asked?: StepKey): ReviewFlow {
  const screen = useNavigation();
  const act = useAction();
  const notices = useNotices();
  const drafts = useDrafts();
  const today = useToday();
  const { id, steps, setAside } = review;
  const first = steps.find(({ key }) => key === asked) ?? steps.find(({ done }) => !done);
  const [shown, show] = useState<ReviewFlow['shown']>(first?.key ?? 'summary');

  function leave(): void {
    if (screen.isFocused()) screen.goBack();
  }

  async function finish(step: StepKey): Promise<void> {
    if (isSecondTap()) return;
    await drafts.saveAll();
    // Text that could not be saved must stay editable, and the page already says why.
    if (drafts.get(getDraftKey(review, step)) !== undefined) return;
    if (!(await act((db) => finishStep(db, id, step, today)))) return;
    const next = steps.find(({ key, done }) => !done && key !== step);
    // Steps are meant for a day each, so the next is opened only if it is already due.
    if (!next || next.dueDate <= today) return show(next?.key ?? 'summary');
    notices.show(
      `Step done. Next: ${stepLabels[next.key].action}, on ${formatDate(next.dueDate, 'long')}.`
    );
    leave();
  }

  async function toggleSetAside(): Promise<void> {
    const setTo = (value: boolean) => (db: Db) => updateReview(db, id, () => ({ setAside: value }));
    if (!(await act(setTo(!setAside))) || setAside) return;
    notices.offerUndo(
      `${getReviewTitle(review, today)} set aside. It stays in Reviews.`,
      setTo(false)
    );
    leave();
  }

  return {
    review,
    shown,
    show,
    finish,
    reopen: (step) => void act((db) => reopenStep(db, id, step)),
    toggleSetAside
  };
}
