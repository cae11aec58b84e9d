import { addDays, rangeEnding } from '@evenkeel/core/dates';
import { clamp } from '@evenkeel/core/numbers';
import { broughtForwardFrom, doseId, dosesOf, doseTotals } from '@evenkeel/core/treatments/doses';
import { daysBehindDoses, dueTonight, isLastNights, lateDose } from '@evenkeel/core/treatments/dueToday';
import { isTakenOn } from '@evenkeel/core/treatments/events';
import { medicineOf } from '@evenkeel/core/treatments/medicineOf';
import { routineOn } from '@evenkeel/core/treatments/routine';
import { longestGap } from '@evenkeel/core/treatments/schedules';
import { listed } from '@evenkeel/core/words';
import { useState } from 'react';
import DoseRow from '@/components/doses/DoseRow';
import TreatmentHistory from '@/components/treatments/TreatmentHistory';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/diary/useRecords';
import { useDoseActions } from '@/hooks/doses/useDoseActions';
import { useHour } from '@/hooks/doses/useDoses';
import { useToday } from '@/hooks/useClock';
import { monthAndDay } from '@/lib/format';
import { goBack } from '@/lib/goBack';

const DAYS_A_PAGE = { fewest: 28, most: 180 };

/** Long enough to hold her last ring or injection. */
function daysAPage(treatment, date) {
	const routine = routineOn(treatment, date);
	return clamp(
		(routine.rhythm === 'every' ? 2 : 1) * longestGap(routine),
		DAYS_A_PAGE.fewest,
		DAYS_A_PAGE.most,
	);
}

/** Logs a dose now. A ring or an injection stands for the one that is nearly due, or else for one that is late. */
function DoseNow({ treatment, today }) {
	const { take, takeExtra } = useDoseActions();
	const records = useRecords('doses', daysBehindDoses(today, [treatment]));
	if (!records) return null;
	const isPatch = medicineOf(treatment).form === 'patch';
	const dueOn = broughtForwardFrom(treatment, today);
	const isStillDue = dueOn && dosesOf(treatment, records, { from: dueOn, to: dueOn }).length > 0;
	const late = isStillDue || isPatch ? undefined : lateDose(treatment, records, today);
	const standsFor = isStillDue ? dueOn : late?.date;
	const another = isPatch ? 'I replaced one that came off' : 'Log another dose now';
	return (
		<Button variant="secondary" icon="plus" onPress={() => (late ? take(late) : takeExtra(treatment))}>
			{standsFor ? `I had the one for ${monthAndDay(standsFor)} today` : another}
		</Button>
	);
}

function totalsInWords({ taken, skipped, notRecorded, extra }) {
	const counts = Object.entries({ taken: taken + extra, skipped, 'not recorded': notRecorded });
	return listed(counts.filter(([, count]) => count > 0).map(([word, count]) => `${count} ${word}`));
}

function Page({ treatment, range, today }) {
	const clock = { today, time: useHour() };
	const records = useRecords('doses', { from: daysBehindDoses(range.from).from, to: addDays(range.to, 1) });
	if (!records) return <Skeleton cards={1} />;
	const tonight = range.to === today ? dueTonight(treatment, records, clock) : [];
	const doses = [...dosesOf(treatment, records, range), ...tonight]
		.map((dose) => ({ ...dose, isLastNight: isLastNights(dose, clock) }))
		.reverse();
	return (
		<>
			<Text variant="muted">
				{monthAndDay(range.from)} to {monthAndDay(range.to)}:{' '}
				{totalsInWords(doseTotals(treatment, records, range, today)) || 'nothing recorded'}.
			</Text>
			<List>
				{doses.map((dose) => (
					<DoseRow key={doseId(treatment.id, dose)} dose={dose} isByDate isEarlierDay={dose.date < today} />
				))}
			</List>
		</>
	);
}

function Doses({ treatment }) {
	const today = useToday();
	const [pageCount, setPageCount] = useState(1);
	const last = treatment.stopDate && treatment.stopDate < today ? treatment.stopDate : today;
	const days = daysAPage(treatment, last);
	const pages = Array.from({ length: pageCount }, (_, page) =>
		rangeEnding(rangeEnding(last, page * days + 1).from, days),
	);
	return (
		<Section title="Doses">
			{isTakenOn(treatment, today) && <DoseNow treatment={treatment} today={today} />}
			{pages.map((range) => (
				<Page key={range.to} treatment={treatment} range={range} today={today} />
			))}
			{pages.at(-1).from > treatment.schedules[0].from && (
				<Button variant="ghost" onPress={() => setPageCount(pageCount + 1)}>
					Show earlier doses
				</Button>
			)}
		</Section>
	);
}

/** A treatment's changes and its doses, where she can fill in earlier days. */
export default function DosesSheet({ treatment }) {
	const hasDoses = treatment.schedules?.length > 0 && medicineOf(treatment).form !== 'coil';
	return (
		<Sheet title="History" subtitle={treatment.name} onClose={() => goBack('/more/treatments')}>
			<TreatmentHistory treatment={treatment} />
			{hasDoses && <Doses treatment={treatment} />}
		</Sheet>
	);
}
