import type { ReactNode } from 'react';
import { View } from 'react-native';

import AnniversaryLine from '@/components/anniversaries/AnniversaryLine';
import RoundButton from '@/components/buttons/RoundButton';
import DatedRow from '@/components/calendar/DatedRow';
import EmptyState from '@/components/feedback/EmptyState';
import Page from '@/components/layout/Page';
import ReminderBanner from '@/components/reminders/ReminderBanner';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import type { Anniversary } from '@/lib/records/anniversaries';
import { navigation } from '@/lib/routes';
import { getNextDate } from '@/rules/anniversaries/yearlyDates';
import { getAnniversaries } from '@/storage/anniversaries/anniversaries';
import { getYear } from '@/utils/dates';
import { compareText, groupBy } from '@/utils/lists';
import { joinParts } from '@/utils/words';

function describe({ year, month, day }: Anniversary, today: string): string {
  const age = year ? getYear(today) - year : 0;
  return joinParts(age > 0 && `${age} this year`, month === 2 && day === 29 && '29 February');
}

export default function AnniversariesPage(): ReactNode {
  const today = useToday();
  const anniversaries = useRead(getAnniversaries);
  const byDate = [...groupBy(anniversaries ?? [], (each) => getNextDate(each, today))].sort(
    ([a], [b]) => compareText(a, b)
  );

  return (
    <Page
      title="Anniversaries"
      corner={
        <RoundButton
          icon="plus"
          look="filled"
          label="Add anniversary"
          onPress={() => navigation.navigate('Anniversary')}
        />
      }
    >
      {byDate.length > 0 && <ReminderBanner />}
      {anniversaries?.length === 0 && (
        <EmptyState
          message="Enter a date once, and be reminded every year."
          action={{ label: 'Add a birthday', onPress: () => navigation.navigate('Anniversary') }}
        />
      )}
      <View>
        {byDate.map(([date, onDate]) => (
          <DatedRow key={date} date={date} today={today}>
            {onDate.map((anniversary) => (
              <AnniversaryLine
                key={anniversary.id}
                anniversary={anniversary}
                date={date}
                detail={describe(anniversary, today)}
              />
            ))}
          </DatedRow>
        ))}
      </View>
    </Page>
  );
}
