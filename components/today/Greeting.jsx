import { localTime } from '@evenkeel/core/dates';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useClockValue } from '@/hooks/useClock';
import { longDay } from '@/lib/format';

function greetingAt({ now, timeZone }) {
	const time = localTime(now, timeZone);
	if (time < '05:00') return 'Hello';
	if (time < '12:00') return 'Good morning';
	return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

export default function Greeting({ today }) {
	const greeting = useClockValue(greetingAt);
	return (
		<View className="-mb-2 gap-1 pt-6">
			<Text variant="label">{longDay(today)}</Text>
			<Text variant="heading">{greeting}</Text>
		</View>
	);
}
