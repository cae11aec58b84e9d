import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { clockTime } from '@/lib/format';

/** The phone's own picker for an HH:mm. It runs in UTC, where every time of day exists. */
export function TimePicker({ label, value, onChange }) {
	const picker = {
		mode: 'time',
		timeZoneName: 'UTC',
		value: new Date(`2000-01-01T${value}:00Z`),
		onValueChange: (event, picked) => onChange(picked.toISOString().slice(11, 16)),
	};
	if (Platform.OS === 'ios') return <DateTimePicker accessibilityLabel={label} {...picker} />;
	return (
		<Button
			variant="secondary"
			aria-label={`${label}, ${clockTime(value)}`}
			onPress={() => DateTimePickerAndroid.open(picker)}
		>
			{clockTime(value)}
		</Button>
	);
}
