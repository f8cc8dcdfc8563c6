import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import Pager from '@/components/layout/Pager';
import AppText from '@/components/text/AppText';
import { formatWeekday, orderedWeekdays } from '@/device/formats';
import { region } from '@/device/region';
import { useCalendarItems } from '@/hooks/calendar/useCalendarItems';
import { useToday } from '@/hooks/useToday';
import { anniversaryColor } from '@/lib/theme';
import type { DatedAnniversary } from '@/rules/anniversaries/yearlyDates';
import { getGridRange, type GridItem } from '@/rules/calendar/monthLayout';
import { addMonths, getDaysBetween } from '@/utils/dates';

import MonthGrid, { useWeekSizes } from './MonthGrid';

type MonthPageProps = {
  month: string;
  chosenDate: string | null;
  onChoose: (date: string) => void;
};
type MonthCardProps = MonthPageProps & {
  /** Goes above the weeks, where it stays under the finger however many a month has. */
  children: ReactNode;
  onTurn: (by: number) => void;
};

function toGridItem({ anniversary, date }: DatedAnniversary): GridItem {
  return { title: anniversary.name, from: date, to: date, color: anniversaryColor };
}

function MonthPage({ month, ...rest }: MonthPageProps): ReactNode {
  const today = useToday();
  const shown = useCalendarItems(getGridRange(month, region.firstWeekday));
  const items = useMemo(
    () => (shown ? [...shown.anniversaries.map(toGridItem), ...shown.events] : []),
    [shown]
  );
  return (
    <View role="radiogroup" aria-label="Month" className="min-[360px]:px-1">
      {shown && <MonthGrid grid={shown.range} items={items} today={today} {...rest} />}
    </View>
  );
}

export default function MonthCard({ month, children, onTurn, ...rest }: MonthCardProps): ReactNode {
  const sizes = useWeekSizes();
  const { from, to } = getGridRange(month, region.firstWeekday);
  return (
    <View className="rounded-lg bg-card pb-1 max-[359px]:-mx-2.5">
      {children}
      <View aria-hidden className="flex-row pb-1 min-[360px]:px-1">
        {orderedWeekdays.map((weekday) => (
          <AppText key={weekday} variant="weekday" tone="quiet" className="flex-1 text-center">
            {formatWeekday(weekday, 'weekdayShort').toUpperCase()}
          </AppText>
        ))}
      </View>
      <Pager
        height={((getDaysBetween(from, to) + 1) / 7) * sizes.week}
        onTurn={onTurn}
        renderPage={(offset) => <MonthPage month={addMonths(month, offset)} {...rest} />}
      />
    </View>
  );
}
