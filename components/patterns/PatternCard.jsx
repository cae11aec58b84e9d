import { referenceTo } from '@evenkeel/core/patterns/daysBehind';
import { countsInWords } from '@evenkeel/core/patterns/sentences';
import { router } from 'expo-router';
import { View } from 'react-native';
import StrengthLabel from '@/components/patterns/StrengthLabel';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

export default function PatternCard({ pattern, namesWindow = false }) {
	const { window, strength, sentence } = pattern;
	return (
		<Pressable
			role="button"
			accessibilityHint="Shows the days behind it"
			onPress={() => router.navigate(`/pattern?days=${window}&which=${referenceTo(pattern)}`)}
			className="flex-row items-center gap-3 rounded-xl bg-card p-4 active:opacity-70"
		>
			<View className="flex-1 gap-1">
				<StrengthLabel strength={strength} window={namesWindow && window} />
				<Text variant="strong" className="text-lg leading-6">
					{sentence}
				</Text>
				<Text variant="caption">{countsInWords(pattern)}</Text>
			</View>
			<Icon name="chevron-right" color="muted-foreground" />
		</Pressable>
	);
}
