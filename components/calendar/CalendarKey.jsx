import { View } from 'react-native';
import DayMark from '@/components/calendar/DayMark';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

function Meaning({ label, children }) {
	return (
		<View className="flex-row items-center gap-1.5">
			{children}
			<Text variant="caption">{label}</Text>
		</View>
	);
}

export default function CalendarKey() {
	return (
		<View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-2">
			<Meaning label="No symptoms">
				<DayMark isCheckedIn />
			</Meaning>
			<Meaning label="Lighter">
				<DayMark dots={1} />
			</Meaning>
			<Meaning label="Harder">
				<DayMark dots={3} />
			</Meaning>
			<Meaning label="Episodes only">
				<DayMark episodeCount={1} />
			</Meaning>
			<Meaning label="Bleeding">
				<Icon name="droplet" size={13} color="period" />
			</Meaning>
			<Meaning label="Treatment change">
				<Icon name="flag" size={13} color="foreground" />
			</Meaning>
		</View>
	);
}
