import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';

const QUESTIONS = ['What helps with night sweats?', 'Is HRT safe?', 'Is brain fog normal?'];

export default function Starters({ asking: { usesHistory, canAsk, ask } }) {
	const questions = [...QUESTIONS, usesHistory ? 'How have I been sleeping?' : 'How can I sleep better?'];
	return (
		<>
			<Text variant="question">What is on your mind?</Text>
			<Text variant="muted" className="-mt-2">
				Ask in your own words. Answers come from published guidance, with their sources.
			</Text>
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
		</>
	);
}
