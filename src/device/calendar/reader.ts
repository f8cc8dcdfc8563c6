import { NoAnswer } from '@/lib/deviceErrors';
import type { DeviceEvent, EventRef, PhonePlatform } from '@/lib/deviceTypes';
import type { DateRange } from '@/lib/records/fields';
import { getSpan, overlaps, ZONE_SLACK_DAYS } from '@/rules/calendar/when';
import { addDays, widenRange } from '@/utils/dates';

import { hasDeclined, isInvitation } from './attendees';
import type { CalendarLibrary, NativeCalendar, NativeEvent } from './library';
import { toDeviceEvent, toPhoneCalendar } from './nativeFields';
import type { InTime } from './turns';

/** Every read of the phone's calendars. */
export type CalendarReader = {
  getCalendars(): Promise<NativeCalendar[]>;
  getCalendar(id: string): Promise<NativeCalendar>;
  listEvents(calendarId: string, range: DateRange): Promise<DeviceEvent[]>;
  /** Whatever is listed under the event's id around the range, earliest first. */
  listById(ref: EventRef, range: DateRange): Promise<NativeEvent[]>;
  /** On iOS a miss proves nothing: the library asks the system by another kind of id. */
  lookUp(id: string): Promise<NativeEvent | null>;
  isDeclined(event: NativeEvent): Promise<boolean>;
};

export function createCalendarReader(
  library: CalendarLibrary,
  platform: PhonePlatform,
  inTime: InTime
): CalendarReader {
  // Without the entity type, iOS also demands access to Reminders.
  function getCalendars(): Promise<NativeCalendar[]> {
    return inTime(library.getCalendars(library.EntityTypes.EVENT));
  }

  async function findCalendar(id: string): Promise<NativeCalendar | undefined> {
    return (await getCalendars()).find((each) => each.id === id);
  }

  async function getCalendar(id: string): Promise<NativeCalendar> {
    const calendar = await findCalendar(id);
    if (!calendar) throw new Error('The calendar is not on this phone.');
    return calendar;
  }

  async function getReadableCalendar(id: string): Promise<NativeCalendar> {
    const calendar = await getCalendar(id);
    if (toPhoneCalendar(calendar).staleReason) throw new Error('The calendar is hidden.');
    return calendar;
  }

  function listAround(calendar: NativeCalendar, { from, to }: DateRange): Promise<NativeEvent[]> {
    const padded = widenRange({ from, to: addDays(to, 1) }, ZONE_SLACK_DAYS);
    return inTime(calendar.listEvents(new Date(padded.from), new Date(padded.to)));
  }

  async function isDeclinedBy(owner: string | undefined, event: NativeEvent): Promise<boolean> {
    try {
      return (await inTime(event.getAttendees())).some((each) => hasDeclined(each, owner));
    } catch (error) {
      if (error instanceof NoAnswer) throw error;
      // Showing a declined event is better than losing the whole listing.
      return false;
    }
  }

  return {
    getCalendars,
    getCalendar,

    async listEvents(calendarId, range) {
      const calendar = await getReadableCalendar(calendarId);
      const owner = calendar.ownerAccount;
      const events: DeviceEvent[] = [];
      const answers = new Map<string, boolean>();
      for (const native of await listAround(calendar, range)) {
        const event = toDeviceEvent(platform, native, platform === 'ios');
        if (event.calendarId !== calendarId || !overlaps(getSpan(event.when), range)) continue;
        if (!event.cancelled && isInvitation(native, owner)) {
          // One answer holds for all the unchanged dates of a series.
          const key = event.isChanged ? `${event.id} ${event.when.start}` : event.id;
          event.cancelled = answers.get(key) ?? (await isDeclinedBy(owner, native));
          answers.set(key, event.cancelled);
        }
        events.push(event);
      }
      // A calendar that vanished or was hidden just now also answers with nothing.
      if (!events.length) await getReadableCalendar(calendarId);
      return events;
    },

    async listById({ id, calendarId }, range) {
      const calendar = await findCalendar(calendarId);
      return calendar ? (await listAround(calendar, range)).filter((each) => each.id === id) : [];
    },

    async lookUp(id) {
      try {
        return await inTime(library.ExpoCalendarEvent.get(id));
      } catch (error) {
        // Android answers null, on which the library's own wrapper trips.
        const isMissing =
          platform === 'android'
            ? error instanceof TypeError
            : (error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND';
        if (isMissing) return null;
        throw error;
      }
    },

    async isDeclined(event) {
      const owner = event.organizerEmail && (await findCalendar(event.calendarId))?.ownerAccount;
      return isInvitation(event, owner) && isDeclinedBy(owner, event);
    }
  };
}
