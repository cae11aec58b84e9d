import { BLEEDING_HISTORY_DAYS, bleedingConcerns } from '../bleeding/concerns.js';
import { rangeEnding } from '../dates.js';
import { readDays, withEarlierTaps } from '../diary/days.js';
import { TREATMENT_KINDS } from '../diary/vocabulary.js';
import { clearChanges, clearestEachWay, DAYS_TO_COMPARE } from '../patterns/changes.js';
import { figuresFor } from '../patterns/figures.js';
import { CHECK_INS_NEEDED } from '../patterns/rules.js';
import { steadyFindings } from '../patterns/steadyFindings.js';
import { bleedingFigures } from './bleeding.js';
import { suggestQuestions } from './questions.js';
import { rounded, trendsIn } from './trends.js';

const MOST_CHANGES = 3;
const MOST_TREATMENTS = 12;
const CHECK_INS_FOR_THIRDS = 60;

/** Reads what a report needs through `read(entity, range)`. Bleeding looks further back than the range. */
export async function readReportDiary(read, today, days) {
	const [checkIns, episodes, symptomDefs, triggerDefs, treatments] = await Promise.all([
		read('checkIns', rangeEnding(today, BLEEDING_HISTORY_DAYS)),
		read('episodes', withEarlierTaps(rangeEnding(today, days))),
		read('symptomDefs'),
		read('triggerDefs'),
		read('treatments'),
	]);
	return { checkIns, episodes, symptomDefs, triggerDefs, treatments, today };
}

const sideOf = ({ days, knownDays, mean }) => ({ days, knownDays, mean: rounded(mean) });

/** Her first check-ins against her last, so that a diary begun late in the range still has two ends. */
function comparisonOf(diary, checkIns) {
	const each = Math.floor(checkIns.length / (checkIns.length >= CHECK_INS_FOR_THIRDS ? 3 : 2));
	if (each < DAYS_TO_COMPARE) return null;
	const earlier = { from: checkIns[0].date, to: checkIns[each - 1].date };
	const later = { from: checkIns.at(-each).date, to: checkIns.at(-1).date };
	const clear = clearChanges(figuresFor(diary, earlier), figuresFor(diary, later));
	const changes = clearestEachWay(clear, MOST_CHANGES).map(({ id, kind, name, before, after }) => ({
		id,
		kind,
		name,
		before: sideOf(before),
		after: sideOf(after),
	}));
	return { earlier, later, changes };
}

function treatmentOn(date, { name, kind, dose, startDate, stopDate, doseChanges = [] }) {
	const changes = doseChanges
		.filter((change) => change.date <= date)
		.sort((a, b) => a.date.localeCompare(b.date));
	const [latest, previous] = [{ dose }, ...changes].reverse();
	return {
		name,
		kind,
		dose: latest.dose ?? null,
		startDate,
		stopDate: stopDate && stopDate <= date ? stopDate : null,
		lastChange: previous ? { date: latest.date, doseBefore: previous.dose ?? null } : null,
	};
}

const kindRank = ({ kind }) => Object.keys(TREATMENT_KINDS).indexOf(kind);

/** What she takes now comes first, and hormones and medicines before the rest. */
const byImportance = (a, b) =>
	Boolean(a.stopDate) - Boolean(b.stopDate) ||
	kindRank(a) - kindRank(b) ||
	b.startDate.localeCompare(a.startDate);

function treatmentsIn({ treatments = [] }, { from, to }) {
	const taken = treatments.filter(({ startDate, stopDate }) => startDate <= to && (stopDate ?? to) >= from);
	const ranked = taken.map((treatment) => treatmentOn(to, treatment)).sort(byImportance);
	const dates = taken.flatMap(({ startDate, stopDate, doseChanges = [] }) => [
		startDate,
		stopDate,
		...doseChanges.map(({ date }) => date),
	]);
	return {
		treatments: ranked.slice(0, MOST_TREATMENTS),
		treatmentCounts: { all: ranked.length, current: ranked.filter(({ stopDate }) => !stopDate).length },
		treatmentDates: [...new Set(dates)].filter((date) => date >= from && date <= to).sort(),
	};
}

function steadyPatterns(diary, checkIns, days) {
	const { from } = rangeEnding(diary.today, 90);
	const fills90 = days >= 90 && checkIns.filter(({ date }) => date >= from).length >= CHECK_INS_NEEDED[90];
	const patternWindow = fills90 ? 90 : 30;
	const steady = steadyFindings(diary, [patternWindow]);
	const isPattern = ({ kind }) => kind === 'co_occur' || kind === 'follows';
	return {
		patternWindow,
		patterns: steady
			.filter(isPattern)
			.map(({ sentence, support, total, comparison }) => ({ sentence, support, total, comparison })),
		// Amounts and cycle links are kept apart, since an older app lays out `patterns` by their counts.
		findings: steady
			.filter((found) => !isPattern(found))
			.map(({ kind, sentence, detail }) => ({ kind, sentence, detail })),
	};
}

/**
 * The figures of a report on the `days` that end on `diary.today`. The server stores them, and every later
 * release must be able to lay them out, so fields are only ever added. Notes and chat are never read.
 */
export function reportContent(diary, days) {
	const range = rangeEnding(diary.today, days);
	const checkIns = readDays(diary, range).flatMap(({ checkIn }) => checkIn ?? []);
	const figures = figuresFor(diary, range);
	const content = {
		version: 1,
		days,
		checkInCount: checkIns.length,
		stage: diary.user.stage,
		medicalContext: diary.user.medicalContext ?? [],
		attention: bleedingConcerns(diary).map(({ days: _days, ...concern }) => concern),
		...treatmentsIn(diary, range),
		bleeding: bleedingFigures(diary, range),
		comparison: comparisonOf(diary, checkIns),
		symptomCount: figures.symptoms.filter((symptom) => symptom.days > 0).length,
		trends: trendsIn({ ...diary, checkIns }, range, figures),
		...steadyPatterns(diary, checkIns, days),
	};
	return { ...content, suggestedQuestions: suggestQuestions(content) };
}
