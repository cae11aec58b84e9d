import { questionAbout } from '@evenkeel/core/appointments/savedQuestions';
import { referenceTo } from '@evenkeel/core/patterns/findings';
import { isLonger } from '@evenkeel/core/patterns/rules';
import { STRENGTHS } from '@evenkeel/core/patterns/sentences';
import { trialOffer } from '@evenkeel/core/trials/offer';
import { useState } from 'react';
import SaveQuestion from '@/components/appointments/SaveQuestion';
import LinedUpCycles from '@/components/cycles/LinedUpCycles';
import DaysBehind from '@/components/patterns/DaysBehind';
import EvidencePicture from '@/components/patterns/EvidencePicture';
import { strengthToneOf } from '@/components/patterns/findingTone';
import { STRENGTH_ICONS } from '@/components/patterns/StrengthLabel';
import TrialOffer from '@/components/trials/TrialOffer';
import { Badge } from '@/components/ui/badge';
import { View } from '@/components/ui/elements';
import { EmptyState } from '@/components/ui/empty-state';
import { ActionRow, List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCycleLinks } from '@/hooks/patterns/useCycleLinks';
import { useEvidence } from '@/hooks/patterns/useEvidence';

const HOW_SURE = {
	early: 'This could still be chance. More days will show whether it holds.',
	steady:
		'This happened too often for chance to be a likely reason. It does not show that one led to the other.',
};
const WEEKLY = 'These were nearly always the same days of the week, which may differ in other ways too.';

function Statement({ finding, sentence = finding.sentence, caution = finding.caution }) {
	return (
		<View className="gap-2">
			<Badge icon={STRENGTH_ICONS[finding.strength]} tone={strengthToneOf(finding)}>
				{STRENGTHS[finding.strength]}
			</Badge>
			<Text variant="question">{sentence}</Text>
			{caution ? <Notice tone="treatment" message={caution} /> : null}
		</View>
	);
}

function Evidence({ evidence }) {
	const { finding, groups, otherwise } = evidence;
	const [showsDays, setShowsDays] = useState(false);
	const foldsDays = isLonger(finding.window);
	const isAmount = finding.kind === 'amount';
	const offer = trialOffer(evidence);
	return (
		<>
			<Statement finding={finding} />
			<List>
				<EvidencePicture {...evidence} />
				{foldsDays && (
					<ActionRow
						title={showsDays ? 'Hide these days' : 'See these days'}
						endIcon={showsDays ? 'chevron-up' : 'chevron-down'}
						onPress={() => setShowsDays(!showsDays)}
					/>
				)}
			</List>
			{showsDays && <DaysBehind groups={groups} />}
			{offer && <TrialOffer offer={offer} />}
			<View className="gap-2">
				{!isAmount && (
					<Text>
						Seen {finding.support} of {finding.total} times. {otherwise}
					</Text>
				)}
				<Text variant="muted">
					{HOW_SURE[finding.strength]} {finding.isWeekly ? WEEKLY : null}
				</Text>
			</View>
			{!foldsDays && <DaysBehind groups={groups} />}
			<Text variant="caption">
				{isAmount ? null : 'A symptom counts when it was moderate or severe. '}Anything that was not recorded
				is left out.
			</Text>
		</>
	);
}

function CycleEvidence({ diary, link }) {
	return (
		<>
			<Statement finding={link} sentence={link.finding} caution={link.advice && `${link.advice}.`} />
			<LinedUpCycles diary={diary} pattern={link} />
			<View className="gap-2">
				<Text>{link.detail}.</Text>
				<Text variant="muted">{HOW_SURE[link.strength]}</Text>
			</View>
			<Text variant="caption">Here a symptom counts at any severity.</Text>
		</>
	);
}

export default function PatternSheet({ window, reference }) {
	const evidence = useEvidence(window, reference);
	const cycles = useCycleLinks(evidence === null && isLonger(window));
	const link = cycles?.links.find((found) => referenceTo(found) === reference);
	const isLoading = evidence === undefined || !cycles;
	return (
		<Sheet
			title="Pattern"
			subtitle={link ? 'Your last 12 months' : `Your last ${window} days`}
			className="gap-4 pt-2"
		>
			{isLoading && <Skeleton />}
			{evidence && <Evidence evidence={evidence} />}
			{link && <CycleEvidence diary={cycles.diary} link={link} />}
			{(evidence || link) && (
				<SaveQuestion text={questionAbout(link?.finding ?? evidence.finding.sentence)} />
			)}
			{!isLoading && !evidence && !link && (
				<EmptyState
					icon="link-2"
					title="This pattern no longer shows"
					message="Patterns follow your diary as it changes. The Patterns tab has your latest."
				/>
			)}
		</Sheet>
	);
}
