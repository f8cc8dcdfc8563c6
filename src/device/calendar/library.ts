import type * as Library from 'expo-calendar';

/** The part of expo-calendar that the app calls, and that the simulated phone imitates. */
export type CalendarLibrary = Pick<
  typeof Library,
  'getCalendarPermissions' | 'requestCalendarPermissions' | 'getCalendars' | 'EntityTypes'
> & {
  ExpoCalendarEvent: Pick<typeof Library.ExpoCalendarEvent, 'get'>;
  /** React Native's own, since the library can't open Android's calendar at a date. */
  openURL: (url: string) => Promise<unknown>;
};

export type NativeCalendar = Library.ExpoCalendar;
export type NativeEvent = Library.ExpoCalendarEvent;
export type NativeAttendee = Library.ExpoCalendarAttendee;
export type NativeFields = Parameters<NativeEvent['update']>[0];
