import { addDays } from '@evenkeel/core/dates';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { notifier } from '@/device/notifier';
import { useAccount } from '@/hooks/account/useAccount';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useUser } from '@/hooks/diary/useUser';
import { useHeadsUp } from '@/hooks/patterns/useHeadsUp';
import { useNotificationAccess } from '@/hooks/reminders/useNotificationAccess';
import { useTimeZone, useToday } from '@/hooks/useClock';
import { showFailure } from '@/lib/toast';
import { routeForNotification, scheduleNotifications } from '@/services/reminders/scheduleNotifications';

const NOT_SCHEDULED = {
	isForHer: true,
	message: 'Your reminders could not be set. Evenkeel will try again the next time it starts.',
};

/** Keeps her reminders and heads-up scheduled on this phone, and opens the one that she taps. */
export function useNotificationUpkeep() {
	const { diary } = useAccount();
	const { reminderTime } = useUser();
	const { access, askOnce } = useNotificationAccess();
	const today = useToday();
	const timeZone = useTimeZone();
	const checkIn = useCheckIn(today);
	const headsUp = useHeadsUp();

	const isKnown = [access, checkIn, headsUp].every((value) => value !== undefined);
	const isCheckedIn = Boolean(checkIn);
	// Once today is logged a heads-up is about tomorrow, and Today still shows it then.
	const headsUpOn = headsUp ? addDays(headsUp.date, isCheckedIn ? 1 : 0) : null;
	const timeHere = access === 'granted' ? reminderTime : null;

	useEffect(() => {
		if (!isKnown) return;
		const wishes = { timeZone, reminderTime: timeHere, checkedInOn: isCheckedIn ? today : null, headsUpOn };
		scheduleNotifications(diary, wishes).catch(() => showFailure(NOT_SCHEDULED));
	}, [diary, isKnown, today, timeZone, timeHere, isCheckedIn, headsUpOn]);

	// She chose her time on another device, so this phone has never asked.
	const needsAsking = Boolean(reminderTime) && access === 'askable';
	const ask = useEffectEvent(() => askOnce().catch(showFailure));
	useEffect(() => {
		if (needsAsking) ask();
	}, [needsAsking]);

	useEffect(() => notifier.onOpened((id) => router.navigate(routeForNotification(id))), []);
}
