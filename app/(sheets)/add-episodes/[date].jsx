import { isDate } from '@evenkeel/core/dates';
import { Redirect, useLocalSearchParams } from 'expo-router';
import AddEpisodesSheet from '@/components/episodes/AddEpisodesSheet';

export default function AddEpisodesRoute() {
	const { date } = useLocalSearchParams();
	return isDate(date) ? <AddEpisodesSheet date={date} /> : <Redirect href="/calendar" />;
}
