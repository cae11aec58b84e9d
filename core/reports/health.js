// A report's check-ups and measurements, and what besides bleeding needs a doctor's attention.
import { CHECK_UP_DAYS, phq4Of } from '../checkUps/checkUps.js';
import { IMPACTS } from '../checkUps/questions.js';
import { addDays } from '../dates.js';
import { hasPressure, isVeryHigh, latestFirst, pressureInWords } from '../measurements/measurements.js';
import { treatmentCautions } from '../treatments/cautions.js';
import { listed } from '../words.js';

const CAUTIONS = {
	noProgestogen: 'Estrogen with no progestogen or hysterectomy listed',
	overdueCoil: 'Coil past its date for replacing',
};

const within = (records = [], { from, to }) =>
	latestFirst(records.filter(({ date, deleted }) => !deleted && date >= from && date <= to));

function figuresOf(checkUp) {
	if (!checkUp) return null;
	const impacts = Object.fromEntries(Object.keys(IMPACTS).map((name) => [name, checkUp[name] ?? null]));
	return { date: checkUp.date, impacts, intimate: checkUp.intimate ?? [], phq4: phq4Of(checkUp) };
}

export const latestCheckUp = ({ checkUps }, range) => figuresOf(within(checkUps, range)[0]);

/** A check-up looks back two weeks, so one from the first days of a regimen is about the regimen before. */
export const checkUpAbout = (diary, { from, to }) =>
	latestCheckUp(diary, { from: addDays(from, CHECK_UP_DAYS / 2), to: addDays(to, CHECK_UP_DAYS / 2) });

const lastAndFirst = (readings) => (readings.length > 1 ? [readings[0], readings.at(-1)] : readings);

/** The latest and the earliest of each kind in a range. */
export function measurementsIn({ measurements }, range, withWeight) {
	const all = within(measurements, range);
	const weights = all.filter(({ weightKg }) => withWeight && weightKg);
	return {
		pressures: lastAndFirst(all.filter(hasPressure)).map(({ date, systolic, diastolic }) => ({
			date,
			systolic,
			diastolic,
		})),
		weights: lastAndFirst(weights).map(({ date, weightKg }) => ({
			date,
			weightKg,
			weightUnit: weights[0].weightUnit,
		})),
	};
}

/** @returns {{ kind: string, finding: string, date?: string }[]} */
export function alertsIn(diary, range) {
	const checkUps = within(diary.checkUps, range);
	const high = within(diary.measurements, range).filter(hasPressure).find(isVeryHigh);
	const bled = checkUps.find(({ intimate }) => intimate?.includes('bleedingAfterSex'));
	const screen = checkUps.map(figuresOf).find(({ phq4 }) => phq4.total !== null || phq4.positive.length > 0);
	const cautions = new Set(treatmentCautions(diary).map(({ kind }) => kind));
	return [
		high && { kind: 'pressure', finding: `Blood pressure of ${pressureInWords(high)}`, date: high.date },
		bled && { kind: 'bleedingAfterSex', finding: 'Bleeding after sex', date: bled.date },
		screen?.phq4.positive.length > 0 && {
			kind: 'phq4',
			finding: `PHQ-4 screen positive for ${listed(screen.phq4.positive)}`,
			date: screen.date,
		},
		...[...cautions].map((kind) => ({ kind, finding: CAUTIONS[kind] })),
	].filter(Boolean);
}
