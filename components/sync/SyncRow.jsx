import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { SYNC_ICONS } from '@/components/sync/syncIcons';
import { ActionRow } from '@/components/ui/list';
import { useRecords } from '@/hooks/diary/useRecords';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

export default function SyncRow() {
	const { state = 'syncing', title, detail } = useSyncStatus() ?? {};
	const notes = useRecords('savedNotes') ?? [];
	const aboutNotes = notes.length > 0 && `${counted(notes.length, 'saved note')} to look at`;
	return (
		<ActionRow
			icon={SYNC_ICONS[state]}
			title={state === 'done' || !title ? 'Sync' : title}
			value={state === 'done' && title}
			detail={[state !== 'done' && detail, aboutNotes].filter(Boolean).join('\n')}
			onPress={() => router.navigate('/more/sync')}
		/>
	);
}
