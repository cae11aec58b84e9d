import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evidenceFor } from '../evidence.js';
import { leadingFinding, outlookFor, referenceTo } from '../findings.js';
import { diaryOf, having, LATE_WEEK, times, TODAY } from './diaries.js';

const headsUp = (entries, hasPlus = true, rest) => outlookFor(diaryOf(entries, rest), hasPlus).headsUp;

const DRINK = { alcohol: true };
const ROUGH = { sleepQuality: 2 };
const MONTH = times(7, [DRINK, ROUGH, {}, {}]).flat();

/** A week in which `outcome` follows `trigger` 3 times of 4, with the trigger again today. */
const weekOf = (trigger, outcome) => [
	{},
	trigger,
	...times(2, { ...trigger, ...outcome }),
	outcome,
	trigger,
	trigger,
];

test('an early sign gives a tentative heads-up with its record and one small help', () => {
	assert.deepEqual(headsUp(LATE_WEEK, false), {
		date: TODAY,
		level: 'heads_up',
		reasonPatternId: '7:follows:lateEvening:roughNight',
		window: 7,
		isConfident: false,
		text: 'After a late evening, a rough night might be more likely tonight. In your last 90 days that held 5 of 6 times, so it is only an early sign. A cool, dark bedroom may help.',
	});
});

test('a trigger today warns about what comes next, and the free tier looks at 7 days only', () => {
	assert.equal(
		headsUp([...MONTH, DRINK]).text,
		'After alcohol, a rough night may be more likely tonight. In your last 90 days that held 7 of 7 times. A cool, dark bedroom may help.',
	);
	assert.equal(headsUp([...MONTH, DRINK], false), null);
});

test('a trigger yesterday warns about today, until today is logged', () => {
	assert.match(headsUp([...MONTH, DRINK, null]).text, /^After alcohol yesterday, you may have had/);
	assert.equal(headsUp([...MONTH, DRINK, {}]), null);
	assert.equal(headsUp([...MONTH, DRINK, null, null]), null);
});

test('an outcome that is not a hard day brings none', () => {
	const outlook = outlookFor(diaryOf([...times(7, [DRINK, { exercise: true }, {}, {}]).flat(), DRINK]), true);
	assert.deepEqual([outlook.findings[0].bId, outlook.headsUp], ['exercise', null]);
});

test('a pattern that five others push out still gives its heads-up, which opens it', () => {
	const symptoms = having('hot-flashes', 'tiredness', 'brain-fog');
	const diary = diaryOf(LATE_WEEK.map((day) => (day.sleepQuality <= 2 ? { ...day, ...symptoms } : day)));
	const outlook = outlookFor(diary, false);
	const id = outlook.headsUp.reasonPatternId;
	assert.ok(outlook.findings.length === 5 && outlook.findings.every((shown) => shown.id !== id));
	assert.equal(
		evidenceFor(diary, 7, referenceTo({ id })).finding.sentence,
		'Rough nights often came after late evenings',
	);
});

test("of the week's patterns, the one that 90 days support best is chosen", () => {
	const week = weekOf({ alcohol: true, caffeine: true }, ROUGH);
	for (const [held, other] of [
		['alcohol', 'caffeine'],
		['caffeine', 'alcohol'],
	]) {
		const earlier = times(12, [{ [held]: true }, ROUGH, { [other]: true }, {}]).flat();
		const { reasonPatternId, isConfident } = headsUp([...earlier, ...week], false);
		assert.deepEqual([reasonPatternId, isConfident], [`7:follows:${held}:roughNight`, true]);
	}
});

test('one with a weak record still shows, in doubtful words', () => {
	const textAfter = (earlier) => headsUp([...times(12, earlier).flat(), ...weekOf(DRINK, ROUGH)], false).text;
	assert.match(textAfter([DRINK, {}]), /might be .* held 3 of 16 times, so it may well not this time\./);
	assert.match(
		textAfter([{ ...DRINK, ...ROUGH }, ROUGH, ROUGH]),
		/might be .* other days were much the same\./,
	);
});

test('her own trigger warns as a flag does, and a medicine comes with a word to keep taking it', () => {
	const textFor = (name) =>
		headsUp(
			weekOf({ triggers: { hers: true } }, ROUGH).map((day) => ({ triggers: { hers: false }, ...day })),
			false,
			{
				triggerDefs: [{ id: 'hers', name }],
			},
		).text;
	assert.match(textFor('A night shift'), /^After a night shift, a rough night might .* bedroom may help\.$/);
	assert.match(textFor('Sertraline'), /Keep taking anything that is prescribed/);
});

test('Today leads with something that she felt, and with two habits only when there is nothing else', () => {
	const habits = { topic: 'habits', strength: 'steady' };
	const [felt, amount] = [
		{ topic: 'feelings', strength: 'early' },
		{ topic: 'amount', strength: 'steady' },
	];
	assert.deepEqual([[felt, amount], [habits, felt], [habits], []].map(leadingFinding), [
		amount,
		felt,
		habits,
		undefined,
	]);
});
