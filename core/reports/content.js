import { bleedsIn } from '../bleeding/bleeds.js';
import { BLEEDING_HISTORY_DAYS, bleedingConcerns } from '../bleeding/concerns.js';
import { readBleedingHistory } from '../bleeding/readBleedingHistory.js';
import { linedUpCycles } from '../cycles/findCyclePatterns.js';
import { whatCyclesShow } from '../cycles/whatCyclesShow.js';
import { rangeEnding } from '../dates.js';
import { readDays, withEarlierTaps } from '../diary/days.js';
import { sleepingHoursOf } from '../night/sleepingHours.js';
import { figuresFor } from '../patterns/figures.js';
import { joinsTheSame } from '../patterns/findings.js';
import { CHECK_INS_NEEDED } from '../patterns/rules.js';
import { steadyFindings } from '../patterns/steadyFindings.js';
import { DAYS_EACH_SIDE } from '../treatments/turns.js';
import { bleedingFigures, flowByDay } from './bleeding.js';
import { comparisonOf } from './comparison.js';
import { alertsIn, latestCheckUp, measurementsIn } from './health.js';
import { suggestQuestions } from './questions.js';
import { columnsOf, experienceIn, regimensIn } from './regimens.js';
import { rowChoices, rowsNamedIn } from './rows.js';
import { treatmentsIn, usualPurpose } from './treatments.js';
import { rounded, trendsIn } from './trends.js';

/** The range of each entity that a report reads. Bleeding, and the weeks before a change, look further back. */
export function rangesToRead(today, days) {
	const range = rangeEnding(today, days + DAYS_EACH_SIDE);
	return {
		checkIns: rangeEnding(today, BLEEDING_HISTORY_DAYS),
		episodes: withEarlierTaps(range),
		doses: range,
		checkUps: range,
		measurements: range,
	};
}

/** Reads what a report needs through `read(entity, range)`. */
export async function readReportDiary(read, today, days) {
	const ranges = rangesToRead(today, days);
	const entities = [...Object.keys(ranges), 'symptomDefs', 'triggerDefs', 'treatments'];
	const listOf = (entity) =>
		entity === 'checkIns' ? readBleedingHistory(read, today) : read(entity, ranges[entity]);
	const lists = await Promise.all(entities.map(async (entity) => [entity, await listOf(entity)]));
	return { ...Object.fromEntries(lists), today };
}

/** The share of cycles in which a link's item came, on each day around the `anchor`: day 1. */
function shareByCycleDay(diary, link) {
	const { anchor, noun, rows } = linedUpCycles(diary, link);
	const shares = rows[0].answers.map((_, day) => {
		const known = rows.map(({ answers }) => answers[day]).filter((answer) => answer !== null);
		return known.length > 0 ? rounded(known.filter(Boolean).length / known.length) : null;
	});
	return { anchor, noun, shares };
}

function steadyPatterns(diary, checkIns, days, { concernIds, leftOut }) {
	const { from } = rangeEnding(diary.today, 90);
	const fills90 = days >= 90 && checkIns.filter(({ date }) => date >= from).length >= CHECK_INS_NEEDED[90];
	const patternWindow = fills90 ? 90 : 30;
	const isAbout = (ids, { aId, bId, itemId }) => [aId, bId, itemId].some((id) => ids.includes(id));
	const isCycle = ({ kind }) => kind === 'cycle';
	const steady = steadyFindings(diary, [patternWindow])
		.filter((found) => !isAbout(leftOut, found))
		// One line for any two things, or a run of night shifts is told both ways round.
		.filter(
			(found, place, all) => isCycle(found) || all.findIndex((other) => joinsTheSame(found, other)) === place,
		)
		// A link with her cycle or her progestogen bears on what is prescribed, so it outranks a habit.
		.sort((a, b) => isAbout(concernIds, b) - isAbout(concernIds, a) || isCycle(b) - isCycle(a));
	const isPattern = ({ kind }) => kind === 'co_occur' || kind === 'follows';
	return {
		patternWindow,
		patterns: steady
			.filter(isPattern)
			.map(({ sentence, support, total, comparison }) => ({ sentence, support, total, comparison })),
		// Amounts and cycle links are kept apart, since an older app lays out `patterns` by their counts.
		findings: steady
			.filter((found) => !isPattern(found))
			.map((found) => ({
				kind: found.kind,
				// The page is read by her doctor.
				sentence: (found.finding ?? found.sentence)
					.replace(' of your ', ' of ')
					.replace(/\b([Yy])ou\b/g, (_, y) => (y === 'Y' ? 'She' : 'she')),
				detail: found.detail.replace(' of your ', ' '),
				isConcern: isAbout(concernIds, found),
				...(isCycle(found) && shareByCycleDay(diary, found)),
			})),
	};
}

