import { useAccount } from '@/hooks/account/useAccount';
import { useToday } from '@/hooks/useClock';
import { showFailure, showToast } from '@/lib/toast';

const FIELDS = { review: ['reviewOn', 'reviewedOn'], bloodTest: ['testOn', 'testedOn'] };

/** Moves a review or a blood test, or notes that she has had it. A review belongs to her, and a test to its treatment. */
export function useCheckDates({ kind, treatment }, user) {
	const { diary } = useAccount();
	const today = useToday();
	const [dueField, doneField] = FIELDS[kind];
	const write = (changes) =>
		treatment ? diary.update('treatments', treatment, changes) : diary.updateProfile(changes);

	async function markDone() {
		const { [dueField]: due = null, [doneField]: done = null } = treatment ?? user;
		await write({ [dueField]: null, [doneField]: today });
		const undo = () => write({ [dueField]: due, [doneField]: done }).catch(showFailure);
		showToast('Marked as done', { label: 'Undo', onPress: undo });
	}

	return {
		setDate: (date) => write({ [dueField]: date }).catch(showFailure),
		markDone: () => markDone().catch(showFailure),
	};
}
