import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyVisit } from '../../../test/support/anyVisit.js';
import { aCheckIn, afterOnboarding, anEpisode, aSymptom, aTreatment } from '../../../test/support/records.js';
import { aReport, daysAgo, several } from '../../../test/support/reports.js';
import { migraineBeforePeriods, onTamoxifen } from '../../../test/support/visits.js';
import { englishFor } from '../../english.js';
import { layOutReport } from '../layOut.js';
import { pageHeight } from '../pageHeight.js';
import { PAGE } from '../paper.js';
import { rowsNamedIn } from '../rows.js';
import { withNewWishes } from '../wishes.js';

const sectionOf = (report, kind) =>
	layOutReport(report, String).sections.find((section) => section.kind === kind);

test('her concern is a row, whatever came more often and whichever rows she chose', () => {
	const { diary, wishes } = migraineBeforePeriods();
	const rowsOf = (more) =>
		sectionOf(aReport(diary, { ...wishes, ...more }), 'trends').rows.map(({ name }) => name);
	assert.ok(!rowsOf({ concern: null }).includes('Migraine'));
	assert.equal(rowsOf()[0], 'Migraine');
	assert.deepEqual(rowsOf({ rows: ['brain-fog', 'unknown'] }), ['Migraine', 'Brain fog', 'Bleeding']);
});

test('a concern names a row in her own words', () => {
	const symptomDefs = [
		...afterOnboarding().symptomDefs,
		...['Headaches', 'Migraine with aura', '頭痛', 'IBS'].map((name) => aSymptom(name)),
	];
	const namesIn = (concern) =>
		rowsNamedIn(concern, symptomDefs).map(
			(id) => symptomDefs.find((symptom) => symptom.id === id)?.name ?? id,
		);
	assert.deepEqual(namesIn('MIGRAINES!!'), ['Headaches', 'Migraine with aura']);
	assert.deepEqual(namesIn('the flushes keep me awake'), ['Hot flashes', 'hot_flash', 'roughNight']);
	assert.deepEqual(namesIn('毎日頭痛がします'), ['頭痛']);
	assert.deepEqual(namesIn('My IBS'), ['IBS']);
	assert.deepEqual(namesIn('Can I take ibuprofen with this at night?'), []);
});

test('a change of dose is compared at the change, even when the days before it are outside the range', () => {
	for (const [age, days] of [
		[30, 180],
		[45, 90],
		[28, 30],
	]) {
		const checkIns = several(180, (ago) =>
			aCheckIn(daysAgo(ago), { symptoms: ago > age ? [{ symptomId: 'night-sweats', severity: 2 }] : [] }),
		);
		const doseChanges = [{ date: daysAgo(age), dose: '75' }];
		const treatments = [
			aTreatment('Patch', { kind: 'hormone', dose: '50', startDate: daysAgo(400), doseChanges }),
			aTreatment('Yoga', { startDate: daysAgo(10) }),
		];
		const { lead, text } = sectionOf(aReport({ checkIns, treatments }, { days }), 'opening').lines[2];
		const since = Math.min(42, age + 1);
		assert.equal(
			`${lead} ${text}`,
			`Night sweats down from 42 of 42 days to 0 of ${since} days after the change of ${daysAgo(age)} (Patch from 50 to 75).`,
		);
	}
});

test('a recent change is never said to have done nothing', () => {
	const headlineAfter = (age) => {
		const treatments = [aTreatment('Patch', { kind: 'hormone', startDate: daysAgo(age) })];
		const checkIns = several(90, (ago) => aCheckIn(daysAgo(ago)));
		const { lead, text } = sectionOf(aReport({ checkIns, treatments }), 'opening').lines[2];
		return `${lead} ${text}`;
	};
	assert.match(headlineAfter(10), /before the change of 2026-11-20, which has too few days to judge/);
	assert.match(headlineAfter(20), /^Too few weeks to tell after/);
	assert.match(headlineAfter(30), /^No clear change in symptoms after/);
});

test('night is her own sleeping hours in her own zone, and a flash with no time is neither', () => {
	const user = { timezone: 'America/New_York', sleepsFrom: '08:00', sleepsUntil: '15:00' };
	const episodes = ['14:00', '19:00', '21:00', '15:00'].map((time, index) =>
		anEpisode(`${daysAgo(3)}T${time}:00Z`, { timeUnknown: index === 3 }),
	);
	const { trends } = aReport({ user, episodes, checkIns: [aCheckIn(daysAgo(3))] }).content;
	const { total, atNight, untimed } = trends.find(({ id }) => id === 'hot_flash');
	assert.deepEqual([total, atNight, untimed], [4, 2, 1]);
});

test('she can leave her check-up off the page, but not what needs attention', () => {
	const { diary, wishes } = onTamoxifen();
	const report = aReport(diary, { ...wishes, rows: [] });
	assert.doesNotMatch(JSON.stringify(report), /painfulSex|vaginal|sexImpact/);
	assert.match(sectionOf(report, 'attention').lines[0].lead, /positive for anxiety/);
});

test('any diary stays on one page, with her words and all that needs attention uncut', () => {
	const property = fc.property(fc.nat(), (seed) => {
		const { diary, wishes, identity } = anyVisit(seed);
		const report = aReport(diary, wishes);
		const page = layOutReport(report, () => 'Nov 30, 2026', { writeDay: () => 'Nov 30', ...identity });
		assert.ok(pageHeight(page) <= PAGE.height);
		const words = JSON.stringify(page);
		const { attention, alerts, trends } = report.content;
		const concernRow = trends.find(({ isConcern }) => isConcern)?.name ?? '';
		for (const text of [
			wishes.concern,
			concernRow,
			...wishes.questions,
			...[...attention, ...alerts].map(({ finding }) => finding),
		])
			assert.ok(words.includes(text), text);
		assert.doesNotMatch(words, /NaN|undefined|Infinity|[^:]null|"(x|width|height|share)":(null|-)/);
	});
	fc.assert(property, { seed: 7, numRuns: Number(process.env.RUNS ?? 20), endOnFailure: true });
});

test('a report made by 1.0.0 has the words that 1.0.0 gave it', () => {
	const { report, words } = JSON.parse(readFileSync(new URL('made-by-1.0.0.json', import.meta.url)));
	const { facts, sections, footer } = layOutReport(report, String);
	const wordsOf = ({ title, lines = [], rows = [], note }) => [
		title,
		...lines.flatMap(({ lead, text }) => [lead, text]),
		...rows.flatMap(({ name, figure, detail }) => [name, figure, detail]),
		note,
	];
	assert.deepEqual(
		[...facts, ...sections.flatMap(wordsOf), footer].filter(Boolean).map(englishFor('US')),
		words,
	);
});

test('a draft takes in a newly saved question, and keeps out one that she removed from it', () => {
	const basis = { purpose: 'review', concern: 'Sleep', questions: ['Removed?', 'Asked since?'] };
	const draft = {
		id: 'a',
		days: 90,
		purpose: 'other',
		concern: 'Fog',
		questions: ['Asked since?', 'Typed?'],
		basis,
	};
	const { purpose, concern, questions } = withNewWishes(draft, { ...basis, questions: ['Removed?', 'New?'] });
	assert.deepEqual([purpose, concern, questions], ['other', 'Fog', ['Typed?', 'New?']]);
});
