import type { ReactNode } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import TextButton from '@/components/buttons/TextButton';
import { describeEventOn } from '@/components/calendar/eventWords';
import BadAddress from '@/components/feedback/BadAddress';
import EmptyState from '@/components/feedback/EmptyState';
import Passage from '@/components/history/Passage';
import Group from '@/components/layout/Group';
import Page from '@/components/layout/Page';
import Row from '@/components/layout/Row';
import Section from '@/components/layout/Section';
import { formatDate } from '@/device/formats';
import { useDay } from '@/hooks/planner/useDay';
import { useInk } from '@/hooks/useInk';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { sessionLabels } from '@/lib/labels/journal';
import { dayKindLabels } from '@/lib/labels/planner';
import { openDay, type ScreenProps } from '@/lib/routes';
import { getDateFault } from '@/rules/addresses';
import { describeFreeWrite } from '@/rules/journal/freeWriteClock';
import { getEntries } from '@/storage/journal/entries';
import { getFreeWrites } from '@/storage/journal/freeWrites';
import { getHabitsOnDay } from '@/storage/planner/habits';
import { getRelativeLabel, joinParts } from '@/utils/words';

function PastDay({ date }: { date: string }): ReactNode {
  const ink = useInk();
  const today = useToday();
  const day = useDay(date);
  const entries = useRead(getEntries, [date]);
  const freeWrites = useRead(getFreeWrites, [date]);
  const archived = useRead(getHabitsOnDay, date, true);

  const ticked = [...(day?.habits ?? []), ...(archived ?? [])].filter(({ done }) => done);

  return (
    <Page
      title={formatDate(date, 'weekday')}
      subtitle={joinParts(formatDate(date, 'dayMonth', today), getRelativeLabel(date, today))}
      corner={
        <TextButton
          look="card"
          icon="pencil-outline"
          label="Edit"
          onPress={() => openDay(date, today)}
        />
      }
    >
      {day && entries && (
        <>
          <View className="flex-row flex-wrap gap-1.5">
            <Chip icon={dayKindLabels[day.kind].icon} label={dayKindLabels[day.kind].day} />
            {!!day.label && <Chip icon="tag-outline" label={day.label} />}
            {ticked.map(({ id, name }) => (
              <Chip key={id} icon="check-circle" iconColor={ink(null)} label={name} />
            ))}
          </View>
          {entries.map(({ id, session, answers, notes, backfilled }) => (
            <Section key={id} title={sessionLabels[session].title}>
              {backfilled && (
                <View className="flex-row">
                  <Chip icon="history" label="Backfilled" />
                </View>
              )}
              {answers.map(({ promptText, answer }, index) => (
                <Passage key={index} prompt={promptText} text={answer} />
              ))}
              <Passage prompt="Notes" text={notes ?? ''} />
            </Section>
          ))}
          {freeWrites?.map((session) => (
            <Section key={session.id} title={describeFreeWrite(session)}>
              <Passage prompt={session.promptText} text={session.body} />
            </Section>
          ))}
          {day.events.length + day.tasks.length > 0 && (
            <Section title="Plans">
              <Group>
                {day.events.map((event) => (
                  <Row
                    key={event.row.id}
                    icon="calendar-outline"
                    iconColor={ink(event.color)}
                    title={event.title}
                    detail={describeEventOn(event, date)}
                  />
                ))}
                {day.tasks.map(({ id, title, done }) => (
                  <Row
                    key={id}
                    icon={done ? 'radiobox-marked' : 'radiobox-blank'}
                    title={title}
                    detail={done ? 'Done' : 'Not done'}
                  />
                ))}
              </Group>
            </Section>
          )}
          {entries.length + day.freeWrites.length === 0 && (
            <EmptyState message="Nothing was written on this day." />
          )}
        </>
      )}
    </Page>
  );
}

export default function PastDayPage({ route: { params } }: ScreenProps<'PastDay'>): ReactNode {
  const fault = getDateFault(params.date);
  return fault ? <BadAddress reason={fault} /> : <PastDay date={params.date} />;
}
