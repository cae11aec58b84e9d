import { Text } from '@/components/ui/text';
import { useIsNewDiary } from '@/hooks/patterns/useIsNewDiary';
import { useTodayInWords } from '@/hooks/patterns/useTodayInWords';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';

/** What stands in for the summary when her last few days hold no check-in. */
function Welcome() {
	const isNewDiary = useIsNewDiary();
	if (!useHasWholeDiary()) return 'Welcome back. You can carry on while your diary arrives.';
	if (isNewDiary === undefined) return null;
	return isNewDiary
		? 'Whenever you are ready, a check-in takes about ten seconds.'
		: 'Welcome back. There is no need to catch up, so just start with today.';
}

export default function Summary() {
	const summary = useTodayInWords();
	return (
		<Text className="text-[1.0625rem] leading-[1.5rem]">{summary === null ? <Welcome /> : summary}</Text>
	);
}
