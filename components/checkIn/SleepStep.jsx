import { SLEEP_QUALITIES } from '@evenkeel/core/diary/vocabulary';
import { LIMITS } from '@evenkeel/core/limits';
import { counted } from '@evenkeel/core/words';
import { useWatch } from 'react-hook-form';
import LastEvening from '@/components/checkIn/LastEvening';
import ScaleTiles from '@/components/checkIn/ScaleTiles';
import { View } from '@/components/ui/elements';
import { List } from '@/components/ui/list';
import { StepperRow } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { subjectOf } from '@/lib/subjects';

const USUAL_HOURS = 7;

export default function SleepStep({ form, start: { date, dayBefore, lastNight }, healthHours }) {
	const [enteredHours, timesWoken] = useWatch({ control: form.control, name: ['sleepHours', 'timesWoken'] });

	function setHours(hours) {
		form.setValue('sleepHours', hours);
		form.setValue('sleepSource', 'manual');
		form.setValue('hasEditedHours', true);
	}

	return (
		<>
			<Text variant="question">How did you sleep?</Text>
			<View className="gap-2">
				<ScaleTiles
					form={form}
					name="sleepQuality"
					label="Sleep quality"
					scale="sleep"
					words={SLEEP_QUALITIES}
				/>
				<List>
					<StepperRow
						{...subjectOf('sleepHours')}
						title="Hours asleep"
						label="hours"
						value={healthHours ?? enteredHours}
						onChange={setHours}
						describe={(hours) => counted(hours, 'hour')}
						min={0}
						max={LIMITS.sleepHours}
						step={0.5}
						start={USUAL_HOURS}
					/>
					<StepperRow
						{...subjectOf('timesWoken')}
						title="Times woken"
						label="times woken"
						value={timesWoken ?? null}
						onChange={(times) => form.setValue('timesWoken', times)}
						describe={(times) => counted(times, 'time')}
						min={0}
						max={LIMITS.timesWoken}
						start={1}
						lowStart={0}
					/>
				</List>
				{healthHours !== null && (
					<Text variant="caption">From your health data. Change it if it looks wrong.</Text>
				)}
				{lastNight && <Text variant="caption">{lastNight.sentence}</Text>}
			</View>
			{dayBefore && <LastEvening form={form} date={date} dayBefore={dayBefore} />}
		</>
	);
}
