import { nightInWords } from '@evenkeel/core/night/readNight';
import { useUser } from '@/hooks/diary/useUser';
import { useNight } from '@/hooks/night/useNight';

/**
 * What a date's check-in can be told about its night: undefined while it loads, and null when there is nothing.
 * Without the night screen she has set no sleeping hours, so a late tap is not known to be a waking.
 */
export function useLastNight(date) {
	const { nightScreen } = useUser();
	const night = useNight(date);
	if (!nightScreen) return null;
	const sentence = night && nightInWords(night);
	return sentence && { timesWoken: night.timesWoken || null, hotFlashes: night.hotFlashes.length, sentence };
}
