import { Info } from 'luxon';

const locale = new Intl.DateTimeFormat(navigator.languages).resolvedOptions().locale;
const { language, region: country } = new Intl.Locale(locale).maximize();

// In browsers expo-localization numbers weekdays from Monday and often has no clock preference.
export const region = {
  locale: language === 'en' ? locale : `en-${country ?? 'GB'}`,
  firstWeekday: Info.getStartOfWeek({ locale }) % 7,
  uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12
};
