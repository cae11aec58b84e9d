import { useEffect, useState } from 'react';
import { watchConnection } from '@/device/connection';

export function useIsOnline() {
	const [isOnline, setIsOnline] = useState(true);
	useEffect(() => watchConnection(setIsOnline), []);
	return isOnline;
}
