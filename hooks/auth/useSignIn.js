import { useMutation } from '@tanstack/react-query';
import { requestCode, verifyCode } from '@/api/auth';
import { afterClosingSession } from '@/services/account/pendingSignOut';
import { publicClient } from '@/services/account/publicClient';
import { beginSession } from '@/services/account/startSession';

export const useCodeRequest = () => useMutation({ mutationFn: (data) => requestCode(publicClient, data) });

export const useCodeAnswer = () =>
	useMutation({
		mutationFn: (data) => afterClosingSession(() => verifyCode(publicClient, data)).then(beginSession),
	});
