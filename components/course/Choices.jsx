import { Chip, ChipRow } from '@/components/ui/chip';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { useAnswer, useChoiceToggle } from '@/hooks/course/useAnswer';

export default function Choices({ id, label, options }) {
	const choices = useAnswer(id)?.choices ?? [];
	const toggle = useChoiceToggle(id);
	return (
		<View className="gap-2">
			<Text variant="strong" className="text-lg">
				{label}
			</Text>
			<ChipRow label={label}>
				{Object.entries(options).map(([option, words]) => (
					<Chip
						key={option}
						label={words}
						selected={choices.includes(option)}
						onPress={() => toggle(option)}
					/>
				))}
			</ChipRow>
		</View>
	);
}
