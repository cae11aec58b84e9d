import { useStore } from 'zustand';
import { session } from '@/services/account/session';

export const useSession = () => useStore(session);
