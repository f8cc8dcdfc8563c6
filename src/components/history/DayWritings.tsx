import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import EmptyState from '@/components/feedback/EmptyState';
import BackfilledBadge from '@/components/journal/BackfilledBadge';
import Section from '@/components/layout/Section';
import type { Writings } from '@/hooks/history/useHistory';
import { sessionLabels } from '@/lib/labels/journal';
import { navigation } from '@/lib/routes';
import type { Term } from '@/rules/history/query';
import { describeFreeWrite } from '@/rules/journal/freeWriteClock';

import Passage from './Passage';

type DayWritingsProps = { writings: Writings; terms: Term[] };

export default function DayWritings({ writings, terms }: DayWritingsProps): ReactNode {
  const { entries, freeWrites, reviewAnswers } = writings;
  const [review] = reviewAnswers;
  if (!entries.length && !freeWrites.length && !review)
    return <EmptyState message="Nothing was written on this day." />;
  return (
    <>
      {entries.map(({ id, session, answers, notes, backfilled }) => (
        <Section key={id} title={sessionLabels[session].title}>
          {backfilled && <BackfilledBadge />}
          {answers.map(({ promptText, answer }, index) => (
            <Passage key={index} prompt={promptText} text={answer} terms={terms} />
          ))}
          <Passage prompt="Notes" text={notes ?? ''} terms={terms} />
        </Section>
      ))}
      {freeWrites.map((session) => (
        <Section key={session.id} title={describeFreeWrite(session)}>
          <Passage prompt={session.promptText} text={session.body} terms={terms} />
        </Section>
      ))}
      {review && (
        <Section title={review.title}>
          {reviewAnswers.map(({ step, question, text }) => (
            <Passage key={step} prompt={question} text={text} terms={terms} />
          ))}
          <TextButton
            label="Open the review"
            onPress={() =>
              navigation.navigate('Review', { periodKey: review.periodKey, step: review.step })
            }
          />
        </Section>
      )}
    </>
  );
}
