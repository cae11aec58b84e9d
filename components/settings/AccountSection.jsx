import { asTyped } from '@evenkeel/core/english';
import SignOutRow from '@/components/account/SignOutRow';
import { router } from 'expo-router';
import { ActionRow, List, Row } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useUser } from '@/hooks/diary/useUser';

export default function AccountSection() {
	const { email } = useUser();
	return (
		<Section title="Account">
			<List>
				<Row icon="mail" title="Signed in as" detail={asTyped(email)} />
				<ActionRow
					icon="at-sign"
					title="Change email"
					onPress={() => router.navigate('/more/change-email')}
				/>
				<ActionRow
					icon="smartphone"
					title="Signed-in devices"
					onPress={() => router.navigate('/more/devices')}
				/>
				<SignOutRow />
				<ActionRow
					icon="trash-2"
					title="Delete account"
					isDanger
					onPress={() => router.navigate('/more/delete-account')}
				/>
			</List>
		</Section>
	);
}
