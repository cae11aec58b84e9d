import { compareAround } from '@evenkeel/core/treatments/compare';
import { useRecords } from '@/hooks/diary/useRecords';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';

/** The weeks before and since a treatment's turn, or undefined while they load. The years between stay on disk. */
export function useComparison(turn) {
	const treatments = useRecords('treatments');
	const before = useDiaryRange(turn.before);
	const since = useDiaryRange(turn.since);
	if (!treatments || !before || !since) return undefined;
	const checkIns = [...before.checkIns, ...since.checkIns];
	const episodes = [...before.episodes, ...since.episodes.filter(({ date }) => date > turn.before.to)];
	return compareAround({ ...since, checkIns, episodes, treatments }, turn);
}
