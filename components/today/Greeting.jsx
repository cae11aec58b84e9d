import { localTime } from '@evenkeel/core/dates';
import Summary from '@/components/today/Summary';
import { Seascape, useIsBoatBelow } from '@/components/ui/art/seascape';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { useClockValue } from '@/hooks/useClock';
import { longDay } from '@/lib/format';

const PARTS_OF_DAY = [
	{ until: '05:00', greeting: 'Hello', sky: 'night' },
	{ until: '12:00', greeting: 'Good morning', sky: 'day' },
	{ until: '18:00', greeting: 'Good afternoon', sky: 'day' },
	{ until: '24:00', greeting: 'Good evening', sky: 'evening' },
];

function partOfDay({ now, timeZone }) {
	const time = localTime(now, timeZone);
	return PARTS_OF_DAY.find(({ until }) => time < until);
}

export default function Greeting({ today }) {
	const { greeting, sky } = useClockValue(partOfDay);
	const isBoatBelow = useIsBoatBelow();
	return (
		<Seascape time={sky}>
			<Text variant="dayNumber" tone="other">
				{longDay(today)}
			</Text>
			<Text variant="heading">{greeting}</Text>
			{/* The room is kept while it loads, so that Check in does not move under her thumb. */}
			<View className={isBoatBelow ? 'min-h-[76px] pt-1' : 'min-h-[100px] pr-[112px] pt-1'}>
				<Summary />
			</View>
		</Seascape>
	);
}
