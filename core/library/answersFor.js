import { havePeriodsEnded } from '../bleeding/datedFacts.js';
import { GOAL_STARTS } from '../diary/goals.js';
import { articleWithId } from './articles.js';

const BY_MEDICAL_CONTEXT = {
	hysterectomy: 'hysterectomy',
	ovariesRemoved: 'surgical-menopause',
	ablation: 'ablation',
	hormonalContraception: 'the-pill',
	hormonalCoil: 'hormonal-coil',
	pregnancy: 'look-alikes',
	pcos: 'pcos',
	hypothalamicAmenorrhea: 'missed-periods',
	breastCancer: 'after-breast-cancer',
	cancerTreatment: 'cancer-treatment',
	bloodClots: 'hrt-clots',
	migraineWithAura: 'hrt-migraine',
};

function answerAtAge(age, user) {
	if (age < 45) return 'early-menopause';
	return age <= 55 && !havePeriodsEnded(user) ? 'stopping-contraception' : 'bones';
}

/** The library's answers that suit her goal, her medical context and her age. */
export function answersFor(user, today) {
	const ids = [
		GOAL_STARTS[user.goal]?.answer,
		...(user.medicalContext ?? []).map((context) => BY_MEDICAL_CONTEXT[context]),
		user.birthYear && answerAtAge(Number(today.slice(0, 4)) - user.birthYear, user),
	];
	return [...new Set(ids)].map(articleWithId).filter(Boolean);
}
