import { useMutation, useQuery } from '@tanstack/react-query';
import { listDevices, signOutDevices } from '@/api/account';
import { useAccount } from '@/hooks/account/useAccount';
import { keepProof } from '@/store/proofs';

/** Her signed-in devices. `signOut` takes one's id, or nothing for all but this one. */
export function useDevices() {
	const account = useAccount();
	const list = useQuery({ queryKey: ['devices'], queryFn: () => listDevices(account.client), gcTime: 0 });
	const signOut = useMutation({
		async mutationFn(id) {
			const { proof } = await signOutDevices(account.client, id);
			await keepProof(account.diary.local, proof);
			// Only a phone that has pulled since can tell if the server loses the change.
			account.sync.soon();
			await list.refetch();
		},
	});
	return { list, signOut };
}
