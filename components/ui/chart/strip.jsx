import { clamp } from '@evenkeel/core/numbers';
import { Columns } from '@/components/ui/chart/columns';
import { Figure, PinnedText } from '@/components/ui/chart/figure';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { inkOf, useTone } from '@/lib/theme';

const ROOM_FOR_ICON = 10;

/** The mark's icon, or a dot where the columns are too close for one. */
function Mark({ icon, tone = 'warm', room }) {
	const { ink } = useTone(tone);
	if (icon && room >= ROOM_FOR_ICON)
		return <Icon name={icon} size={Math.min(14, Math.floor(room))} color={inkOf(tone)} />;
	const size = clamp(room, 3, 6);
	return <View className="rounded-full" style={{ width: size, height: size, backgroundColor: ink }} />;
}

/**
 * Days or weeks in a row, as `{ value, tone, label, isMarked }`. A null value was not recorded.
 * Severities take `max={3}`. `mark` is the `{ icon, label, tone }` that stands under each marked column.
 */
export function Strip({ summary, title, columns, mark, startLabel, endLabel, ...scale }) {
	function draw(width) {
		const room = width / columns.length;
		const placed = columns.map((column, index) => ({
			...column,
			left: index * room,
			right: (index + 1) * room,
		}));
		const marked = placed.filter(({ isMarked }) => isMarked);
		return (
			<>
				{title || mark ? (
					<View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-3">
						<Text variant="strong" className="max-w-full">
							{title}
						</Text>
						{mark && (
							<View className="max-w-full flex-row items-center gap-1.5">
								<Mark {...mark} room={room} />
								<Text variant="caption" className="shrink">
									{mark.label}
								</Text>
							</View>
						)}
					</View>
				) : null}
				<Columns columns={placed} width={width} {...scale} />
				{marked.length > 0 && (
					<View className="h-4">
						{marked.map(({ left }, index) => (
							<View key={index} className="absolute items-center" style={{ left, width: room }}>
								<Mark {...mark} room={room} />
							</View>
						))}
					</View>
				)}
				{startLabel || endLabel ? (
					<View className="flex-row justify-between">
						<PinnedText>{startLabel}</PinnedText>
						<PinnedText>{endLabel}</PinnedText>
					</View>
				) : null}
			</>
		);
	}
	return <Figure summary={summary}>{draw}</Figure>;
}
