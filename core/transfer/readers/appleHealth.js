import { dateOfDay, DAY_MS } from '../../dates.js';
import { sleepHoursFor } from '../../sleep/sleepHoursFor.js';
import { counted } from '../../words.js';
import { flowIn } from '../sheets/cells.js';
import { eachInSteps, stretch } from '../steps.js';
import { LONGEST_PERIOD_DAYS, nameOfCode, NOT_TRACKED, TIME_IN_BED, UNREADABLE } from './labels.js';
import { scanAppleHealth } from './scanAppleHealth.js';
import { recordTag } from './tags.js';

const SYMPTOMS = new Set(
	`AbdominalCramps Acne BladderIncontinence Bloating BreastPain ChestTightnessOrPain Chills Constipation Coughing
	Diarrhea Dizziness DrySkin Fainting Fatigue Fever GeneralizedBodyAche HairLoss Headache Heartburn HotFlashes
	LossOfSmell LossOfTaste LowerBackPain MemoryLapse MoodChanges Nausea NightSweats PelvicPain
	RapidPoundingOrFlutteringHeartbeat RunnyNose ShortnessOfBreath SinusCongestion SkippedHeartbeat SleepChanges
	SoreThroat VaginalDryness Vomiting Wheezing`.split(/\s+/),
);

const NAMES = { AbdominalCramps: 'Cramps', RapidPoundingOrFlutteringHeartbeat: 'Palpitations' };
const SEVERITIES = {
	NotPresent: 0,
	Mild: 1,
	Moderate: 2,
	Severe: 3,
	Present: undefined,
	Unspecified: undefined,
};
const BLEEDING = ['MenstrualFlow', 'BleedingAfterMenopause'];
const WANTED = new Set([...SYMPTOMS, ...BLEEDING, 'IntermenstrualBleeding', 'SleepAnalysis']);

export const startHealthScan = () => scanAppleHealth((type) => WANTED.has(type));

const SHORTEST_NIGHT_IN_BED = 3;

const dayOf = (time) => Math.floor(time / DAY_MS);

function recordDay(draft, date, { type, value }) {
	const level = value.replace(/^HKCategoryValue(?:Severity|Presence|MenstrualFlow|VaginalBleeding)/, '');
	if (type === 'IntermenstrualBleeding') draft.addSpotting(date);
	else if (BLEEDING.includes(type) && flowIn(level)) draft.set(date, 'flow', flowIn(level));
	else if (BLEEDING.includes(type) && ['None', 'Unspecified'].includes(level))
		draft.set(date, 'period', level !== 'None');
	else if (SYMPTOMS.has(type) && Object.hasOwn(SEVERITIES, level))
		recordTag(draft, date, NAMES[type] ?? nameOfCode(type), { isSymptom: true, severity: SEVERITIES[level] });
	else draft.skip(`${date}, ${nameOfCode(type)}`, UNREADABLE);
}

/** A record covers each whole day that it lasts, so a night sweat across midnight is one day's. */
function recordDays(draft, record) {
	const days = Math.max(1, Math.ceil((record.end - record.start) / DAY_MS));
	if (days > LONGEST_PERIOD_DAYS) draft.skip(nameOfCode(record.type), UNREADABLE);
	else for (let day = 0; day < days; day += 1) recordDay(draft, dateOfDay(dayOf(record.start) + day), record);
}

/** The job of reading what `startHealthScan` found. Hours follow the same rule as the health link's. */
export function* readAppleHealth({ records, others }, draft) {
	const [asleep, inBed] = [new Map(), new Map()];
	function sort(record) {
		const { type, value, start, end } = record;
		const byDay = value.endsWith('InBed') ? inBed : asleep;
		if (!(end >= start)) draft.skip(nameOfCode(type), UNREADABLE);
		else if (type !== 'SleepAnalysis') recordDays(draft, record);
		else if (/Asleep|InBed/.test(value))
			(byDay.get(dayOf(end)) ?? byDay.set(dayOf(end), []).get(dayOf(end))).push(record);
		else if (!value.endsWith('Awake')) draft.skip(nameOfCode(type), UNREADABLE);
	}
	yield* stretch(0, 0.5, eachInSteps(records, sort));

	function recordNight(day) {
		const date = dateOfDay(day);
		const hoursIn = (byDay) =>
			sleepHoursFor(
				date,
				[day - 1, day, day + 1].flatMap((each) => byDay.get(each) ?? []),
				'UTC',
			);
		const slept = hoursIn(asleep);
		const hours = slept ?? hoursIn(inBed);
		if (!hours) return;
		if (!slept && hours < SHORTEST_NIGHT_IN_BED) {
			draft.skip(date, 'Only a short time in bed was recorded, and no sleep.');
			return;
		}
		if (!slept) draft.remark(TIME_IN_BED);
		draft.addSleep(date, hours);
	}
	const days = [...new Set([...asleep.keys(), ...inBed.keys()])];
	if (days.length > 0)
		draft.remark('A night counts once, however many devices recorded it. Naps are left out.');
	yield* stretch(0.5, 1, eachInSteps(days, recordNight));

	for (const [type, count] of others)
		draft.skip(`${nameOfCode(type)}, ${counted(count, 'record')}`, NOT_TRACKED);
}
