import { useEffect } from 'react';
import { closeSession } from '@/api/auth';
import { tokens } from '@/device/tokens';
import { publicClient } from '@/services/account/publicClient';
import { session } from '@/services/account/session';

// Only the server can remove its httpOnly cookie. One that stays holds just an id that now names nobody.
function removeCookieIfCleared({ endedBy }) {
	if (tokens.usesCookie && ['account_deleted', 'signed_out_elsewhere'].includes(endedBy))
		closeSession(publicClient, {}).catch(() => {});
}

/** Removes a browser's refresh cookie when her account is deleted, or she signs this device out from another. */
export const useCookieRemoval = () => useEffect(() => session.subscribe(removeCookieIfCleared), []);
