import { AFTER_RATINGS } from '@evenkeel/core/diary/vocabulary';
import { View } from 'react-native';
import NightButton from '@/components/cooldown/NightButton';
import Stage from '@/components/cooldown/Stage';
import { optionsOf } from '@/lib/options';

export default function RatingStage({ rate }) {
	const skip = (
		<NightButton isQuiet onPress={() => rate(null)}>
			Skip
		</NightButton>
	);
	return (
		<Stage title="How are you now?" actions={skip}>
			<View className="gap-3">
				{optionsOf(AFTER_RATINGS).map(({ value, label }) => (
					<NightButton key={value} onPress={() => rate(value)}>
						{label}
					</NightButton>
				))}
			</View>
		</Stage>
	);
}
