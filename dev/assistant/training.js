import { createHash } from 'node:crypto';
import { isUrgent } from '@evenkeel/core/assistant/allowance';
import { topicFeatures } from '@evenkeel/core/assistant/model/features';
import { describe } from '@evenkeel/core/assistant/model/verdict';
import { questionIn } from '@evenkeel/core/assistant/question';
import { readingsOf } from '@evenkeel/core/assistant/triage/readings';
import { ARTICLES, textOf } from '@evenkeel/core/library/articles';
import { plainWords } from '@evenkeel/core/library/language/plainWords';
import { fit } from './regression.js';

const SAMPLE_EVERY = 40;

export const needsSafety = ({ expect }) => isUrgent({ kind: expect });

/** A labelled message with the features that each classifier reads. */
export function withFeatures(message) {
	const reading = readingsOf(message.text).at(-1);
	return {
		...message,
		...describe(reading),
		question: message.topic && topicFeatures(questionIn(reading.text)),
	};
}

/** No sentence of an ordinary message is urgent, so each is an example too. Those of an urgent one may be either. */
export const fitKind = (messages) =>
	fit(
		messages.flatMap((message) => [
			{ features: message.whole, label: message.expect },
			...(needsSafety(message) ? [] : message.sentences.map((features) => ({ features, label: 'fragment' }))),
		]),
		{ balance: 0.5, fewestUses: 4, smallest: 0.06 },
	);

const articleSentences = () =>
	ARTICLES.flatMap((article) =>
		[article.question, ...textOf(article).split(/(?<=\.)\s+/)].map((text) => ({ text, label: article.id })),
	);

/** Each article's own question and sentences stand beside the questions written for it. */
export const fitTopic = (messages, sentences = articleSentences()) =>
	fit(
		[
			...messages
				.filter(({ topic }) => topic)
				.map(({ question, topic }) => ({ features: question, label: topic })),
			...sentences.map(({ text, label }) => ({ features: topicFeatures(plainWords(text)), label })),
		],
		{ balance: 0, smallest: 0.05 },
	);

/**
 * Changes with the messages, the articles, the features or the training. It trains on a small sample to find out,
 * so it takes seconds.
 */
export function fingerprintOf(messages) {
	const sample = messages.filter((_, at) => at % SAMPLE_EVERY === 0).map(withFeatures);
	const trained = [fitKind(sample), fitTopic(sample, [])];
	return createHash('sha256')
		.update(JSON.stringify([messages, articleSentences(), sample, trained]))
		.digest('hex');
}
