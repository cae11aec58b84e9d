// What her profile says was true on a date. A fact that she has not dated is placed by when she said it.
import { addDays, daysBetween, localDate } from '../dates.js';
import { NEVER } from '../sync/answers.js';

// Sorts before every date.
const ALWAYS = '';

// The days of bleeding that can still belong to her last period, whose date may be a guess.
const LAST_PERIOD_DAYS = 10;

// By stage, how long ago her last period must have been for her to know that it was the last.
const DAYS_TO_KNOW = { post_menopause: 365, menopause: 60 };

// An answer given this long after her first ones replaced another.
const FIRST_ANSWERS_DAYS = 7;

// She may tick a hysterectomy long after it, so without its date the bleeding just before her tick is in doubt.
const DAYS_IN_DOUBT = 42;

const MENOPAUSE_STAGES = ['menopause', 'post_menopause', 'surgical'];

export const hasHadHysterectomy = ({ medicalContext }) => Boolean(medicalContext?.includes('hysterectomy'));

export const saysPeriodsEnded = ({ stage, hasPeriods }) =>
	stage === 'post_menopause' || hasPeriods === false || (MENOPAUSE_STAGES.includes(stage) && !hasPeriods);

/** Whether she still has periods, or null. Post-menopause stands for a no until she answers, and never replaces one. */
export const periodsAnswer = ({ stage, hasPeriods }) =>
	hasPeriods ?? (stage === 'post_menopause' ? false : null);

/** Whether bleeding today would no longer be a period. */
export const havePeriodsEnded = (user) => saysPeriodsEnded(user) || hasHadHysterectomy(user);

/** The dates on which she gave her answers, where they are known. */
function answerDates({ changedAt = {}, createdAt, updatedAt, lastPeriodDate, timezone = 'UTC' }) {
	const dateOf = (at) => (at > NEVER ? localDate(at, timezone) : undefined);
	// Nobody gives a date before it has come, so such times are from a wrong clock.
	const givenOn = lastPeriodDate && dateOf(changedAt.lastPeriodDate);
	if (givenOn && daysBetween(givenOn, lastPeriodDate) > 1) return {};
	return {
		first: dateOf([createdAt, ...Object.values(changedAt)].filter((at) => at > NEVER).sort()[0]),
		stage: dateOf(changedAt.stage),
		hasPeriods: dateOf(changedAt.hasPeriods),
		lastPeriodDate: givenOn,
		hysterectomy: dateOf(changedAt['medicalContext.hysterectomy'] ?? changedAt.medicalContext ?? updatedAt),
	};
}

const earliest = (...dates) => dates.filter(Boolean).sort()[0];

/** The last date on which bleeding was a period, once she has said that they have ended. */
function endOfPeriods(user, said, today) {
	const { stage, hasPeriods, lastPeriodDate } = user;
	const saidOn = hasPeriods === false ? said.hasPeriods : said.stage;
	const knownOn = (stage === 'post_menopause' ? said.stage : saidOn) ?? today;
	const latest = earliest(saidOn, addDays(knownOn, -(DAYS_TO_KNOW[stage] ?? 0)));
	// Her stage must have changed too, or tapping Yes and then No again would turn old bleeding into periods.
	const changedOn = MENOPAUSE_STAGES.includes(stage) ? earliest(saidOn, said.stage) : saidOn;
	const hadPeriodsBefore = daysBetween(said.first, changedOn) >= FIRST_ANSWERS_DAYS;
	// A date that she gave while she still had periods was only her latest one.
	const isFinal = lastPeriodDate && !(hadPeriodsBefore && said.lastPeriodDate < changedOn);
	if (isFinal && lastPeriodDate <= latest) return addDays(lastPeriodDate, LAST_PERIOD_DAYS - 1);
	if (hadPeriodsBefore) return addDays(earliest(latest, changedOn), -1);
	return hasHadHysterectomy(user) && user.hysterectomyDate <= latest ? user.hysterectomyDate : ALWAYS;
}

/** Without a date, earlier bleeding is let stand only as far as she has said that she had periods. */
function startOfHysterectomy(user, tickedOn, periodsEnd) {
	if (user.hysterectomyDate) return user.hysterectomyDate;
	if (periodsEnd === undefined) return user.hasPeriods ? tickedOn : ALWAYS;
	return periodsEnd && earliest(addDays(periodsEnd, 1), tickedOn);
}

/**
 * A function from a date to what was true of her then. `hasNoLastPeriod` is for a woman who says that she has no
 * periods, and not since when.
 * @returns {(date: string) => { hadPeriods, isAfterMenopause, isAfterHysterectomy, mayFollowHysterectomy,
 *   hasNoLastPeriod }}
 */
export function datedFacts(user, today) {
	if (!havePeriodsEnded(user)) return () => ({ hadPeriods: true });
	const said = answerDates(user);
	const periodsEnd = saysPeriodsEnded(user) ? endOfPeriods(user, said, today) : undefined;
	const tickedOn = said.hysterectomy ?? today;
	const hysterectomy = hasHadHysterectomy(user) ? startOfHysterectomy(user, tickedOn, periodsEnd) : undefined;
	const isUndated = hasHadHysterectomy(user) && !user.hysterectomyDate;
	return (date) => {
		const isAfterPeriods = date > periodsEnd;
		const isAfterHysterectomy = date >= hysterectomy;
		return {
			hadPeriods: !isAfterPeriods && !isAfterHysterectomy,
			isAfterMenopause: isAfterPeriods && MENOPAUSE_STAGES.includes(user.stage),
			isAfterHysterectomy,
			mayFollowHysterectomy: isUndated && daysBetween(date, tickedOn) <= DAYS_IN_DOUBT,
			hasNoLastPeriod: periodsEnd === ALWAYS,
		};
	};
}

/** The change to her profile for a new last period. An earlier period that she gave on another day is kept. */
export function lastPeriodChange(user, lastPeriodDate, today) {
	const earlier = user.lastPeriodDate;
	const isAnother =
		daysBetween(earlier, lastPeriodDate) > LAST_PERIOD_DAYS && answerDates(user).lastPeriodDate < today;
	return {
		lastPeriodDate,
		...(isAnother && { pastPeriods: [...new Set([...(user.pastPeriods ?? []), earlier])] }),
	};
}
