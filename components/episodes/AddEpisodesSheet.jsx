import { entryRefusal } from '@evenkeel/core/diary/checkIns';
import { LIMITS } from '@evenkeel/core/limits';
import { counted } from '@evenkeel/core/words';
import { useState } from 'react';
import EpisodeFields from '@/components/episodes/EpisodeFields';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Failure } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useEpisodesForm } from '@/hooks/episodes/useEpisodesForm';
import { useToday } from '@/hooks/useClock';
import { longDay } from '@/lib/format';
import { goBack } from '@/lib/goBack';
import { showToast } from '@/lib/toast';

export default function AddEpisodesSheet({ date }) {
	const [openedOn] = useState(useToday());
	const close = () => goBack(`/day/${date}`);
	const { values, set, isInFuture, save, isSaving, error } = useEpisodesForm(date, {
		onSaved({ length }) {
			showToast(`${counted(length, 'episode')} added`);
			close();
		},
	});
	const frame = { title: 'Add episodes', subtitle: longDay(date), onClose: close };

	if (entryRefusal(date, openedOn)) {
		const message = `Episodes can be added for today, and for up to ${LIMITS.backfillDays} days back.`;
		return (
			<Sheet {...frame}>
				<EmptyState icon="calendar" title="Nothing can be added to this day" message={message} />
			</Sheet>
		);
	}

	const footer = (
		<>
			<Failure error={error} />
			<Button busy={isSaving} disabled={isInFuture} onPress={save}>
				Save
			</Button>
		</>
	);
	return (
		<Sheet {...frame} onSave={save} canSave={!isSaving && !isInFuture} footer={footer}>
			<EpisodeFields {...values} set={set} isInFuture={isInFuture} />
		</Sheet>
	);
}
