import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure } from '@/lib/toast';

/** Lets her put a card away on this phone, until there is a new `occasion` for it. */
export function useDismissal(card, occasion) {
	const { diary } = useAccount();
	const client = useQueryClient();
	const name = `dismissed:${card}`;
	const queryKey = [name, diary.userId];
	const { data, isPending } = useQuery({ queryKey, queryFn: () => diary.local.get(name), gcTime: 0 });
	return {
		isShown: !isPending && data !== occasion,
		wasEverDismissed: Boolean(data),
		dismiss: () =>
			diary.local.set(name, occasion).then(() => client.setQueryData(queryKey, occasion), showFailure),
	};
}
