import { router } from 'expo-router';
import SyncRow from '@/components/sync/SyncRow';
import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';

export default function DataSection() {
	return (
		<Field label="Your data">
			<List>
				<SyncRow />
				<ActionRow icon="share" title="Export your data" onPress={() => router.navigate('/more/export')} />
				<ActionRow
					icon="download"
					title="Import or restore"
					onPress={() => router.navigate('/more/import')}
				/>
			</List>
		</Field>
	);
}
