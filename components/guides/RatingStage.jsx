import { AFTER_RATINGS } from '@evenkeel/core/diary/vocabulary';
import GuideButton from '@/components/guides/GuideButton';
import Stage from '@/components/guides/Stage';
import { View } from '@/components/ui/elements';
import { optionsOf } from '@/lib/options';

export default function RatingStage({ rate }) {
	const skip = (
		<GuideButton isQuiet onPress={() => rate(null)}>
			Skip
		</GuideButton>
	);
	return (
		<Stage title="How are you now?" actions={skip}>
			<View className="gap-3">
				{optionsOf(AFTER_RATINGS).map(({ value, label }) => (
					<GuideButton key={value} onPress={() => rate(value)}>
						{label}
					</GuideButton>
				))}
			</View>
		</Stage>
	);
}
