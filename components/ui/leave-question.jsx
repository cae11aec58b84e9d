import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';

/** Asks before she leaves a screen that `hasChanges`, by its cross or by the phone's back button. */
export function LeaveQuestion({
	hasChanges,
	message = 'What you changed here will not be kept.',
	onDiscard,
}) {
	const { isAsking, stay, leave } = useLeaveQuestion(hasChanges);

	async function discard() {
		await onDiscard?.();
		leave();
	}

	return (
		<ConfirmDialog
			open={isAsking}
			title="Leave without saving?"
			message={message}
			confirmLabel="Discard changes"
			onConfirm={discard}
			onCancel={stay}
		/>
	);
}
