import { SLEEP_QUALITIES } from '@evenkeel/core/diary/vocabulary';
import { LIMITS } from '@evenkeel/core/limits';
import { counted } from '@evenkeel/core/words';
import { useWatch } from 'react-hook-form';
import LastEvening from '@/components/checkIn/LastEvening';
import ScaleList from '@/components/checkIn/ScaleList';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { NOT_RECORDED } from '@/constants/wording';

const USUAL_HOURS = 7;

const describeHours = (hours) => (hours === null ? NOT_RECORDED : counted(hours, 'hour'));

export default function SleepStep({ form, date, dayBefore, healthHours }) {
	const enteredHours = useWatch({ control: form.control, name: 'sleepHours' });
	const sleepHours = healthHours ?? enteredHours;

	function setHours(hours) {
		form.setValue('sleepHours', hours);
		form.setValue('sleepSource', 'manual');
		form.setValue('hasEditedHours', true);
	}

	return (
		<>
			<Text variant="question">How did you sleep?</Text>
			<ScaleList form={form} name="sleepQuality" label="Sleep quality" words={SLEEP_QUALITIES} />
			<Field label="Hours asleep, if you know">
				<Stepper
					label="hours"
					value={sleepHours}
					onChange={setHours}
					describe={describeHours}
					min={0}
					max={LIMITS.sleepHours}
					step={0.5}
					start={USUAL_HOURS}
				/>
				{healthHours !== null && (
					<Text variant="caption" className="text-center">
						From your health data. Change it if it looks wrong.
					</Text>
				)}
				{sleepHours !== null && (
					<Button variant="ghost" className="self-center" onPress={() => setHours(null)}>
						Clear hours
					</Button>
				)}
			</Field>
			{dayBefore && <LastEvening form={form} date={date} dayBefore={dayBefore} />}
		</>
	);
}
