import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useNotificationAccess } from '@/hooks/reminders/useNotificationAccess';

/** For where she has asked for a reminder. It shows only if this phone would not send it. */
export default function NoRemindersNotice() {
	const { access, allow } = useNotificationAccess();
	if (access !== 'blocked' && access !== 'askable') return null;
	return (
		<Notice
			tone="warm"
			icon="bell-off"
			title="No reminders on this phone"
			message="Notifications are off for Evenkeel. Allow them and your reminder will start."
		>
			<Button variant="outline" className="mt-2" onPress={allow}>
				{access === 'blocked' ? 'Open phone settings' : 'Allow notifications'}
			</Button>
		</Notice>
	);
}
