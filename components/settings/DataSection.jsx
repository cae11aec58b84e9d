import { router } from 'expo-router';
import PrivacyFields from '@/components/privacy/PrivacyFields';
import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';

const PAGES = [
	{ page: 'export', icon: 'share', title: 'Export your data' },
	{ page: 'import', icon: 'download', title: 'Import or restore' },
	{ page: 'delete-account', icon: 'trash-2', title: 'Delete account', isDanger: true },
];

export default function DataSection() {
	return (
		<>
			<Field label="Privacy">
				<PrivacyFields />
			</Field>
			<Field label="Your data">
				<List>
					{PAGES.map(({ page, ...row }) => (
						<ActionRow key={page} onPress={() => router.navigate(`/more/${page}`)} {...row} />
					))}
				</List>
			</Field>
		</>
	);
}
