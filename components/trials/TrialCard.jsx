import TrialRow from '@/components/trials/TrialRow';
import { List } from '@/components/ui/list';

export default function TrialCard({ value: trial }) {
	return (
		<List>
			<TrialRow trial={trial} />
		</List>
	);
}
