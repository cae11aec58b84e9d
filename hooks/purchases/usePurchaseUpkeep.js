import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onReturnToApp } from '@/device/lifecycle';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
	OPEN_PURCHASES_KEY,
	redeemOpenPurchases,
	retryOpenPurchases,
} from '@/services/purchases/openPurchases';

const RETRY_MS = 30_000;

/** Finishes purchases that were cut short: at launch, on each return, on reconnecting, and while any wait. */
export function usePurchaseUpkeep() {
	const account = useAccount();
	useQuery({
		queryKey: OPEN_PURCHASES_KEY,
		queryFn: () => redeemOpenPurchases(account),
		enabled: useIsOnline(),
		refetchInterval: ({ state }) => (state.data ? RETRY_MS : false),
		notifyOnChangeProps: [],
		gcTime: 0,
	});
	useEffect(() => onReturnToApp(retryOpenPurchases), []);
}
