import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calendarDayAtom, calendarMonthAtom } from '@/atoms/calendarView';
import Pager from '@/components/layout/Pager';
import AppText from '@/components/text/AppText';
import { formatWeekday, orderedWeekdays } from '@/device/formats';
import { setPreference } from '@/device/preferences';
import { region } from '@/device/region';
import { useCalendarChoice } from '@/hooks/calendar/useCalendarChoice';
import { useGridItems } from '@/hooks/calendar/useGridItems';
import { usePreference } from '@/hooks/usePreference';
import { useToday } from '@/hooks/useToday';
import { getGridRange } from '@/rules/calendar/monthLayout';
import { addDays, addMonths, getDaysBetween, getWeekStart } from '@/utils/dates';

import Fold from './Fold';
import FoldedWeek from './FoldedWeek';
import { useGridSizes } from './gridSizes';
import MonthGrid from './MonthGrid';

type PageProps = { offset: number };

function MonthPage({ offset }: PageProps): ReactNode {
  const today = useToday();
  const day = useAtomValue(calendarDayAtom);
  const { chooseDay } = useCalendarChoice();
  const month = addMonths(useAtomValue(calendarMonthAtom), offset);
  const items = useGridItems(month);
  return (
    <View role="radiogroup" aria-label="Month" className="min-[360px]:px-1">
      <MonthGrid
        grid={getGridRange(month, region.firstWeekday)}
        items={items}
        today={today}
        chosenDate={day}
        onChoose={chooseDay}
      />
    </View>
  );
}

function WeekPage({ offset }: PageProps): ReactNode {
  const today = useToday();
  const day = useAtomValue(calendarDayAtom);
  const { chooseDay } = useCalendarChoice();
  const { foldedWeek } = useGridSizes();
  const date = addDays(day, offset * 7);
  const items = useGridItems(date.slice(0, 7));
  return (
    <View role="radiogroup" aria-label="Week" className="min-[360px]:px-1">
      <FoldedWeek
        start={getWeekStart(date, region.firstWeekday)}
        height={foldedWeek}
        items={items}
        today={today}
        chosenDate={day}
        onChoose={chooseDay}
      />
    </View>
  );
}

function Weekdays(): ReactNode {
  return (
    <View aria-hidden className="flex-row pb-0.5 pt-2 min-[360px]:px-1">
      {orderedWeekdays.map((weekday) => (
        <AppText key={weekday} variant="weekday" tone="quiet" className="flex-1 text-center">
          {formatWeekday(weekday, 'weekdayShort').toUpperCase()}
        </AppText>
      ))}
    </View>
  );
}

const renderMonth = (offset: number): ReactNode => <MonthPage offset={offset} />;
const renderWeek = (offset: number): ReactNode => <WeekPage offset={offset} />;

export default function MonthCard({ isInList = false }: { isInList?: boolean }): ReactNode {
  const day = useAtomValue(calendarDayAtom);
  const isFolded = usePreference('calendarFolded');
  const sizes = useGridSizes();
  const { turn } = useCalendarChoice();

  const { from, to } = getGridRange(day.slice(0, 7), region.firstWeekday);
  const openHeight = ((getDaysBetween(from, to) + 1) / 7) * sizes.week;

  return (
    <Fold
      isFolded={isFolded}
      isInList={isInList}
      openHeight={openHeight}
      foldedHeight={sizes.foldedWeek}
      weekTop={Math.floor(getDaysBetween(from, day) / 7) * sizes.week}
      header={<Weekdays />}
      renderDays={(showsWeek) => (
        <Pager
          height={showsWeek ? sizes.foldedWeek : openHeight}
          renderPage={showsWeek ? renderWeek : renderMonth}
          onTurn={turn}
        />
      )}
      onFold={(folds) => setPreference('calendarFolded', folds)}
    />
  );
}
