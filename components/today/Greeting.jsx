import { localTime } from '@evenkeel/core/dates';
import { View } from 'react-native';
import Boat from '@/components/today/Boat';
import { Text } from '@/components/ui/text';
import { useClockValue } from '@/hooks/useClock';
import { longDay } from '@/lib/format';

const PARTS_OF_DAY = [
	{ until: '05:00', greeting: 'Hello', isDark: true },
	{ until: '12:00', greeting: 'Good morning' },
	{ until: '18:00', greeting: 'Good afternoon' },
	{ until: '24:00', greeting: 'Good evening', isDark: true },
];

function partOfDay({ now, timeZone }) {
	const time = localTime(now, timeZone);
	return PARTS_OF_DAY.find(({ until }) => time < until);
}

export default function Greeting({ today }) {
	const { greeting, isDark } = useClockValue(partOfDay);
	return (
		<View className="-mb-2 flex-row items-center gap-1 pt-5">
			<View className="flex-1 gap-1">
				<Text variant="label">{longDay(today)}</Text>
				<Text variant="heading">{greeting}</Text>
			</View>
			<Boat isDark={isDark} />
		</View>
	);
}
