const MONDAY = 1;

const locale = () => new Intl.Locale(navigator.language);

export const phoneTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** 0 is Sunday. Intl calls it 7, and not every browser says. */
export const localeFirstDayOfWeek = () => (locale().getWeekInfo?.().firstDay ?? MONDAY) % 7;

export const phoneRegion = () => locale().region ?? null;
