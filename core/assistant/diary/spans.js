import { addDays, addMonths, daysBetween, monthOf, rangeEnding, rangeOfMonth } from '../../dates.js';
import { counted } from '../../words.js';
import { isQuestion, sentencesOf } from '../sentences.js';

const MONTHS = 'January February March April May June July August September October November December'.split(
	' ',
);
const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const DAYS_IN = { day: 1, night: 1, week: 7, fortnight: 14, month: 30, year: 365 };
const USUAL_DAYS = 30;
const MOST_DAYS = 2 * DAYS_IN.year;

const ONE_DAY = [
	{ asked: /\bday before yesterday\b/, daysAgo: 2, words: 'The day before yesterday' },
	{ asked: /\b(today|last night)\b/, daysAgo: 0, words: 'Today' },
	{ asked: /\byesterday\b/, daysAgo: 1, words: 'Yesterday' },
];
const SPELLINGS = [...MONTHS, ...MONTHS.map((name) => name.slice(0, 3)), 'Sept'];
const MONTH = String.raw`(${SPELLINGS.join('|').toLowerCase()})\b`;
// "May" and "march" are other words too, so a month counts only after one of these.
const NAMED_MONTH = new RegExp(
	String.raw`\b(in|for|during|over|about|was|this|last|since|from|between) ${MONTH}(?: (to|and|until) ${MONTH})?(?: (20\d\d|last year))?`,
);
const CALENDAR = /\b(?:(?<!\bthe )(this|last) (month|year)|(?:in|since) (20\d\d))\b/;
const LENGTH = new RegExp(
	String.raw`\b(?:(?:last|past|over|in|for|these) (\d{1,3}|${NUMBERS.join('|')}|few|couple of) (day|night|week|month|year)s?|(?<!\b(?:a|per|each|every) )(week|year)|(fortnight))\b(?! ago)`,
);
const UNREAD_DATES = new RegExp(
	String.raw`\b(ago|since|christmas|easter|spring|summer|autumn|winter|on (the )?\d+|(last|past) [\w-]+ (days|weeks|months)|(?!may)${MONTH})`,
);

const nameOf = (month) => `${MONTHS[month.slice(5) - 1]} ${month.slice(0, 4)}`;

const monthBefore = (month) => monthOf(addMonths(`${month}-01`, -1));

const wholeMonth = (month) => ({ range: rangeOfMonth(month), words: `In ${nameOf(month)}` });

const wholeYear = (year) => ({ range: { from: `${year}-01-01`, to: `${year}-12-31` }, words: `In ${year}` });

/** A span, and as many days before it. */
function withDaysBefore(range, words) {
	const days = daysBetween(range.from, range.to) + 1;
	const before = days === 1 ? 'The day before' : `In the ${days} days before`;
	return [
		{ range, words },
		{ range: rangeEnding(addDays(range.from, -1), days), words: before },
	];
}

/** Counts of a month or year that is still running cannot be set against a whole one. */
const ofCalendar = (span, before, today) =>
	span.range.from <= today && today < span.range.to
		? withDaysBefore({ ...span.range, to: today }, `${span.words} so far`)
		: [span, before];

const ofMonth = (month, today) => ofCalendar(wholeMonth(month), wholeMonth(monthBefore(month)), today);

const ofYear = (year, today) => ofCalendar(wholeYear(year), wholeYear(year - 1), today);

/** The latest month of some name that is not after `latest`. */
function monthNamed(name, latest) {
	const number = 1 + MONTHS.findIndex((each) => each.toLowerCase().startsWith(name));
	const inYear = (year) => `${year}-${String(number).padStart(2, '0')}`;
	const year = latest.slice(0, 4);
	return inYear(inYear(year) <= latest ? year : year - 1);
}

function ofNamedMonths([, lead, name, joiner, lastName, year], today) {
	const latest = lead === 'last' ? monthBefore(monthOf(today)) : monthOf(today);
	const yearsEnd = year && `${year === 'last year' ? today.slice(0, 4) - 1 : year}-12`;
	const last = monthNamed(lastName ?? name, yearsEnd ?? latest);
	if (!lastName) return ofMonth(last, today);
	const first = monthNamed(name, last);
	if (joiner === 'and' && lead !== 'between')
		return [wholeMonth(first), { ...ofMonth(last, today)[0], isNamed: true }];
	return withDaysBefore(
		{ from: `${first}-01`, to: [rangeOfMonth(last).to, today].sort()[0] },
		`From ${nameOf(first)} to ${nameOf(last)}`,
	);
}

/** The spans of a month or a year that some words name, if they do. */
function namedIn(words, today) {
	const named = words.match(NAMED_MONTH);
	if (named) return ofNamedMonths(named, today);
	const [, which, unit, year] = words.match(CALENDAR) ?? [];
	if (unit === 'month')
		return ofMonth(which === 'last' ? monthBefore(monthOf(today)) : monthOf(today), today);
	return unit || year ? ofYear(year ?? today.slice(0, 4) - (which === 'last' ? 1 : 0), today) : null;
}

function daysIn(words) {
	const [, count = '1', ...units] = words.match(LENGTH) ?? [];
	const unit = DAYS_IN[units.find(Boolean)];
	const vague = { few: unit === 1 ? 7 : 3, 'couple of': 2 };
	return (
		unit && Math.min(MOST_DAYS, unit * (vague[count] ?? (NUMBERS.indexOf(count) + 1 || Number(count) || 1)))
	);
}

function spansIn(words, today) {
	const oneDay = ONE_DAY.find(({ asked }) => asked.test(words));
	if (oneDay) return withDaysBefore(rangeEnding(addDays(today, -oneDay.daysAgo), 1), oneDay.words);
	const named = namedIn(words, today);
	const from = named?.[0].range.from;
	if (from <= today && /\bsince\b/.test(words))
		return withDaysBefore({ from, to: today }, `Since the start of ${nameOf(monthOf(from))}`);
	const days = daysIn(words);
	return named ?? (days && withDaysBefore(rangeEnding(today, days), `In the last ${counted(days, 'day')}`));
}

/**
 * The days that a message asks about, and those to compare them with. Each is a `range` and `words` that name it.
 * Only her questions count, so that "It began in March" sets no dates. Where they name none, the first `isUsual`.
 */
export function spansAskedAbout(message, today) {
	const questions = sentencesOf(message).filter(isQuestion).join(' ') || message;
	const [words, thanWhen = ''] = questions
		.toLowerCase()
		.split(/\b(?:than|vs|versus|compared? (?:to|with))\b/);
	const [yardstick] = namedIn(`in${thanWhen}`, today) ?? [];
	const own = spansIn(words, today) ?? (yardstick ? null : spansIn(thanWhen, today));
	const apology = !own && UNREAD_DATES.test(words) ? 'I could not tell which days you mean. ' : '';
	const [asked, before] =
		own ?? withDaysBefore(rangeEnding(today, USUAL_DAYS), `${apology}In the last ${USUAL_DAYS} days`);
	return [{ ...asked, isUsual: !own }, yardstick ? { ...yardstick, isNamed: true } : before];
}
