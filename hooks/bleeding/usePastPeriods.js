import { useAccount } from '@/hooks/account/useAccount';
import { useUser } from '@/hooks/diary/useUser';
import { dayWithYear } from '@/lib/format';
import { showFailure, showToast } from '@/lib/toast';

const without = (dates, date) => (dates ?? []).filter((other) => other !== date);

/** Adds and removes the first days of periods that she did not log, with Undo. */
export function usePastPeriods() {
	const { diary } = useAccount();
	const user = useUser();

	function change(date, { isListed, isLast }) {
		return diary.edit('user', [user], (stored) => ({
			...stored,
			pastPeriods: [...without(stored.pastPeriods, date), ...(isListed ? [date] : [])],
			...((isLast || stored.lastPeriodDate === date) && { lastPeriodDate: isLast ? date : null }),
		}));
	}

	async function changeWithUndo(date, isListed, message) {
		const before = { isListed: user.pastPeriods?.includes(date), isLast: user.lastPeriodDate === date };
		await change(date, { isListed, isLast: isListed && before.isLast });
		showToast(message, { label: 'Undo', onPress: () => change(date, before).catch(showFailure) });
	}

	return {
		add: (date) => changeWithUndo(date, true, `${dayWithYear(date)} added`).catch(showFailure),
		remove: (date) => changeWithUndo(date, false, `${dayWithYear(date)} removed`).catch(showFailure),
	};
}
