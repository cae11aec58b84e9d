import body from './topics/body.js';
import everyday from './topics/everyday.js';
import flashes from './topics/flashes.js';
import hormones from './topics/hormones.js';
import intimate from './topics/intimate.js';
import otherTreatments from './topics/otherTreatments.js';
import periods from './topics/periods.js';
import remedies from './topics/remedies.js';
import sleepAndMind from './topics/sleepAndMind.js';
import stages from './topics/stages.js';

/**
 * An article's `sources` stand behind the facts in its `answer`. `toTry` and `seeDoctor` also hold our own suggestions.
 * Its `cues` list the sets of concepts, from concepts.js, that it answers.
 */
export const TOPICS = [
	{ id: 'stages', title: 'Stages and tests', icon: 'compass', articles: stages },
	{ id: 'flashes', title: 'Hot flashes and night sweats', icon: 'thermometer', articles: flashes },
	{ id: 'sleep-and-mind', title: 'Sleep, mood and memory', icon: 'moon', articles: sleepAndMind },
	{ id: 'body', title: 'Body, bones and heart', icon: 'activity', articles: body },
	{ id: 'intimate', title: 'Sex, vagina and bladder', icon: 'heart', articles: intimate },
	{ id: 'periods', title: 'Periods and contraception', icon: 'droplet', articles: periods },
	{ id: 'hormones', title: 'Hormone therapy', icon: 'clipboard', articles: hormones },
	{ id: 'other-treatments', title: 'Other treatments', icon: 'plus-square', articles: otherTreatments },
	{ id: 'remedies', title: 'Remedies and supplements', icon: 'feather', articles: remedies },
	{ id: 'everyday', title: 'Everyday life and appointments', icon: 'coffee', articles: everyday },
];

export const ARTICLES = TOPICS.flatMap(({ articles }) => articles);

export const articleWithId = (id) => ARTICLES.find((article) => article.id === id);

export const textOf = ({ answer, toTry, seeDoctor }) => `${answer}\n\n${toTry} ${seeDoctor}`;

const HORMONE_OR_HERB =
	/\bHRT\b|hormone therapy|vaginal estrogen|hormonal co|testosterone|herbal|supplement|cannabi/i;

/** The caution that goes with any text about hormones or herbal products, or null. */
export const cancerCautionFor = (text) =>
	HORMONE_OR_HERB.test(text)
		? 'Breast cancer and its treatment change this advice. If you have had it, ask your cancer team first.'
		: null;
