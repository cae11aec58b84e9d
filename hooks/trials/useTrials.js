import { isCurrent, newTrial, trialsOn } from '@evenkeel/core/trials/trials';
import { useAccount } from '@/hooks/account/useAccount';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useFlags } from '@/hooks/diary/useFlags';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';
import { showFailure } from '@/lib/toast';

/** Her trials as they stand on a date, newest first, or undefined while they load. */
export function useTrials(date) {
	const trials = useRecords('trials');
	const flags = useFlags();
	return trials && trialsOn(date, trials, flags);
}

export const useCurrentTrial = (today) => useTrials(today)?.find(isCurrent);

export function useTrialStart() {
	const { diary } = useAccount();
	const today = useToday();
	const checkIn = useCheckIn(today);
	return (offer) => diary.save('trials', [newTrial(offer, today, checkIn)]).catch(showFailure);
}

export function useTrialPutAway() {
	const { diary } = useAccount();
	return ({ record }) => diary.update('trials', record, { putAway: true }).catch(showFailure);
}
