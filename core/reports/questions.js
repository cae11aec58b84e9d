const MOST_SUGGESTIONS = 5;
const OFTEN = 0.25;
const MOOD = 'What support is there for my mood?';

const isOften = ({ days, knownDays, lacksNoes }) => days > 0 && !lacksNoes && days >= OFTEN * knownDays;

function signsIn({ trends, treatments }) {
	const current = treatments.filter(({ stopDate }) => !stopDate);
	return {
		often: (...ids) => trends.some((trend) => ids.includes(trend.id) && isOften(trend)),
		takes: (...kinds) => current.some(({ kind }) => kinds.includes(kind)),
	};
}

/** Questions that follow from a report's content, most pressing first. They ask, and never advise. */
export function suggestQuestions(content) {
	const { attention, alerts, medicalContext, stage, sideEffects, checkUp, findings } = content;
	const hasAlert = (wanted) => alerts.some(({ kind }) => kind === wanted);
	const { often, takes } = signsIn(content);
	const has = (...conditions) => conditions.some((condition) => medicalContext.includes(condition));

	return [
		(attention.length > 0 || hasAlert('bleedingAfterSex')) &&
			'Does the bleeding I have logged need an examination or tests?',
		hasAlert('pressure') && 'What should be done about my blood pressure?',
		hasAlert('phq4') && MOOD,
		has('breastCancer', 'bloodClots', 'migraineWithAura') &&
			'Which treatments are safe with my medical history?',
		takes('hormone', 'medicine') && 'Is my treatment working as it should, and when should we review it?',
		sideEffects.count > 0 && 'Could anything ease the side effects I have noted?',
		findings.some(({ kind }) => kind === 'cycle') &&
			'What could help with the symptoms that follow my cycle?',
		stage === 'not_sure' && 'Could these changes be perimenopause?',
		often('hot-flashes', 'night-sweats', 'hot_flash') &&
			!takes('hormone') &&
			'What could help with hot flashes or night sweats, and what are the risks for me?',
		!hasAlert('phq4') && often('lowMood', 'anxious-feelings', 'anxiety', 'mood-swings') && MOOD,
		often('palpitations') && 'Should my palpitations be checked?',
		often('roughNight') && 'What could help me sleep better?',
		(often('vaginal-dryness', 'bladder-trouble') || checkUp?.intimate.some((id) => id !== 'lowDesire')) &&
			'What could help with vaginal or bladder symptoms?',
		often('tiredness', 'brain-fog') && 'Could something besides menopause be making me tired or foggy?',
		stage === 'surgical' && 'What follow-up do I need after my surgery or treatment?',
		stage === 'perimenopause' && !has('hysterectomy') && 'Do I need contraception, and for how long?',
		'What should I be doing for my bones and heart?',
	]
		.filter(Boolean)
		.slice(0, MOST_SUGGESTIONS);
}
