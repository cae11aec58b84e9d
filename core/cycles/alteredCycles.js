import { isTakenOn } from '../treatments/events.js';
import { hrtOn } from '../treatments/hormones.js';
import { medicineOf } from '../treatments/medicineOf.js';

// Her medical context, as each is said at the start of a sentence.
const CAUSES = new Map([
	['hysterectomy', 'A hysterectomy'],
	['ovariesRemoved', 'Removal of the ovaries'],
	['ablation', 'Endometrial ablation'],
	['hormonalContraception', 'Hormonal contraception'],
	['hormonalCoil', 'A hormonal coil'],
	['pregnancy', 'Pregnancy or breastfeeding'],
	['pcos', 'PCOS'],
	['hypothalamicAmenorrhea', 'Hypothalamic amenorrhea'],
	['cancerTreatment', 'Cancer treatment'],
]);

/** What keeps her bleeding from saying anything about menopause, such as "A hormonal coil", or null. */
export function whatAltersCycles({ user = {}, treatments = [], today }) {
	const context = user.medicalContext?.find((each) => CAUSES.has(each));
	if (context) return CAUSES.get(context);
	if (hrtOn(treatments, today)) return 'Hormone therapy';
	const isForCancer = (treatment) =>
		isTakenOn(treatment, today) && medicineOf(treatment).medicineClass === 'cancerEndocrine';
	// Such medicines have other uses, so the reason names none.
	if (treatments.some(isForCancer)) return 'A medicine that you take';
	return user.stage === 'surgical' ? 'Surgery or treatment' : null;
}
