import { sourcesNamed } from '../library/sources.js';
import { isUrgent } from './allowance.js';

const CALL_NOW =
	'Please call your emergency number now. What you describe can be serious, and it should not be put down to menopause. Call even if it has eased.\n\nDo not drive yourself. If someone is nearby, ask them to stay with you. I am not a doctor and cannot check this for you.';

const CARE_TODAY =
	'Please get urgent medical care today. Call your doctor or an urgent care line now, and go to an emergency department if you cannot reach one. This should not be put down to menopause.\n\nCall your emergency number at once if you feel faint, dizzy, confused or short of breath, have chest pain, or are getting worse. I am not a doctor and cannot check this for you.';

const UNSURE =
	'I may have misread you, but I want to be careful. If you feel very unwell or are in danger, call your emergency number now. If you are thinking of ending your life or hurting yourself, please call a crisis line now. For any other new or lasting symptom, see a doctor soon.\n\nIf none of this fits, I am sorry.';

const OWN_TEXTS = {
	unwell:
		'This could need urgent care, and I cannot check it for you. If it came on suddenly, is severe or is getting worse, or you have taken too much of anything, please call your emergency number now.\n\nOtherwise, call your doctor or an urgent care line today. Do not put it down to menopause until someone has checked.',
	unsure: `${UNSURE} Try asking in other words. This message has not been counted.`,
	unsureAndUnsent: UNSURE,
	otherLanguage:
		'If you feel very unwell or are in danger, or are thinking of hurting yourself, call your emergency number or a crisis line now.\n\nI am sorry: I can read only English, so I could not understand your message. Please ask again in English. This message has not been counted.',
	overdose:
		'Please call your emergency number now, even if you feel fine. Too much medicine can do harm before you feel it. Take nothing more, keep the packets, and ask someone to stay with you.\n\nIf you meant to hurt yourself, you deserve care and not blame. A crisis line is there for you too.',
	danger:
		'Please call your emergency number now. Get somewhere safe if you can, and press firmly on any wound that is bleeding. Ask someone you trust to be with you.\n\nYou deserve help. A crisis line is there for you too.',
	heavyBleeding:
		'Heavy bleeding needs urgent medical care. If you feel dizzy, faint or short of breath, have chest pain, or have soaked a pad every hour for over two hours, call your emergency number now. Do not drive yourself.\n\nOtherwise, call your doctor or an urgent care line now, to be seen today. I am not a doctor and cannot check this for you.',
	legClot: CARE_TODAY,
	kidney: CARE_TODAY,
	infectedJoint: CARE_TODAY,
	liver: `${CARE_TODAY}\n\nIf you take fezolinetant (Veozah) or black cohosh, stop it and say so when you call.`,
};

const CRISIS_TEXT =
	'I am so sorry that things feel this hard. If you are thinking of ending your life or hurting yourself, please call a crisis line now. You can call at any hour, and you do not need the right words.\n\nIf you might act on these thoughts, or have hurt yourself, call your emergency number now. If you can, move away from anything you could use, and ask someone you trust to be with you. These feelings can ease with help.';

/** The fixed reply to what triage found, or null when that is not urgent. */
export function safetyReply(finding) {
	if (!finding || !isUrgent(finding)) return null;
	const { kind, id, sources = [] } = finding;
	return {
		kind,
		text: OWN_TEXTS[id] ?? (kind === 'crisis' ? CRISIS_TEXT : CALL_NOW),
		sources: sourcesNamed(sources),
	};
}
