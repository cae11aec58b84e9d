import { inHerEnglish } from '@/services/english';
import { REPORT_LIMITS } from '@evenkeel/core/reports/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { ActionRow, List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';

export default function QuestionFields({ control, suggested }) {
	const { field, fieldState } = useController({ control, name: 'questions' });
	const { value: questions, onChange } = field;
	const [hasAdded, setHasAdded] = useState(false);
	const suggestions = suggested.filter((question) => !questions.includes(inHerEnglish(question)));
	const hasRoom = questions.length < REPORT_LIMITS.questions;

	function add(question) {
		setHasAdded(true);
		onChange([...questions, question]);
	}

	return (
		<>
			{questions.map((question, index) => (
				<View key={index} className="flex-row items-start gap-1">
					<View className="flex-1">
						<Input
							label={`Question ${index + 1}`}
							value={question}
							onChangeText={(text) =>
								onChange(questions.map((other, place) => (place === index ? text : other)))
							}
							error={fieldState.error?.[index]?.message}
							autoFocus={hasAdded && !question}
							multiline
						/>
					</View>
					<IconButton
						icon="trash-2"
						label={`Remove question ${index + 1}`}
						size={20}
						color="muted-foreground"
						className="mt-7"
						onPress={() => onChange(questions.filter((_, place) => place !== index))}
					/>
				</View>
			))}
			{hasRoom ? (
				<Button variant="secondary" icon="edit-3" onPress={() => add('')}>
					Write a question
				</Button>
			) : (
				<Text variant="caption">The page has room for {REPORT_LIMITS.questions} questions.</Text>
			)}
			{hasRoom && suggestions.length > 0 && (
				<Field
					label="Suggested from your diary"
					hint="Tap one to put it first, or to reword it. The rest are added if there is room."
				>
					<List>
						{suggestions.map((question) => (
							<ActionRow
								key={question}
								title={question}
								endIcon="plus"
								onPress={() => add(inHerEnglish(question))}
							/>
						))}
					</List>
				</Field>
			)}
		</>
	);
}
