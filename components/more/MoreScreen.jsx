import { router } from 'expo-router';
import { ActionRow, List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';

const GROUPS = [
	[
		{ page: 'reports', icon: 'file-text', title: 'Reports', detail: 'One page for your doctor' },
		{
			page: 'treatments',
			icon: 'clipboard',
			title: 'Treatments',
			detail: 'Before and since, in plain words',
		},
		{ page: 'library', icon: 'book-open', title: 'Library', detail: 'Short answers, with their sources' },
	],
	[
		{ page: 'plan', icon: 'star', title: 'Plan', detail: 'Your plan and purchases' },
		{ page: 'settings', icon: 'settings', title: 'Settings', detail: 'Symptoms, reminders and your data' },
	],
];

export default function MoreScreen() {
	return (
		<Screen>
			{GROUPS.map((rows) => (
				<List key={rows[0].page}>
					{rows.map(({ page, ...row }) => (
						<ActionRow key={page} onPress={() => router.navigate(`/more/${page}`)} {...row} />
					))}
				</List>
			))}
		</Screen>
	);
}
