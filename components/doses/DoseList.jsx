import { doseId } from '@evenkeel/core/treatments/doses';
import { doseIcon } from '@/components/doses/doseIcon';
import DoseRow from '@/components/doses/DoseRow';
import { Button } from '@/components/ui/button';
import { List, Row } from '@/components/ui/list';
import { useDoseActions } from '@/hooks/doses/useDoseActions';

/** A date's doses, and then whatever she takes as needed. */
export default function DoseList({ doses, asNeeded = [], date, isFillingIn }) {
	const { takeExtra } = useDoseActions({ isFillingIn });
	return (
		<List>
			{doses.map((dose) => (
				<DoseRow key={doseId(dose.treatment.id, dose)} dose={dose} isEarlierDay={isFillingIn} />
			))}
			{asNeeded.map((treatment) => (
				<Row
					key={treatment.id}
					icon={doseIcon({ treatment })}
					tone="treatment"
					title={treatment.name}
					detail="As needed"
				>
					<Button
						variant="secondary"
						size="small"
						icon="plus"
						aria-label={`Log one: ${treatment.name}`}
						onPress={() => takeExtra(treatment, date)}
					>
						Log one
					</Button>
				</Row>
			))}
		</List>
	);
}
