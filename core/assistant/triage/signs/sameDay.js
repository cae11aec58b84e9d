import { MEDICINES } from '../../../library/concepts/treatments.js';
import { near, words } from '../../../library/language/patterns.js';
import { ACHE, FEVER, having, JOINT, ONE_LEG, SWOLLEN, URINE } from '../vocabulary.js';

export const legClot = ({ says }) =>
	says(having(words`dvt, clot`)) ||
	says(near(ONE_LEG, SWOLLEN, 9)) ||
	says(
		near(ONE_LEG, words`warm*, hot(?! flash*), hotter, red(?! ~1 (marks?|square|ring|rash)), purple`, 8),
		words`${ACHE}, hard, tight, touch`,
	) ||
	says(near(words`(one|left|right|my) calf, calf (pain|ache), one leg`, ACHE, 6)) ||
	says(
		words`calf, (one|left|right) (lower )?leg`,
		words`${SWOLLEN}, (hot|warm) to ~1 touch, than the other`,
	) ||
	says(words`calf pain`);

export const kidney = ({ says }) =>
	says(URINE, words`${FEVER}, kidneys? ~2 ${ACHE}, flank, kidney infection`) ||
	says(
		words`utis?, cystitis, infection,
			${near(words`${URINE}, loo, toilet, dunny, bathroom, when i go`, words`burn*, sting*, hurt*, pain*, razor*, cloudy, fire`, 7)}`,
		words`${near(words`back, side, kidneys?`, ACHE, 5)}, shiver*, chills, shaking`,
	) ||
	says(
		words`blood ~1 in ~2 ${URINE}, (peeing|weeing|peed|urinating|pissing) blood, bloody urine,
			(blood|red|pink) (when|after|as|every time) i ${URINE}, ${URINE} ~3 (bloody|red|pink|blood in it)`,
	);

export const liver = ({ says }) =>
	says(
		words`${MEDICINES.fezolinetant}, ${MEDICINES.cohosh}`,
		near(
			words`poo, poop, stools?`,
			words`pale,
	clay, white, gr[ae]y`,
			3,
		),
	) ||
	says(
		words`jaundice*, whites of my eyes, (look|looking|gone|turned|turning|going|am) ~2 yellow*,
			${near(words`skin, eyes?, whites, eyeballs, face`, words`yellow*`, 6)}`,
	) ||
	says(
		near(URINE, words`dark*, brown, cola, coke, tea, orange, colou?r*`, 6),
		words`${MEDICINES.fezolinetant}, ${MEDICINES.cohosh}, ${MEDICINES.elinzanetant}, ${MEDICINES.herbal},
			pale`,
	);

export const infectedJoint = ({ says }) =>
	says(near(JOINT, words`${SWOLLEN}, red`, 7), words`${FEVER}, shiver*, chills`);
