import { createClassifier } from './linear.js';
import weights from './weights.js';

// The weights are too large for the phone, so nothing that the app imports may lead here.
export const chancesOfKind = createClassifier(weights.kind);
export const chancesOfTopic = createClassifier(weights.topic);
