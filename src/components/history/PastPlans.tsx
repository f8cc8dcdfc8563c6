import type { ReactNode } from 'react';
import { View } from 'react-native';

import EventRow from '@/components/calendar/EventRow';
import Icon from '@/components/Icon';
import ShortList from '@/components/journal/ShortList';
import Section from '@/components/layout/Section';
import AppText from '@/components/text/AppText';
import { formatTime } from '@/device/formats';
import type { Task } from '@/lib/records/planner';
import type { DayPlans } from '@/rules/journal/dayPlans';
import { joinParts } from '@/utils/words';

function PastTask({ task: { title, time, done } }: { task: Task }): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-3 border-b border-divider py-1">
      <Icon name={done ? 'check' : 'minus'} size={24} tone={done ? 'accent' : 'quiet'} />
      <View className="flex-1">
        <AppText>{title}</AppText>
        <AppText variant="small" tone="quiet">
          {joinParts(time && formatTime(time), done ? 'Done' : 'Not done')}
        </AppText>
      </View>
    </View>
  );
}

/** A day's events and tasks, to read. */
export default function PastPlans({
  plans: { date, events, tasks }
}: {
  plans: DayPlans;
}): ReactNode {
  if (!events.length && !tasks.length) return null;
  return (
    <Section title="Plans">
      <ShortList date={date}>
        {events.map((event) => (
          <EventRow key={event.id} event={event} date={date} />
        ))}
        {tasks.map((task) => (
          <PastTask key={task.id} task={task} />
        ))}
      </ShortList>
    </Section>
  );
}
