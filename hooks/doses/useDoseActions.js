import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';
import { askAboutRefill } from '@/lib/treatmentRoutes';
import { extraDose, retimeDose, skipDose, takeDoses } from '@/services/doses/tickDoses';

/** What she can do to a dose. When she `isFillingIn` an earlier day, a dose counts as taken on that day. */
export function useDoseActions({ isFillingIn = false } = {}) {
	const { diary } = useAccount();
	const undo = (record) => diary.remove('doses', [record]).catch(showFailure);

	const take = (dose) =>
		takeDoses(diary, [dose], { isFillingIn }).then(([empty]) => empty && askAboutRefill(empty), showFailure);

	const skip = (dose) =>
		skipDose(diary, dose).then(
			([record]) => showToast('Dose skipped', { label: 'Undo', onPress: () => undo(record) }),
			showFailure,
		);

	return {
		take,
		skip,
		undo,
		takeExtra: (treatment, date) => extraDose(diary, treatment, date).then(take, showFailure),
		setTime: (record, time) => retimeDose(diary, record, time).catch(showFailure),
		setSite: (record, site) => diary.update('doses', record, { site }).catch(showFailure),
	};
}
