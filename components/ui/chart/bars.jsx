import Svg, { Rect } from 'react-native-svg';
import { Figure } from '@/components/ui/chart/figure';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { inkOf, useTone } from '@/lib/theme';
import { useTextScale } from '@/lib/useTextScale';

const HEIGHT = 30;
const FIGURE_WIDTH = 14;

const figureOf = ({ value, valueLabel }) => String(valueLabel ?? value ?? '');

function Bar({ bar, length }) {
	const { label, detail, icon, tone = 'warm' } = bar;
	const { bar: fill } = useTone(tone);
	return (
		<View className="gap-1">
			<View className="flex-row flex-wrap items-center gap-x-1.5">
				{icon && <Icon name={icon} size={16} color={inkOf(tone)} />}
				<Text variant="strong" className="max-w-full">
					{label}
				</Text>
				{detail ? (
					<Text variant="muted" className="max-w-full">
						{detail}
					</Text>
				) : null}
			</View>
			<View className="flex-row flex-wrap items-center gap-x-2">
				<Svg width={length} height={HEIGHT}>
					<Rect width={length} height={HEIGHT} rx={Math.min(8, length / 2)} fill={fill} />
				</Svg>
				<Text variant="headline" tone={tone === 'other' ? undefined : tone} className="max-w-full">
					{figureOf(bar)}
				</Text>
			</View>
		</View>
	);
}

/** Amounts to compare, as `{ label, detail, value, valueLabel, tone, icon }`. Every bar starts at zero. */
export function Bars({ summary, bars, max }) {
	const longest = max ?? Math.max(...bars.map(({ value }) => value ?? 0));
	const textScale = Math.min(useTextScale(), 1.5);
	const figureRoom = 12 + Math.max(...bars.map((bar) => figureOf(bar).length)) * FIGURE_WIDTH * textScale;
	const lengthOf = ({ value }, width) =>
		Math.max(3, ((value ?? 0) / (longest || 1)) * Math.max(width - figureRoom, width / 2));
	return (
		<Figure summary={summary} className="gap-3">
			{(width) => bars.map((bar) => <Bar key={bar.label} bar={bar} length={lengthOf(bar, width)} />)}
		</Figure>
	);
}
