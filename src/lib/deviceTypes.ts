import type { When } from './records/calendar';

export type PhonePlatform = 'ios' | 'android';

/** `undetermined` means that asking would show the system's question. */
export type Permission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export type PhoneCalendar = {
  id: string;
  title: string;
  account: string;
  accountType: string;
  color: string;
  writable: boolean;
  /** Belongs to no account, so nothing in it reaches family. */
  phoneOnly: boolean;
  /** Android answers a read of such a calendar with no events and no error. */
  staleReason: 'hidden' | 'unsynced' | null;
};

export type PhoneRepeat = {
  unit: 'day' | 'week' | 'month' | 'year';
  interval: number;
  /** The last date, inclusive. */
  until: string | null;
};

/** Names an event, or one date of a series. Calendar and time find it where its id alone does not. */
export type EventRef = { id: string; calendarId: string; when: When };

export type DeviceEvent = EventRef & {
  title: string;
  place: string;
  notes: string;
  /** Minutes before the start, ascending. Null in an Android listing, which leaves them out. */
  alerts: number[] | null;
  /** The series' own id, on each of its occurrences. On Android a changed one has another `id`. */
  seriesId: string | null;
  /** Other apps' rules can also name weekdays or a count, so only a listing gives the dates. */
  repeat: PhoneRepeat | null;
  /** An occurrence that was edited apart from its series. */
  isChanged: boolean;
  /** Called off by its organiser, or declined by the calendar's owner. */
  cancelled: boolean;
};

/** What the app does not edit but must carry along when an event changes calendar. */
export type EventExtras = { url: string | null; alarms: object[] };

/** Replaces one alert and keeps every other alarm. Null on either side means none. */
export type AlertChange = { from: number | null; to: number | null };

export type EventWrite = Pick<DeviceEvent, 'title' | 'when' | 'notes'> &
  Partial<EventExtras & { place: string; alert: AlertChange }>;

/** An event that does not repeat, a whole series, one of its dates, or that date and all later. */
export type EventScope = 'single' | 'series' | 'date' | 'onward';

type EventLookup =
  { kind: 'found'; event: DeviceEvent; extras: EventExtras } | { kind: 'missing' | 'unknown' };

/** Calls fail with `NoAnswer` after a time-out, and with `NeedsHandOver` where a write is unsafe. */
export type DeviceCalendar = {
  /** Whether the scopes `date` and `onward` work on this phone. */
  canChangeOneDate: boolean;
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  listCalendars(): Promise<PhoneCalendar[]>;
  /** Every event that overlaps the dates, both inclusive. */
  listEvents(calendarId: string, from: string, to: string): Promise<DeviceEvent[]>;
  /** A series is answered by its first occurrence, where that can be told. */
  findEvent(ref: EventRef): Promise<EventLookup>;
  /** The organiser is not a guest. */
  hasGuests(ref: EventRef): Promise<boolean>;
  createEvent(
    calendarId: string,
    event: EventWrite & { repeat?: PhoneRepeat | null }
  ): Promise<string>;
  /** Writes only the given fields. The times of a series can't be changed. */
  updateEvent(
    ref: EventRef,
    changes: Partial<EventWrite>,
    scope?: 'single' | 'series'
  ): Promise<void>;
  /** What is already gone counts as deleted. */
  deleteEvent(ref: EventRef, scope?: EventScope): Promise<void>;
  /** iOS answers when its sheet is closed. Android leaves for the calendar app and answers at once. */
  openEvent(ref: EventRef): Promise<void>;
};

export type Reminder = { id: string; fireAt: Date; title: string; body: string };

export type Reminders = {
  /** How many can wait at once. */
  capacity: number;
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Without this, Android may deliver a reminder up to an hour late. */
  canBeExact(): Promise<boolean>;
  /** Leaves for a page of Android's Settings. Reminders gain from it once they are scheduled again. */
  requestExact(): Promise<boolean>;
  /** Replaces a waiting reminder that has the same id. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<'scheduled' | 'denied'>;
  listIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: (id: string) => void): () => void;
};
