import { sleepHoursFor, sleepSearchSpan } from '@evenkeel/core/sleep/sleepHoursFor';
import { useQuery } from '@tanstack/react-query';
import { sleepSource } from '@/device/sleepSource';
import { useUser } from '@/hooks/diary/useUser';
import { useTimeZone } from '@/hooks/useClock';

/** The hours that her health store holds for a date, or null. The check-in never waits for it, nor fails with it. */
export function useHealthHours(date, { isWanted }) {
	const timeZone = useTimeZone();
	const enabled = useUser().healthLinkOn && isWanted;
	const { data = null } = useQuery({
		queryKey: ['healthHours', date, timeZone],
		queryFn: async () =>
			sleepHoursFor(date, await sleepSource.asleepBetween(sleepSearchSpan(date, timeZone)), timeZone),
		enabled,
		gcTime: 0,
	});
	return enabled ? data : null;
}
