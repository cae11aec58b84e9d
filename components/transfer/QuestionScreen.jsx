import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

/** One question about a file. Continue waits until there is an `onContinue`. */
export default function QuestionScreen({
	question,
	hint,
	cancelLabel = 'Cancel',
	onContinue,
	onCancel,
	children,
}) {
	const footer = (
		<View className="flex-row flex-wrap gap-2">
			<Button variant="outline" className="grow" onPress={onCancel}>
				{cancelLabel}
			</Button>
			<Button className="grow-[3]" disabled={!onContinue} onPress={() => onContinue()}>
				Continue
			</Button>
		</View>
	);
	return (
		<Screen footer={footer}>
			<View className="gap-1">
				<Text variant="question">{question}</Text>
				{hint ? <Text variant="muted">{hint}</Text> : null}
			</View>
			{children}
		</Screen>
	);
}
