import { addDays, localTime } from '@evenkeel/core/dates';
import { doseId } from '@evenkeel/core/treatments/doses';
import { EVENING, isAfterMidnight } from '@evenkeel/core/treatments/dueToday';
import { daysBehindSupplies, suppliesOf, timeOfTick } from '@evenkeel/core/treatments/supply';
import { readClock } from '@/services/clock';

function thisMinute() {
	const { now, timeZone, today } = readClock();
	return { date: today, time: localTime(now, timeZone) };
}

const recordOf = (diary, { treatment, date, time, extra }, fields) => ({
	id: doseId(treatment.id, { date, time, extra }),
	treatmentId: treatment.id,
	date,
	time,
	extra,
	tickedAt: timeOfTick(treatment, diary.progress.trueTime()),
	...fields,
});

/** A dose outside any schedule. Its time is its id, so a second within the minute takes the next free one. */
export async function extraDose(diary, treatment, date = readClock().today) {
	const { now, timeZone } = readClock();
	const ids = (await diary.read('doses', { from: date, to: date })).map(({ id }) => id);
	const choices = Array.from({ length: ids.length + 1 }, (_, minutes) => ({
		treatment,
		date,
		time: localTime(now + minutes * 60_000, timeZone),
		extra: true,
	}));
	return choices.find((dose) => !ids.includes(doseId(treatment.id, dose)));
}

/**
 * Records doses as taken now, or on their own day if she `isFillingIn`. Each may bring a `site`.
 * Resolves to the treatments of which she has now taken more than she counted.
 */
export async function takeDoses(diary, doses, { isFillingIn } = {}) {
	const { date: today, time } = thisMinute();
	const when = (dose) => (isFillingIn ? { takenOn: dose.date } : { takenOn: today, takenTime: time });
	const records = doses.map((dose) =>
		recordOf(diary, dose, { status: 'taken', site: dose.site, ...when(dose) }),
	);
	await diary.save('doses', records);

	const treatments = doses.map(({ treatment }) => treatment).filter(({ supply }) => supply);
	if (treatments.length === 0) return [];
	const ticks = await diary.read('doses', daysBehindSupplies(treatments, today));
	return suppliesOf(treatments, ticks, today)
		.filter(({ mayBeRefilled }) => mayBeRefilled)
		.map(({ treatment }) => treatment);
}

export const skipDose = (diary, dose) => diary.save('doses', [recordOf(diary, dose, { status: 'skipped' })]);

/** The day that a corrected time falls on, which can be on the other side of midnight. */
function dayOfCorrection({ date, time: dueTime, takenOn }, takenTime) {
	const { date: today, time } = thisMinute();
	if (isAfterMidnight(dueTime) && takenOn <= date) {
		const isTheEveningBefore =
			takenTime >= EVENING && (takenOn < date || (date === today && takenTime > time));
		return isTheEveningBefore || date > today ? addDays(date, -1) : date;
	}
	// For a late dose, a time that has not come yet means yesterday.
	return takenOn === today && date < today && takenTime > time ? addDays(today, -1) : takenOn;
}

/** Corrects when she took a dose. */
export const retimeDose = (diary, record, takenTime) =>
	diary.update('doses', record, { takenTime, takenOn: dayOfCorrection(record, takenTime) });
