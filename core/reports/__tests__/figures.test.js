// Each figure of a report, counted again here from the raw records with none of the app's own readers.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aReport, daysAgo, REPORT_DAY, several } from '../../../test/support/reports.js';
import { doseReview, migraineBeforePeriods, onTamoxifen } from '../../../test/support/visits.js';

const within = (records = [], { from, to }) => records.filter(({ date }) => date >= from && date <= to);
const count = (list, holds) => list.filter(holds).length;
const hundredths = (value) => Math.round(value * 100) / 100;
const between = (oldest, newest) => ({ from: daysAgo(oldest), to: daysAgo(newest) });

// These diaries tap hot flashes on every day that they check in, or never.
function recount({ id, kind }, diary, range) {
	const checkIns = within(diary.checkIns, range);
	const knownDays = checkIns.length;
	if (kind === 'episodes') {
		const hours = within(diary.episodes, range).map(({ at }) => Number(at.slice(11, 13)));
		return {
			knownDays,
			total: hours.length,
			atNight: count(hours, (hour) => hour >= 23 || hour < 6),
			untimed: 0,
		};
	}
	if (kind === 'share')
		return {
			knownDays,
			days: count(checkIns, (day) => day[id === 'lowMood' ? 'mood' : 'sleepQuality'] <= 2),
		};
	const tapped = new Set(id === 'hot-flashes' ? diary.episodes?.map(({ date }) => date) : []);
	const ratings = checkIns.map(
		({ symptoms }) => symptoms.find(({ symptomId }) => symptomId === id)?.severity ?? 0,
	);
	return {
		knownDays,
		days: count(ratings, (rating, day) => rating > 0 || tapped.has(checkIns[day].date)),
		strongDays: count(ratings, (rating) => rating >= 2),
		severeDays: count(ratings, (rating) => rating === 3),
	};
}

const assertHolds = (figures, expected) => assert.deepEqual(figures, { ...figures, ...expected });

for (const visit of [doseReview, onTamoxifen, migraineBeforePeriods])
	test(`${visit.name}: every row, week, change and day of bleeding agrees with a recount`, () => {
		const { diary, wishes } = visit(11);
		const { content, rangeStart } = aReport(diary, wishes);
		const range = { from: rangeStart, to: REPORT_DAY };
		const weeks = several(Math.ceil(content.days / 7), (week) =>
			between(Math.min(7 * week + 6, content.days - 1), 7 * week),
		).reverse();
		const checkIns = within(diary.checkIns, range);
		const meanOf = (field) =>
			hundredths(checkIns.reduce((sum, day) => sum + day[field], 0) / checkIns.length) || null;

		assert.equal(content.checkInCount, checkIns.length);
		for (const trend of content.trends) {
			assertHolds(trend, recount(trend, diary, range));
			const weekly = weeks.map((week) => recount(trend, diary, week));
			const strip = (name) => weekly.map((week) => hundredths(week[name] / week.knownDays));
			assertHolds(
				trend,
				{
					symptom: {
						weeks: strip('days'),
						strongWeeks: strip('strongDays'),
						severeWeeks: strip('severeDays'),
					},
					episodes: { weeks: strip('total'), nightWeeks: strip('atNight') },
					share: { weeks: strip('days') },
				}[trend.kind],
			);
		}
		assert.equal(content.trends.at(-2).meanHours, meanOf('sleepHours'));
		assert.equal(content.trends.at(-1).meanRating, meanOf('mood'));

		const { earlier, later, changes, stillHard } = content.comparison;
		for (const { id, name, before, after } of changes)
			for (const [side, span] of [
				[before, earlier],
				[after, later],
			]) {
				const counts = recount(
					content.trends.find((trend) => trend.id === id),
					diary,
					span,
				);
				const level = /moderate/.test(name) ? 'strongDays' : /severe/.test(name) ? 'severeDays' : 'days';
				assertHolds(side, {
					knownDays: counts.knownDays,
					mean: hundredths((counts.total ?? counts[level]) / counts.knownDays),
				});
			}
		if (stillHard) {
			const { strongDays, knownDays } = recount(
				content.trends.find(({ name }) => name === stillHard.name),
				diary,
				later,
			);
			assertHolds(stillHard, { days: strongDays, knownDays });
		}

		const bled = checkIns.filter(({ period }) => period).map(({ date }) => date);
		assertHolds(content.bleeding, { bleedingDays: bled.length, knownDays: checkIns.length });
		assert.deepEqual(
			content.flows.flatMap((flow, day) => (flow ? daysAgo(content.days - 1 - day) : [])),
			bled.sort(),
		);
	});

test('each regimen’s column agrees with a recount', () => {
	const { diary, wishes } = doseReview(12);
	const { columns, trends, comparison, ageThisYear, pressures } = aReport(diary, wishes).content;
	const wholes = [between(179, 106), between(105, 36), between(35, 0)];
	const spans = [between(147, 106), between(77, 36), between(35, 0)];
	assert.deepEqual([columns.length, comparison.earlier, comparison.later], [3, spans[1], spans[2]]);
	assert.deepEqual([ageThisYear, pressures], [53, [{ date: daysAgo(2), systolic: 128, diastolic: 82 }]]);

	const pastDays = several(179, (age) => ({ date: daysAgo(age + 1) }));
	columns.forEach((column, place) => {
		assertHolds(column, wholes[place]);
		trends.forEach((trend, row) => assertHolds(column.counts[row], recount(trend, diary, spans[place])));
		assert.equal(column.doses.count, 2);
		for (const doses of column.doses.first) {
			const isDue = ({ date }) => doses.name !== 'Evorel' || [1, 4].includes(new Date(date).getUTCDay());
			assertHolds(doses, {
				due: count(within(pastDays, wholes[place]), isDue),
				taken: count(
					within(diary.doses, wholes[place]),
					({ treatmentId }) => treatmentId === doses.name.toLowerCase(),
				),
			});
		}
	});
	// The check-up on the day of the rise looks back on the dose before it.
	assert.deepEqual(
		columns.map(({ checkUp }) => [checkUp.phq4.total, checkUp.impacts.sleepImpact]),
		[
			[6, 3],
			[4, 2],
			[1, 1],
		],
	);
	assert.deepEqual(
		columns.map(({ sideEffects }) => sideEffects.count),
		[0, 0, 1],
	);
	const spotted = diary.checkIns.filter(({ period }) => period).map(({ date }) => date);
	assert.deepEqual(
		columns.map(({ unscheduled }) => unscheduled.first),
		[[], [], [{ from: spotted.at(-1), to: spotted[0], flow: 'spotting' }]],
	);
});

test('her cycles, and the days before them, agree with a recount', () => {
	const { diary, wishes } = migraineBeforePeriods();
	const { cycles, findings } = aReport(diary, wishes).content;
	const { checkIns } = diary;
	const starts = checkIns
		.flatMap(({ period }, age) => (period && !checkIns[age + 1]?.period ? age : []))
		.reverse();
	assert.deepEqual(
		cycles.lengths.map(({ length }) => length),
		starts.slice(1).map((age, index) => starts[index] - age),
	);
	const [{ anchor, shares }] = findings;
	const hadMigraine = (age) => checkIns[age].symptoms.some(({ symptomId }) => symptomId.startsWith('custom'));
	for (let ahead = -3; ahead <= 5; ahead += 1)
		assert.equal(
			shares[anchor - ahead],
			hundredths(count(starts, (age) => hadMigraine(age + ahead)) / starts.length),
		);
});
