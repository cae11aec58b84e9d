import { bleedPlanOn } from '@evenkeel/core/bleeding/bleedingDays';
import { lastBleedAmong } from '@evenkeel/core/bleeding/bleeds';
import { hasHadHysterectomy } from '@evenkeel/core/bleeding/datedFacts';
import { capitalised } from '@evenkeel/core/words';
import BleedList from '@/components/bleeding/BleedList';
import ConcernCard from '@/components/bleeding/ConcernCard';
import HysterectomyDateField from '@/components/bleeding/HysterectomyDateField';
import { lastBegan } from '@/components/bleeding/lastBegan';
import WhatCyclesShow from '@/components/cycles/WhatCyclesShow';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { DrawnLater } from '@/components/ui/drawn-later';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Banner } from '@/components/ui/tile';
import { useBleedingHistory } from '@/hooks/bleeding/useBleedingHistory';
import { useBleedingWords } from '@/hooks/bleeding/useBleedingWords';
import { usePastPeriods } from '@/hooks/bleeding/usePastPeriods';
import { useCycles } from '@/hooks/cycles/useCycles';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { dayWithYear, monthAndDay } from '@/lib/format';

const IF_PLANNED = { ask: 'edit that day and mark it as expected', none: 'add that to Treatments' };

/** The card, with what she can put right if it rests on something that Evenkeel does not know. */
function Concerns({ concerns, diary }) {
	const unexplained = concerns.find(({ kind }) => kind.startsWith('after_') || kind === 'on_hrt');
	const remedy = unexplained && IF_PLANNED[bleedPlanOn(diary, unexplained.lastDate)];
	return (
		<ConcernCard concerns={concerns}>
			{remedy && (
				<Text variant="caption">If it was the planned bleed on cyclical hormone therapy, {remedy}.</Text>
			)}
			{['after_menopause', 'after_periods_stopped'].includes(unexplained?.kind) &&
				diary.user.stage !== 'post_menopause' && (
					<Text variant="caption">
						If you still had periods then, give the date of your last one in Settings, under About you.
					</Text>
				)}
		</ConcernCard>
	);
}

function LastBleed({ bleed, nextPeriod, today }) {
	const { lead, when } = lastBegan(bleed, today);
	const range = nextPeriod && `${monthAndDay(nextPeriod.from)} and ${monthAndDay(nextPeriod.to)}`;
	return (
		<Banner
			tone="period"
			art="moon"
			icon="droplet"
			label={lead}
			title={capitalised(when)}
			detail={
				range
					? `The next may begin between ${range}. Do not rely on this for contraception.`
					: `On ${dayWithYear(bleed.firstDay)}`
			}
		/>
	);
}

function NoBleeds({ isPartial, loadEarlier }) {
	const { flag, none } = useBleedingWords();
	return (
		<>
			<EmptyState
				icon="droplet"
				title={isPartial ? `${none} lately` : none}
				message={`If you have any, choose “${flag}” in a check-in and it will be kept here.`}
			/>
			{isPartial && (
				<Button variant="ghost" onPress={loadEarlier}>
					Look further back
				</Button>
			)}
		</>
	);
}

function History({ diary, concerns, ...list }) {
	const { bleeds } = list;
	const { user, today } = diary;
	const { nextPeriod, ...cycles } = useCycles(diary, bleeds);
	const { add } = usePastPeriods();
	const last = lastBleedAmong(bleeds);
	// One from memory may be older than logged ones that are not loaded.
	const isLastKnown = last && !(list.isPartial && last.end < diary.checkIns[0].date);
	return (
		<>
			{concerns.length > 0 && <Concerns concerns={concerns} diary={diary} />}
			{bleeds.length > 0 && hasHadHysterectomy(user) && !user.hysterectomyDate && <HysterectomyDateField />}
			{isLastKnown && <LastBleed bleed={last} nextPeriod={nextPeriod} today={today} />}
			{cycles.cycles.length > 0 && <WhatCyclesShow {...cycles} />}
			{bleeds.length === 0 && <NoBleeds {...list} />}
			<DrawnLater>
				{bleeds.length > 0 && <BleedList {...list} />}
				<DateField
					label="Add a past period, if it is not logged"
					hint="Add as many as you like. Nothing else is recorded for those days."
					placeholder="Choose its first day"
					value={null}
					onChange={add}
				/>
			</DrawnLater>
		</>
	);
}

export default function PeriodsSheet() {
	const history = useBleedingHistory();
	const { title } = useBleedingWords();
	const hasWholeDiary = useHasWholeDiary();
	const content = history ? <History {...history} /> : <Skeleton />;
	return <Sheet title={title}>{hasWholeDiary ? content : <DiaryOnItsWay />}</Sheet>;
}
