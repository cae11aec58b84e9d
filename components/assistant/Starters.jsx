import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';

const QUESTIONS = ['What helps with night sweats?', 'Is HRT safe?', 'Is brain fog normal?'];

export default function Starters({ asking: { usesHistory, canAsk, ask } }) {
	const questions = [...QUESTIONS, usesHistory ? 'How have I been sleeping?' : 'How can I sleep better?'];
	return (
		<Field label="You could ask">
			<List>
				{questions.map((question) => (
					<ActionRow
						key={question}
						title={question}
						endIcon="arrow-up"
						disabled={!canAsk}
						onPress={() => ask(question)}
					/>
				))}
			</List>
		</Field>
	);
}
