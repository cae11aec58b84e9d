import { INTIMATE_SYMPTOMS } from '@evenkeel/core/checkUps/questions';
import { addDays, rangeEnding } from '@evenkeel/core/dates';
import { MEDICAL_CONTEXT } from '@evenkeel/core/diary/vocabulary';
import { reportContent } from '@evenkeel/core/reports/content';
import { REPORT_LIMITS } from '@evenkeel/core/reports/rules';
import { aCheckIn, aCheckUp, afterOnboarding, anEpisode, aSymptom } from './records.js';

export const REPORT_DAY = '2026-11-30';

export const daysAgo = (days) => addDays(REPORT_DAY, -days);

export const several = (length, make) => Array.from({ length }, (_, index) => make(index));

/** The ready report that the server would make from a diary on `REPORT_DAY`. */
export function aReport(
	{ user, ...records },
	{ days = 180, concern = null, questions = [], ...wishes } = {},
) {
	const diary = { ...afterOnboarding(user), episodes: [], ...records, today: REPORT_DAY };
	const { from, to } = rangeEnding(REPORT_DAY, days);
	return {
		rangeStart: from,
		rangeEnd: to,
		concern,
		questions,
		content: reportContent(diary, days, { concern, ...wishes }),
	};
}

/** A report with every list full, and every text at its limit and made of `filler`. */
export function fullestReport(filler) {
	const text = (index, length) => `${index} ${filler.repeat(length)}`.slice(0, length).trim();
	const symptomDefs = several(40, (index) => aSymptom(text(index, 40)));
	const checkIns = several(180, (age) => {
		const isHard = (age * age) % 11 < 4;
		const felt = symptomDefs.filter((_, index) => (index < 30 ? age >= 90 : isHard));
		return aCheckIn(daysAgo(age), {
			sleepHours: 6.5,
			period: age % 14 < 2,
			flow: 'heavy',
			symptoms: felt.map(({ id }) => ({ symptomId: id, severity: 2 + (age % 2) })),
		});
	});
	const episodes = several(1800, (index) =>
		anEpisode(`${daysAgo(index % 180)}T12:00:00Z`, {
			id: `e${index}`,
			type: index % 7 ? 'hot_flash' : 'anxiety',
		}),
	);
	const treatments = several(30, (index) => ({
		name: text(index, 60),
		kind: 'medicine',
		dose: text(index, 80),
		startDate: daysAgo(170 - 5 * index),
		stopDate: index % 3 ? null : daysAgo(3),
		doseChanges: [{ date: daysAgo(10), dose: text(index + 1, 80) }],
		sideEffects: [{ id: 'felt', name: text(index, 60), date: daysAgo(5 + index) }],
	}));
	return aReport(
		{
			user: { stage: 'surgical', medicalContext: Object.keys(MEDICAL_CONTEXT) },
			symptomDefs,
			checkIns,
			episodes,
			treatments,
			checkUps: [aCheckUp(daysAgo(1), 3, { intimate: Object.keys(INTIMATE_SYMPTOMS) })],
			measurements: [100, 1].map((age) => ({
				date: daysAgo(age),
				systolic: 200,
				diastolic: 125,
				weightKg: 120,
			})),
		},
		{
			concern: text(0, REPORT_LIMITS.concernLength),
			questions: several(REPORT_LIMITS.questions, (index) => text(index, REPORT_LIMITS.questionLength)),
		},
	);
}
