import { getCalendars, getLocales } from 'expo-localization';

const [{ languageCode, languageTag, regionCode }] = getLocales();
const [{ firstWeekday, uses24hourClock }] = getCalendars();

/** The app's words are English; date order, week start and clock follow the phone. */
export const region = {
  locale: languageCode === 'en' ? languageTag : `en-${regionCode ?? 'GB'}`,
  // expo-localization counts Sunday as 1.
  firstWeekday: (firstWeekday ?? 2) - 1,
  uses24HourClock: uses24hourClock ?? true
};
