import { useMutation } from '@tanstack/react-query';
import { requestCode, verifyCode } from '@/api/auth';
import { afterClosingSession } from '@/hooks/account/closingSession';
import { publicClient } from '@/hooks/account/publicClient';
import { beginSession } from '@/hooks/account/session';

export const useCodeRequest = () => useMutation({ mutationFn: (data) => requestCode(publicClient, data) });

export const useCodeAnswer = () =>
	useMutation({
		mutationFn: (data) => afterClosingSession(() => verifyCode(publicClient, data)).then(beginSession),
	});
