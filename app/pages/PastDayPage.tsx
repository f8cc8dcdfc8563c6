import type { ReactNode } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import RoundButton from '@/components/buttons/RoundButton';
import BadAddress from '@/components/feedback/BadAddress';
import DayWritings from '@/components/history/DayWritings';
import Marked from '@/components/history/Marked';
import PastPlans from '@/components/history/PastPlans';
import Icon from '@/components/Icon';
import Page from '@/components/layout/Page';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useNeighbourDays, useWritings } from '@/hooks/history/useHistory';
import { useDayPlans } from '@/hooks/journal/useDayPlans';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import { dayKindLabels } from '@/lib/labels/planner';
import { navigation, type ScreenProps } from '@/lib/routes';
import type { HistoryFilter } from '@/lib/routes/journal';
import { getDateFault } from '@/rules/addresses';
import { findMatches, markText } from '@/rules/history/marks';
import { parseQuery } from '@/rules/history/query';
import { getRelativeLabel, joinParts } from '@/utils/words';

type PastDayProps = { date: string; filter: HistoryFilter };

/** In an address, a parameter that is repeated or has no value is not a string. */
function toFilter(params: object): HistoryFilter {
  return Object.fromEntries(
    Object.entries(params).filter(([, value]) => typeof value === 'string')
  );
}

/** Previous and next go through the days that History lists, so a search can be read through. */
function Controls({ date, filter }: PastDayProps): ReactNode {
  const { previous, next } = useNeighbourDays(date, filter);

  function handleTurn(to = date): void {
    navigation.navigate('PastDay', { date: to, ...filter });
  }

  return (
    <View className="flex-row gap-2">
      <View className="flex-row rounded-full bg-card">
        <RoundButton
          icon="arrow-left"
          look="bare"
          tone="accent"
          label="Previous day"
          disabled={!previous}
          onPress={() => handleTurn(previous)}
        />
        <RoundButton
          icon="arrow-right"
          look="bare"
          tone="accent"
          label="Next day"
          disabled={!next}
          onPress={() => handleTurn(next)}
        />
      </View>
      <RoundButton
        icon="pencil-outline"
        look="filled"
        label="Edit"
        onPress={() => navigation.navigate('PlannerDay', { date })}
      />
    </View>
  );
}

function PastDay({ date, filter }: PastDayProps): ReactNode {
  const { accent } = usePalette();
  const today = useToday();
  const writings = useWritings(date);
  const plans = useDayPlans(date);

  const terms = parseQuery(filter.q);
  const labelTerms = [...terms, ...parseQuery(filter.label)];

  return (
    <Page
      title={formatDate(date, 'weekday')}
      subtitle={joinParts(formatDate(date, 'dayMonth', today), getRelativeLabel(date, today))}
      corner={<Controls date={date} filter={filter} />}
    >
      {writings && plans && (
        <>
          {writings.labels.map(({ text }) => (
            <View key={text} className="flex-row items-center gap-2">
              <Icon name="tag-outline" size={20} tone="accent" />
              <AppText variant="heading" className="flex-1">
                <Marked pieces={markText(text, findMatches(text, labelTerms))} />
              </AppText>
            </View>
          ))}
          <View className="flex-row flex-wrap gap-1.5">
            <Chip icon={dayKindLabels[plans.kind].icon} label={dayKindLabels[plans.kind].day} />
            {plans.habits
              .filter(({ done }) => done)
              .map(({ id, name }) => (
                <Chip key={id} icon="check-circle" iconColor={accent} label={name} />
              ))}
          </View>
          <DayWritings writings={writings} terms={terms} />
          <PastPlans plans={plans} />
        </>
      )}
    </Page>
  );
}

export default function PastDayPage({ route }: ScreenProps<'PastDay'>): ReactNode {
  const { date, ...params } = route.params;
  const fault = getDateFault(date);
  return fault ? <BadAddress reason={fault} /> : <PastDay date={date} filter={toFilter(params)} />;
}
