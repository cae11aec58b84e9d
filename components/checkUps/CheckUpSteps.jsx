import { IMPACT_LEVELS, IMPACTS, INTIMATE_SYMPTOMS, PHQ4 } from '@evenkeel/core/checkUps/questions';
import { useController } from 'react-hook-form';
import { Card } from '@/components/ui/card';
import { ChipChoice, ChipToggles } from '@/components/ui/chip';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { optionsOf } from '@/lib/options';

/** Tapping her answer again clears it. */
function Scale({ control, name, label, answers }) {
	const { field } = useController({ control, name });
	return (
		<Card className="gap-2">
			<Text variant="strong">{label}</Text>
			<ChipChoice
				label={label}
				options={optionsOf(answers)}
				value={field.value}
				onChange={(answer) => field.onChange(answer === field.value ? null : answer)}
			/>
		</Card>
	);
}

function Scales({ items, ...props }) {
	return (
		<View className="gap-2">
			{Object.entries(items).map(([name, label]) => (
				<Scale key={name} name={name} label={label} {...props} />
			))}
		</View>
	);
}

function Asked({ question, hint }) {
	return (
		<View className="gap-1">
			<Text variant="headline" role="heading" aria-level={2}>
				{question}
			</Text>
			{hint ? <Text variant="muted">{hint}</Text> : null}
		</View>
	);
}

const OUR_OWN = 'These are Evenkeel’s own questions. They have not been validated in research.';

function ImpactStep({ control }) {
	return (
		<>
			<Asked
				question="In the last two weeks, how much have symptoms got in the way of these?"
				hint="Skip any that do not apply."
			/>
			<Scales control={control} items={IMPACTS} answers={IMPACT_LEVELS} />
			<Text variant="caption">{OUR_OWN}</Text>
		</>
	);
}

function IntimateStep({ control }) {
	const { field } = useController({ control, name: 'intimate' });
	return (
		<>
			<Asked
				question="Have you noticed any of these?"
				hint="They often go unmentioned, and a doctor can help with each."
			/>
			<ChipToggles
				label="Intimate symptoms"
				options={optionsOf(INTIMATE_SYMPTOMS)}
				values={field.value}
				onChange={field.onChange}
			/>
			<Text variant="caption">{OUR_OWN}</Text>
		</>
	);
}

function MoodStep({ control }) {
	return (
		<>
			<Asked question={PHQ4.question} />
			<Scales control={control} items={PHQ4.items} answers={PHQ4.answers} />
			<Text variant="caption">{PHQ4.credit}</Text>
		</>
	);
}

export const CHECK_UP_STEPS = [ImpactStep, IntimateStep, MoodStep];
