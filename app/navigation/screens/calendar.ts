import type { CalendarRoutes } from '@/lib/routes/calendar';

import CalendarsPage from '../../pages/CalendarsPage';
import HeldEventsPage from '../../pages/HeldEventsPage';
import PeoplePage from '../../pages/PeoplePage';
import WaitingChangesPage from '../../pages/WaitingChangesPage';
import EventSheet from '../../sheets/EventSheet';
import PersonSheet from '../../sheets/PersonSheet';
import type { ScreenList } from './screenList';

export const calendarScreens: ScreenList<CalendarRoutes> = {
  People: { load: () => PeoplePage, address: 'settings/people' },
  Calendars: { load: () => CalendarsPage, address: 'settings/calendars' },
  HeldEvents: { load: () => HeldEventsPage },
  WaitingChanges: { load: () => WaitingChangesPage },
  Event: { load: () => EventSheet, address: 'event/:id', isSheet: true },
  Person: { load: () => PersonSheet, isSheet: true }
};
