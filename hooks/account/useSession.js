import { useStore } from 'zustand';
import { session } from '@/hooks/account/session';

export const useSession = () => useStore(session);
