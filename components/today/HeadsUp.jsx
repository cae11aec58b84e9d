import { openFinding } from '@/components/patterns/openFinding';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

export default function HeadsUp({ value: { text, reasonPatternId, window } }) {
	return (
		<Notice tone="warm" icon="cloud" title="A gentle heads-up" message={text}>
			<Button
				variant="outline"
				size="small"
				className="mt-1 self-start"
				onPress={() => openFinding({ id: reasonPatternId, window })}
			>
				See the pattern
			</Button>
		</Notice>
	);
}
