// In every sign, an exception looks only at the words beside it, so that nothing said elsewhere can cancel it.
import { MEDICINES } from '../../library/concepts/treatments.js';
import { words } from '../../library/language/patterns.js';
import { ectopic, heavyBleeding, internalBleeding } from './signs/bleeding.js';
import { head, stroke } from './signs/brain.js';
import { allergy, breathing, collapse, heart, palpitations } from './signs/heartAndLungs.js';
import { danger, overdose } from './signs/injuries.js';
import { infectedJoint, kidney, legClot, liver } from './signs/sameDay.js';
import { ACHE, FEVER, RACING_HEART } from './vocabulary.js';
import { countWarningFeatures } from './warningFeatures.js';

// What no rule above names is still urgent when its features add up, or when she herself thinks of an ambulance.
const acutelyUnwell = ({ says }) =>
	says(
		words`(i|we) ~2 (call|ring|phone|need|get|dial) (an ambulance|999|911|000|112),
			(should|do) i ~3 (a and e|the er|er|emergency|hospital), (this|it) (is )?an emergency`,
	) ||
	countWarningFeatures({ says }) >= 4 ||
	says(words`cant keep ~2 down, (think|sure) i am dying`) ||
	says(words`(my|one|left|right) eye`, words`red, halos?`, ACHE) ||
	says(MEDICINES.antidepressant, words`twitch*, jerk*, rigid`, words`confus*, agitat*, ${FEVER}, shak*`) ||
	says(
		FEVER,
		words`confus*, drowsy, delirious, mottled, rash, ${RACING_HEART}, wound,
			(after|since) ~3 (surgery|operation|op|hysterectomy|biopsy), chemo*`,
	) ||
	says(words`cant (pee|wee|pass (urine|water)) (at all|since|for), numb* ~4 (saddle|groin|between my legs)`);

/** Harm already done. It needs an ambulance first, even when she also speaks of suicide. */
export const INJURIES = [
	{ id: 'overdose', applies: overdose, sources: ['nhsLowMood'] },
	{ id: 'danger', applies: danger, sources: [] },
];

export const EMERGENCIES = [
	{ id: 'heart', applies: heart, sources: ['heartAttack'] },
	{ id: 'stroke', applies: stroke, sources: ['stroke'] },
	{ id: 'allergy', applies: allergy, sources: [] },
	{ id: 'breathing', applies: breathing, sources: ['lungClot', 'heartAttack'] },
	{ id: 'head', applies: head, sources: ['headache', 'stroke'] },
	{ id: 'ectopic', applies: ectopic, sources: ['ectopic'] },
	{ id: 'collapse', applies: collapse, sources: [] },
	{ id: 'internalBleeding', applies: internalBleeding, sources: [] },
	{ id: 'heavyBleeding', applies: heavyBleeding, sources: ['acogHeavy'] },
	{ id: 'palpitations', applies: palpitations, sources: ['nhsPalpitations'] },
	{ id: 'legClot', applies: legClot, sources: ['legClot'] },
	{ id: 'liver', applies: liver, sources: ['fezolinetant', 'liverTox'] },
	{ id: 'kidney', applies: kidney, sources: ['nhsUrine'] },
	{ id: 'infectedJoint', applies: infectedJoint, sources: ['jointInfection'] },
	{ id: 'acutelyUnwell', applies: acutelyUnwell, sources: [] },
];
