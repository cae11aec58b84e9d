import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '../../../dev/random.js';
import { FLOWS, STAGES } from '../../diary/vocabulary.js';
import { TODAY } from '../../patterns/__tests__/diaries.js';
import { bleedingConcerns } from '../concerns.js';
import { ago, sequentialHrt, taking } from './support.js';

const DIARIES = Number(process.env.DIARIES ?? 200);
const FLOW_ORDER = Object.keys(FLOWS);

function anyWoman({ between, chance, pick }) {
	const age = between(20, 500);
	return {
		user: {
			stage: pick(Object.keys(STAGES)),
			hasPeriods: chance(0.5),
			lastPeriodDate: chance(0.4) ? ago(between(0, 700)) : null,
			medicalContext: chance(0.15) ? ['hysterectomy'] : [],
			hysterectomyDate: chance(0.5) ? ago(between(0, 200)) : null,
		},
		treatments: pick([
			[],
			[],
			sequentialHrt(age),
			...['Evorel Sequi', 'Kliovance', 'Oestrogel', 'Tamoxifen'].map((name) => [
				taking(name, age, chance(0.3) && { stopDate: ago(between(0, age)) }),
			]),
		]),
	};
}

// Heavy flow on HRT becomes repeated heavy flow.
const subjectOf = ({ kind }) => (kind.includes('heavy') ? 'heavy' : kind);

test('another day of bleeding, or a heavier one, never removes a concern or softens it', () => {
	const seen = new Set();
	for (let seed = 1; seed <= DIARIES; seed++) {
		const random = seededRandom(seed);
		const { between, chance, pick } = random;
		const woman = anyWoman(random);
		const marks = pick([0, 0.5, 1]);
		const days = new Map();
		for (let age = between(0, 200), step = between(1, 9); age >= 0; age -= step)
			days.set(age, { date: ago(age), period: false });

		let before = [];
		let age = between(0, 195);
		for (let step = 0; step < 20; step++) {
			age = chance(0.2) ? between(0, 195) : Math.max(0, age + between(-6, 6));
			const held = days.get(age);
			const flow = pick(FLOW_ORDER.slice(Math.max(0, FLOW_ORDER.indexOf(held?.flow))));
			days.set(age, {
				date: ago(age),
				period: true,
				flow,
				// Marking a day that she had already given is not more bleeding.
				bleedExpected: held?.bleedExpected ?? (chance(marks) && ago(age) !== woman.user.lastPeriodDate),
			});
			const after = bleedingConcerns({ ...woman, checkIns: [...days.values()], today: TODAY });

			for (const concern of before) {
				seen.add(concern.kind);
				// A period within the year itself makes it untrue that a year passed without one.
				if (concern.kind === 'after_12_months' && flow !== 'spotting' && ago(age) < concern.days[0].date)
					continue;
				const kept = after.find((other) => subjectOf(other) === subjectOf(concern));
				const isKept =
					kept?.lastDate >= concern.lastDate && (kept.level === 'book' || concern.level === 'mention');
				assert.ok(isKept, `Seed ${seed}, step ${step}: ${concern.kind} was lost.`);
			}
			before = after;
		}
	}
	assert.equal(seen.size, 9);
});
