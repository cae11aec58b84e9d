import { helpFor } from '@evenkeel/core/course/helpFor';
import { LIMITS } from '@evenkeel/core/limits';
import { router } from 'expo-router';
import { useDeferredValue, useEffect, useState } from 'react';
import Help from '@/components/course/Help';
import { Input } from '@/components/ui/input';
import { answerDraftName } from '@/constants/drafts';
import { useAnswer } from '@/hooks/course/useAnswer';
import { useWriting } from '@/hooks/course/useWriting';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { showToast } from '@/lib/toast';

const NEARLY_FULL = 0.8;

function UrgentHelpFor({ text }) {
	const help = helpFor(text);
	const isUrgent = Boolean(help) && help.kind !== 'check';
	const [wasUrgent] = useState(isUrgent);

	// The keyboard may be covering the numbers.
	useEffect(() => {
		if (isUrgent && !wasUrgent)
			showToast('You can talk to someone now', {
				label: 'Get help',
				onPress: () => router.navigate('/urgent-help'),
			});
	}, [isUrgent, wasUrgent]);

	return <Help help={help} />;
}

function LoadedBox({ question: { id, label, example, longest = LIMITS.noteLength }, ...start }) {
	const { text, change, save } = useWriting(id, start);
	const settledText = useDeferredValue(text);
	const isNearlyFull = text.length > longest * NEARLY_FULL;
	return (
		<>
			<Input
				multiline
				label={label}
				hint={isNearlyFull ? `${text.length} of ${longest} characters` : example && `For example: ${example}`}
				maxLength={longest}
				value={text}
				onChangeText={change}
				onBlur={save}
			/>
			<UrgentHelpFor text={settledText} />
		</>
	);
}

/** A question that she answers in her own words. They are checked for a crisis here, on the phone. */
export default function WritingBox({ question }) {
	const answer = useAnswer(question.id);
	const keptDraft = useLocalValue(answerDraftName(question.id));
	if (!answer || keptDraft === undefined) return null;
	return <LoadedBox question={question} stored={answer.text} keptDraft={keptDraft} />;
}
