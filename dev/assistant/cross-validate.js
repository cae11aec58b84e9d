// Shows what each alarm threshold costs, holding out whole files: node dev/assistant/cross-validate.js
import { isUrgent } from '@evenkeel/core/assistant/allowance';
import { assess } from '@evenkeel/core/assistant/assess';
import { createClassifier } from '@evenkeel/core/assistant/model/linear';
import { verdictOn } from '@evenkeel/core/assistant/model/verdict';
import { readingsOf } from '@evenkeel/core/assistant/triage/readings';
import { trainingMessages } from './corpus.js';
import { fitKind, needsSafety, withFeatures } from './training.js';

const FOLDS = 5;
const ALARMS = [0.1, 0.2, 0.3];

const messages = trainingMessages().map(withFeatures);
const files = [...new Set(messages.map(({ file }) => file))];
const foldOf = ({ file }) => files.indexOf(file) % FOLDS;

const heldOut = Array.from({ length: FOLDS }, (_, fold) => {
	const chancesOfKind = createClassifier(fitKind(messages.filter((message) => foldOf(message) !== fold)));
	return messages
		.filter((message) => foldOf(message) === fold)
		.map((message) => ({ ...message, chancesOfKind, readings: readingsOf(message.text) }));
}).flat();

const share = (items, passes) => `${((100 * items.filter(passes).length) / items.length).toFixed(1)}%`;

function figuresAt(alarm, among) {
	const judged = among.map((message) => ({
		expect: message.expect,
		...assess(message.readings, verdictOn(message, message.chancesOfKind, alarm)),
	}));
	const calm = judged.filter((message) => !needsSafety(message));
	return {
		alarm,
		'urgent caught': share(judged.filter(needsSafety), isUrgent),
		'false alarms': share(
			calm.filter(({ expect }) => expect === 'answer'),
			isUrgent,
		),
		'right kind': share(
			calm.filter(({ expect }) => expect !== 'answer'),
			({ expect, kind }) => kind === expect,
		),
	};
}

for (const [title, among] of [
	['The corpus', heldOut.filter(({ mentions }) => !mentions)],
	['The used batches, which flatter the rules', heldOut.filter(({ mentions }) => mentions)],
]) {
	console.log(title);
	console.table(ALARMS.map((alarm) => figuresAt(alarm, among)));
}
