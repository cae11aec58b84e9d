import { daysBetween } from '@evenkeel/core/dates';
import { clamp } from '@evenkeel/core/numbers';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { Columns } from '@/components/ui/chart/columns';
import { Figure, PinnedText, pinnedWidth } from '@/components/ui/chart/figure';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { useColors, useTone } from '@/lib/theme';

const LABEL_INSET = 8;
const ROOM_FOR_LEVELS = 74;

function Bands({ bands, marks, width, tone = 'treatment' }) {
	const colors = useColors();
	const { ink, wave } = useTone(tone);
	const fills = { strong: ink, soft: wave, quiet: colors.muted };
	const height = bands.some(({ label }) => label) ? 30 : 14;
	const named = bands.filter(
		({ label, left, right }) => label && pinnedWidth(label) + LABEL_INSET <= right - left,
	);
	return (
		<View>
			<Svg width="100%" height={height}>
				<Rect y={height / 2 - 1} width={width} height={2} fill={colors.border} />
				{bands.map(({ left, right, emphasis = 'strong' }, index) => {
					const length = Math.max(2, right - left - 2);
					return (
						<Rect
							key={index}
							x={left}
							width={length}
							height={height}
							rx={Math.min(7, length / 2)}
							fill={fills[emphasis]}
						/>
					);
				})}
				{marks.map(({ left, right }, index) => (
					<Circle
						key={index}
						cx={(left + right) / 2}
						cy={height / 2}
						r={5}
						fill={ink}
						stroke={colors.card}
						strokeWidth={1.5}
					/>
				))}
			</Svg>
			{named.map(({ left, label, emphasis = 'strong' }, index) => (
				<PinnedText
					key={index}
					className={cn(
						'absolute top-1.5',
						emphasis === 'strong' ? 'font-strong text-primary-foreground' : 'text-foreground',
					)}
					style={{ left: left + LABEL_INSET }}
				>
					{label}
				</PinnedText>
			))}
		</View>
	);
}

/** Dates under the picture. One that would run into an earlier one in the list is left out. */
function Axis({ ticks, width }) {
	const shown = [];
	for (const tick of ticks) {
		const room = pinnedWidth(tick.label) + 4;
		const left = clamp(tick.x - room / 2, 0, width - room);
		if (shown.every((other) => left >= other.left + other.room || left + room <= other.left))
			shown.push({ ...tick, left, room });
	}
	return (
		<View className="h-5">
			{shown.map(({ label, left, room, isTurn }) => (
				<PinnedText
					key={left}
					className={cn('absolute top-0.5 text-center', isTurn && 'font-strong text-treatment')}
					style={{ left, width: room }}
				>
					{label}
				</PinnedText>
			))}
		</View>
	);
}

function Since({ x, width }) {
	const { ink, tint } = useTone('treatment');
	return (
		<View className="absolute inset-x-0 bottom-5 top-0">
			<Svg width="100%" height="100%">
				<Rect x={x} width={width - x} height="100%" rx={8} fill={tint} opacity={0.45} />
				<Line x1={x} x2={x} y2="100%" stroke={ink} strokeWidth={1.5} strokeDasharray="3 4" />
			</Svg>
		</View>
	);
}

/**
 * Rows on one time axis, from the date `from` through `to`. A row has a `label`, a `tone`, and either `columns`
 * (`{ from, to, value, label }`) and `levels`, or `bands` (`{ from, to, label, emphasis }`) and `marks` (dates).
 * `turn` is the `{ date, label }` of a change, after which the picture is tinted. `ticks` are more of those.
 */
export function Timeline({ summary, from, to, rows, turn, ticks = [] }) {
	const days = daysBetween(from, to) + 1;

	function draw(fullWidth) {
		const width = Math.max(0, fullWidth - (rows.some(({ levels }) => levels) ? ROOM_FOR_LEVELS : 0));
		const xOf = (date, offset = 0) => (clamp(daysBetween(from, date) + offset, 0, days) / days) * width;
		const place = (spans = []) =>
			spans
				.filter((span) => span.from <= to && (span.to ?? to) >= from)
				.map((span) => ({ ...span, left: xOf(span.from), right: xOf(span.to ?? to, 1) }));
		const dates = [...(turn?.label ? [{ ...turn, isTurn: true }] : []), ...ticks];
		return (
			<>
				{turn && <Since x={xOf(turn.date)} width={width} />}
				{rows.map(({ label, bands, marks = [], columns, ...row }, index) => (
					<View key={index} className="gap-1 pt-1">
						{label ? <Text variant="strong">{label}</Text> : null}
						{columns ? (
							<Columns columns={place(columns)} width={width} {...row} />
						) : (
							<Bands
								bands={place(bands)}
								marks={place(marks.map((date) => ({ from: date, to: date })))}
								width={width}
								tone={row.tone}
							/>
						)}
					</View>
				))}
				<Axis ticks={dates.map((tick) => ({ ...tick, x: xOf(tick.date) }))} width={width} />
			</>
		);
	}
	return <Figure summary={summary}>{draw}</Figure>;
}
