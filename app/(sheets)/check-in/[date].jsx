import { isDate } from '@evenkeel/core/dates';
import { Redirect, useLocalSearchParams } from 'expo-router';
import CheckInSheet from '@/components/checkIn/CheckInSheet';

export default function CheckInRoute() {
	const { date, repeat } = useLocalSearchParams();
	return isDate(date) ? (
		<CheckInSheet key={date} date={date} repeat={Boolean(repeat)} />
	) : (
		<Redirect href="/" />
	);
}
