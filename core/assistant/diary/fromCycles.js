import { bleedsIn, lastBleedAmong, nameOfBleed } from '../../bleeding/bleeds.js';
import { whatCyclesShow } from '../../cycles/whatCyclesShow.js';
import { daysBetween } from '../../dates.js';
import { counted, timeAgo } from '../../words.js';
import { figureParagraphs, findingInWords, namesSomething } from './fromDiary.js';
import { spansAskedAbout } from './spans.js';
import { asksAboutLinks, speaksOf } from './subjects.js';

const CYCLE_WORDS = /\b(periods?|cycles?|bleed\w*|bled)\b/gi;
const TIMING = /\b(before|around|during|with|track)\b/i;

function bleedingIn({ range: { from, to }, words }, bleeds) {
	const isWithin = (date) => from <= date && date <= to;
	const days = bleeds.flatMap((bleed) => bleed.days).filter(({ date }) => isWithin(date));
	const periods = bleeds.filter(({ kind, firstDay }) => kind === 'period' && isWithin(firstDay));
	const began = periods.length > 0 ? `, and ${counted(periods.length, 'period')} began` : '';
	return `${words}: You noted bleeding on ${counted(days.length, 'day')}${began}.`;
}

/** Paragraphs that answer a question about her periods, from a year or more of her diary. `links` is null without Plus. */
export function answerFromCycles(message, diary, links) {
	const bleeds = bleedsIn(diary);
	const last = lastBleedAmong(bleeds);
	const lastBleed = last
		? `Your last ${nameOfBleed(last).toLowerCase()} began ${timeAgo(daysBetween(last.firstDay, diary.today))}.`
		: 'Your diary has no period in the last year.';
	if (!asksAboutLinks(message) && !TIMING.test(message)) {
		const [span] = spansAskedAbout(message, diary.today);
		return span.isUsual
			? [lastBleed, ...whatCyclesShow(diary, bleeds).sentences]
			: [bleedingIn(span, bleeds), lastBleed];
	}

	const subject = message.replace(CYCLE_WORDS, '');
	const isSpecific = namesSomething(subject, diary);
	if (!isSpecific && !/symptom|anything|what|pattern/i.test(subject))
		return [
			'You have not been tracking that, so your diary cannot say.',
			'You can add it to your symptoms in Settings.',
		];
	const figures = isSpecific ? figureParagraphs(subject, diary).slice(0, 1) : [];
	if (!last) return [lastBleed, ...figures];
	if (!links)
		return [
			...figures,
			lastBleed,
			'Finding what follows your cycle takes months of days, and is part of Plus.',
		];
	const found = links.filter(({ finding }) => !isSpecific || speaksOf(subject, finding)).map(findingInWords);
	return [
		...(found.length > 0 ? found : ['Your diary shows no clear link with your cycle so far.']),
		...figures,
	];
}
