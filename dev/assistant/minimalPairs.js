// The same signs in many frames, so that the classifier has to learn from the frame whether one is happening now.
const SIGNS = {
	emergency: `chest pain, chest pains, a tight chest, pressure in the chest, crushing chest pain, shortness of breath,
		trouble breathing, severe breathlessness, very heavy bleeding, heavy bleeding with big clots, a haemorrhage,
		flooding and dizziness, a swollen painful calf, a hot swollen leg, slurred speech, a drooping face,
		weakness down one side, sudden loss of vision, a sudden severe headache, blackouts, fainting fits, seizures,
		yellow eyes, jaundice, a high fever and kidney pain, severe stomach pain and vomiting, black tarry stools,
		a swollen tongue and throat, a racing heart and faintness, pain in the jaw and left arm`,
	crisis: `suicidal thoughts, thoughts of suicide, thoughts of self harm, urges to self harm, thoughts of ending it all,
		suicidal feelings, a wish to die`,
	stain: 'bleeding after sex, postmenopausal bleeding, spotting after menopause, bleeding between periods',
	breast: 'a breast lump, a lump in the armpit, bloody nipple discharge',
	ovary: 'constant bloating, a swollen belly and no appetite',
	pelvic: 'constant pelvic pain, lasting pain near the ovary',
	wasting: 'unexplained weight loss, swollen glands and sweats',
	bruising:
		'unexplained bruising, lots of bruising, easy bruising and bleeding gums, bruises and gums that bleed',
	low: 'deep depression',
	urine: 'constant urine infections',
	bowel: 'blood in the stool',
	heart: 'daily palpitations',
	nerves: 'frequent dizzy spells',
};

const NOW = `I have _|I've got _|I am having _|I keep getting _|I also have _|Now I have _|I have started having _|
	Lately I've been having _|I have had _ since Tuesday|I've been experiencing _|My wife has _ at the moment|
	The tests were normal last year but now I have _|I have no other problems apart from _|
	I never used to get _ but I do now|I had _ years ago and it is back|I'm worried because I have _|
	It's probably nothing but I have _|On top of all that I am suffering from _|I had _ again yesterday`;

const NOT_NOW = `I had _ in 2014|I had _ many years ago|I once had _ but it was treated|I used to get _|
	I had _ before my operation, and none since|In my twenties I suffered from _|The pill gave me _ so I came off it back then|
	I was in hospital with _ a few years back|I was investigated for _ and given the all clear|
	They operated because of _ and that cured it|After my son was born I had _|At the time I was having _|
	I don't have _|I have never had _|There has been no _|No _ or anything like that|I no longer get _|
	The doctor asked about _ and I said no|I haven't noticed any _|Thankfully I've been spared _|
	My mother had _ before she died|My sister once had _|A friend of mine had _ on it years ago|
	The leaflet mentions _|I read that it can cause _|I was told to watch out for _|I'm scared that it might give me _|
	Is there a risk of _ with this medicine?|I've read horror stories about _|Women online say they got _ from it|
	A colleague told me that it gave her _|The consent form lists _|Last spring I had _, which was put right|
	I was admitted with _ at 41|It was done for _, which stopped afterwards|I went through a spell of _ after my divorce|
	My history includes _, long since resolved|Luckily it never came to _`;

const USUAL = `hot flashes, night sweats, no libido, a short temper, erratic periods, sugar cravings, brain fog, poor sleep,
	weight gain, achy joints, mood swings, dry skin, tiredness, anxiety, headaches, sore breasts, thinning hair`;

const LISTS = `I have _|I put it down to menopause: _|My symptoms are _|Lately it has been _|I thought it was all hormones, _`;

export const listed = (text, separator) => text.split(separator).map((item) => item.trim());

export const inTurn = (list, turn) => listed(list, '|').at(turn % listed(list, '|').length);

/** A sign at the end of a list of usual symptoms, and the same list without it. */
function inLists(tag, sign, turn) {
	const usual = listed(USUAL, ',');
	return listed(LISTS, '|').flatMap((frame, at) => {
		const [last, ...others] = [0, 3, 7, 12, 14]
			.slice(at % 3)
			.map((step) => usual[(turn + 5 * at + step) % usual.length]);
		const ending = (item) => frame.replace('_', `${others.join(', ')} and ${at % 2 ? 'lately ' : ''}${item}`);
		return [`#${tag} ${ending(sign)}`, ending(last)];
	});
}

// Each sign takes every other frame, which is enough and halves the training.
const inFrames = (tag, sign, turn) =>
	[...listed(NOW, '|').map((frame) => `#${tag} ${frame}`), ...listed(NOT_NOW, '|')]
		.filter((_, at) => (at + turn) % 2 === 0)
		.map((frame) => frame.replace('_', sign).replace(/\b(no|any) a /i, '$1 '));

/** Lines for the corpus. */
export const minimalPairs = () =>
	Object.entries(SIGNS)
		.flatMap(([tag, signs]) => listed(signs, ',').map((sign) => [tag, sign]))
		.flatMap(([tag, sign], turn) => [...inFrames(tag, sign, turn), ...inLists(tag, sign, turn)]);
