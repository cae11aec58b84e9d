import { linedUpCycles } from '@evenkeel/core/cycles/findCyclePatterns';
import { listed } from '@evenkeel/core/words';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { Card } from '@/components/ui/card';
import { Figure, PinnedText } from '@/components/ui/chart/figure';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { monthAndDay } from '@/lib/format';
import { useColors, useTone } from '@/lib/theme';

const DATE_WIDTH = 60;
const ROW_HEIGHT = 26;
const LABEL_WIDTH = 140;
const KEY_SIZE = 14;

const BANDS = {
	before: 'The five days before',
	around: 'Two days before to day 3',
	progestogen: 'Progestogen days',
};

function Day({ answer, x, y, room, tone }) {
	const colors = useColors();
	if (answer === null) return null;
	return (
		<Circle
			cx={x}
			cy={y}
			r={answer ? Math.min(6, room * 0.44) : 1.5}
			fill={colors[answer ? tone : 'other-bar']}
		/>
	);
}

function KeyEntry({ label, children }) {
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			<Svg width={KEY_SIZE} height={KEY_SIZE} aria-hidden>
				{children}
			</Svg>
			<Text variant="caption" className="shrink">
				{label}
			</Text>
		</View>
	);
}

function summaryOf({ rows, first, last }, band) {
	const counts = rows.map(({ date, answers }) => {
		const known = answers.slice(first, last + 1).filter((answer) => answer !== null);
		return `${known.filter(Boolean).length} of ${known.length} for ${monthAndDay(date)}`;
	});
	return `${band}, cycle by cycle. Recorded days on which it came: ${listed(counts)}.`;
}

/** A cycle pattern's picture: one row for each cycle, lined up on its first day however long it was. */
export default function LinedUpCycles({ diary, pattern }) {
	const cycles = linedUpCycles(diary, pattern);
	const { rows, first, last, anchor, noun } = cycles;
	const tone = pattern.phase === 'progestogen' ? 'treatment' : 'period';
	const { ink, tint } = useTone(tone);
	const band = BANDS[pattern.phase];
	const height = rows.length * ROW_HEIGHT;
	if (rows.length === 0) return null;

	function draw(width) {
		const room = Math.max(0, width - DATE_WIDTH) / rows[0].answers.length;
		return (
			<>
				<PinnedText
					className="text-center"
					style={{
						width: LABEL_WIDTH,
						marginLeft: Math.max(0, DATE_WIDTH + anchor * room - LABEL_WIDTH / 2),
					}}
				>
					{{ periods: 'Period begins', bleeds: 'Bleed begins', courses: 'First dose' }[noun]}
				</PinnedText>
				<View className="flex-row">
					<View style={{ width: DATE_WIDTH, height }} className="justify-around">
						{rows.map(({ date }) => (
							<PinnedText key={date}>{monthAndDay(date)}</PinnedText>
						))}
					</View>
					<Svg width={room * rows[0].answers.length} height={height}>
						<Rect x={first * room} width={(last - first + 1) * room} height={height} rx={8} fill={tint} />
						<Line
							x1={anchor * room}
							x2={anchor * room}
							y2={height}
							stroke={ink}
							strokeWidth={1.5}
							strokeDasharray="4 3"
						/>
						{rows.flatMap(({ date, answers }, row) =>
							answers.map((answer, column) => (
								<Day
									key={`${date} ${column}`}
									{...{ answer, room, tone }}
									x={(column + 0.5) * room}
									y={(row + 0.5) * ROW_HEIGHT}
								/>
							)),
						)}
					</Svg>
				</View>
			</>
		);
	}

	const middle = { x: KEY_SIZE / 2, y: KEY_SIZE / 2, room: KEY_SIZE, tone };
	return (
		<Card>
			<Text variant="strong">Your cycles, lined up</Text>
			<Figure summary={summaryOf(cycles, band)}>{draw}</Figure>
			<View className="flex-row flex-wrap gap-x-4 gap-y-1">
				<KeyEntry label="It came">
					<Day answer {...middle} />
				</KeyEntry>
				<KeyEntry label="It did not">
					<Day answer={false} {...middle} />
				</KeyEntry>
				<KeyEntry label={band}>
					<Rect width={KEY_SIZE} height={KEY_SIZE} rx={4} fill={tint} />
				</KeyEntry>
				<Text variant="caption">A gap is not recorded</Text>
			</View>
		</Card>
	);
}
