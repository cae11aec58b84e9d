import { rectOf } from '@evenkeel/core/reports/strips';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { useColors } from '@/lib/theme';

const OPACITIES = { pale: 0.4, solid: 1 };

export default function TrendRows({ rows, axis }) {
	const { primary } = useColors();
	return (
		<View className="gap-5">
			{rows.map(({ name, figure, detail, bars }, row) => (
				<View key={row} className="gap-0.5">
					<View className="flex-row flex-wrap justify-between gap-x-3">
						<Text variant="strong" className="max-w-full">
							{name}
						</Text>
						{figure ? <Text>{figure}</Text> : null}
					</View>
					{detail ? <Text variant="caption">{detail}</Text> : null}
					<Svg width="100%" height={32} aria-hidden>
						{bars.map((bar, index) => (
							<Rect key={index} {...rectOf(bar)} fill={primary} fillOpacity={OPACITIES[bar.tone]} />
						))}
					</Svg>
				</View>
			))}
			<View className="flex-row flex-wrap justify-between gap-x-3">
				{axis.map((date) => (
					<Text key={date} variant="caption">
						{date}
					</Text>
				))}
			</View>
		</View>
	);
}
