import { isDate } from '@evenkeel/core/dates';
import { Redirect, useLocalSearchParams } from 'expo-router';
import DaySheet from '@/components/calendar/DaySheet';

export default function DayRoute() {
	const { date } = useLocalSearchParams();
	return isDate(date) ? <DaySheet date={date} /> : <Redirect href="/calendar" />;
}
