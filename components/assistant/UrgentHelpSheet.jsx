import { HELPLINES } from '@evenkeel/core/assistant/helplines';
import Helplines from '@/components/assistant/Helplines';
import { ChipChoice } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { List, Row } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useHelplines } from '@/hooks/assistant/useHelplines';

const COUNTRIES = [
	...Object.entries(HELPLINES).map(([value, { country }]) => ({ value, label: country })),
	{ value: 'elsewhere', label: 'Somewhere else' },
];

const SIGNS = {
	'Call emergency services for': [
		'Chest pain or pressure, or trouble breathing',
		'Sudden weakness, confusion, or trouble with speech or sight',
		'A sudden, severe headache',
		'Heavy bleeding with dizziness, or soaking a pad an hour for over two hours',
		'Collapse, or a swelling tongue or throat',
		'An overdose, or any immediate danger',
	],
	'Get care today for': [
		'One painful, swollen or warm leg',
		'Urine symptoms with fever, back pain or blood',
		'Yellow skin or eyes',
		'A red, swollen joint with fever',
	],
};

export default function UrgentHelpSheet() {
	const { region, chooseRegion } = useHelplines();
	return (
		<Sheet title="Urgent help">
			<Text variant="strong">
				If you feel very unwell or unsafe, or are thinking of harming yourself, please call now.
			</Text>
			<Helplines />
			<Field label="Show numbers for">
				<ChipChoice label="Country" options={COUNTRIES} value={region} onChange={chooseRegion} />
			</Field>
			{Object.entries(SIGNS).map(([label, signs]) => (
				<Field key={label} label={label}>
					<List>
						{signs.map((sign) => (
							<Row key={sign} title={sign} />
						))}
					</List>
				</Field>
			))}
		</Sheet>
	);
}
