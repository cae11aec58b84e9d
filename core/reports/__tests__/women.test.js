// The pages of the sample accounts. Their counts are made again from the raw records, with none of the app's readers.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onNightShifts } from '../../../dev/women/nights.js';
import { onAPatch } from '../../../dev/women/patch.js';
import { onTamoxifen } from '../../../dev/women/tamoxifen.js';
import { aReport, daysAgo, several } from '../../../test/support/reports.js';
import { visitOf } from '../../../test/support/visits.js';
import { layOutReport } from '../layOut.js';

function pageOf(woman, days) {
	const { diary, wishes } = visitOf(woman);
	const report = aReport(diary, { ...wishes, days });
	const text = JSON.stringify(layOutReport(report, String)).replace(/\p{Cf}/gu, '');
	const checkInsByAge = several(300, (age) => diary.checkIns.find(({ date }) => date === daysAgo(age)));
	const says = (words) => assert.ok(text.includes(words), words);
	return { diary, content: report.content, text, checkInsByAge, says };
}

const count = (list, holds) => list.filter(holds).length;

const severityOf = (id) => (checkIn) => checkIn.symptoms.find(({ symptomId }) => symptomId === id)?.severity;

/** Her last 90 days' check-ins that followed one which `holds`, and those that followed any other. */
const daysAfter = (checkInsByAge, holds) =>
	[true, false].map((wanted) =>
		checkInsByAge
			.slice(0, 89)
			.filter(
				(checkIn, age) => checkIn && checkInsByAge[age + 1] && holds(checkInsByAge[age + 1]) === wanted,
			),
	);

const toHalves = (checkIns) =>
	Math.round((2 * checkIns.reduce((sum, { sleepHours }) => sum + sleepHours, 0)) / checkIns.length) / 2;

test('the counts in a pattern and an amount agree with a recount, and a pair is told once', () => {
	const { checkInsByAge, says, text } = pageOf(onNightShifts, 90);
	const [after, other] = daysAfter(checkInsByAge, ({ triggers }) => Object.values(triggers)[0]);
	const rough = (checkIns) =>
		`${count(checkIns, ({ sleepQuality }) => sleepQuality <= 2)} of ${checkIns.length}`;
	says(
		`Rough nights often came after a night shift. Seen ${rough(after)} times, and ${rough(other)} otherwise.`,
	);
	says(
		`About ${toHalves(after)} hours of sleep on nights after a night shift, and ${toHalves(other)} on other nights.`,
	);
	says(`From ${after.length} such days, and ${other.length} others.`);
	assert.doesNotMatch(text, /night shift often came after/);
});

test('the counts in a cycle link agree with a recount', () => {
	const { checkInsByAge, diary, says } = pageOf(onNightShifts, 90);
	const hadMigraine = severityOf(diary.symptomDefs.find(({ name }) => name === 'Migraine').id);
	const starts = checkInsByAge.flatMap((checkIn, age) =>
		checkIn?.period && !checkInsByAge[age + 1]?.period ? age : [],
	);
	const leadUps = starts.map((age) => checkInsByAge.slice(age + 1, age + 6).filter(Boolean));
	const before = leadUps.flat();
	// Other days are those within 18 of a lead-up.
	const others = checkInsByAge.filter(
		(checkIn, age) =>
			checkIn && !before.includes(checkIn) && starts.some((start) => Math.abs(start + 3 - age) <= 20),
	);
	says(`five days before ${count(leadUps, (days) => days.some(hadMigraine))} of ${starts.length} periods`);
	says(
		`Seen on ${count(before, hadMigraine)} of those ${before.length} days, and ${count(others, hadMigraine)} of ${others.length} other days`,
	);
});

test('a woman who sleeps by day has no hot flashes "at night"', () => {
	const { text } = pageOf(onNightShifts, 90);
	assert.match(text, /\d+ while up, \d+ in bed/);
	assert.doesNotMatch(text, /at night/);
});

test('a rise that could be a spell is given with that doubt, and never as no change', () => {
	const { diary, content, text, says } = pageOf(onTamoxifen, 90);
	const sides = [content.comparison.earlier, content.comparison.later].map(({ from, to }) => {
		const isIn = ({ date }) => date >= from && date <= to;
		const checkIns = diary.checkIns.filter(isIn);
		return {
			rate: (count(diary.episodes, isIn) / checkIns.length).toFixed(1),
			severe: `${count(checkIns.map(severityOf('hot-flashes')), (severity) => severity === 3)} of ${checkIns.length} days`,
		};
	});
	says(`Hot flash episodes up from ${sides[0].rate} to ${sides[1].rate} logged a day.`);
	says('This could be a passing spell.');
	says(`${sides[0].severe} earlier, and ${sides[1].severe} later.`);
	assert.doesNotMatch(text, /No clear change/);
	assert.equal(content.suggestedQuestions[0], 'What support is there for my mood?');
});

test('a review names what each brand is, and keeps what follows her progesterone', () => {
	const { text, says } = pageOf(onAPatch, 180);
	says('Evorel (estradiol patch):');
	says('Utrogestan (progesterone capsule):');
	assert.match(text, /Bloating came/);
});

test('the counts on progestogen days agree with a recount', () => {
	const { diary, says } = pageOf(onAPatch, 90);
	const {
		from,
		dayOne = from,
		first,
		last,
		length,
	} = diary.treatments.flatMap(({ schedules = [] }) => schedules).find(({ rhythm }) => rhythm === 'cycle');
	const dayOfCycle = ({ date }) => (((Date.parse(date) - Date.parse(dayOne)) / 86_400_000) % length) + 1;
	// From 18 days before her first course. Her last week belongs to a course that begins today, and has no check-in yet.
	const compared = diary.checkIns.filter(({ date }) => date >= daysAgo(3 * length + 18) && date < daysAgo(7));
	const during = compared.filter((checkIn) => dayOfCycle(checkIn) >= first && dayOfCycle(checkIn) <= last);
	const others = compared.filter((checkIn) => !during.includes(checkIn));
	const bloated = (checkIns) => `${count(checkIns, severityOf('bloating'))} of ${checkIns.length}`;
	says(`${bloated(during)} progestogen days, and ${bloated(others)} other days`);
});
