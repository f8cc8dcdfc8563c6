import type { AlertChange, PhonePlatform } from '@/lib/deviceTypes';

type Alarm = {
  /** Minutes after the start. */
  relativeOffset?: number;
  absoluteDate?: string;
  structuredLocation?: object;
  method?: string | null;
};

/** Null for an alarm that is not an alert: one at a fixed date or a place, or one sent as a message. */
function getMinutesBefore(alarm: Alarm): number | null {
  const { relativeOffset, absoluteDate, structuredLocation, method } = alarm;
  if (absoluteDate || structuredLocation || method === 'email' || method === 'sms') return null;
  return typeof relativeOffset === 'number' ? 0 - relativeOffset : null;
}

export function readAlerts(alarms: Alarm[]): number[] {
  return alarms.flatMap((alarm) => getMinutesBefore(alarm) ?? []).sort((a, b) => a - b);
}

/** iOS reads a place's position as `coord` but writes it only from `coords`. */
function toWritable(alarm: Alarm): Alarm {
  const place = alarm.structuredLocation;
  if (!place || !('coord' in place)) return alarm;
  const { coord, ...rest } = place;
  return { ...alarm, structuredLocation: { ...rest, coords: coord } };
}

/** Both platforms replace all of an event's alarms at once, so the untouched ones are sent too. */
export function writeAlarms(
  platform: PhonePlatform,
  alarms: Alarm[],
  { from, to }: AlertChange = { from: null, to: null }
): Alarm[] {
  const kept = alarms.map(toWritable).filter((alarm) => {
    const minutes = getMinutesBefore(alarm);
    return minutes === null || (minutes !== from && minutes !== to);
  });
  if (to === null) return kept;
  // Android shows a notification only for this method, which is not the library's default.
  return [...kept, { relativeOffset: 0 - to, ...(platform === 'android' && { method: 'alert' }) }];
}
