import { useAccount } from '@/hooks/account/useAccount';
import { useRecords } from '@/hooks/diary/useRecords';
import { showFailure } from '@/lib/toast';

/** Her `{ text, choices }` for one of the course's questions, or undefined while it loads. */
export function useAnswer(id) {
	const answers = useRecords('courseAnswers');
	const answer = answers?.find((each) => each.id === id);
	return answers && { text: answer?.text ?? '', choices: answer?.choices ?? [] };
}

/** Ticks or unticks one option of a question. */
export function useChoiceToggle(id) {
	const { diary } = useAccount();
	function toggled(stored, option) {
		const { choices = [], ...rest } = stored?.deleted === false ? stored : { id };
		return {
			...rest,
			choices: choices.includes(option) ? choices.filter((each) => each !== option) : [...choices, option],
		};
	}
	return (option) =>
		diary.edit('courseAnswers', [{ id }], (stored) => toggled(stored, option)).catch(showFailure);
}
