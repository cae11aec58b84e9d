import { addDays } from '@evenkeel/core/dates';
import { daysBehindDoses } from '@evenkeel/core/treatments/dueToday';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { useHeadsUp } from '@/hooks/patterns/useHeadsUp';
import { useDatedReminders } from '@/hooks/reminders/useDatedReminders';
import { useNotificationAccess } from '@/hooks/reminders/useNotificationAccess';
import { useNotificationAnswers } from '@/hooks/reminders/useNotificationAnswers';
import { useTimeZone, useToday } from '@/hooks/useClock';
import { showFailure } from '@/lib/toast';
import { SNOOZES } from '@/services/reminders/answerReminder';
import { scheduleNotifications } from '@/services/reminders/scheduleNotifications';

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
	const treatments = useRecords('treatments');
	const doses = useRecords('doses', daysBehindDoses(today, treatments));
	const snoozed = useLocalValue(SNOOZES);
	const dated = useDatedReminders(today);

	const isKnown = [access, checkIn, headsUp, treatments, doses, snoozed, dated].every(
		(value) => value !== undefined,
	);
	const isCheckedIn = Boolean(checkIn);
	// Once today is logged a heads-up is about tomorrow, and Today still shows it then.
	const headsUpOn = headsUp ? addDays(headsUp.date, isCheckedIn ? 1 : 0) : null;
	const isAllowed = access === 'granted';

	useEffect(() => {
		if (!isKnown) return;
		const checkedInOn = isCheckedIn ? today : null;
		const wishes = { reminderTime, checkedInOn, headsUpOn, treatments, doses, snoozes: snoozed ?? [], dated };
		scheduleNotifications(diary, { timeZone, ...(isAllowed && wishes) }).catch(() =>
			showFailure(NOT_SCHEDULED),
		);
	}, [
		diary,
		isKnown,
		isAllowed,
		today,
		timeZone,
		reminderTime,
		isCheckedIn,
		headsUpOn,
		treatments,
		doses,
		snoozed,
		dated,
	]);

	// She turned reminders on from another device, so this phone has never asked.
	const needsAsking =
		Boolean(reminderTime || treatments?.some(({ remind }) => remind)) && access === 'askable';
	const ask = useEffectEvent(() => askOnce().catch(showFailure));
	useEffect(() => {
		if (needsAsking) ask();
	}, [needsAsking]);

	useNotificationAnswers();
}
