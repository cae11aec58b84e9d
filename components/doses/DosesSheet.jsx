import { rangeEnding } from '@evenkeel/core/dates';
import { doseId, dosesOf, doseTotals } from '@evenkeel/core/treatments/doses';
import { isTakenOn } from '@evenkeel/core/treatments/events';
import { medicineOf } from '@evenkeel/core/treatments/medicineOf';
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

const DAYS_A_PAGE = 28;

function totalsInWords({ taken, skipped, notRecorded, extra }) {
	const counts = Object.entries({ taken: taken + extra, skipped, 'not recorded': notRecorded });
	return listed(counts.filter(([, count]) => count > 0).map(([word, count]) => `${count} ${word}`));
}

function Page({ treatment, range, today }) {
	const records = useRecords('doses', range);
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
	const [pageCount, setPageCount] = useState(1);
	const last = treatment.stopDate && treatment.stopDate < today ? treatment.stopDate : today;
	const pages = Array.from({ length: pageCount }, (_, page) =>
		rangeEnding(rangeEnding(last, page * DAYS_A_PAGE + 1).from, DAYS_A_PAGE),
	);
	return (
		<Section title="Doses">
			{pages.map((range) => (
				<Page key={range.to} treatment={treatment} range={range} today={today} />
			))}
			{pages.at(-1).from > treatment.schedules[0].from && (
				<Button variant="ghost" onPress={() => setPageCount(pageCount + 1)}>
					Show earlier doses
				</Button>
			)}
			{isTakenOn(treatment, today) && (
				<Button variant="secondary" icon="plus" onPress={() => takeExtra(treatment)}>
					{medicineOf(treatment).form === 'patch' ? 'I replaced one that came off' : 'Log another dose now'}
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
