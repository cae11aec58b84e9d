import { router } from 'expo-router';
import { ActionRow, List, SwitchRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useWordingConsent } from '@/hooks/assistant/useWordingConsent';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';

export default function AssistantSection() {
	const { shareHistoryDefault } = useUser();
	const changeProfile = useProfileChange();
	const wording = useWordingConsent();
	return (
		<Section title="Ask">
			<List>
				<SwitchRow
					icon="message-circle"
					title="Use my history by default"
					detail="A 30-day summary, without your notes"
					checked={shareHistoryDefault}
					onChange={(isOn) => changeProfile({ shareHistoryDefault: isOn })}
				/>
				{wording.isOffered && (
					<SwitchRow
						icon="edit-3"
						title="Reword answers for me"
						detail="Sends your questions to a second server"
						checked={wording.isAllowed}
						onChange={wording.decide}
					/>
				)}
				<ActionRow icon="eye" title="See what is shared" onPress={() => router.navigate('/shared-history')} />
			</List>
		</Section>
	);
}
