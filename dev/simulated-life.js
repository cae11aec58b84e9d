import { addDays } from '@evenkeel/core/dates';
import { flagChange } from '@evenkeel/core/diary/flags';
import { clamp } from '@evenkeel/core/numbers';
import { seededRandom } from './random.js';

const HABITS = ['lateEvening', 'alcohol', 'caffeine', 'exercise'];

const normal = ({ next }) => Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next());

function poisson({ next }, mean) {
	let count = 0;
	for (let product = next(); product > Math.exp(-mean); product *= next()) count += 1;
	return count;
}

/** Gives a standard normal level for each day in turn, which keeps the share `memory` of the day before. */
function drifting(random, memory) {
	let level = normal(random);
	return () => (level = memory * level + Math.sqrt(1 - memory ** 2) * normal(random));
}

const numbered = (count, id, name) =>
	Array.from({ length: count }, (_, order) => ({ id: `${id}-${order}`, name: `${name} ${order}`, order }));

/**
 * Invents triggers and periods for some check-ins, with no regard to what they hold. The first trigger comes on 30% of
 * days, and the others on 10% to 50%. Each repeats the day before with the chance `runs`. With `habits` the built-in
 * flags vary too. With `weekends`, every other one is four times as likely on a Friday or Saturday.
 */
export function withInventedHabits(random, diary, { triggerCount = 7, habits, runs = 0, weekends, periods }) {
	const { next, chance, between } = random;
	const triggerDefs = numbered(triggerCount, 'trigger', 'Trigger');
	const ids = [...triggerDefs.map(({ id }) => id), ...(habits ? HABITS : [])];
	const rates = ids.map((_, index) => (index === 0 ? 0.3 : 0.1 + 0.4 * next()));
	let answers;
	let periodStart = addDays(diary.checkIns[0].date, -between(0, 27));
	let cycleLength = between(24, 45);

	const checkIns = diary.checkIns.map((checkIn) => {
		const { date } = checkIn;
		const pull = [5, 6].includes(new Date(date).getUTCDay()) ? 2.15 : 0.54;
		answers = rates.map((rate, index) =>
			answers && chance(runs) ? answers[index] : chance(weekends && index % 2 === 0 ? rate * pull : rate),
		);
		for (; addDays(periodStart, cycleLength) <= date; cycleLength = between(24, 45))
			periodStart = addDays(periodStart, cycleLength);
		const day = { ...checkIn, ...Object.fromEntries(HABITS.map((id) => [id, false])) };
		day.period = Boolean(periods) && date < addDays(periodStart, 5);
		ids.forEach((id, index) => Object.assign(day, flagChange(day, id, answers[index])));
		return day;
	});
	return { ...diary, user: { stage: 'perimenopause', hasPeriods: true }, triggerDefs, checkIns };
}

/**
 * A diary with amounts: 6 to 14 hot flashes on a usual day, rated symptoms, hours of sleep and times woken. Nothing is
 * linked, unless the first trigger makes hot flashes `times` as many. With `spells`, what she feels drifts through good
 * and bad stretches, keeping that share of its level from day to day. `gaps` is the chance that a break of 3 to 10
 * days begins. The other options go to `withInventedHabits`.
 */
export function simulatedLife(seed, options) {
	const {
		days,
		today = '2026-11-10',
		symptomCount = 5,
		spells = 0,
		unlogged = 0.1,
		gaps = 0,
		times = 1,
	} = options;
	const random = seededRandom(seed);
	const { next, chance, between } = random;
	const blanks = Array.from({ length: days }, (_, day) => ({ date: addDays(today, day + 1 - days) }));
	const diary = withInventedHabits(random, { today, checkIns: blanks }, options);
	const symptomDefs = numbered(symptomCount, 'symptom', 'Symptom');
	const usualFlashes = 6 + 8 * next();
	const usualSeverities = symptomDefs.map(() => 3 * next() - 1);
	const spell = () => (spells ? drifting(random, spells) : () => 0);
	const [flashSpell, sleepSpell, ...symptomSpells] = [spell(), spell(), ...symptomDefs.map(spell)];

	let daysAway = 0;
	const lived = diary.checkIns.flatMap((habits) => {
		const { date, triggers } = habits;
		const [heat, rest] = [flashSpell(), 0.7 * sleepSpell() + 0.7 * normal(random)];
		const flashes = poisson(
			random,
			usualFlashes * Math.exp(0.25 * heat) * (triggers?.['trigger-0'] ? times : 1),
		);
		const symptoms = symptomDefs.map(({ id }, index) => {
			const felt = usualSeverities[index] + 0.3 * heat + 0.6 * symptomSpells[index]() + 0.7 * normal(random);
			return { symptomId: id, severity: clamp(Math.round(felt), 0, 3) };
		});
		const checkIn = {
			...habits,
			id: date,
			sleepQuality: clamp(Math.round(3.2 + rest), 1, 5),
			sleepHours: clamp(Math.round(2 * (6.5 + rest)) / 2, 0, 14),
			timesWoken: poisson(random, 2 * Math.exp(-0.3 * rest)),
			mood: clamp(Math.round(3.3 - 0.4 * heat + 0.8 * normal(random)), 1, 5),
			symptoms: symptoms.filter(({ severity }) => severity > 0),
		};
		const episodes = Array.from({ length: flashes }, (_, index) => ({
			id: `${date}-${index}`,
			type: 'hot_flash',
			date,
			at: `${date}T12:00:00.000Z`,
		}));
		daysAway = chance(gaps) ? between(3, 10) : daysAway - 1;
		return chance(unlogged) || daysAway > 0 ? [] : { checkIn, episodes };
	});
	return {
		...diary,
		symptomDefs,
		checkIns: lived.map(({ checkIn }) => checkIn),
		episodes: lived.flatMap(({ episodes }) => episodes),
	};
}
