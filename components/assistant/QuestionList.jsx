import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';

/** Questions that she can send with a tap. */
export default function QuestionList({ questions, asking: { canAsk, ask } }) {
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
