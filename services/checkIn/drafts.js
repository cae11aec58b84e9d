import { checkInDraftName, UNFINISHED_DATES } from '@/constants/drafts';

/** Keeps a date's half-filled check-in on this phone, and lists it for Today. */
export const keepDraft = ({ local }, date, draft) =>
	Promise.all([
		local.set(checkInDraftName(date), draft),
		local.update(UNFINISHED_DATES, (dates) => (dates?.includes(date) ? dates : [...(dates ?? []), date])),
	]);

/** Forgets a date's draft, and resolves to what it was. */
export async function dropDraft({ local }, date) {
	const [draft] = await Promise.all([
		local.update(checkInDraftName(date), () => null),
		local.update(UNFINISHED_DATES, (dates) =>
			dates?.includes(date) ? dates.filter((other) => other !== date) : dates,
		),
	]);
	return draft;
}
