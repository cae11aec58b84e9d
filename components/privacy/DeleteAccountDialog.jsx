import { useState } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Input } from '@/components/ui/input';
import { Failure } from '@/components/ui/notice';
import { useUser } from '@/hooks/diary/useUser';
import { useAccountDeletion } from '@/hooks/privacy/useAccountDeletion';

const WORD = 'DELETE';

export default function DeleteAccountDialog({ onCancel }) {
	const { email } = useUser();
	const deletion = useAccountDeletion();
	const [isTyped, setIsTyped] = useState(false);
	return (
		<ConfirmDialog
			open
			title="Delete your account?"
			message={`The diary for ${email} will be gone for good.`}
			confirmLabel="Delete everything"
			canConfirm={isTyped}
			busy={deletion.isPending}
			onConfirm={() => deletion.mutate()}
			// A request that has been sent cannot be called back, so Cancel must not seem to.
			onCancel={() => !deletion.isPending && onCancel()}
		>
			{/* It holds its own text: a value passed through the dialog's portal arrives a frame late and drops letters. */}
			<Input
				label={`Type ${WORD} to confirm`}
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				onChangeText={(text) => setIsTyped(text.trim().toUpperCase() === WORD)}
			/>
			<Failure error={deletion.error} />
		</ConfirmDialog>
	);
}
