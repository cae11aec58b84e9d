import { Text } from '@/components/ui/text';
import { useTodayInWords } from '@/hooks/patterns/useTodayInWords';

const NOTHING_LATELY = 'Whenever you are ready, a check-in takes about ten seconds.';

export default function Summary() {
	const summary = useTodayInWords();
	// It keeps two lines of room while loading, so that the check-in button does not move under her thumb.
	return (
		<Text variant="lead" className="min-h-14">
			{summary === null ? NOTHING_LATELY : summary}
		</Text>
	);
}
