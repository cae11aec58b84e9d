import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useHelplines } from '@/hooks/assistant/useHelplines';
import { openLink } from '@/lib/openLink';

const call = (number) =>
	openLink(`tel:${number.replaceAll(' ', '')}`, `This device cannot make calls. Dial ${number} on a phone.`);

/** Her country's numbers, led by the one for `purpose`, which is red unless the moment `isCalm`. */
export default function Helplines({ purpose = 'emergency', isCalm = false }) {
	const { helplines } = useHelplines();
	if (!helplines)
		return <Text variant="strong">Call your local emergency number, or go to the nearest hospital.</Text>;

	const leads = (line) => line.purpose === purpose;
	return (
		<Field label={helplines.country}>
			{[...helplines.lines]
				.sort((a, b) => leads(b) - leads(a))
				.map((line) => (
					<Button
						key={line.purpose}
						variant={leads(line) && !isCalm ? 'destructive' : 'outline'}
						icon="phone"
						onPress={() => call(line.number)}
					>
						{line.name}: {line.number}
					</Button>
				))}
		</Field>
	);
}
