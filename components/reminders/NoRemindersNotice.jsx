import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useIsMuted, useNotificationAccess } from '@/hooks/reminders/useNotificationAccess';

const REFUSED = 'Notifications are off for Evenkeel. Allow them and your reminder will start.';
const MUTED = 'This kind of notification is off for Evenkeel. Turn it on and your reminder will start.';

/** For where she has asked for a reminder. It shows only if this phone would not send it. */
export default function NoRemindersNotice({ isDose }) {
	const { access, allow } = useNotificationAccess();
	const isMuted = useIsMuted({ isDose });
	const isRefused = access === 'blocked' || access === 'askable';
	if (!isRefused && !isMuted) return null;
	return (
		<Notice
			tone="warm"
			icon="bell-off"
			title="No reminders on this phone"
			message={isRefused ? REFUSED : MUTED}
		>
			<Button variant="outline" className="mt-2" onPress={allow}>
				{access === 'askable' ? 'Allow notifications' : 'Open phone settings'}
			</Button>
		</Notice>
	);
}
