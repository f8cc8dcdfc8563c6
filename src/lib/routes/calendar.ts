export type CalendarRoutes = {
  People: undefined;
  Calendars: undefined;
  Event: { id: string; date?: string };
  Person: { id?: string } | undefined;
};
