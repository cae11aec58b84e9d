import DecisionScreen from '@/components/transfer/DecisionScreen';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';

/** One question about a file. Continue waits until there is an `onContinue`. */
export default function QuestionScreen({ question, hint, onContinue, children, ...props }) {
	return (
		<DecisionScreen confirmLabel="Continue" onConfirm={onContinue} {...props}>
			<View className="gap-1">
				<Text variant="question">{question}</Text>
				{hint ? <Text variant="muted">{hint}</Text> : null}
			</View>
			{children}
		</DecisionScreen>
	);
}
