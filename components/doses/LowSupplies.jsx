import { supplyInWords } from '@/components/doses/supplyWords';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { openSupply } from '@/lib/treatmentRoutes';

// Without it, the number after an Arabic or Hebrew name is drawn before the name.
const LEFT_TO_RIGHT = '\u200e';

export default function LowSupplies({ value: { supplies, dismiss }, today }) {
	return (
		<PromptCard
			icon="package"
			tone="treatment"
			title={
				supplies.every(({ mayBeRefilled }) => mayBeRefilled) ? 'Time for a new count' : 'Time to reorder'
			}
			message={supplies
				.map((supply) => `${supply.treatment.name}${LEFT_TO_RIGHT}: ${supplyInWords(supply, today)}`)
				.join('\n')}
			onDismiss={dismiss}
			dismissLabel="Put away the note about your supply"
		>
			{supplies.map(({ treatment }) => (
				<Button key={treatment.id} variant="secondary" size="small" onPress={() => openSupply(treatment)}>
					I have more {treatment.name}
				</Button>
			))}
		</PromptCard>
	);
}
