import { useState } from 'react';
import QuestionScreen from '@/components/transfer/QuestionScreen';
import { RadioList } from '@/components/ui/list';
import { dayWithYear } from '@/lib/format';

const ORDERS = {
	dayFirst: 'The day comes first',
	monthFirst: 'The month comes first',
	yearFirst: 'The year comes first',
};

export default function DateOrderQuestion({ example, choices, onAnswer, onCancel }) {
	const [answer, setAnswer] = useState(null);
	const question = `Which day is ${example}?`;
	const options = choices.map(({ dateOrder, date }) => ({
		value: dateOrder,
		label: dayWithYear(date),
		detail: ORDERS[dateOrder],
	}));
	return (
		<QuestionScreen
			question={question}
			hint="The dates in this file can be read in more than one way. Your answer is used for all of them."
			onContinue={answer && (() => onAnswer(answer))}
			onCancel={onCancel}
		>
			<RadioList label={question} options={options} value={answer} onChange={setAnswer} />
		</QuestionScreen>
	);
}
