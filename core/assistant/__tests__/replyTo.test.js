import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertScores, testReplies } from '../../../test/support/replies.js';
import { ARTICLES, articleWithId } from '../../library/articles.js';
import { SOURCES } from '../../library/sources.js';
import { CONCERNS } from '../concerns.js';
import { replyTo } from '../replyTo.js';

testReplies(replyTo);

test('on short messages it catches every urgent one, and nine replies in ten are right', () =>
	assertScores(replyTo, 'short', { 'urgent caught': 1, 'no false alarm': 0.95, 'right reply': 0.9 }));

test('a weak match will do for a question about her, and not for one about something else', () => {
	assert.equal(replyTo('dead on my feet by 2pm every day. is exhaustion part of it').topic, 'tiredness');
	for (const text of ['weather tomorrow?', 'should i fix my mortgage for 2 years or 5'])
		assert.equal(replyTo(text).kind, 'off_topic', text);
});

test('asking an article’s own question gets that article', () => {
	assert.deepEqual(
		ARTICLES.filter(({ id, question }) => replyTo(question).topic !== id),
		[],
	);
});

test('each sign’s advice names a real article and real sources', () => {
	for (const [tag, { topic, sources }] of Object.entries(CONCERNS))
		assert.ok(articleWithId(topic) && sources.every((key) => SOURCES[key]), tag);
});
