import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Choices from '@/components/form/Choices';
import Icon from '@/components/Icon';
import Group from '@/components/layout/Group';
import Page from '@/components/layout/Page';
import Row from '@/components/layout/Row';
import Section from '@/components/layout/Section';
import AppText from '@/components/text/AppText';
import Hint from '@/components/text/Hint';
import { formatWeekday, orderedWeekdays } from '@/device/formats';
import { describeDates, useComingDayPattern, useWeekdayKind } from '@/hooks/planner/useDayTypes';
import { useToday } from '@/hooks/useToday';
import { dayKindLabels, getKindChoices } from '@/lib/labels/planner';
import { dayKindSchema, type DayType } from '@/lib/records/planner';
import { navigation } from '@/lib/routes';
import { listDaySpans } from '@/rules/planner/daySpans';

type WeekdayKindProps = { dayType: DayType; weekday: number };

const KINDS = getKindChoices(dayKindSchema.options);

function Meanings(): ReactNode {
  return (
    <View className="gap-2 rounded-lg bg-card px-4 py-3">
      {Object.values(dayKindLabels).map(({ name, meaning, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <Icon name={icon} size={20} tone="accent" />
          <AppText variant="caption" tone="quiet" className="flex-1">
            <AppText variant="strong">{name}:</AppText> {meaning}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function WeekdayKind({ dayType, weekday }: WeekdayKindProps): ReactNode {
  const [kind, setKind] = useWeekdayKind(dayType, weekday);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 pl-1">
      <View className="min-w-10">
        <AppText variant="strong">{formatWeekday(weekday, 'weekdayShort')}</AppText>
      </View>
      <View className="max-w-full">
        <Choices
          label={formatWeekday(weekday, 'weekday')}
          choices={KINDS}
          value={kind}
          onChange={setKind}
        />
      </View>
    </View>
  );
}

export default function DayTypesPage(): ReactNode {
  const today = useToday();
  const pattern = useComingDayPattern();
  if (!pattern) return null;
  const spans = listDaySpans(pattern);
  return (
    <Page title="Day types" subtitle="A tagged task is flagged on a day that doesn’t suit it.">
      <Meanings />
      <Section title="Your usual week">
        <View>
          {orderedWeekdays.map((weekday) => (
            <WeekdayKind key={weekday} dayType={pattern} weekday={weekday} />
          ))}
        </View>
      </Section>
      <Section title="Exceptions">
        {!spans.length && <Hint>For a day or a week that differs, such as a holiday.</Hint>}
        <Group>
          {spans.map((span) => (
            <Row
              key={span.from}
              icon={dayKindLabels[span.type].icon}
              title={describeDates(span, today)}
              detail={dayKindLabels[span.type].name}
              onPress={() => navigation.navigate('DayOverride', span)}
            />
          ))}
        </Group>
        <TextButton
          icon="plus"
          label="Add exception"
          onPress={() => navigation.navigate('DayOverride')}
        />
      </Section>
    </Page>
  );
}
