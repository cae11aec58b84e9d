import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/hooks/account/useAccount';
import { useTriggerList } from '@/hooks/lists/useLists';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { showFailure, showToast } from '@/lib/toast';
import { switchTrigger } from '@/services/lists/switchEntries';
import { turnIntoTrigger } from '@/services/lists/turnIntoTrigger';

const STILL_ARRIVING = 'You can do this once all of your diary has reached this phone.';

export function useTurningIntoTrigger(symptom, { onDone }) {
	const { diary } = useAccount();
	const { named, refusalOf } = useTriggerList();
	const hasWholeDiary = useHasWholeDiary();
	const turning = useMutation({
		async mutationFn() {
			const trigger = { ...named(symptom.name), active: true };
			const undo = await turnIntoTrigger(diary, symptom, trigger);
			await switchTrigger(diary, trigger);
			showToast(`${symptom.name} is now a trigger`, {
				label: 'Undo',
				onPress: () => undo().catch(showFailure),
			});
		},
		onSuccess: onDone,
		onError: showFailure,
	});
	return {
		refusal: hasWholeDiary ? refusalOf(symptom.name) : STILL_ARRIVING,
		turn: () => turning.mutate(),
		isTurning: turning.isPending,
	};
}
