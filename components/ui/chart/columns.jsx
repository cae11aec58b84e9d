import Svg, { Rect } from 'react-native-svg';
import { PinnedText, pinnedWidth } from '@/components/ui/chart/figure';
import { View } from '@/components/ui/elements';
import { toneOf, useColors } from '@/lib/theme';

const LABEL_HEIGHT = 20;
const WIDEST = 22;
// A recorded zero keeps a sliver, so that only a day that was not recorded is a gap.
const SLIVER = 2;

/**
 * Columns from zero, each between its `left` and `right`. Their labels show only when all of them fit.
 * Each of the `levels` is a line at a `value`, with its `label` to the right of `width`.
 */
export function Columns({ columns, width, height = 56, max, levels = [], tone = 'warm' }) {
	const colors = useColors();
	const recorded = columns.filter(({ value }) => Number.isFinite(value));
	const tallest = Math.max(max ?? 0, ...recorded.map(({ value }) => value)) || 1;
	const heightOf = (value) => Math.max(SLIVER, (value / tallest) * height);
	const labelled = recorded.filter(({ label }) => label !== undefined);
	const hasLabels =
		labelled.length > 0 && labelled.every(({ label }) => pinnedWidth(label) <= width / columns.length + 2);
	const roomForLevels = levels.length > 0 ? LABEL_HEIGHT / 2 : 0;

	return (
		<View style={{ paddingTop: hasLabels ? LABEL_HEIGHT : roomForLevels }}>
			<Svg width="100%" height={height}>
				{levels.map(({ value }) => (
					<Rect key={value} y={height - heightOf(value)} width={width} height={1} fill={colors.border} />
				))}
				{recorded.map((column, index) => {
					const thickness = Math.min(WIDEST, (column.right - column.left) * 0.7);
					return (
						<Rect
							key={index}
							x={(column.left + column.right - thickness) / 2}
							y={height - heightOf(column.value)}
							width={thickness}
							height={heightOf(column.value)}
							rx={Math.min(5, thickness / 2.5)}
							fill={toneOf(colors, column.tone ?? tone).bar}
						/>
					);
				})}
			</Svg>
			{levels.map(({ value, label }) => (
				<PinnedText
					key={value}
					className="absolute pl-1.5"
					style={{ left: width, bottom: heightOf(value) - LABEL_HEIGHT / 2 }}
				>
					{label}
				</PinnedText>
			))}
			{hasLabels &&
				labelled.map(({ left, right, value, label }, index) => (
					<PinnedText
						key={index}
						className="absolute text-center"
						style={{
							left: (left + right - pinnedWidth(label)) / 2,
							width: pinnedWidth(label),
							bottom: heightOf(value) + 2,
						}}
					>
						{label}
					</PinnedText>
				))}
		</View>
	);
}
