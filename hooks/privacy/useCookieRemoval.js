import { useEffect } from 'react';
import { closeSession } from '@/api/auth';
import { tokens } from '@/device/tokens';
import { publicClient } from '@/services/account/publicClient';
import { session } from '@/services/account/session';

// Only the server can remove its httpOnly cookie. One that stays holds just an id that now names nobody.
function removeCookieIfDeleted({ endedBy }) {
	if (tokens.usesCookie && endedBy === 'account_deleted') closeSession(publicClient, {}).catch(() => {});
}

/** Removes a browser's refresh cookie when her account is deleted, here or on another device. */
export const useCookieRemoval = () => useEffect(() => session.subscribe(removeCookieIfDeleted), []);
