import { byDate } from '@evenkeel/core/dates';
import { asTyped } from '@evenkeel/core/english';
import { sideEffectsIn, treatmentEvents } from '@evenkeel/core/treatments/events';
import { isCoil } from '@evenkeel/core/treatments/hormones';
import { routineOn } from '@evenkeel/core/treatments/routine';
import { stretchesOf } from '@evenkeel/core/treatments/schedules';
import { eventInWords, scheduleInWords } from '@/components/treatments/treatmentWords';
import { List, Row } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { dayWithYear } from '@/lib/format';

const ALWAYS = { from: '1900-01-01', to: '2199-12-31' };
const ICONS = { start: 'play', doseChange: 'sliders', stop: 'pause-circle' };

/** Each new coil, or each change of days or times. */
const laterSchedules = (treatment) =>
	stretchesOf(treatment, ALWAYS)
		.filter(({ from }) => from > treatment.startDate)
		.map(({ from: date }) =>
			isCoil(treatment)
				? { date, icon: 'refresh-cw', title: 'New coil fitted' }
				: { date, icon: 'calendar', title: scheduleInWords(routineOn(treatment, date)) },
		)
		.filter(({ title }) => title);

export default function TreatmentHistory({ treatment }) {
	const events = treatmentEvents([treatment], ALWAYS).map((event) => ({
		...event,
		icon: ICONS[event.type],
		title: eventInWords(event),
	}));
	const effects = sideEffectsIn([treatment], ALWAYS).map(({ date, name }) => ({
		date,
		icon: 'edit-3',
		title: `Side effect: ${asTyped(name)}`,
	}));
	const rows = [...effects, ...laterSchedules(treatment), ...events].sort(byDate).reverse();
	return (
		<Section title="Changes">
			<List>
				{rows.map(({ icon, title, date, reason }, index) => (
					<Row
						key={index}
						icon={icon}
						tone="treatment"
						title={title}
						detail={[dayWithYear(date), asTyped(reason)].filter(Boolean).join(' · ')}
					/>
				))}
			</List>
		</Section>
	);
}
