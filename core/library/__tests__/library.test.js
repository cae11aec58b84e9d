import assert from 'node:assert/strict';
import { test } from 'node:test';
import { englishFor } from '../../english.js';
import { ARTICLES, articleWithId, cancerCautionFor, textOf } from '../articles.js';
import { PHRASINGS } from '../phrasings.js';
import { searchLibrary } from '../search.js';
import { SOURCES } from '../sources.js';

const partsOf = ({ answer, helps, withoutHormones, toTry, seeDoctor }) =>
	[answer, helps, withoutHormones, toTry, seeDoctor].filter(Boolean);

const wholeText = (article) => [article.question, ...partsOf(article)].join(' ');

function assertNoArticle(isFaulty) {
	const faulty = ARTICLES.filter(isFaulty).map(({ id }) => id);
	assert.deepEqual(faulty, []);
}

const found = (query, most) => searchLibrary(query, most).map(({ id }) => id);

test('the library has at least 250 distinct answers, each under 130 words', () => {
	assert.ok(ARTICLES.length >= 250);
	for (const field of ['id', 'question', 'answer'])
		assert.equal(new Set(ARTICLES.map((article) => article[field])).size, ARTICLES.length);
	const wordCount = (text) => `${text} ${cancerCautionFor(text) ?? ''}`.trim().split(/\s+/).length;
	assertNoArticle((article) => wordCount(textOf(article)) >= 130);
});

test('every answer names its sources, something to try and when to get help', () => {
	assertNoArticle(({ sources }) => sources.length === 0 || sources.some((key) => !SOURCES[key]));
	assertNoArticle(({ toTry, seeDoctor }) => !toTry || !/^(See|Call) /.test(seeDoctor));
	for (const { url } of Object.values(SOURCES)) assert.match(new URL(url).protocol, /^https:$/);
});

test('no answer holds a dose, a risk figure or an exclamation mark', () => {
	assertNoArticle((article) => /\d ?(mg|mcg|micrograms?|iu|ml|pumps?|%|in \d)|!/i.test(wholeText(article)));
});

test('no part of an answer opens with a yes or no that could be read as the reply to another question', () => {
	const verdict =
		/^(yes|no|not|it can|it may|they|both|you can|often|sometimes|usually|maybe|(very )?rarely)\b/i;
	assertNoArticle((article) => partsOf(article).some((part) => verdict.test(part)));
});

test('hormones and herbal products carry the breast cancer caution', () => {
	const ids =
		`estrogen-patches estrogen-gel micronised-progesterone other-progestogens tibolone bazedoxifene prasterone
		ospemifene vaginal-rings testosterone-products heavy-period-treatment black-cohosh red-clover soy st-johns-wort
		ashwagandha evening-primrose wild-yam`.split(/\s+/);
	for (const id of ids) assert.match(cancerCautionFor(textOf(articleWithId(id))), /cancer team/, id);
	assert.equal(cancerCautionFor(textOf(articleWithId('frozen-shoulder'))), null);
});

test('what leads after breast cancer offers no hormones', () => {
	for (const id of ['night-sweats', 'flash-treatments', 'vaginal-dryness', 'anxiety'])
		assert.ok(articleWithId(id).withoutHormones, id);
	assertNoArticle(({ withoutHormones = '' }) => /\bHRT\b|testosterone|hormonal coil/.test(withoutHormones));
});

test('answers are written in one English, so that they can be put into the other', () => {
	assertNoArticle((article) => /flush|\boestrogen|\bGPs?\b/i.test(wholeText(article)));
	const inBritain = englishFor('GB');
	assertNoArticle((article) => /\b(flash|estrogen|doctor)/i.test(inBritain(wholeText(article))));
});

test('other phrasings belong to real answers', () => {
	for (const [id, phrasings] of Object.entries(PHRASINGS))
		assert.ok(articleWithId(id) && phrasings.length >= 6, id);
});

test('search finds every answer by its own question, in either English', () => {
	for (const write of [englishFor('US'), englishFor('GB')])
		assertNoArticle(({ id, question }) => !found(write(question), 3).includes(id));
});

test('search copes with part of a word, slips, brands, slang and either spelling', () => {
	const expected = {
		acupun: 'acupuncture',
		'night swaets': 'night-sweats',
		Veozah: 'fezolinetant',
		'sleep apnea': 'sleep-apnoea',
		'yeast infection': 'thrush',
		'lichen sclerosis': 'lichen-sclerosus',
		'endometrial stripe': 'thick-lining',
		hysteroscpy: 'hysteroscopy',
		fibroids: 'fibroids',
		'pelvic pain': 'pelvic-pain',
		'Arimidex side effects': 'aromatase-inhibitors',
		Estradot: 'estrogen-patches',
		Utrogestan: 'micronised-progesterone',
		'T score': 't-score',
		pimples: 'acne',
		anemia: 'anaemia',
	};
	const firstFound = Object.keys(expected).map((query) => [query, found(query)[0]]);
	assert.deepEqual(Object.fromEntries(firstFound), expected);
	assert.ok(found('vaginal oestrogen', 3).includes('vaginal-estrogen'));
	for (const query of ['zzzz', '?!', 'the']) assert.deepEqual(found(query), []);
});
