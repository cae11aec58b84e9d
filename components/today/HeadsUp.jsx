import { Notice } from '@/components/ui/notice';
import { useHeadsUp } from '@/hooks/patterns/useHeadsUp';

export default function HeadsUp() {
	const headsUp = useHeadsUp();
	return headsUp ? (
		<Notice tone="warm" icon="cloud" title="A gentle heads-up" message={headsUp.text} />
	) : null;
}
