import type * as Library from 'expo-calendar';

import type {
  DeviceCalendar,
  DeviceEvent,
  EventWrite,
  Permission,
  PhoneCalendar,
  PhonePlatform
} from '@/lib/deviceTypes';
import type { When } from '@/lib/records/calendar';
import { palettes } from '@/lib/theme';
import { getSpan, isSameWhen, overlaps, toWholeDays, ZONE_SLACK_DAYS } from '@/rules/calendar/when';
import { toStorableText } from '@/rules/storableText';
import { addDays, getLocalDate, widenRange } from '@/utils/dates';
import { getPhoneZone } from '@/utils/timeZone';

/** The part of expo-calendar that the app calls, and that the simulated phone imitates. */
export type CalendarLibrary = Pick<
  typeof Library,
  'getCalendarPermissions' | 'requestCalendarPermissions' | 'getCalendars' | 'EntityTypes'
> & {
  ExpoCalendarEvent: Pick<typeof Library.ExpoCalendarEvent, 'get'>;
};

type NativeEvent = Library.ExpoCalendarEvent;
type NativeFields = Parameters<NativeEvent['update']>[0];

function toPermission({
  granted,
  canAskAgain
}: {
  granted: boolean;
  canAskAgain: boolean;
}): Permission {
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

function toPhoneCalendar(calendar: Library.ExpoCalendar): PhoneCalendar {
  const { source } = calendar;
  return {
    id: calendar.id,
    title: calendar.title || 'Untitled calendar',
    account: source?.name ?? '',
    accountType: source?.type ?? '',
    color: /^#[0-9a-f]{6}/i.exec(calendar.color ?? '')?.[0] ?? palettes.light.accent,
    writable: calendar.allowsModifications,
    phoneOnly: !!source?.isLocalAccount || source?.type === 'local',
    staleReason:
      calendar.isVisible === false ? 'hidden' : calendar.isSynced === false ? 'unsynced' : null
  };
}

/** Android anchors all-day events at UTC midnight and ends them a day late; iOS floats them. */
function readWhen(platform: PhonePlatform, { allDay, startDate, endDate }: NativeEvent): When {
  const first = new Date(startDate);
  const last = new Date(Math.max(+first, +new Date(endDate) - (allDay ? 1 : 0)));
  if (!allDay) return { allDay: false, start: first.toISOString(), end: last.toISOString() };
  const toDate =
    platform === 'ios' ? getLocalDate : (moment: Date) => moment.toISOString().slice(0, 10);
  return { allDay: true, start: toDate(first), end: toDate(last) };
}

function writeWhen(platform: PhonePlatform, when: When): NativeFields {
  const { start, end } = !when.allDay
    ? when
    : platform === 'ios'
      ? toWholeDays(when.start, when.end)
      : { start: when.start, end: addDays(when.end, 1) };
  return { allDay: when.allDay, startDate: new Date(start), endDate: new Date(end) };
}

function getZoneFields(platform: PhonePlatform, allDay: boolean): object {
  const timeZone = allDay ? 'UTC' : getPhoneZone();
  return platform === 'android'
    ? { timeZone, endTimeZone: timeZone }
    : { timeZone: allDay ? null : timeZone };
}

/** Fields are copied by name, because a native event is a bundle of getters. */
function toDeviceEvent(platform: PhonePlatform, event: NativeEvent): DeviceEvent {
  const { id } = event;
  return {
    id,
    calendarId: event.calendarId,
    title: toStorableText(event.title ?? ''),
    when: readWhen(platform, event),
    notes: event.notes ?? '',
    seriesId: event.originalId || (event.recurrenceRule || event.isDetached ? id : null),
    cancelled: /^cancell?ed$/.test(event.status ?? '')
  };
}

/** Owns every difference between the two platforms' calendars. */
export function createCalendarAdapter(
  library: CalendarLibrary,
  platform: PhonePlatform
): DeviceCalendar {
  let queue: Promise<unknown> = Promise.resolve();

  // Android's calls share a date formatter that is not thread-safe.
  function inTurn<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>
  ): (...args: Args) => Promise<Result> {
    return (...args) => {
      const result = queue.then(() => call(...args));
      queue = result.catch(() => undefined);
      return result;
    };
  }

  // Without the entity type, iOS also demands access to Reminders.
  const getCalendars = (): Promise<Library.ExpoCalendar[]> =>
    library.getCalendars(library.EntityTypes.EVENT);

  async function getCalendar(
    id: string,
    mustBeReadable: boolean = false
  ): Promise<Library.ExpoCalendar> {
    const calendar = (await getCalendars()).find((each) => each.id === id);
    if (!calendar) throw new Error('The calendar is not on this phone.');
    if (mustBeReadable && toPhoneCalendar(calendar).staleReason)
      throw new Error('The calendar is hidden.');
    return calendar;
  }

  async function getEvent(id: string): Promise<NativeEvent | null> {
    try {
      return await library.ExpoCalendarEvent.get(id);
    } catch (error) {
      // Android answers null, on which the library's own wrapper trips.
      const isMissing =
        platform === 'android'
          ? error instanceof TypeError
          : (error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND';
      if (isMissing) return null;
      throw error;
    }
  }

  /** A write to a repeating event would hit its first occurrence on iOS, and all of them on Android. */
  async function getSingleEvent(id: string): Promise<NativeEvent | null> {
    const event = await getEvent(id);
    if (event && toDeviceEvent(platform, event).seriesId) throw new Error('The event repeats.');
    return event;
  }

  function toNativeFields({ when, url, ...rest }: Partial<EventWrite>): NativeFields {
    const fields = {
      ...rest,
      ...(when && writeWhen(platform, when)),
      ...(platform === 'ios' && url !== undefined && { url })
    };
    return fields as NativeFields;
  }

  return {
    getPermission: inTurn(async () => toPermission(await library.getCalendarPermissions())),
    requestPermission: inTurn(async () => toPermission(await library.requestCalendarPermissions())),
    listCalendars: inTurn(async () => (await getCalendars()).map(toPhoneCalendar)),

    listEvents: inTurn(async (calendarId, from, to) => {
      const padded = widenRange({ from, to: addDays(to, 1) }, ZONE_SLACK_DAYS);
      const calendar = await getCalendar(calendarId, true);
      const listed = await calendar.listEvents(new Date(padded.from), new Date(padded.to));
      const events = listed
        .map((event) => toDeviceEvent(platform, event))
        .filter((event) => event.calendarId === calendarId);
      // A calendar that vanished or was hidden just now also answers with nothing.
      if (!events.length) await getCalendar(calendarId, true);
      return events.filter(({ when }) => overlaps(getSpan(when), { from, to }));
    }),

    findEvent: inTurn(async (id) => {
      try {
        const event = await getEvent(id);
        if (!event) return { kind: 'missing' };
        const extras = {
          location: event.location ?? null,
          url: event.url ?? null,
          alarms: event.alarms ?? []
        };
        return { kind: 'found', event: toDeviceEvent(platform, event), extras };
      } catch {
        return { kind: 'unknown' };
      }
    }),

    hasGuests: inTurn(async (id) => !!(await (await getEvent(id))?.getAttendees())?.length),

    createEvent: inTurn(async (calendarId, event) => {
      const calendar = await getCalendar(calendarId);
      // Android would accept the write, and its account would later undo it.
      if (!calendar.allowsModifications) throw new Error('The calendar is read-only.');
      const fields = Object.entries({
        ...toNativeFields(event),
        ...getZoneFields(platform, event.when.allDay)
      });
      return (
        await calendar.createEvent(Object.fromEntries(fields.filter(([, value]) => value !== null)))
      ).id;
    }),

    updateEvent: inTurn(async (id, changes) => {
      const event = await getSingleEvent(id);
      if (!event) throw new Error('The event is not on this phone.');
      const { when } = changes;
      // An event that stays timed keeps the zone that its maker gave it.
      const zone =
        when && (when.allDay || event.allDay) ? getZoneFields(platform, when.allDay) : {};
      await event.update({ ...toNativeFields(changes), ...zone });
      // iOS sets the dates before the all-day flag, which can snap them to midnight.
      if (when && !isSameWhen(readWhen(platform, event), when))
        await event.update({ ...writeWhen(platform, when), ...zone });
    }),

    deleteEvent: inTurn(async (id) => (await getSingleEvent(id))?.delete()),

    // Not in turn: on iOS it answers only when the user closes the system's sheet.
    async openEvent(id, when) {
      const event = await inTurn(getEvent)(id);
      if (!event) throw new Error('The event is not on this phone.');
      await event.openInCalendar(
        platform === 'ios'
          ? { instanceStartDate: (writeWhen(platform, when).startDate as Date).toISOString() }
          : {}
      );
    }
  };
}
