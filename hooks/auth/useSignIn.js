import { isCodeLive } from '@evenkeel/core/signInCodes';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { requestCode } from '@/api/auth';
import { awaitedCode } from '@/device/awaitedCode';
import { publicClient } from '@/services/account/publicClient';
import { signIn } from '@/services/account/signIn';

const FIRST_STEP = { email: '', isCodeSent: false };

async function savedStep() {
	const { email, at, reply } = (await awaitedCode.read()) ?? {};
	if (isCodeLive(at, Date.now())) return { email, isCodeSent: true, reply };
	if (email) await awaitedCode.clear();
	return FIRST_STEP;
}

/** Where she is in signing in, also after a restart. `step` is undefined while it loads. */
export function useSignInStep() {
	const [step, setStep] = useState();
	useEffect(() => {
		savedStep().then(setStep, () => setStep(FIRST_STEP));
	}, []);

	return {
		step,
		awaitCode: (email) => setStep({ email, isCodeSent: true }),
		changeEmail() {
			awaitedCode.clear().catch(() => {});
			setStep(({ email }) => ({ email, isCodeSent: false }));
		},
	};
}

export const useCodeRequest = () =>
	useMutation({
		mutationFn: (data) => requestCode(publicClient, data),
		// A full phone must still let her type the code.
		onSuccess: (reply, { email }) => awaitedCode.save({ email, at: Date.now(), reply }).catch(() => {}),
	});

export const useCodeAnswer = () => useMutation({ mutationFn: signIn });
