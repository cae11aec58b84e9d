import { router } from 'expo-router';
import { useEffect } from 'react';
import { notifier } from '@/device/notifier';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';
import { askAboutRefill } from '@/lib/treatmentRoutes';
import { snoozeReminder, takeRemindedDoses } from '@/services/reminders/answerReminder';
import { notificationWithId, routeForNotification } from '@/services/reminders/scheduleNotifications';

async function answer(diary, id, button) {
	const { date, key: time } = notificationWithId(id);
	if (button === 'taken') {
		const [empty] = await takeRemindedDoses(diary, { date, time });
		if (empty) askAboutRefill(empty);
		else showToast('Recorded as taken');
	} else if (button === 'snooze') {
		await snoozeReminder(diary, { date, time });
		showToast('Evenkeel will remind you again in an hour');
	} else {
		router.navigate(routeForNotification(id));
	}
}

/** Opens the notification that she taps, or does what its button says. */
export function useNotificationAnswers() {
	const { diary } = useAccount();
	useEffect(() => notifier.onOpened((id, button) => answer(diary, id, button).catch(showFailure)), [diary]);
}
