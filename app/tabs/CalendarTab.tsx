import type { ReactNode } from 'react';

import Agenda from '@/components/calendar/Agenda';
import BackToToday from '@/components/calendar/BackToToday';
import CalendarHeading from '@/components/calendar/CalendarHeading';
import FilterLine from '@/components/calendar/FilterLine';
import FilterNote from '@/components/calendar/FilterNote';
import { useHasRoomForMonth } from '@/components/calendar/gridSizes';
import MonthCard from '@/components/calendar/MonthCard';
import SyncBanners from '@/components/calendar/SyncBanners';
import BadAddress from '@/components/feedback/BadAddress';
import Frame from '@/components/layout/Frame';
import { useCalendarAddress } from '@/hooks/calendar/useCalendarAddress';
import { usePreference } from '@/hooks/usePreference';
import type { ScreenProps } from '@/lib/routes';
import { getMonthFault } from '@/rules/addresses';

function Calendar(): ReactNode {
  const isFolded = usePreference('calendarFolded');
  const isPinned = useHasRoomForMonth() || isFolded;
  return (
    <Frame>
      <CalendarHeading />
      <FilterLine />
      {isPinned && <MonthCard />}
      <Agenda>
        {!isPinned && <MonthCard isInList />}
        <SyncBanners />
        <FilterNote />
      </Agenda>
      <BackToToday />
    </Frame>
  );
}

export default function CalendarTab({ route }: ScreenProps<'Calendar'>): ReactNode {
  const month = route.params?.month;
  const fault = month && getMonthFault(month);
  useCalendarAddress(fault ? undefined : month);
  return fault ? <BadAddress reason={fault} /> : <Calendar />;
}
