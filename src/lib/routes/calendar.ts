export type CalendarRoutes = {
  People: undefined;
  Calendars: undefined;
  HeldEvents: undefined;
  WaitingChanges: undefined;
  Event: { id: string; date?: string };
  Person: { id?: string } | undefined;
};
