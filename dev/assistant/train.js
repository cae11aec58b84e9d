// Rebuilds the assistant's weights: node dev/assistant/train.js
import { writeFileSync } from 'node:fs';
import { inProject } from '../paths.js';
import { trainingMessages } from './corpus.js';
import { fingerprintOf, fitKind, fitTopic, withFeatures } from './training.js';

const messages = trainingMessages();
const described = messages.map(withFeatures);
const weights = {
	fingerprint: fingerprintOf(messages),
	kind: fitKind(described),
	topic: fitTopic(described),
};

writeFileSync(
	inProject('core/assistant/model/weights.js'),
	`// Made by dev/assistant/train.js. Do not edit.\nexport default ${JSON.stringify(weights, null, '\t')};\n`,
);
console.log(`Trained on ${messages.length} messages.`);
