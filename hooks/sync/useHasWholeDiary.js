import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';

/** Whether this phone has finished its first full sync. Until then, a day that looks empty may not be. */
export const useHasWholeDiary = () => useStore(useAccount().diary.state, ({ hasHistory }) => hasHistory);
