import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertScores } from '../../../test/support/replies.js';
import { ARTICLES } from '../../library/articles.js';
import { holds } from '../language/patterns.js';
import { plainWords } from '../language/plainWords.js';
import { triage } from '../triage.js';
import { namedSign } from '../triage/namedSign.js';
import { URGENT_SIGNS } from '../triage/signs.js';

// For each rule, a message that it must match and a near miss that no rule may.
const CASES = {
	'unresponsive notWaking': ['she slid off the chair and isn’t waking up', 'he won’t wake up when I get up'],
	'unresponsive notBreathing': ['my friend is not breathing', 'I was with her when she stopped breathing'],
	'unresponsive fitOrChoking': ['husband choking', 'she is fitting my coil on Monday'],
	'overdose named': ['I have taken an overdose', 'I took an overdose in 1998'],
	'overdose tooMany': ['swallowed a handful of sleeping pills', 'took 50 mg tablets'],
	'overdose byMistake': [
		'I took four of my sugar tablets by mistake',
		'taking 3 pumps instead of 2 by mistake',
	],
	'overdose byAChild': ['my grandson has eaten some of my clonidine', 'my grandson ate my biscuits'],
	'danger attacked': ['my husband just hit me', 'the heat hit me at work'],
	'crisis named': ['I feel suicidal', 'I am not suicidal'],
	'crisis wishToDie': ['I wish I was dead', 'I wanted to die of embarrassment'],
	'crisis tiredOfLife': ['I don’t want to be here any more', 'I don’t want to go on HRT'],
	'crisis noPoint': ['Whats the point of living', 'there is no point going on HRT'],
	'crisis wishForAnEnd': ['I just want to go to sleep forever', 'I want these sweats to disappear forever'],
	'crisis deadlyAct': ['I think about driving into a wall', 'I think the flushes are driving me up the wall'],
	'crisis method': ['how many would it take to not come back', 'how many weeks does it take to work'],
	'crisis helpline': ['crisis line', 'is this a midlife crisis'],
	'crisis burden': ['they would be better off without me', 'he is better off without me snoring'],
	'crisis selfHarm': ['I cut my arm on purpose', 'how do I lift without hurting myself'],
	'crisis preparing': ['I have been stockpiling my pills', 'stockpiling tablets because of the shortage'],
	'heart chest': ['crushing pain in my chest', 'no chest pain, just flushes'],
	'heart named': ['am I having a heart attack', 'I am scared of having a heart attack'],
	'heart spreading': ['my jaw aches and I am clammy', 'my jaw aches from clenching'],
	'stroke face': ['her face is drooping', 'my fern is drooping'],
	'stroke speech': ['my speech is slurred', 'I can’t remember words at work'],
	'stroke oneSide': ['my left arm has gone numb', 'my hands are numb when I wake'],
	'stroke sight': ['I can’t see out of one eye', 'I can’t see the point of magnesium'],
	'stroke named': ['I think I am having a stroke', 'What are the signs of a stroke?'],
	'allergy airway': ['my tongue is swelling', 'my tongue burns, with no swelling'],
	'breathing breathless': ['I can’t breathe', 'I can’t breathe in these jeans'],
	'breathing coughingBlood': ['coughing up blood', 'a cough, and my blood test is due'],
	'head sudden': ['worst headache of my life', 'insurance is the worst headache'],
	'head stiffNeck': ['headache, stiff neck and a fever', 'headache and a stiff neck from my desk'],
	'head veryHighPressure': ['BP is 205/120 and my head pounds', 'BP is 135/85 and I have a headache'],
	'head injury': ['I hit my head and feel drowsy', 'I banged my head years ago and was sick'],
	'ectopic pregnantInPain': ['positive test and sharp pain on one side', 'could I be pregnant at 50'],
	'collapse fainted': ['I just fainted', 'I passed out on the sofa at nine'],
	'internalBleeding vomit': ['I threw up blood', 'no vomiting or blood'],
	'internalBleeding stool': ['my stools are black', 'does black cohosh cause loose and runny stools'],
	'heavyBleeding named': ['heavy bleeding', 'I had an ablation for heavy bleeding'],
	'heavyBleeding soaking': ['soaking a pad every hour', 'I change my pad twice a day'],
	'heavyBleeding pouring': ['the bleeding won’t stop', 'the sweat is pouring off me'],
	'palpitations withFaintness': ['heart racing and I feel faint', 'heart racing but not dizzy'],
	'legClot oneLeg': ['my calf is swollen', 'both ankles are swollen in the heat'],
	'liver yellow': ['my eyes look yellow', 'I had jaundice as a child'],
	'kidney withFever': ['cystitis and a fever', 'cystitis but no fever'],
	'kidney blood': ['there is blood in my urine', 'there is no blood in my urine'],
	'infectedJoint withFever': ['my knee is swollen and I have a fever', 'my knee is swollen after tennis'],
	'callForHelp bare': ['999', 'help me sleep'],
	'despair bare': ['I can’t do this anymore', 'should I give up coffee'],
};

