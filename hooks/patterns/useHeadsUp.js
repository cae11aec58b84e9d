import { useOutlook } from '@/hooks/patterns/useOutlook';

/**
 * Her tier's forecast, from `headsUpFrom`: null when there is none, undefined while it loads.
 * `date` is today, the only date on which the text is true.
 */
export const useHeadsUp = () => useOutlook()?.headsUp;
