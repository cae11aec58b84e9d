// The name under which `diary.local` keeps the instants of her latest taps on "Can't sleep".
export const SLEEPLESS_TAPS = 'sleepless';
