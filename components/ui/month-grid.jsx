import { addDays, monthOf, rangeOfMonth } from '@evenkeel/core/dates';
import { Fragment, useState } from 'react';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { monthTitle, weekdayName } from '@/lib/format';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** A month's weeks, each as seven dates with null for the days outside it. */
function weeksOf({ from, to }, firstDayOfWeek) {
	const daysBefore = (new Date(from).getUTCDay() - firstDayOfWeek + 7) % 7;
	const weeks = [];
	for (let start = addDays(from, -daysBefore); start <= to; start = addDays(start, 7))
		weeks.push(
			WEEK.map((day) => addDays(start, day)).map((date) => (date < from || date > to ? null : date)),
		);
	return weeks;
}

const shiftYears = (month, years) => `${Number(month.slice(0, 4)) + years}${month.slice(4)}`;

function Turner({ unit, onEarlier, onLater, isLatest, children }) {
	return (
		<View className="flex-row items-center">
			<IconButton repeatable icon="chevron-left" label={`Previous ${unit}`} onPress={onEarlier} />
			{children}
			<IconButton
				repeatable
				icon="chevron-right"
				label={`Next ${unit}`}
				disabled={isLatest}
				onPress={onLater}
			/>
		</View>
	);
}

/** A YYYY-MM as a grid, of cells from `renderDay(date)` that share a row by `flex-1`. Tapping its title lets her turn whole years. */
export function MonthGrid({
	month,
	onMonthChange,
	latestMonth = '2199-12',
	firstDayOfWeek,
	renderDay,
	renderUnderWeek,
	children,
}) {
	const [showsYears, setShowsYears] = useState(false);
	const { from, to } = rangeOfMonth(month);
	const isLatest = month >= latestMonth;
	const turnTo = (target) => onMonthChange(target > latestMonth ? latestMonth : target);

	return (
		<View className="rounded-xl bg-card p-1">
			<Turner
				unit="month"
				isLatest={isLatest}
				onEarlier={() => turnTo(monthOf(addDays(from, -1)))}
				onLater={() => turnTo(monthOf(addDays(to, 1)))}
			>
				<Pressable
					role="button"
					aria-expanded={showsYears}
					onPress={() => setShowsYears(!showsYears)}
					className="min-h-[52px] flex-1 flex-row items-center justify-center gap-1 active:opacity-60"
				>
					<Text
						variant="strong"
						maxFontSizeMultiplier={1.3}
						className="shrink text-center text-lg web:leading-[1.4] web:[font-size:min(1.125rem,23px)]"
					>
						{monthTitle(month)}
					</Text>
					<Icon name={showsYears ? 'chevron-up' : 'chevron-down'} size={16} color="muted-foreground" />
				</Pressable>
			</Turner>
			{showsYears && (
				<Turner
					unit="year"
					isLatest={isLatest}
					onEarlier={() => turnTo(shiftYears(month, -1))}
					onLater={() => turnTo(shiftYears(month, 1))}
				>
					<Text variant="muted" className="flex-1 text-center">
						A year at a time
					</Text>
				</Turner>
			)}
			<View aria-hidden className="flex-row pb-1">
				{WEEK.map((column) => (
					<Text
						key={column}
						variant="caption"
						maxFontSizeMultiplier={1.2}
						className="flex-1 text-center text-[13px]"
					>
						{weekdayName(firstDayOfWeek + column)}
					</Text>
				))}
			</View>
			{weeksOf({ from, to }, firstDayOfWeek).map((dates, row) => (
				<Fragment key={row}>
					<View className="flex-row">
						{dates.map((date, column) =>
							date ? (
								<Fragment key={column}>{renderDay(date)}</Fragment>
							) : (
								<View key={column} className="flex-1" />
							),
						)}
					</View>
					{renderUnderWeek?.(dates)}
				</Fragment>
			))}
			{children}
		</View>
	);
}
