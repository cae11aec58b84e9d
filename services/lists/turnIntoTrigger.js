import { withFlags, withSeverity } from '@evenkeel/core/diary/checkInForm';
import { ratingOn } from '@evenkeel/core/diary/days';
import { flagOn, isBuiltInFlag } from '@evenkeel/core/diary/flags';

// Years of days are written in parts, so that the screen can draw in between.
const DAYS_PER_WRITE = 120;

async function reviseDays(diary, checkIns, revise) {
	for (let start = 0; start < checkIns.length; start += DAYS_PER_WRITE) {
		await diary.edit('checkIns', checkIns.slice(start, start + DAYS_PER_WRITE), (stored, before) =>
			stored.deleted ? null : revise(stored, before),
		);
	}
}

/**
 * Moves a symptom's history to a trigger or a built-in flag, and resolves to a function that undoes it.
 * The symptom goes last, so a move that is cut short can be run again.
 */
export async function turnIntoTrigger(diary, symptom, trigger) {
	const ratingIn = (checkIn) => ratingOn({ checkIn }, symptom);
	const asked = (await diary.read('checkIns')).filter((checkIn) => ratingIn(checkIn) !== null);
	const isNew = !trigger.updatedAt && !isBuiltInFlag(trigger.id);
	const answer = (checkIn, flag, severity) => ({
		...withFlags(checkIn, [trigger], () => flag),
		symptoms: withSeverity(checkIn.symptoms, symptom.id, severity),
	});

	if (isNew) await diary.save('triggerDefs', [trigger]);
	await reviseDays(diary, asked, (stored) =>
		answer(stored, ratingIn(stored) > 0 || Boolean(flagOn(stored, trigger.id)), null),
	);
	await diary.remove('symptomDefs', [symptom]);

	return async () => {
		await diary.save('symptomDefs', [symptom]);
		await reviseDays(diary, asked, (stored, before) =>
			answer(stored, flagOn(before, trigger.id), ratingIn(before) || null),
		);
		if (isNew) await diary.remove('triggerDefs', [trigger]);
	};
}
