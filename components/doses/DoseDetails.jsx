import { isTaken } from '@evenkeel/core/treatments/doses';
import { medicineOf } from '@evenkeel/core/treatments/medicineOf';
import { PATCH_SITES } from '@evenkeel/core/treatments/vocabulary';
import { Button } from '@/components/ui/button';
import { ChipChoice } from '@/components/ui/chip';
import { View } from '@/components/ui/elements';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { TimePicker } from '@/components/ui/time-picker';
import { optionsOf } from '@/lib/options';

const SITE_OPTIONS = optionsOf(PATCH_SITES);

export default function DoseDetails({ dose, actions }) {
	const { treatment, record, time } = dose;
	if (!isTaken(dose))
		return (
			<View className="gap-2 pb-1.5">
				{!record && (
					<Button variant="outline" size="small" icon="skip-forward" onPress={() => actions.skip(dose)}>
						Skip this dose
					</Button>
				)}
				<Text variant="caption">
					Missed one, or late? The leaflet in the box says what to do, and a pharmacist can help.
				</Text>
			</View>
		);
	return (
		<View className="gap-3 pb-1.5">
			<View className="flex-row flex-wrap items-center justify-between gap-2">
				<Text variant="label">Time taken</Text>
				<TimePicker
					label="Time taken"
					value={record.takenTime ?? time}
					onChange={(chosen) => actions.setTime(record, chosen)}
				/>
			</View>
			{medicineOf(treatment).form === 'patch' && (
				<Field label="Where it went" hint="Your leaflet says which places suit this patch.">
					<ChipChoice
						label="Where it went"
						options={SITE_OPTIONS}
						value={record.site}
						onChange={(site) => actions.setSite(record, site)}
					/>
				</Field>
			)}
		</View>
	);
}