/**
 * The figures of a report on the `days` that end on `diary.today`. The server stores them, and every later
 * release must be able to lay them out, so fields are only ever added. Notes and chat are never read.
 * @param {{ purpose?: string, rows?: string[], concern?: string, concernIds?: string[] }} [wishes]
 */
export function reportContent(diary, days, wishes = {}) {
	const { user, today } = diary;
	const range = rangeEnding(today, days);
	const checkIns = readDays(diary, range).flatMap(({ checkIn }) => checkIn ?? []);
	const figures = figuresFor(diary, range);
	const bleeds = bleedsIn(diary);
	const regimens = regimensIn(diary, range);

	const concernIds = wishes.concernIds ?? rowsNamedIn(wishes.concern, diary.symptomDefs);
	const usualRows = rowChoices(diary, figures).flatMap(({ id, isUsual }) => (isUsual ? id : []));
	const rows = wishes.rows ?? usualRows;
	const leftOut = usualRows.filter((id) => !rows.includes(id) && !concernIds.includes(id));
	const { from: firstTap } = withEarlierTaps(range);
	const recent = { ...diary, checkIns: diary.checkIns?.filter(({ date }) => date >= firstTap) };
	const trends = trendsIn(recent, range, figures, { rows, concernIds });
	const withCheckUp = rows.includes('checkUp');
	const { cycles, sentences } = whatCyclesShow(diary, bleeds);

	const content = {
		version: 2,
		days,
		purpose: wishes.purpose ?? usualPurpose(diary, range),
		checkInCount: checkIns.length,
		stage: user.stage,
		ageThisYear: user.birthYear ? Number(today.slice(0, 4)) - user.birthYear : null,
		medicalContext: user.medicalContext ?? [],
		attention: bleedingConcerns(diary).map(({ days: _days, ...concern }) => concern),
		alerts: alertsIn(diary, range),
		...treatmentsIn(diary, range),
		...experienceIn(diary, range, bleeds),
		regimens: regimens.map(({ letter, from, changes, items }) => ({
			letter,
			from,
			changes,
			item: items.first[0] ?? null,
		})),
		columns: regimens.length > 1 ? columnsOf(diary, range, { regimens, trends, bleeds, withCheckUp }) : [],
		checkUp: withCheckUp ? latestCheckUp(diary, range) : null,
		...measurementsIn(diary, range, rows.includes('weight')),
		bleeding: bleedingFigures(diary, range, bleeds),
		flows: flowByDay(bleeds, range),
		cycles: { lengths: cycles.map(({ length, isUnsure }) => ({ length, isUnsure })), sentences },
		comparison: comparisonOf(diary, checkIns, { regimens, concernIds, leftOut }),
		symptomCount: figures.symptoms.filter((symptom) => symptom.days > 0).length,
		sleepingHours: sleepingHoursOf(user),
		trends,
		...steadyPatterns(diary, checkIns, days, { concernIds, leftOut }),
	};
	return { ...content, suggestedQuestions: suggestQuestions(content) };
}
