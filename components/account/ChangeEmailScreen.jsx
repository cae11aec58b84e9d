import ChangeCodesForm from '@/components/account/ChangeCodesForm';
import EmailForm from '@/components/auth/EmailForm';
import { List, Row } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useEmailChange } from '@/hooks/account/useEmailChange';
import { useUser } from '@/hooks/diary/useUser';
import { goBack } from '@/lib/goBack';
import { showToast } from '@/lib/toast';
import { asTyped } from '@evenkeel/core/english';

function onChanged() {
	showToast('Your email has been changed');
	goBack('/more/settings');
}

export default function ChangeEmailScreen() {
	const { email } = useUser();
	const change = useEmailChange({ onChanged });
	return (
		<Screen>
			{change.newEmail === undefined && <Skeleton cards={1} />}
			{change.newEmail === null && (
				<>
					<List>
						<Row icon="mail" title="Your email now" detail={asTyped(email)} />
					</List>
					<Text>Your diary and purchases move with you, and your devices stay signed in.</Text>
					<EmailForm
						label="New email"
						hint="We send a code to each address, to be sure that both are yours."
						action="Send the codes"
						request={change.request}
					/>
				</>
			)}
			{change.newEmail ? <ChangeCodesForm currentEmail={email} {...change} /> : null}
		</Screen>
	);
}
