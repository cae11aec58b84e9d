import { isCodeLive } from '@evenkeel/core/signInCodes';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { changeEmail, requestChangeCodes } from '@/api/account';
import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useUser } from '@/hooks/diary/useUser';
import { useClockValue } from '@/hooks/useClock';
import { showFailure } from '@/lib/toast';
import { keepProof } from '@/store/proofs';

// Kept on the phone, which may close the app while she reads two inboxes.
const AWAITED = 'emailChange';

/** Changing her address. `newEmail` is set while its codes are awaited, and undefined while that loads. */
export function useEmailChange({ onChanged }) {
	const { client, diary, sync } = useAccount();
	const awaited = useLocalValue(AWAITED);
	const isLive = useClockValue(({ now }) => isCodeLive(awaited?.at, now));
	const startOver = () => diary.local.set(AWAITED, null).catch(showFailure);

	// Her address says that it is done, because the reply can be lost after the server has made the change.
	const isDone = useUser().email === awaited?.email && isLive;
	useEffect(() => {
		if (!isDone) return;
		onChanged();
		diary.local.set(AWAITED, null).catch(showFailure);
	}, [isDone, onChanged, diary]);

	const request = useMutation({
		async mutationFn({ email }) {
			const reply = await requestChangeCodes(client, { email });
			await diary.local.set(AWAITED, { email, at: Date.now() });
			return reply;
		},
	});
	const answer = useMutation({
		async mutationFn(codes) {
			const { user, proof } = await changeEmail(client, codes);
			await keepProof(diary.local, proof);
			await diary.receive({ user });
		},
		onSettled: sync.soon,
	});

	return { newEmail: awaited && (isLive ? awaited.email : null), request, answer, startOver };
}
