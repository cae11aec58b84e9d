import { PAPER_TONES } from '@evenkeel/core/reports/paper';
import { rectOf } from '@evenkeel/core/reports/strips';
import { Rect, Svg } from 'react-native-svg';
import { PinnedText } from '@/components/ui/chart/figure';
import { View } from '@/components/ui/elements';

/** A strip on a slip of white, in the greys that it prints in, so that the page's key holds in either theme. */
export default function ReportStrip({ bars, labels }) {
	return (
		<View aria-hidden>
			<View className="rounded-md px-1.5 py-1.5" style={{ backgroundColor: PAPER_TONES.blank }}>
				<Svg width="100%" height={32}>
					{bars.map((bar, index) => (
						<Rect key={index} {...rectOf(bar)} fill={PAPER_TONES[bar.tone]} />
					))}
				</Svg>
			</View>
			{labels && (
				<View className="flex-row px-1.5">
					{labels.map(({ share, letter, text }, index) => (
						<View key={index} className="min-w-3" style={{ flex: 100 * share }}>
							<PinnedText>{letter ?? text}</PinnedText>
						</View>
					))}
				</View>
			)}
		</View>
	);
}
