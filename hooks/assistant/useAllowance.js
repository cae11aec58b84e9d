import { dailyAllowance, nextLocalMidnight } from '@evenkeel/core/assistant/allowance';
import { useRecords } from '@/hooks/diary/useRecords';
import { useHasPlus } from '@/hooks/diary/useUser';
import { useClockValue, useToday } from '@/hooks/useClock';

/** Today's messages, by the server's last count. */
export function useAllowance() {
	const today = useToday();
	const isPlus = useHasPlus();
	const usage = useRecords('chatUsage', { from: today, to: today });
	const resetsAt = useClockValue(({ now, timeZone }) => nextLocalMidnight(now, timeZone));
	const limit = dailyAllowance(isPlus);
	return { isPlus, limit, remaining: Math.max(0, limit - (usage?.[0]?.count ?? 0)), resetsAt };
}
