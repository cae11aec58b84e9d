import { getCalendars, getLocales } from 'expo-localization';

/** Asked afresh each time, because Hermes can keep the old zone after travel. */
export const phoneTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

/** 0 is Sunday. expo-localization counts from 1. */
export const localeFirstDayOfWeek = () => (getCalendars()[0].firstWeekday ?? 1) - 1;

export const phoneRegion = () => getLocales()[0].regionCode;
