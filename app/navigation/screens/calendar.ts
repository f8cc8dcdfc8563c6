import type { CalendarRoutes } from '@/lib/routes/calendar';

import CalendarsPage from '../../pages/CalendarsPage';
import PeoplePage from '../../pages/PeoplePage';
import EventSheet from '../../sheets/EventSheet';
import PersonSheet from '../../sheets/PersonSheet';
import type { ScreenList } from './screenList';

export const calendarScreens: ScreenList<CalendarRoutes> = {
  People: { load: () => PeoplePage, address: 'settings/people' },
  Calendars: { load: () => CalendarsPage, address: 'settings/calendars' },
  Event: { load: () => EventSheet, address: 'event/:id', isSheet: true },
  Person: { load: () => PersonSheet, isSheet: true }
};
