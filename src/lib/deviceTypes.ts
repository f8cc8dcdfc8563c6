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

export type DeviceEvent = {
  id: string;
  calendarId: string;
  title: string;
  when: When;
  notes: string;
  /** Shared by every occurrence of a repeating event. */
  seriesId: string | null;
  cancelled: boolean;
};

/** What the app does not edit but must carry along when an event changes calendar. */
export type EventExtras = { location: string | null; url: string | null; alarms: object[] };

export type EventWrite = Pick<DeviceEvent, 'title' | 'when' | 'notes'> & Partial<EventExtras>;

type EventLookup =
  { kind: 'found'; event: DeviceEvent; extras: EventExtras } | { kind: 'missing' | 'unknown' };

export type DeviceCalendar = {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  listCalendars(): Promise<PhoneCalendar[]>;
  /** Every event that overlaps the dates, both inclusive. */
  listEvents(calendarId: string, from: string, to: string): Promise<DeviceEvent[]>;
  findEvent(deviceEventId: string): Promise<EventLookup>;
  hasGuests(deviceEventId: string): Promise<boolean>;
  createEvent(calendarId: string, event: EventWrite): Promise<string>;
  /** Writes only the given fields. */
  updateEvent(deviceEventId: string, event: Partial<EventWrite>): Promise<void>;
  /** An event that is already gone counts as deleted. */
  deleteEvent(deviceEventId: string): Promise<void>;
  openEvent(deviceEventId: string, when: When): Promise<void>;
};

export type Reminder = { id: string; fireAt: Date; title: string; body: string };

export type Reminders = {
  /** How many can wait at once. */
  capacity: number;
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Replaces a waiting reminder that has the same id. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<'scheduled' | 'denied'>;
  listIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: (id: string) => void): () => void;
};

export type ReadableFile = { getSize: () => number; readBytes: () => Promise<Uint8Array> };

export type OutgoingFile = ReadableFile & {
  append: (text: string) => Promise<void>;
  /** The share sheet on a phone, a download in a browser. Neither tells whether it was cancelled. */
  offer: () => Promise<void>;
};

export type IncomingFile = ReadableFile & { release: () => void };
