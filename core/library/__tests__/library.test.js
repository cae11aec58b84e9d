import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replyTo } from '../../assistant/replyTo.js';
import { ARTICLES, cancerCautionFor, textOf } from '../articles.js';
import { CONCEPTS } from '../concepts.js';
import { searchLibrary } from '../search.js';
import { SOURCES } from '../sources.js';

const idsWhere = (isFaulty) => ARTICLES.filter(isFaulty).map(({ id }) => id);

test('the library has at least 80 distinct answers, each under 130 words', () => {
	assert.ok(ARTICLES.length >= 80);
	assert.equal(new Set(ARTICLES.map(({ id }) => id)).size, ARTICLES.length);
	const wordCount = (text) => `${text} ${cancerCautionFor(text) ?? ''}`.trim().split(/\s+/).length;
	assert.deepEqual(
		idsWhere((article) => wordCount(textOf(article)) >= 130),
		[],
	);
});

test('every answer names real sources and real concepts', () => {
	const names = CONCEPTS.map(({ name }) => name);
	assert.equal(new Set(names).size, names.length);
	assert.deepEqual(
		idsWhere(({ sources }) => sources.length === 0 || sources.some((key) => !SOURCES[key])),
		[],
	);
	assert.deepEqual(
		idsWhere(({ cues }) => cues.split(/, |\+/).some((name) => !names.includes(name))),
		[],
	);
});

test('no answer holds a dose, a risk figure or an exclamation mark', () => {
	assert.deepEqual(
		idsWhere((article) => /\d ?(mg|mcg|iu|%|in \d)|!/i.test(textOf(article))),
		[],
	);
});

test('asking an article’s own question gets that article', () => {
	const wrong = ARTICLES.map(({ id, question }) => ({ id, ...replyTo(question) })).filter(
		({ id, kind, topic }) => topic !== id || kind !== 'answer',
	);
	assert.deepEqual(
		wrong.map(({ id, kind, topic }) => `${id}: ${kind} ${topic}`),
		[],
	);
});

test('search copes with part of a word, slips, brands and either spelling', () => {
	const expected = {
		acupun: 'acupuncture',
		'night swaets': 'night-sweats',
		Veozah: 'fezolinetant',
		'vaginal oestrogen': 'vaginal-estrogen',
		'sleep apnea': 'sleep-apnoea',
	};
	for (const [query, id] of Object.entries(expected)) assert.equal(searchLibrary(query)[0].id, id);
	assert.deepEqual(searchLibrary('zzzz'), []);
});
