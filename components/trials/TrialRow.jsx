import { addDays } from '@evenkeel/core/dates';
import { isBuiltInFlag } from '@evenkeel/core/diary/flags';
import { isCurrent, progressInWords } from '@evenkeel/core/trials/trials';
import { openTrial } from '@/components/trials/openTrial';
import { ActionRow } from '@/components/ui/list';
import { dayWithYear, shortDay } from '@/lib/format';
import { subjectOf } from '@/lib/subjects';

function detailOf(trial) {
	if (!trial.isOver) return `See what changed on ${shortDay(addDays(trial.lastDate, 1))}`;
	return isCurrent(trial) ? 'See what changed' : `Ended on ${dayWithYear(trial.lastDate)}`;
}

export default function TrialRow({ trial }) {
	const { flagId } = trial.record;
	return (
		<ActionRow
			{...subjectOf(isBuiltInFlag(flagId) ? flagId : 'trigger')}
			title={progressInWords(trial)}
			detail={detailOf(trial)}
			onPress={() => openTrial(trial)}
		/>
	);
}
