import * as words from '../wording.js';

const COMES_FOR = { first: 'A first visit about these symptoms.', review: 'A review of her treatment.' };

function whoLine({ ageThisYear, stage, medicalContext, treatments }, most) {
	const taking = treatments.filter(
		({ kind, stopDate }) => !stopDate && ['hormone', 'medicine'].includes(kind),
	);
	const names = { count: taking.length, first: taking.map(({ name }) => name) };
	const facts = [
		words.knownContext(medicalContext),
		most.treatments > 0 && taking.length > 0 && `Takes ${words.someOf(names, most.entries, String)}`,
	];
	return {
		label: 'Who',
		lead: words.sentences([ageThisYear && `Age ${ageThisYear} this year`, words.stageWords(stage)]),
		text: words.sentences(facts),
	};
}

const wantsLine = ({ concern, content }) =>
	concern
		? { label: 'Main concern', lead: `“${concern}”` }
		: { label: 'Here for', lead: COMES_FOR[content.purpose] ?? 'Advice on these symptoms.' };

function changedLine({ comparison, findings, regimens }, most, { writeDay }) {
	const label = 'What has changed';
	if (!comparison) return { label, text: words.TOO_FEW_TO_COMPARE };
	const { turn, later, changes, unsure, stillHard } = comparison;
	const change = changes[0] ?? unsure;
	const what = turn && most.treatments > 0 ? ` (${words.turnWords(turn.changes, most.entries)})` : '';
	const when = turn && `after the change of ${writeDay(turn.date)}${what}`;
	const nothing = turn?.isEarly ? 'Too few weeks to tell' : 'No clear change in symptoms';
	const { from: latest } = regimens.at(-1);
	const remark = [
		latest > later.to && `That was before the change of ${writeDay(latest)}, which has too few days to judge`,
		findings.find(({ kind, isConcern }) => kind === 'cycle' && isConcern)?.sentence,
		stillHard && `${stillHard.name} lately moderate or severe on ${words.shareWords(stillHard)}`,
	].find(Boolean);
	return {
		label,
		lead: `${change ? words.changeWords(change) : nothing}${when ? '' : '.'}`,
		text: words.sentences([
			when,
			unsure && 'This could be a passing spell',
			(most.symptoms > 0 || latest > later.to) && remark,
		]),
	};
}

/** Who she is, what she wants and what has changed. */
export const openingSection = (report, most, dates) => ({
	kind: 'opening',
	title: 'In brief',
	lines: [whoLine(report.content, most), wantsLine(report), changedLine(report.content, most, dates)],
});

export const attentionSection = ({ attention, alerts = [] }, { writeDate }) => ({
	kind: 'attention',
	title: 'Needs attention',
	lines: [
		...attention.map((finding) => words.attentionLine(finding, writeDate)),
		...alerts.map(({ finding, date }) => ({
			lead: `${finding}.`,
			text: date && `Noted ${writeDate(date)}.`,
		})),
	],
});
