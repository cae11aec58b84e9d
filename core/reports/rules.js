export const REPORT_RANGES = [30, 90, 180];

export const REPORT_CHECK_INS = 7;

/** Her words are never cut, so their limits are what one page can always hold. */
export const REPORT_LIMITS = {
	concernLength: 200,
	questionLength: 140,
	questions: 5,
	symptoms: 10,
	rows: 50,
	nameLength: 50,
	bornLength: 20,
	perMonth: 100,
};

/** Why a range cannot have a report yet, or null when it can. */
export function tooFewCheckIns(checkInCount, days) {
	if (checkInCount >= REPORT_CHECK_INS) return null;
	return `A report needs at least ${REPORT_CHECK_INS} check-ins, and you have ${checkInCount || 'none'} in the last ${days} days.`;
}
