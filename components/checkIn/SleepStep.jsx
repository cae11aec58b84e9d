import { SLEEP_QUALITIES } from '@evenkeel/core/diary/vocabulary';
import { LIMITS } from '@evenkeel/core/limits';
import { counted } from '@evenkeel/core/words';
import { useWatch } from 'react-hook-form';
import LastEvening from '@/components/checkIn/LastEvening';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { RadioList } from '@/components/ui/list';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { NOT_RECORDED } from '@/constants/wording';
import { optionsOf } from '@/lib/options';

const QUALITY_OPTIONS = optionsOf(SLEEP_QUALITIES).reverse();
const USUAL_HOURS = 7;

const describeHours = (hours) => (hours === null ? NOT_RECORDED : counted(hours, 'hour'));

export default function SleepStep({ form, date, dayBefore, healthHours }) {
	const [sleepQuality, enteredHours] = useWatch({
		control: form.control,
		name: ['sleepQuality', 'sleepHours'],
	});
	const sleepHours = healthHours ?? enteredHours;

	function setHours(hours) {
		form.setValue('sleepHours', hours);
		form.setValue('sleepSource', 'manual');
		form.setValue('hasEditedHours', true);
	}

	return (
		<>
			<Text variant="question">How did you sleep?</Text>
			<RadioList
				label="Sleep quality"
				options={QUALITY_OPTIONS}
				value={sleepQuality}
				onChange={(value) => form.setValue('sleepQuality', value)}
			/>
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