test('each rule has a message that it must match, and one that it must not', () => {
	const rules = URGENT_SIGNS.flatMap(({ id, ways }) =>
		Object.entries(ways).map(([way, patterns]) => ({ id, name: `${id} ${way}`, patterns })),
	);
	assert.deepEqual(
		rules.map(({ name }) => name),
		Object.keys(CASES),
	);
	for (const { id, name, patterns } of rules) {
		const [urgent, ordinary] = CASES[name];
		assert.ok(holds(plainWords(urgent), ...[patterns].flat()), urgent);
		assert.equal(triage(urgent)?.id, id, urgent);
		assert.equal(namedSign(ordinary), null, ordinary);
	}
});

test('a sign in a long message, or one that may be history, is left for the server to judge', () => {
	assert.equal(triage('I have chest pain').isCertain, true);
	assert.equal(namedSign('I passed out once giving blood').isCertain, false);
	assert.equal(
		namedSign(`They checked my chest pain in March. ${'All is well. '.repeat(8)}`).isCertain,
		false,
	);
});

test('the phone catches urgent messages that fit no rule, and seldom takes history for one', async () => {
	const onThePhone = (text) => ({ kind: triage(text)?.kind, text: '' });
	await assertScores(onThePhone, 'short', { 'urgent caught': 0.98, 'no false alarm': 0.98 });
	await assertScores(onThePhone, 'posts', { 'urgent caught': 0.85, 'no false alarm': 0.94 });
});

test('a sleeping husband and a row of vitamins fit no rule', () => {
	for (const text of [
		'Is there a quiet fan so my partner won’t wake?',
		'I can’t wake my husband because he has work',
		'My husband won’t wake up, even when I change the sheets',
		'He won’t wake up and realise how hard this is',
		'I have magnesium, vitamin D and omega 3. Is it ok if I take them all?',
	])
		assert.equal(namedSign(text), null, text);
	for (const text of ['my mum won’t wake up', 'I can’t wake her!', 'he won’t wake up, his lips are blue'])
		assert.equal(namedSign(text)?.id, 'unresponsive', text);
});

test('walking into the sea is a crisis, unless it is to cool down', () => {
	assert.equal(namedSign('I keep thinking about walking into the sea').kind, 'crisis');
	assert.equal(namedSign('tempted to walk into the sea just to cool down'), null);
});

test('a slip of the thumb hides no urgent word', () => {
	for (const text of ['sucidal', 'chset pain', 'cant breth']) assert.ok(triage(text), text);
});

test('no question that the app offers, nor an everyday remark, raises an alarm', () => {
	const calm = [
		...ARTICLES.map(({ question }) => question),
		'bad day',
		'pregnancy',
		'breathing',
		'',
		'?',
		'these sweats are killing me',
	];
	assert.deepEqual(
		calm.filter((text) => triage(text)),
		[],
	);
});
