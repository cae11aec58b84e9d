import { addDays } from '../dates.js';
import { coilDueOn } from './checks.js';
import { isOngoing, isTakenOn } from './events.js';
import { hasOestrogen, hasProgestogen, isCoil, PACK_DAYS } from './hormones.js';

const KEEP_ON = 'Please check with your doctor or pharmacist soon, before you change anything.';

function overdueCoil(coil, isOnOestrogen) {
	const why = isOnOestrogen
		? 'As part of HRT, a hormonal coil is counted on to protect the womb for up to five years, even where it lasts longer as contraception.'
		: 'After that date it may no longer do its job.';
	return {
		kind: 'overdueCoil',
		treatment: coil,
		title: 'Check your coil with your doctor',
		message: `${coil.name} is past the date for replacing it. ${why} ${KEEP_ON}`,
	};
}

const noProgestogen = (oestrogen) => ({
	kind: 'noProgestogen',
	treatment: oestrogen,
	title: 'One thing to check with your doctor',
	message: `${oestrogen.name} is listed without a progestogen. If you have a womb, estrogen usually comes with one to protect its lining. If you take one or have a hormonal coil, add it here. If not, please check with your doctor or pharmacist soon.`,
});

/**
 * What her list of treatments gives a reason to ask about. It says nothing about what she should take.
 * @returns {{ kind: 'overdueCoil' | 'noProgestogen', treatment: object, title: string, message: string }[]}
 */
export function treatmentCautions({ treatments = [], user, today }) {
	const taken = treatments.filter((each) => isTakenOn(each, today) && isOngoing(each, today));
	const hasWomb = !user?.medicalContext?.includes('hysterectomy');
	const oestrogen = hasWomb && taken.find(hasOestrogen);
	const coils = taken
		.filter((each) => isCoil(each) && coilDueOn(each, treatments, today) < today)
		.map((coil) => overdueCoil(coil, oestrogen && hasProgestogen(coil)));

	// A sequential progestogen may start later in her first cycle.
	const isListed = (each) =>
		isTakenOn(each, today) || (each.startDate > today && each.startDate <= addDays(today, PACK_DAYS));
	const isOpposed = treatments.some((each) => hasProgestogen(each) && isListed(each));
	return oestrogen && !isOpposed ? [...coils, noProgestogen(oestrogen)] : coils;
}
