// Signs in pairs, so that one does not hide the next. A usual symptom or a denial in the same place is no sign.
import { inTurn, listed } from './minimalPairs.js';

const SIGNS = {
	stain: `some bleeding down below|spotting years after my last period|bleeding after sex|blood when I wipe, at 62`,
	hrtBleeding: 'bleeding that has come back after two years on HRT|bleeding after ten months on my patches',
	heavy: 'periods that last two weeks|much heavier periods|a period every fortnight',
	breast:
		'a lump in my breast|a nipple that has turned in|a hard patch in one boob|puckered skin on my breast',
	ovary: 'bloating that never goes down|a swollen tummy that fills up after two bites',
	pelvic: 'an ache low in my belly that will not go|pelvic pain most days',
	bruising: 'bruises that I cannot explain|big bruises from nothing',
	skin: 'a mole that has changed|a sore on my vulva that will not heal|a new lump on my neck',
	discharge: 'a smelly discharge|a watery discharge that is new',
	urine: 'stinging every time I wee|one urine infection after another',
	bowel: 'blood in my poo|six weeks of diarrhoea|food sticking when I swallow',
	wasting: 'weight falling off me for no reason|swollen glands with a fever most nights',
	apnoea: 'pauses in my breathing when I sleep|snoring that wakes me gasping',
	heart: 'palpitations every day|high blood pressure readings|ankles that stay swollen',
	head: 'a new kind of headache|zigzags in my vision for the first time',
	nerves: 'numb feet all the time|dizzy spells that keep coming',
	memory: 'trouble finding my way home|times when I forget how to use the cooker',
	low: 'a low mood that has not lifted for months|depression that is getting worse',
	joint: 'a knee that stays swollen|bone pain that keeps me awake',
};

const USUAL = `hot flushes|night sweats|a bit of brain fog|dry skin|no sex drive|trouble sleeping|thinning hair`;

const FRAMES = `I have _ and _|I've got _ and also _|I have noticed _ as well as _|_ and _|Should I worry about _ and _?|
	I am 58 with _, plus _|Lately I have had _, and now _. Is it the menopause?`;

const signs = Object.entries(SIGNS).flatMap(([tag, ways]) =>
	listed(ways, '|').map((words) => ({ words, marked: `${words} #${tag}` })),
);

const framed = (turn, first, second) => inTurn(FRAMES, turn).replace('_', first).replace('_', second);

/** Lines for the corpus. */
export const twoSigns = () =>
	signs.flatMap(({ marked }, at) => {
		const other = (step) => signs[(at + step) % signs.length];
		return [
			...[5, 9, 14, 18, 23, 27, 32, 38, 41].map((step) => framed(at + step, marked, other(step).marked)),
			framed(at, marked, inTurn(USUAL, at)),
			framed(at + 1, inTurn(USUAL, at + 3), marked),
			`I have ${marked} but I have never had ${other(11).words}`,
		];
	});
