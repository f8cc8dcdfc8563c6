export type RemindersRoutes = {
  Anniversaries: undefined;
  Notifications: undefined;
  Anniversary: { id?: string } | undefined;
};
