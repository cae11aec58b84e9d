import { CHAT_LIMITS } from '@evenkeel/core/assistant/allowance';
import { safetyReply } from '@evenkeel/core/assistant/safetyReply';
import { triage } from '@evenkeel/core/assistant/triage';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { sendChat } from '@/api/assistant';
import { newId } from '@/device/ids';
import { useAccount } from '@/hooks/account/useAccount';
import { useAllowance } from '@/hooks/assistant/useAllowance';
import { useHistorySummary } from '@/hooks/assistant/useHistorySummary';
import { useQuestionDraft } from '@/hooks/assistant/useQuestionDraft';
import { useWordingConsent } from '@/hooks/assistant/useWordingConsent';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useUser } from '@/hooks/diary/useUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import { inHerEnglish } from '@/services/english';

// Kept until its reply arrives, so that sending it again, even after a restart, is counted once.
const LAST_TRY = 'lastQuestionTried';

/** The history toggle. It starts from her default, and goes back to it whenever she changes that. */
function useHistoryToggle() {
	const { shareHistoryDefault } = useUser();
	const [toggle, setToggle] = useState({ byDefault: shareHistoryDefault, isOn: shareHistoryDefault });
	if (toggle.byDefault !== shareHistoryDefault)
		setToggle({ byDefault: shareHistoryDefault, isOn: shareHistoryDefault });
	return [toggle.isOn, (isOn) => setToggle({ ...toggle, isOn })];
}

/**
 * The message that she is writing, and its sending. `unanswered` is a question on its way. `safety` is the phone's
 * own reply to urgent words, which waits for no server: offline, it appears as she types.
 */
export function useAsking() {
	const { client, diary, sync } = useAccount();
	const isOnline = useIsOnline();
	const allowance = useAllowance();
	const summary = useHistorySummary();
	const [usesHistory, setUsesHistory] = useHistoryToggle();
	const wording = useWordingConsent();
	const lastTry = useLocalValue(LAST_TRY);
	// A phone that cannot store this must still be able to ask.
	const noteTry = (value) => diary.local.set(LAST_TRY, value).catch(() => {});

	const {
		mutate,
		variables: sent,
		isPending,
		error,
	} = useMutation({
		async mutationFn(question) {
			const { id, message } = question;
			await noteTry({ id, message, usedHistory: Boolean(question.summary) });
			const { text, chatMessages, chatUsage, offersWording } = await sendChat(client, question);
			await diary.receive({ chatMessages, chatUsage });
			await noteTry(null);
			wording.noteOffer(offersWording);
			AccessibilityInfo.announceForAccessibility(inHerEnglish(text));
		},
		onError(failure) {
			if (failure.code === 'chat_limit') sync.soon();
		},
	});
	const { draft, setDraft, putBack } = useQuestionDraft(isPending && sent.message);

	const canAsk = isOnline && allowance.remaining > 0 && !isPending && !(usesHistory && !summary);

	function ask(message) {
		const isRetry = lastTry?.message === message && lastTry.usedHistory === usesHistory;
		Keyboard.dismiss();
		mutate(
			{
				id: isRetry ? lastTry.id : newId(),
				message,
				summary: usesHistory ? summary : undefined,
				allowsWording: wording.isAllowed,
			},
			{ onError: () => putBack(message) },
		);
	}

	const isTooLong = draft.length > CHAT_LIMITS.messageLength;

	function sendDraft() {
		if (!canAsk || isTooLong || !draft.trim()) return;
		ask(draft.trim());
		setDraft('');
	}

	const stranded = !isOnline || error || isTooLong ? draft : '';
	const waiting = useDeferredValue(isPending ? sent.message : stranded);
	const sign = useMemo(() => waiting && triage(waiting), [waiting]);
	// With a server to ask, the phone goes first only where the server is bound to agree.
	const safety = sign && (sign.isCertain || stranded) ? safetyReply(sign) : null;

	return {
		draft,
		setDraft,
		usesHistory,
		setUsesHistory,
		isOnline,
		allowance,
		canAsk,
		isTooLong,
		ask,
		sendDraft,
		safety,
		unanswered: isPending ? sent : null,
		// The limit has a notice of its own, once the count has synced.
		error:
			error?.code === 'chat_limit' &&
			(allowance.remaining === 0 || error.details.resetsAt !== allowance.resetsAt)
				? null
				: error,
	};
}
