import { medicineOf } from '../treatments/medicineOf.js';

/** Follows anything that joins a medicine to how she felt. */
export const KEEP_TAKING =
	'Keep taking anything that is prescribed, and tell your prescriber what you have noticed.';

const MEDICINE_WORDS = [
	/\b(meds?|medic\w+|prescri\w+|drugs?|doses?|mc?g|pills?|tablets?|capsules?|patch(es)?|gel|spray|inhaler)\b/,
	/\b(hrt|mht|injections?|jabs?|chemo\w*|radiotherapy|hormones?|supplements?|vitamins?|painkillers?|steroids?)\b/,
	/\b(anti(dep|hist|bio)\w+|ssri|insulin|aspirin|paracetamol|codeine|melatonin|lithium|metformin|warfarin)\b/,
	/(profen|statin|[^a]pril|sartan|olol|dipine|azole|triptan|triptyline|oxetine|opram|traline|faxine|apine)s?\b/,
	/(zepam|iclone|pidem|cillin|mycin|[ua]tide|olone|mab|thyroxine|pentin|gabalin|isone|izine|tadine|proxen)\b/,
	/\b(advil|aleve|tylenol|nurofen|acetaminophen|tramadol|benadryl|zyrtec|claritin|piriton|synthroid|keppra)\b/,
	/\b(zoloft|prozac|lexapro|wellbutrin|bupropion|xanax|valium|ambien|trazodone|adderall|ozempic|wegovy|mounjaro)\b/,
];

/** Whether a trigger that she named herself looks like a medicine. */
export function isMedicine({ name, isFelt }) {
	if (isFelt || name === undefined) return false;
	const { medicineClass, ingredient } = medicineOf({ name });
	return (
		Boolean(medicineClass || ingredient) || MEDICINE_WORDS.some((words) => words.test(name.toLowerCase()))
	);
}
