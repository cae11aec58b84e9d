import { strengthToneOf } from '@/components/patterns/findingTone';
import { openFinding } from '@/components/patterns/openFinding';
import StrengthLabel from '@/components/patterns/StrengthLabel';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

/** A finding as a row of a List. An early sign is set in plain, smaller type. */
export default function PatternCard({ finding, namesWindow = false }) {
	const { window, strength, sentence, detail, caution } = finding;
	const isSteady = strength === 'steady';
	return (
		<Pressable
			role="button"
			accessibilityHint="Shows the days behind it"
			onPress={() => openFinding(finding)}
			className="flex-row items-center gap-3 bg-card px-4 py-3 active:bg-muted"
		>
			<View className="flex-1 gap-0.5">
				<StrengthLabel strength={strength} tone={strengthToneOf(finding)} window={namesWindow && window} />
				<Text className={isSteady && 'font-strong text-lg leading-6'}>{sentence}</Text>
				<Text variant="caption">{caution ? `${detail}. ${caution}` : detail}</Text>
			</View>
			<Icon name="chevron-right" color="muted-foreground" />
		</Pressable>
	);
}
