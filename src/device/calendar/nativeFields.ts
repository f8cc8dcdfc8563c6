import type { DeviceEvent, EventWrite, PhoneCalendar, PhonePlatform } from '@/lib/deviceTypes';
import { palettes } from '@/lib/theme';
import { toStorableText } from '@/rules/storableText';

import type { NativeCalendar, NativeEvent, NativeFields } from './library';
import { readAlerts, writeAlarms } from './nativeAlarms';
import { readRepeat, readWhen, writeWhen } from './nativeTimes';

export function toPhoneCalendar(calendar: NativeCalendar): PhoneCalendar {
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

/** Each field is read once and by name, because each is a getter that calls native code. */
export function toDeviceEvent(
  platform: PhonePlatform,
  event: NativeEvent,
  hasAlarms: boolean = true
): DeviceEvent {
  const { id, originalId, isDetached, recurrenceRule } = event;
  const when = readWhen(platform, event);
  return {
    id,
    calendarId: event.calendarId,
    title: toStorableText(event.title ?? ''),
    when,
    place: toStorableText(event.location ?? ''),
    notes: event.notes ?? '',
    alerts: hasAlarms ? readAlerts(event.alarms ?? []) : null,
    seriesId: originalId || (recurrenceRule || isDetached ? id : null),
    repeat: readRepeat(platform, recurrenceRule, when),
    isChanged: !!(originalId || isDetached),
    cancelled: /^cancell?ed$/.test(event.status ?? '')
  };
}

/** Holds only what was given, since the library keeps every field that is left out. */
export function toNativeFields(
  platform: PhonePlatform,
  { when, place, url, alarms, alert, ...texts }: Partial<EventWrite>,
  event?: NativeEvent
): NativeFields {
  const fields = {
    ...texts,
    ...(when && writeWhen(platform, when)),
    ...(place !== undefined && { location: place || null }),
    ...(platform === 'ios' && url !== undefined && { url }),
    ...((alarms || alert) && {
      alarms: writeAlarms(platform, alarms ?? event?.alarms ?? [], alert)
    })
  };
  return fields as NativeFields;
}
