import { SEVERITIES } from '@evenkeel/core/diary/vocabulary';
import { LIMITS } from '@evenkeel/core/limits';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import DayFlags from '@/components/checkIn/DayFlags';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChipToggles } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { FormInput } from '@/components/ui/input';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { optionsOf } from '@/lib/options';

const SEVERITY_OPTIONS = optionsOf(SEVERITIES);
const MODERATE = 2;

function NothingOffered() {
	return useHasWholeDiary() ? (
		<Text variant="muted">Your list is empty. Choose Edit list to add some.</Text>
	) : (
		<DiaryOnItsWay />
	);
}

export default function SymptomsStep({ form, offered }) {
	const [symptoms, note] = useWatch({ control: form.control, name: ['symptoms', 'note'] });
	const severities = new Map(symptoms.map(({ symptomId, severity }) => [symptomId, severity]));
	const chosen = offered.filter(({ id }) => severities.has(id));

	const choose = (ids) =>
		form.setValue(
			'symptoms',
			ids.map((symptomId) => ({ symptomId, severity: severities.get(symptomId) ?? MODERATE })),
		);
	const rate = (id, severity) =>
		form.setValue(
			'symptoms',
			symptoms.map((symptom) => (symptom.symptomId === id ? { symptomId: id, severity } : symptom)),
		);

	return (
		<>
			<View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
				<Text variant="question" className="shrink">
					Any symptoms?
				</Text>
				<Button variant="ghost" className="px-0" onPress={() => router.navigate('/symptoms')}>
					Edit list
				</Button>
			</View>
			{offered.length > 0 ? (
				<ChipToggles
					label="Symptoms"
					options={offered.map(({ id, name }) => ({ value: id, label: name }))}
					values={[...severities.keys()]}
					onChange={choose}
				/>
			) : (
				<NothingOffered />
			)}
			{chosen.length > 0 && (
				<Card>
					{chosen.map(({ id, name }) => (
						<View key={id} className="gap-1.5">
							<Text>{name}</Text>
							<Segments
								label={`How strong: ${name}`}
								options={SEVERITY_OPTIONS}
								value={severities.get(id)}
								onChange={(severity) => rate(id, severity)}
							/>
						</View>
					))}
				</Card>
			)}
			<Field label="Also on this day">
				<DayFlags form={form} />
			</Field>
			<FormInput
				control={form.control}
				name="note"
				label="Note"
				multiline
				placeholder="Anything you want to remember"
				hint={note ? `${note.length} of ${LIMITS.noteLength} characters` : undefined}
			/>
		</>
	);
}
