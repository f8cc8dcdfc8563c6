import { NeedsHandOver } from '@/lib/deviceErrors';
import type { EventRef, EventScope, PhonePlatform } from '@/lib/deviceTypes';
import { getSpan } from '@/rules/calendar/when';
import { addDays, widenRange } from '@/utils/dates';

import type { NativeEvent } from './library';
import { toDeviceEvent } from './nativeFields';
import { readWhen } from './nativeTimes';
import type { CalendarReader } from './reader';

/** Finds the native event on which a call has the intended effect. Null means that it is gone. */
type Targets = {
  /** A single event, or a series by its first occurrence where that can be told. */
  find(ref: EventRef): Promise<NativeEvent | null>;
  findOccurrence(ref: EventRef): Promise<NativeEvent | null>;
  findForWrite(ref: EventRef, scope: EventScope): Promise<NativeEvent | null>;
};

const YEAR_DAYS = 366;
const UNIT_DAYS = { day: 1, week: 7, month: 31, year: YEAR_DAYS };

// An occurrence is the first when none comes before it for this long. Skipped dates leave gaps, and
// so does a series on 29 February.
const QUIET_YEARS = 2;
const QUIET_STEPS = 4;
const MOST_QUIET_YEARS = 12;

export function createTargets(reader: CalendarReader, platform: PhonePlatform): Targets {
  async function findListed(ref: EventRef, slackDays: number): Promise<NativeEvent | null> {
    if (platform !== 'ios') return null;
    const [listed] = await reader.listById(ref, widenRange(getSpan(ref.when), slackDays));
    return listed ?? null;
  }

  /** Lists backwards, a year at a time. Null when the series is too sparse to be sure. */
  async function traceFirst(occurrence: NativeEvent): Promise<NativeEvent | null> {
    const event = toDeviceEvent(platform, occurrence);
    const stepDays = event.repeat ? UNIT_DAYS[event.repeat.unit] * event.repeat.interval : 0;
    const years = Math.max(QUIET_YEARS, Math.ceil((QUIET_STEPS * stepDays) / YEAR_DAYS));
    if (years > MOST_QUIET_YEARS) return null;
    const date = getSpan(event.when).from;
    const isEarlier = (start?: string | Date): boolean =>
      !!start && new Date(start) < new Date(occurrence.startDate);
    for (let year = 0; year < years; year++) {
      const to = addDays(date, -year * YEAR_DAYS);
      const [earliest] = await reader.listById(event, { from: addDays(to, -YEAR_DAYS), to });
      if (earliest && isEarlier(earliest.startDate)) return traceFirst(earliest);
    }
    // The true first may have been moved to a later date.
    const around = await reader.listById(event, { from: date, to: addDays(date, YEAR_DAYS) });
    return (
      around.find((each) => each.isDetached && isEarlier(each.originalStartDate)) ?? occurrence
    );
  }

  async function findOccurrence(ref: EventRef): Promise<NativeEvent | null> {
    const listed = await reader.listById(ref, getSpan(ref.when));
    const start = Date.parse(ref.when.start);
    return listed.find((each) => Date.parse(readWhen(platform, each).start) === start) ?? null;
  }

  /** A plain write to a series would hit its first date on iOS, and all of them on Android. */
  async function findSingle(ref: EventRef): Promise<NativeEvent | null> {
    const event = (await reader.lookUp(ref.id)) ?? (await findListed(ref, 0));
    if (event && toDeviceEvent(platform, event).seriesId)
      throw new NeedsHandOver('The event repeats.');
    return event;
  }

  /** Given a date, the library would take any event that starts then. Given none, it keeps this one. */
  function reachLaterDates(event: NativeEvent): NativeEvent {
    const widened = event.getOccurrenceSync({ futureEvents: true });
    if (widened.id !== event.id) throw new NeedsHandOver('The phone offered another event.');
    return widened;
  }

  async function findAndroidSeries(ref: EventRef): Promise<NativeEvent | null> {
    const event = await reader.lookUp(ref.id);
    return event?.originalId ? reader.lookUp(event.originalId) : event;
  }

  /** A write from any later occurrence would split the series in two. */
  async function findIosSeries(ref: EventRef): Promise<NativeEvent | null> {
    // The system answers a lookup with the first occurrence.
    const found = await reader.lookUp(ref.id);
    const any = found ?? (await findListed(ref, 0)) ?? (await findListed(ref, YEAR_DAYS));
    if (!any || !toDeviceEvent(platform, any).seriesId) return any;
    const first = found ?? (await traceFirst(any));
    if (!first || first.isDetached)
      throw new NeedsHandOver('The first date of the series is not certain.');
    return reachLaterDates(first);
  }

  return {
    findOccurrence,

    async find(ref) {
      const found = await reader.lookUp(ref.id);
      if (found) return found;
      const listed = await findListed(ref, 0);
      if (!listed || !toDeviceEvent(platform, listed).seriesId) return listed;
      return (await traceFirst(listed)) ?? listed;
    },

    async findForWrite(ref, scope) {
      if (scope === 'single') return findSingle(ref);
      if (scope === 'series')
        return platform === 'ios' ? findIosSeries(ref) : findAndroidSeries(ref);
      // There the library would hit the whole series, or could hide it.
      if (platform === 'android') throw new NeedsHandOver('One date can’t be changed on Android.');
      const occurrence = await findOccurrence(ref);
      return occurrence && scope === 'onward' ? reachLaterDates(occurrence) : occurrence;
    }
  };
}
