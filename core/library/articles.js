import bladder from './topics/bladder.js';
import body from './topics/body.js';
import bones from './topics/bones.js';
import breastCancer from './topics/breastCancer.js';
import everyday from './topics/everyday.js';
import flashes from './topics/flashes.js';
import heart from './topics/heart.js';
import hormones from './topics/hormones.js';
import hrtProducts from './topics/hrtProducts.js';
import intimate from './topics/intimate.js';
import operations from './topics/operations.js';
import otherTreatments from './topics/otherTreatments.js';
import periods from './topics/periods.js';
import remedies from './topics/remedies.js';
import screening from './topics/screening.js';
import skinAndHair from './topics/skinAndHair.js';
import sleepAndMind from './topics/sleepAndMind.js';
import stages from './topics/stages.js';
import wombAndOvaries from './topics/wombAndOvaries.js';
import wombTests from './topics/wombTests.js';

/**
 * An article's `answer` stands alone under any question, so it never opens with a yes or a no.
 *
 * - `toTry` and `seeDoctor` say what she can do and when to worry. They also hold our own suggestions.
 * - `helps` says what treats a symptom, where the answer does not.
 * - `withoutHormones` leads after breast cancer, where the rest offers hormones.
 * - `sources` stand behind the facts in `answer`, `helps` and `withoutHormones`.
 * - `keywords` are words to find it by that its text lacks. They are never shown.
 */
export const TOPICS = [
	{ id: 'stages', title: 'Stages and tests', icon: 'compass', articles: stages },
	{ id: 'flashes', title: 'Hot flashes and night sweats', icon: 'thermometer', articles: flashes },
	{ id: 'sleep-and-mind', title: 'Sleep, mood and memory', icon: 'moon', articles: sleepAndMind },
	{ id: 'periods', title: 'Periods and contraception', icon: 'droplet', articles: periods },
	{ id: 'body', title: 'Head, weight and digestion', icon: 'user', articles: body },
	{ id: 'bones', title: 'Bones, joints and muscles', icon: 'anchor', articles: bones },
	{ id: 'heart', title: 'Heart and warning signs', icon: 'activity', articles: heart },
	{ id: 'skin-and-hair', title: 'Skin, hair, mouth and eyes', icon: 'sun', articles: skinAndHair },
	{ id: 'intimate', title: 'Sex, vagina and vulva', icon: 'heart', articles: intimate },
	{ id: 'bladder', title: 'Bladder and pelvic floor', icon: 'umbrella', articles: bladder },
	{ id: 'hormones', title: 'Hormone therapy', icon: 'clipboard', articles: hormones },
	{ id: 'hrt-products', title: 'Patches, gels and tablets', icon: 'package', articles: hrtProducts },
	{ id: 'other-treatments', title: 'Other treatments', icon: 'plus-square', articles: otherTreatments },
	{ id: 'remedies', title: 'Remedies and supplements', icon: 'feather', articles: remedies },
	{ id: 'breast-cancer', title: 'Breast cancer and its treatment', icon: 'shield', articles: breastCancer },
	{ id: 'womb-tests', title: 'Womb scans and biopsies', icon: 'search', articles: wombTests },
	{
		id: 'womb-and-ovaries',
		title: 'Pelvic pain, fibroids and cysts',
		icon: 'target',
		articles: wombAndOvaries,
	},
	{ id: 'operations', title: 'Hysterectomy and other operations', icon: 'life-buoy', articles: operations },
	{ id: 'screening', title: 'Smears, breasts and screening', icon: 'check-circle', articles: screening },
	{ id: 'everyday', title: 'Everyday life and appointments', icon: 'coffee', articles: everyday },
];

export const ARTICLES = TOPICS.flatMap(({ articles }) => articles);

export const articleWithId = (id) => ARTICLES.find((article) => article.id === id);

export const textOf = ({ answer, toTry, seeDoctor }) => `${answer}\n\n${toTry} ${seeDoctor}`;

const HORMONE_OR_HERB =
	/\bHRT\b|hormone (therapy|treatment)|vaginal estrogen|hormonal co|progest|testosterone|prasterone|ospemifene|spironolactone|herbal|supplement|cannabi/i;

/** The caution that goes with any text about hormones or herbal products, or null. */
export const cancerCautionFor = (text) =>
	HORMONE_OR_HERB.test(text)
		? 'Breast cancer and its treatment change this advice. If you have had it, ask your cancer team first.'
		: null;
