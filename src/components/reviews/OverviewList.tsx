import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import TextButton from '@/components/buttons/TextButton';
import Icon from '@/components/Icon';
import LongList from '@/components/layout/LongList';
import AppText from '@/components/text/AppText';
import Hint from '@/components/text/Hint';
import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import type { ReviewsOverview } from '@/hooks/reviews/useReviewsOverview';
import type { ReviewOutline } from '@/lib/records/reviews';
import { navigation } from '@/lib/routes';

import GoalCard from './GoalCard';
import ListHeading from './ListHeading';
import ProgressCard from './ProgressCard';
import ReviewCard from './ReviewCard';

/** Rows of one kind are recycled for each other. */
type Item = { kind: string; id?: string; content: ReactElement };

function PastGoalsLink({ achieved, dropped }: ReviewsOverview['goalCounts']): ReactNode {
  const label = [achieved && `Achieved · ${achieved}`, dropped && `Dropped · ${dropped}`]
    .filter(Boolean)
    .join(', ');
  return (
    <Tap
      aria-label={label}
      className="max-w-full flex-row items-center gap-1 self-start px-1"
      onPress={() => navigation.navigate('PastGoals')}
    >
      <AppText variant="caption" tone="quiet" className="shrink">
        {label}
      </AppText>
      <Icon name="chevron-right" size={18} tone="quiet" />
    </Tap>
  );
}

function RemindButton(): ReactNode {
  const { access, ask } = useReminderAccess();
  return (
    access === 'undetermined' && (
      <TextButton icon="bell-outline" label="Remind me on review days" onPress={() => void ask()} />
    )
  );
}

function toHeading(title: string, button?: ReactNode): Item {
  return { kind: 'heading', id: title, content: <ListHeading title={title}>{button}</ListHeading> };
}

function toReviewItem(review: ReviewOutline): Item {
  return { kind: 'review', id: review.id, content: <ReviewCard review={review} /> };
}

function listGoalItems({ latest, goals, goalCounts, progress }: ReviewsOverview): Item[] {
  const addButton = latest && (
    <TextButton
      label="Add goal"
      onPress={() => navigation.navigate('Goal', { reviewId: latest.id })}
    />
  );
  const items = [toHeading('Goals', addButton)];
  for (const goal of goals)
    items.push({
      kind: 'goal',
      id: goal.id,
      content: <GoalCard goal={goal} habits={progress.habits} />
    });
  if (!goals.length)
    items.push({
      kind: 'noGoals',
      content: <Hint>The goals that you are working on show here.</Hint>
    });
  if (goalCounts.achieved || goalCounts.dropped)
    items.push({ kind: 'pastGoals', content: <PastGoalsLink {...goalCounts} /> });
  return items;
}

function renderItem({ item }: { item: Item }): ReactElement {
  return item.kind === 'heading' ? item.content : <View className="pb-2">{item.content}</View>;
}

export default function OverviewList({ overview }: { overview: ReviewsOverview }): ReactNode {
  const { open, past, progress, readOlder } = overview;
  const items: Item[] = [
    ...open.map(toReviewItem),
    toHeading('Last four weeks'),
    { kind: 'progress', content: <ProgressCard progress={progress} /> },
    ...listGoalItems(overview),
    { kind: 'remind', content: <RemindButton /> },
    ...(past.length ? [toHeading('Past reviews'), ...past.map(toReviewItem)] : [])
  ];
  return (
    <LongList
      data={items}
      keyExtractor={({ kind, id = '' }) => kind + id}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      onEndReached={readOlder}
    />
  );
}
