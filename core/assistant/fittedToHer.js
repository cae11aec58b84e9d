import { MEDICAL_CONTEXT } from '../diary/vocabulary.js';
import { articleWithId, cancerCautionFor } from '../library/articles.js';

// The article that says how each part of her history bears on HRT.
const HRT_ARTICLES = { bloodClots: 'hrt-clots', migraineWithAura: 'hrt-migraine' };

const withoutOffersOfHormones = (text) =>
	(text.match(/[^.]+\.?/g) ?? [])
		.filter((sentence) => !cancerCautionFor(sentence))
		.join('')
		.trim();

/** Each answer leads with what needs no hormones, or else with the caution, which then need not close the reply. */
function afterBreastCancer(parts) {
	const caution = parts.find(({ as }) => as === 'caution')?.text;
	const first = parts.find(({ as }) => as === 'question');
	return parts.flatMap((part) => {
		const { withoutHormones } = articleWithId(part.topic) ?? {};
		if (part.as === 'caution') return [];
		if (part.as === 'question') {
			const text = [withoutHormones, part === first && caution].filter(Boolean).join(' ');
			return text ? [part, { as: 'afterBreastCancer', text }] : [part];
		}
		const text = withoutHormones && part.as !== 'seeDoctor' ? withoutOffersOfHormones(part.text) : part.text;
		return text ? [{ ...part, text }] : [];
	});
}

/** A reply's parts, fitted to her medical context. The phone does this, so the context is never sent with a question. */
export function fittedToHer(parts, medicalContext = []) {
	const fitted = medicalContext.includes('breastCancer') ? afterBreastCancer(parts) : parts;
	const onHrt = fitted.findIndex(
		({ as, text }) => (as === 'answer' || as === 'helps') && text.includes('HRT'),
	);
	if (onHrt < 0) return fitted;
	const notes = Object.entries(HRT_ARTICLES)
		.filter(([context, id]) => medicalContext.includes(context) && !parts.some(({ topic }) => topic === id))
		.map(([context, id]) => ({
			as: 'forHer',
			text: `You have noted ${MEDICAL_CONTEXT[context].toLowerCase()}, so tell whoever prescribes for you. ${articleWithId(id).answer}`,
		}));
	return [...fitted.slice(0, onHrt + 1), ...notes, ...fitted.slice(onHrt + 1)];
}
