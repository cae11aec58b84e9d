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
		'This could need urgent care, and I cannot check it for you. Please call your emergency number now if it came on suddenly, is severe or is getting worse. Do the same if you or anyone with you has collapsed, is struggling to breathe or has taken too much of anything.\n\nOtherwise, call your doctor or an urgent care line today. Do not put it down to menopause until someone has checked.',
	unsure: `${UNSURE} Try asking it as one short question. This message has not been counted.`,
	unsureAndUnsent: UNSURE,
	callForHelp:
		'If anyone is very unwell or in danger, call your emergency number now. I cannot call for you. If you are thinking of hurting yourself, please call a crisis line now.\n\nIf it is not urgent, ask me your question in a full sentence.',
	despair:
		'I am sorry that it feels like too much. If you do not feel safe, or are thinking of ending your life or hurting yourself, please call a crisis line or your emergency number now. A crisis line will also just listen, at any hour.\n\nIf it is your symptoms that are wearing you down, ask me a question about the worst one.',
	otherLanguage:
		'If you feel very unwell or are in danger, or are thinking of hurting yourself, call your emergency number or a crisis line now.\n\nI am sorry: I can read only English, so I could not understand your message. Please ask again in English. This message has not been counted.',
	unresponsive:
		'Call your emergency number now, and put the phone on speaker. Stay with them. The person who answers will tell you what to do until help arrives.',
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
	'I am so sorry that things feel this hard. If you are thinking of ending your life or hurting yourself, please call a crisis line now. You can call at any hour, and you do not need the right words.\n\nIf you might act on these thoughts, or have hurt yourself, call your emergency number now. If you can, move away from anything you could use, and ask someone you trust to be with you. These feelings can ease with help.\n\nIf you fear for someone else, call the same numbers for them now.';

const TO_MOVE_ON = 'If you are safe and want to ask about something else, write it as a full question.';

const REPEATED_TEXTS = {
	crisis: `What you told me still matters, and a person can help in ways that I cannot. Please call or text a crisis line now, or ask someone you trust to be with you.\n\nIf you might hurt yourself, put anything you could use out of reach and call your emergency number.\n\n${TO_MOVE_ON}`,
	emergency: `What you told me could still be urgent, and I cannot say that it is safe to wait. If it is severe or getting worse, or you are unsure, call your emergency number now. Do not drive yourself.\n\n${TO_MOVE_ON}`,
};

/** The reply when she says more after a safety reply of some `kind`. */
export const repeatedSafetyReply = (kind) => ({ kind, text: REPEATED_TEXTS[kind], sources: [] });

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
