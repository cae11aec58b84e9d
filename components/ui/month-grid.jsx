import { addDays, monthOf, rangeOfMonth } from '@evenkeel/core/dates';
import { createContext, use, useState } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Calendar } from 'react-native-calendars';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { monthTitle, weekdayName } from '@/lib/format';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const FLUSH = { paddingLeft: 0, paddingRight: 0 };

// The library memoises each day on its own marks. Through a context, days follow ours.
const DayRenderer = createContext(null);

const GridDay = ({ date }) => use(DayRenderer)(date.dateString);

const NoHeader = () => null;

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

/** A YYYY-MM as a grid, with `renderDay(date)` in each cell. Tapping its title lets her turn whole years. */
export function MonthGrid({ month, onMonthChange, latestMonth = '2199-12', firstDayOfWeek, renderDay }) {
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
					<Text variant="strong" className="shrink text-center text-lg">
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
				{Array.from({ length: 7 }, (_, column) => (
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
			<DayRenderer value={renderDay}>
				<Calendar
					key={month}
					current={from}
					firstDay={firstDayOfWeek}
					hideExtraDays
					customHeader={NoHeader}
					dayComponent={GridDay}
					theme={THEME}
					style={FLUSH}
				/>
			</DayRenderer>
		</View>
	);
}
