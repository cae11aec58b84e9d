import { router } from 'expo-router';
import SyncRow from '@/components/sync/SyncRow';
import { ActionRow, List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';

export default function DataSection() {
	return (
		<Section title="Your data">
			<List>
				<SyncRow />
				<ActionRow icon="share" title="Export your data" onPress={() => router.navigate('/more/export')} />
				<ActionRow
					icon="download"
					title="Import or restore"
					onPress={() => router.navigate('/more/import')}
				/>
			</List>
		</Section>
	);
}
