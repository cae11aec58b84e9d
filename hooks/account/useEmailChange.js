import { isCodeLive } from '@evenkeel/core/signInCodes';
import { useMutation } from '@tanstack/react-query';
import { changeEmail, requestChangeCodes } from '@/api/account';
import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useClockValue } from '@/hooks/useClock';
import { showFailure } from '@/lib/toast';
import { keepProof } from '@/services/account/putBack';

// Kept on the phone, which may close the app while she reads two inboxes.
const AWAITED = 'emailChange';

/** Changing her address. `newEmail` is set while its codes are awaited, and undefined while that loads. */
export function useEmailChange({ onChanged }) {
	const account = useAccount();
	const { client, diary } = account;
	const awaited = useLocalValue(AWAITED);
	const isLive = useClockValue(({ now }) => isCodeLive(awaited?.at, now));
	const startOver = () => diary.local.set(AWAITED, null).catch(showFailure);

	const request = useMutation({
		async mutationFn({ email }) {
			await requestChangeCodes(client, { email });
			await diary.local.set(AWAITED, { email, at: Date.now() });
		},
	});
	const answer = useMutation({
		async mutationFn(codes) {
			const { user, proof } = await changeEmail(client, codes);
			await keepProof(account, proof);
			await diary.receive({ user });
			onChanged();
			await startOver();
		},
	});

	return { newEmail: awaited && (isLive ? awaited.email : null), request, answer, startOver };
}
