import { rangeEnding } from '@evenkeel/core/dates';
import { clamp } from '@evenkeel/core/numbers';
import { broughtForwardFrom, doseId, dosesOf, doseTotals } from '@evenkeel/core/treatments/doses';
import { daysBehindDoses } from '@evenkeel/core/treatments/dueToday';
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

function extraDoseLabel(treatment, records, today) {
	const dueOn = broughtForwardFrom(treatment, today);
	const isStillDue = dueOn && dosesOf(treatment, records, { from: dueOn, to: dueOn }).length > 0;
	if (isStillDue) return `I had the one for ${monthAndDay(dueOn)} today`;
	return medicineOf(treatment).form === 'patch' ? 'I replaced one that came off' : 'Log another dose now';
}

function totalsInWords({ taken, skipped, notRecorded, extra }) {
	const counts = Object.entries({ taken: taken + extra, skipped, 'not recorded': notRecorded });
	return listed(counts.filter(([, count]) => count > 0).map(([word, count]) => `${count} ${word}`));
}

function Page({ treatment, range, today }) {
	const records = useRecords('doses', { ...range, from: daysBehindDoses(range.from).from });
	if (!records) return <Skeleton cards={1} />;
	const doses = dosesOf(treatment, records, range).reverse();
	return (
		<>
			<Text variant="muted">
				{monthAndDay(range.from)} to {monthAndDay(range.to)}:{' '}
				{totalsInWords(doseTotals(treatment, records, range, today)) || 'nothing recorded'}.
			</Text>
			<List>
				{doses.map((dose) => (
					<DoseRow key={doseId(treatment.id, dose)} dose={dose} isByDate isFillingIn={dose.date < today} />
				))}
			</List>
		</>
	);
}

function Doses({ treatment }) {
	const today = useToday();
	const { takeExtra } = useDoseActions();
	const recent = useRecords('doses', daysBehindDoses(today)) ?? [];
	const [pageCount, setPageCount] = useState(1);
	const last = treatment.stopDate && treatment.stopDate < today ? treatment.stopDate : today;
	const days = daysAPage(treatment, last);
	const pages = Array.from({ length: pageCount }, (_, page) =>
		rangeEnding(rangeEnding(last, page * days + 1).from, days),
	);
	return (
		<Section title="Doses">
			{isTakenOn(treatment, today) && (
				<Button variant="secondary" icon="plus" onPress={() => takeExtra(treatment)}>
					{extraDoseLabel(treatment, recent, today)}
				</Button>
			)}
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
