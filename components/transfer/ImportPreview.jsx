import { useState } from 'react';
import ImportFindings from '@/components/transfer/ImportFindings';
import ImportOutcome from '@/components/transfer/ImportOutcome';
import { Button } from '@/components/ui/button';
import { ChipToggles } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Failure } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';

// A backup knows what she tracked. Another app's list could turn a ten-second check-in into a chore.
const trackedAtFirst = (source, symptoms) =>
	source === 'backup' ? symptoms.filter(({ active }) => active).map(({ id }) => id) : [];

export default function ImportPreview({ fileName, summary, plan, error, onSave, onCancel }) {
	const newSymptoms = plan.additions.symptomDefs;
	const [trackedIds, setTrackedIds] = useState(() => trackedAtFirst(summary.source, newSymptoms));

	const footer = plan.isEmpty ? (
		<Button onPress={onCancel}>Choose another file</Button>
	) : (
		<>
			<Button onPress={() => onSave(trackedIds)}>Add to my diary</Button>
			<Button variant="ghost" onPress={onCancel}>
				Cancel
			</Button>
		</>
	);

	return (
		<Screen className="gap-5" footer={footer} scrollProps={{ tabIndex: 0 }}>
			<Failure error={error} />
			<ImportOutcome fileName={fileName} source={summary.source} plan={plan} />
			<ImportFindings {...summary} />
			{newSymptoms.length > 0 && (
				<Field
					label="New symptoms"
					hint="Tick any you want in your daily check-in. Their history is kept either way."
				>
					<ChipToggles
						label="New symptoms"
						options={newSymptoms.map(({ id, name }) => ({ value: id, label: name }))}
						values={trackedIds}
						onChange={setTrackedIds}
					/>
				</Field>
			)}
		</Screen>
	);
}
