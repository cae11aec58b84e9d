import { describeWrongClock } from '@evenkeel/core/sync/wrongClock';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';
import { useClockValue } from '@/hooks/useClock';
import { useIsOnline } from '@/hooks/useIsOnline';

/** A sentence on how her phone's date is wrong, or null while it looks right. */
export function useWrongClock() {
	const { diary, sync } = useAccount();
	const serverTime = useStore(diary.state, (state) => state.serverTime);
	const clockError = useStore(diary.state, (state) => state.clockError);
	const hasFailed = useStore(sync.status, ({ error }) => error?.code === 'unreachable');
	const isUnreachable = useIsOnline() && hasFailed;
	return useClockValue((clock) => describeWrongClock({ ...clock, serverTime, clockError, isUnreachable }));
}
