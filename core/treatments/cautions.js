import { addDays } from '../dates.js';
import { coilDueOn } from './checks.js';
import { isOngoing, isTakenOn } from './events.js';
import { hasOestrogen, hasProgestogen, isCoil, PACK_DAYS } from './hormones.js';

const KEEP_ON = 'Please check with your doctor or pharmacist soon, before you change anything.';

function overdueCoil(coil, since, isOnOestrogen) {
	const why = isOnOestrogen
		? 'As part of HRT, a hormonal coil is counted on to protect the womb for up to five years, even where it lasts longer as contraception.'
		: 'After that date it may no longer do its job.';
	return {
		kind: 'overdueCoil',
		treatment: coil,
		since,
		title: 'Check your coil with your doctor',
		message: `${coil.name} is past the date for replacing it. ${why} ${KEEP_ON}`,
	};
}

const noProgestogen = (oestrogen, since) => ({
	kind: 'noProgestogen',
	treatment: oestrogen,
	since,
	title: 'One thing to check with your doctor',
	message: `${oestrogen.name} is listed without a progestogen. If you have a womb, estrogen usually comes with one to protect its lining. If you take one or have a hormonal coil, add it here. If not, please check with your doctor or pharmacist soon.`,
});

/**
 * What her list of treatments gives a reason to ask about. It says nothing about what she should take.
 * `since` is the day that a coil fell due or a progestogen stopped, which tells one occasion from the next.
 * @returns {{ kind: 'overdueCoil' | 'noProgestogen', treatment: object, since?: string, title: string, message: string }[]}
 */
export function treatmentCautions({ treatments = [], user, today }) {
	const taken = treatments.filter((each) => isTakenOn(each, today) && isOngoing(each, today));
	const hasWomb = !user?.medicalContext?.includes('hysterectomy');
	const oestrogen = hasWomb && taken.find(hasOestrogen);
	const coils = taken
		.filter((each) => isCoil(each) && coilDueOn(each, treatments, today) < today)
		.map((coil) => overdueCoil(coil, coilDueOn(coil, treatments, today), oestrogen && hasProgestogen(coil)));

	// A sequential progestogen may start later in her first cycle.
	const isListed = (each) =>
		isTakenOn(each, today) || (each.startDate > today && each.startDate <= addDays(today, PACK_DAYS));
	const progestogens = treatments.filter(hasProgestogen);
	if (!oestrogen || progestogens.some(isListed)) return coils;
	const stops = progestogens.map(({ stopDate }) => stopDate).filter(Boolean);
	return [...coils, noProgestogen(oestrogen, stops.sort().at(-1))];
}
