import { useMutation } from '@tanstack/react-query';
import { requestCode, verifyCode } from '@/api/auth';
import { beginSession, publicClient } from '@/hooks/account/session';

export const useCodeRequest = () => useMutation({ mutationFn: (data) => requestCode(publicClient, data) });

export const useCodeAnswer = () =>
	useMutation({ mutationFn: async (data) => beginSession(await verifyCode(publicClient, data)) });
