import TrialRow from '@/components/trials/TrialRow';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useTrials } from '@/hooks/trials/useTrials';
import { useToday } from '@/hooks/useClock';

export default function TrialList() {
	const trials = useTrials(useToday());
	if (!trials?.length) return null;
	return (
		<Section title="Your breaks">
			<List>
				{trials.map((trial) => (
					<TrialRow key={trial.record.id} trial={trial} />
				))}
			</List>
		</Section>
	);
}
