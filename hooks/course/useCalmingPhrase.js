import { helpFor } from '@evenkeel/core/course/helpFor';
import { CALMING_PHRASE } from '@evenkeel/core/course/planParts';
import { useAnswer } from '@/hooks/course/useAnswer';

/** The phrase that she wrote for a flash, or null. Words of crisis are never said back to her as a comfort. */
export function useCalmingPhrase() {
	const phrase = useAnswer(CALMING_PHRASE)?.text.trim();
	return phrase && helpFor(phrase)?.kind !== 'crisis' ? phrase : null;
}
