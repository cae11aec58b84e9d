import { router } from 'expo-router';
import { Field } from '@/components/ui/field';
import { ActionRow, List, SwitchRow } from '@/components/ui/list';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';

export default function AssistantSection() {
	const { shareHistoryDefault } = useUser();
	const changeProfile = useProfileChange();
	return (
		<Field label="Ask">
			<List>
				<SwitchRow
					icon="message-circle"
					title="Use my history by default"
					detail="A 30-day summary, without your notes"
					checked={shareHistoryDefault}
					onChange={(isOn) => changeProfile({ shareHistoryDefault: isOn })}
				/>
				<ActionRow icon="eye" title="See what is shared" onPress={() => router.navigate('/shared-history')} />
			</List>
		</Field>
	);
}
