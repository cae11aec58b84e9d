import { rememberedTime } from '@evenkeel/core/episodes/rememberedTime';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { newId } from '@/device/ids';
import { useAccount } from '@/hooks/account/useAccount';
import { useClockValue } from '@/hooks/useClock';
import { readClock } from '@/services/clock';

/** The form that adds episodes to a date afterwards. Only a single episode can be given a time. */
export function useEpisodesForm(date, { onSaved }) {
	const { diary } = useAccount();
	const form = useForm({ defaultValues: { type: 'hot_flash', count: 1, time: null } });
	const { type, count, time: chosenTime } = useWatch({ control: form.control });
	const time = count === 1 ? chosenTime : null;
	const isInFuture = useClockValue((clock) => rememberedTime({ date, time }, clock) === null);

	const saving = useMutation({
		mutationFn() {
			const when = rememberedTime({ date, time }, readClock());
			return diary.save(
				'episodes',
				Array.from({ length: count }, () => ({ id: newId(), type, date, ...when })),
			);
		},
		onSuccess: onSaved,
	});

	return {
		values: { type, count, time },
		set: form.setValue,
		isInFuture,
		save: () => saving.mutate(),
		isSaving: saving.isPending || saving.isSuccess,
		error: saving.error,
	};
}
