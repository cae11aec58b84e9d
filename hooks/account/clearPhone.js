import { files } from '@/device/files';
import { privacyChoices } from '@/device/privacyChoices';
import { clearMomentTraces } from '@/hooks/moment/clearMomentTraces';
import { queryClient } from '@/hooks/queryClient';

/** Removes what an account leaves outside its diary. `erase` is false when unsynced entries must survive. */
export async function clearPhone({ userId, erase }) {
	queryClient.clear();
	await Promise.all([
		files.clear(),
		clearMomentTraces({ userId, erase }),
		erase && privacyChoices.clear(userId),
	]);
}
