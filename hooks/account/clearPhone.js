import { clearMomentTraces } from '@/hooks/moment/clearMomentTraces';
import { queryClient } from '@/hooks/queryClient';
import { files } from '@/device/files';

/** Removes what an account leaves outside its diary. `erase` is false when unsynced entries must survive. */
export async function clearPhone({ userId, erase }) {
	queryClient.clear();
	await Promise.all([files.clear(), clearMomentTraces({ userId, erase })]);
}
