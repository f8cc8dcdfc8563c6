import { type ReactNode, useState } from 'react';

import RoundButton from '@/components/buttons/RoundButton';
import TextButton from '@/components/buttons/TextButton';
import Group from '@/components/layout/Group';
import Heading from '@/components/layout/Heading';
import Row from '@/components/layout/Row';
import Screen from '@/components/layout/Screen';
import Section from '@/components/layout/Section';
import GoalList from '@/components/reviews/GoalList';
import Hint from '@/components/text/Hint';
import { formatDate } from '@/device/formats';
import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { stepLabels } from '@/lib/labels/reviews';
import { navigation } from '@/lib/routes';
import { getReviewTitle } from '@/rules/reviews/names';
import { isOpen } from '@/rules/reviews/periods';
import { getGoals } from '@/storage/reviews/goals';
import { getAllReviews, type ReviewOutline } from '@/storage/reviews/reviews';
import { addMonths } from '@/utils/dates';

const RECENT_COUNT = 12;

function ReviewList({ reviews }: { reviews: ReviewOutline[] }): ReactNode {
  const today = useToday();
  return (
    <Group>
      {reviews.map((review) => {
        const { id, periodKey, steps, setAside } = review;
        const next = steps.find(({ done }) => !done);
        const progress = `${steps.filter(({ done }) => done).length} of ${steps.length} steps`;
        return (
          <Row
            key={id}
            icon={!next ? 'check-circle' : setAside ? 'pause-circle-outline' : 'compass-outline'}
            title={getReviewTitle(review, today)}
            detail={
              !next
                ? 'Done'
                : `${progress} · ${setAside ? 'Set aside' : `Next: ${stepLabels[next.key].action}`}`
            }
            onPress={() => navigation.navigate('Review', { periodKey })}
          />
        );
      })}
    </Group>
  );
}

export default function ReviewsTab(): ReactNode {
  const today = useToday();
  const { access, ask } = useReminderAccess();
  const reviews = useRead(getAllReviews);
  const goals = useRead(getGoals)?.filter(({ status }) => status === 'active');
  const [showsAll, setShowsAll] = useState(false);

  const latest = reviews?.at(-1);
  const due = reviews?.filter(isOpen) ?? [];
  const past = reviews?.filter((review) => !isOpen(review)).reverse() ?? [];

  return (
    <Screen
      header={
        <Heading
          title="Reviews"
          subtitle={`The next starts on ${formatDate(`${addMonths(today, 1)}-01`, 'dayMonth')}`}
        >
          {latest && (
            <RoundButton
              icon="plus"
              look="filled"
              label="Add goal"
              onPress={() => navigation.navigate('Goal', { reviewId: latest.id })}
            />
          )}
        </Heading>
      }
    >
      {reviews && goals && (
        <>
          <Section title="Due">
            {due.length ? <ReviewList reviews={due} /> : <Hint>Nothing is due.</Hint>}
            {access === 'undetermined' && (
              <TextButton
                icon="bell-outline"
                label="Remind me on review days"
                onPress={() => void ask()}
              />
            )}
          </Section>
          <Section title="Active goals">
            {goals.length ? (
              <GoalList goals={goals} />
            ) : (
              <Hint>Goals that you set in a review are kept here.</Hint>
            )}
          </Section>
          {past.length > 0 && (
            <Section title="Completed and set aside">
              <ReviewList reviews={showsAll ? past : past.slice(0, RECENT_COUNT)} />
              {!showsAll && past.length > RECENT_COUNT && (
                <TextButton label="Show older" onPress={() => setShowsAll(true)} />
              )}
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
