import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onReturnToApp } from '@/device/lifecycle';
import { showFailure } from '@/lib/toast';

/**
 * What this phone lets the Notifier or the SleepSource do, or undefined while it is asked.
 * She can change it in the phone's settings, so it is read again on each return to the app.
 */
export function useDeviceAccess(name, service) {
	const client = useQueryClient();
	const queryKey = ['access', name];
	const { data: access, refetch } = useQuery({ queryKey, queryFn: () => service.access() });
	useEffect(() => onReturnToApp(refetch), [refetch]);

	const request = () =>
		service.requestAccess().then((answer) => client.setQueryData(queryKey, answer), showFailure);
	return { access, request };
}
