import { usualRhythmsOf } from '@evenkeel/core/treatments/catalogue';
import { coilDates, isCoil } from '@evenkeel/core/treatments/hormones';
import { NO_ROUTINE } from '@evenkeel/core/treatments/routine';
import {
	isRoutineChanged,
	routineFaults,
	routineStart,
	treatmentFrom,
} from '@evenkeel/core/treatments/treatmentAnswers';
import { RHYTHMS } from '@evenkeel/core/treatments/vocabulary';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import DoseReminderFields from '@/components/reminders/DoseReminderFields';
import RoutineFields from '@/components/treatments/RoutineFields';
import SchedulePreview from '@/components/treatments/SchedulePreview';
import TreatmentDate from '@/components/treatments/TreatmentDate';
import { ChipChoice } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { optionsOf } from '@/lib/options';

const NO_SCHEDULE = { value: null, label: 'No schedule' };
const ANOTHER = { value: 'another', label: 'Something else' };

/** Whether a routine is a usual one, whichever weekdays and times she has chosen for it. */
const isLike = (routine, usual) =>
	Object.entries(usual).every(([field, value]) =>
		Array.isArray(value) ? value.length === routine[field].length : value === routine[field],
	);

function RhythmChoice({ answers: { name, routine }, start, hasSchedule, onChange }) {
	const [wantsAnother, setWantsAnother] = useState(false);
	const usual = usualRhythmsOf(name, start);
	const chosen = usual.find((each) => isLike(routine, each.routine));
	// Between unticking one weekday and ticking the next, the choices above them must not move.
	const isNearUsual = !routine.rhythm || usual.some((each) => each.routine.rhythm === routine.rhythm);
	const showsAll = usual.length === 0 || wantsAnother || !isNearUsual;

	function chooseUsual(label) {
		setWantsAnother(label === ANOTHER.value);
		const picked = usual.find((each) => each.label === label);
		if (picked && picked !== chosen) onChange({ ...NO_ROUTINE, ...picked.routine, dayOne: routine.dayOne });
	}

	return (
		<>
			{usual.length > 0 && (
				<Field label="What does your prescription say?">
					<ChipChoice
						label="Usual rhythms"
						options={[...usual.map(({ label }) => ({ value: label, label })), ANOTHER]}
						value={showsAll ? ANOTHER.value : chosen?.label}
						onChange={chooseUsual}
					/>
				</Field>
			)}
			{showsAll && (
				<Field label="Rhythm">
					<ChipChoice
						label="Rhythm"
						options={[...(hasSchedule ? [] : [NO_SCHEDULE]), ...optionsOf(RHYTHMS)]}
						value={routine.rhythm}
						onChange={(rhythm) => onChange({ ...routine, rhythm })}
					/>
				</Field>
			)}
		</>
	);
}

/** When a treatment is due, with the weeks that this gives and its reminders. */
export default function ScheduleFields({ control, saved, today }) {
	const answers = useWatch({ control });
	const { field } = useController({ control, name: 'routine' });
	const faults = routineFaults(answers, saved, today);
	const treatment = Object.keys(faults).length === 0 && treatmentFrom(answers, saved, today);
	const { rhythm } = answers.routine;
	const start = routineStart(answers, saved);
	const hasTimes = Boolean(rhythm) && rhythm !== 'asNeeded';

	if (isCoil(answers))
		return (
			<TreatmentDate
				control={control}
				name="replaceOn"
				label="Replace by"
				hint="As part of HRT, UK advice is five years from its fitting. Use the date that your clinic gave you."
				value={answers.replaceOn ?? coilDates(treatment, today).replaceOn}
				error={faults.replaceOn}
			/>
		);
	return (
		<Section title="When do you take it?" className="gap-4">
			<RhythmChoice
				answers={answers}
				start={start}
				hasSchedule={saved?.schedules?.length > 0}
				onChange={field.onChange}
			/>
			{hasTimes && (
				<RoutineFields
					control={control}
					answers={answers}
					start={start}
					faults={faults}
					onChange={(changes) => field.onChange({ ...answers.routine, ...changes })}
				/>
			)}
			{saved && isRoutineChanged(answers, saved, today) && (
				<TreatmentDate
					control={control}
					name="routineFrom"
					label="This schedule starts on"
					hint="Earlier days stay as they were."
				/>
			)}
			{hasTimes && treatment && (
				<SchedulePreview treatment={treatment} from={start > today ? start : today} />
			)}
			{hasTimes && <DoseReminderFields control={control} />}
		</Section>
	);
}
