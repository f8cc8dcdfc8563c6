import { NeedsHandOver } from '@/lib/deviceErrors';
import type {
  DeviceCalendar,
  DeviceEvent,
  EventRef,
  Permission,
  PhonePlatform
} from '@/lib/deviceTypes';
import type { When } from '@/lib/records/calendar';
import { getSpan, isSameWhen } from '@/rules/calendar/when';
import { toLocalMoment } from '@/utils/dates';

import { isOrganiser } from './calendar/attendees';
import type { CalendarLibrary } from './calendar/library';
import { toDeviceEvent, toNativeFields, toPhoneCalendar } from './calendar/nativeFields';
import { readWhen, writeRepeat, writeWhen, writeZone } from './calendar/nativeTimes';
import { createCalendarReader } from './calendar/reader';
import { createTargets } from './calendar/targets';
import { createTimeLimit, createTurns } from './calendar/turns';

const TIMEOUT_MS = 10_000;

/** After one refusal Android says "denied" yet asks again, so whether it may still ask decides. */
function toPermission(answer: { granted: boolean; canAskAgain: boolean }): Permission {
  return answer.granted ? 'granted' : answer.canAskAgain ? 'undetermined' : 'denied';
}

/** Owns every difference between the two platforms' calendars. */
export function createCalendarAdapter(
  library: CalendarLibrary,
  platform: PhonePlatform,
  timeoutMs: number | null = TIMEOUT_MS
): DeviceCalendar {
  const inTurn = createTurns();
  const inTime = createTimeLimit(timeoutMs);
  const reader = createCalendarReader(library, platform, inTime);
  const targets = createTargets(reader, platform);

  /** Android's lookup gives a series no length, so that is taken from a listed occurrence. */
  async function getWholeWhen(event: DeviceEvent, near: When): Promise<When> {
    const { when, repeat } = event;
    if (platform === 'ios' || !repeat || when.start !== when.end) return when;
    for (const around of [when, near]) {
      const [listed] = await reader.listById(event, getSpan(around));
      if (!listed) continue;
      const { start, end } = readWhen(platform, listed);
      const last = new Date(Date.parse(when.start) + Date.parse(end) - Date.parse(start));
      return { ...when, end: last.toISOString().slice(0, when.start.length) };
    }
    return when;
  }

  // iOS picks an occurrence by its start alone, so the listed one itself is opened.
  const findToOpen = inTurn(
    async (ref: EventRef) =>
      (platform === 'ios' && (await targets.findOccurrence(ref))) || targets.find(ref)
  );

  return {
    canChangeOneDate: platform === 'ios',
    getPermission: inTurn(async () => toPermission(await inTime(library.getCalendarPermissions()))),
    // No time limit: the user may leave the question open.
    requestPermission: inTurn(async () => toPermission(await library.requestCalendarPermissions())),
    listCalendars: inTurn(async () => (await reader.getCalendars()).map(toPhoneCalendar)),
    listEvents: inTurn((calendarId, from, to) => reader.listEvents(calendarId, { from, to })),

    findEvent: inTurn(async (ref) => {
      try {
        const native = await targets.find(ref);
        if (!native) return { kind: 'missing' };
        const event = toDeviceEvent(platform, native);
        const when = await getWholeWhen(event, ref.when);
        const cancelled = event.cancelled || (await reader.isDeclined(native));
        const extras = { url: native.url ?? null, alarms: native.alarms ?? [] };
        return { kind: 'found', event: { ...event, when, cancelled }, extras };
      } catch {
        return { kind: 'unknown' };
      }
    }),

    hasGuests: inTurn(async (ref) => {
      const event = await targets.find(ref);
      if (!event) return false;
      return (await inTime(event.getAttendees())).some((each) => !isOrganiser(each, event));
    }),

    createEvent: inTurn(async (calendarId, { repeat, ...event }) => {
      const calendar = await reader.getCalendar(calendarId);
      // Android would accept the write, and its account would later undo it.
      if (!calendar.allowsModifications) throw new Error('The calendar is read-only.');
      const fields = Object.entries({
        ...toNativeFields(platform, event),
        ...writeZone(platform, event.when.allDay),
        ...(repeat && writeRepeat(platform, repeat, event.when))
      }).filter(([, value]) => value !== null);
      return (await inTime(calendar.createEvent(Object.fromEntries(fields)), 'write')).id;
    }),

    updateEvent: inTurn(async (ref, changes, scope = 'single') => {
      const { when } = changes;
      if (when && scope === 'series') throw new NeedsHandOver('The event repeats.');
      const event = await targets.findForWrite(ref, scope);
      if (!event) throw new Error('The event is not on this phone.');
      // An event that stays timed keeps the zone that its maker gave it.
      const zone = when && (when.allDay || event.allDay) ? writeZone(platform, when.allDay) : {};
      await inTime(event.update({ ...toNativeFields(platform, changes, event), ...zone }), 'write');
      // iOS sets the dates before the all-day flag, which can snap them to midnight.
      if (when && !isSameWhen(readWhen(platform, event), when))
        await inTime(event.update({ ...writeWhen(platform, when), ...zone }), 'write');
    }),

    deleteEvent: inTurn(async (ref, scope = 'single') => {
      const event = await targets.findForWrite(ref, scope);
      if (event) await inTime(event.delete(), 'write');
    }),

    // Not in turn: on iOS it answers only when the user closes the system's sheet.
    async openEvent(ref) {
      const event = await findToOpen(ref);
      if (!event) throw new Error('The event is not on this phone.');
      if (platform === 'ios' || !event.recurrenceRule) {
        await event.openInCalendar({ allowsEditing: true });
        return;
      }
      // Android's viewer can't be told which date is meant, and would show the first.
      const { allDay, start } = ref.when;
      const moment = allDay ? toLocalMoment(start, '12:00') : new Date(start);
      await library.openURL(`content://com.android.calendar/time/${+moment}`);
    }
  };
}
