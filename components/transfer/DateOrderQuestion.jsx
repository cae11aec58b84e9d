import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { RadioList } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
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
		<Screen>
			<Text variant="question">{question}</Text>
			<Text variant="muted">
				The dates in this file can be read in more than one way. Your answer is used for all of them.
			</Text>
			<RadioList label={question} options={options} value={answer} onChange={setAnswer} />
			<Button disabled={!answer} onPress={() => onAnswer(answer)}>
				Continue
			</Button>
			<Button variant="outline" onPress={onCancel}>
				Cancel
			</Button>
		</Screen>
	);
}
