import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Choices from '@/components/form/Choices';
import Group from '@/components/layout/Group';
import Page from '@/components/layout/Page';
import Row from '@/components/layout/Row';
import Section from '@/components/layout/Section';
import AppText from '@/components/text/AppText';
import { formatDate, formatWeekday, orderedWeekdays } from '@/device/formats';
import { useInstantValue } from '@/hooks/useInstantValue';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { dayKindLabels, getKindChoices } from '@/lib/labels/planner';
import { LAST_DATE } from '@/lib/limits';
import { dayKindSchema, type DayType, type Weekday } from '@/lib/records/planner';
import { navigation } from '@/lib/routes';
import { getDayPattern, setWeekdayKind } from '@/storage/planner/days';

type WeekdayKindProps = DayType & { weekday: number };

const KINDS = getKindChoices(dayKindSchema.options);

function WeekdayKind({ weekday, weekdayDefaults }: WeekdayKindProps): ReactNode {
  const key = String(weekday) as Weekday;
  const [kind, setKind] = useInstantValue(weekdayDefaults[key], (db, chosen) =>
    setWeekdayKind(db, key, chosen)
  );
  const name = formatWeekday(weekday, 'weekday');
  return (
    <View>
      <AppText variant="strong">{name}</AppText>
      <Choices label={name} choices={KINDS} value={kind} onChange={setKind} />
    </View>
  );
}

export default function DayTypesPage(): ReactNode {
  const today = useToday();
  const pattern = useRead(getDayPattern, { from: today, to: LAST_DATE });
  if (!pattern) return null;
  return (
    <Page title="Day types" subtitle="A tagged task is flagged on a day that doesn’t suit it.">
      <View className="gap-2">
        {orderedWeekdays.map((weekday) => (
          <WeekdayKind key={weekday} weekday={weekday} weekdayDefaults={pattern.weekdayDefaults} />
        ))}
      </View>
      <Section title="Exceptions">
        <Group>
          {pattern.overrides.map(({ date, type }) => (
            <Row
              key={date}
              title={formatDate(date, 'long', today)}
              detail={dayKindLabels[type].day}
              onPress={() => navigation.navigate('DayType', { date })}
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
