import { addDays, addMonths, daysBetween, monthOf, rangeEnding, rangeOfMonth } from '../../dates.js';

const MONTHS = 'January February March April May June July August September October November December'.split(
	' ',
);
const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const DAYS_IN = { day: 1, night: 1, week: 7, fortnight: 14, month: 30, year: 365 };
const USUAL_DAYS = 30;
const MOST_DAYS = 2 * DAYS_IN.year;

// "May" and "march" are other words too, so a month counts only after one of these.
const NAMED_MONTH = new RegExp(
	String.raw`\b(in|for|during|over|about|was|last|since) (${MONTHS.map((name) => `${name}|${name.slice(0, 3)}`).join('|')}|sept)\b(?: (20\d\d))?`,
	'i',
);
const CALENDAR = /\b(?:(?<!\bthe )(this|last) (month|year)|in (20\d\d))\b/i;
const LENGTH = new RegExp(
	String.raw`\b(?:(\d{1,3}|${NUMBERS.join('|')}|few|couple of) (day|night|week|month|year)s?\b(?! (?:ago|old))|(?<!\b(?:a|per|each|every) )(week|year)\b|(fortnight))`,
	'i',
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

function ofNamedMonth([, lead, name, year], today) {
	const number = 1 + MONTHS.findIndex((each) => each.toLowerCase().startsWith(name.toLowerCase()));
	const inYear = (some) => `${some}-${String(number).padStart(2, '0')}`;
	const thisYear = today.slice(0, 4);
	const latest = /last/i.test(lead) ? monthBefore(monthOf(today)) : monthOf(today);
	const month = inYear(year ?? (inYear(thisYear) <= latest ? thisYear : thisYear - 1));
	return /since/i.test(lead) && month <= latest
		? withDaysBefore({ from: `${month}-01`, to: today }, `Since the start of ${nameOf(month)}`)
		: ofMonth(month, today);
}

function daysIn(message) {
	const [, count = '1', ...units] = message.toLowerCase().match(LENGTH) ?? [];
	const unit = DAYS_IN[units.find(Boolean)];
	if (!unit) return USUAL_DAYS;
	const vague = { few: unit === 1 ? 7 : 3, 'couple of': 2 };
	return Math.min(MOST_DAYS, unit * (vague[count] ?? (NUMBERS.indexOf(count) + 1 || Number(count) || 1)));
}

/** The days that a message asks about, and those to compare them with. Each is a `range` and `words` that name it. */
export function spansAskedAbout(message, today) {
	if (/\b(today|last night)\b/i.test(message)) return withDaysBefore(rangeEnding(today, 1), 'Today');
	if (/\byesterday\b/i.test(message)) return withDaysBefore(rangeEnding(addDays(today, -1), 1), 'Yesterday');
	const named = message.match(NAMED_MONTH);
	if (named) return ofNamedMonth(named, today);

	const [, which, unit, year] = message.toLowerCase().match(CALENDAR) ?? [];
	if (unit === 'month')
		return ofMonth(which === 'last' ? monthBefore(monthOf(today)) : monthOf(today), today);
	if (unit || year) return ofYear(year ?? today.slice(0, 4) - (which === 'last' ? 1 : 0), today);
	const days = daysIn(message);
	return withDaysBefore(rangeEnding(today, days), days === 1 ? 'Today' : `In the last ${days} days`);
}
