import { createContext, use } from 'react';

/** Holds the account for signed-in screens, so that they keep it while they unmount at sign-out. */
export const AccountContext = createContext(null);

/** @returns {{ diary: object, sync: object, client: Function }} */
export const useAccount = () => use(AccountContext);
