import type { ReactNode } from 'react';
import { View } from 'react-native';

import Icon from '@/components/Icon';
import Section from '@/components/layout/Section';
import QuickTask from '@/components/planner/QuickTask';
import AppText from '@/components/text/AppText';
import { useSyncedRange } from '@/hooks/calendar/useSyncedRange';
import { useDayPlans } from '@/hooks/journal/useDayPlans';
import { useJournalDay } from '@/hooks/journal/useJournalDay';
import { useActiveGoals } from '@/hooks/reviews/useGoals';
import { useToday } from '@/hooks/useToday';
import type { EntrySlot } from '@/lib/records/journal';
import type { DayPlans } from '@/rules/journal/dayPlans';
import { addDays } from '@/utils/dates';

import PlanRows from './PlanRows';
import TomorrowPlan from './TomorrowPlan';

function Systems(): ReactNode {
  const goals = useActiveGoals();
  if (!goals?.length) return null;
  return (
    <Section title="Your Systems">
      {goals.map(({ id, title, system }) => (
        <View key={id} className="flex-row items-center gap-3">
          <Icon name="flag-outline" size={24} tone="accent" />
          <View className="flex-1">
            <AppText numberOfLines={4}>{system}</AppText>
            <AppText variant="small" tone="quiet">
              {title}
            </AppText>
          </View>
        </View>
      ))}
    </Section>
  );
}

function MorningPlan({ plans }: { plans: DayPlans }): ReactNode {
  const today = useToday();
  return (
    <>
      <Section title={plans.date === today ? 'Today’s plan' : 'The day’s plan'}>
        <View className="-mt-2">
          <PlanRows plans={plans} />
          <QuickTask date={plans.date} />
        </View>
      </Section>
      <Systems />
    </>
  );
}

function PastPlan({ plans }: { plans: DayPlans }): ReactNode {
  if (!plans.events.length && !plans.tasks.length) return null;
  return (
    <Section title="That day">
      <View className="-mt-2">
        <PlanRows plans={plans} />
      </View>
    </Section>
  );
}

/** What follows the writing: the day ahead, tomorrow, or in an older entry a help to memory. */
export default function EntryPlans({ slot: { date, session } }: { slot: EntrySlot }): ReactNode {
  const plans = useDayPlans(date);
  const journalDay = useJournalDay();
  useSyncedRange({ from: date, to: addDays(date, 1) });

  if (!plans) return null;
  if (date < journalDay) return <PastPlan plans={plans} />;
  return session === 'morning' ? <MorningPlan plans={plans} /> : <TomorrowPlan plans={plans} />;
}
