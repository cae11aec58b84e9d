import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { after, test } from 'node:test';
import { reportHtml } from '@evenkeel/core/reports/html';
import { layOutReport } from '@evenkeel/core/reports/layOut';
import { pageHeight } from '@evenkeel/core/reports/pageHeight';
import { PAGE } from '@evenkeel/core/reports/paper';
import fc from 'fast-check';
import { dayWithYear, monthAndDay } from '@/lib/format';
import { sampleDiary } from '../../dev/sample-diary.js';
import { launchChromium } from '../support/chromium.js';
import { aCheckIn, aSymptom } from '../support/records.js';
import { aReport, daysAgo, fullestReport, REPORT_DAY, several } from '../support/reports.js';
import { anyVisit } from '../support/anyVisit.js';
import { doseReview, migraineBeforePeriods, onTamoxifen } from '../support/visits.js';

const POINTS_PER_PIXEL = 0.75;

const browser = await launchChromium();
const tab = await browser.newPage();
after(() => browser.close());

const poppler = (tool, args, input) => execFileSync(tool, args, { input, encoding: 'utf8' });

const squeezed = (text) => text.replace(/\s/g, '');

function measureDocument() {
	const elements = [...document.body.querySelectorAll(':not(svg, rect)')];
	const blocks = [...document.querySelectorAll('header, section, footer')];
	return {
		height: blocks.reduce((sum, block) => sum + block.getBoundingClientRect().height, 0),
		smallestType: Math.min(...elements.map((element) => parseFloat(getComputedStyle(element).fontSize))),
		clipped: elements.filter((box) => box.scrollWidth > box.clientWidth + 1).map((box) => box.textContent),
	};
}

async function show(report) {
	const page = layOutReport(report, dayWithYear, { writeDay: monthAndDay, ...report.identity });
	await tab.setContent(reportHtml(page, 'report'));
	const { height, smallestType, clipped } = await tab.evaluate(measureDocument);
	assert.deepEqual(clipped, []);
	assert.ok(smallestType * POINTS_PER_PIXEL > 9.99);
	const [real, expected] = [height * POINTS_PER_PIXEL, pageHeight(page)];
	assert.ok(real <= Math.min(expected, PAGE.height) + 0.5, `${real} pt high, with ${expected} pt expected`);
	return page;
}

/** Prints on both papers, and checks that each is one page that holds every one of `texts`. */
async function assertPrints(name, report, texts) {
	const page = await show(report);
	for (const format of ['A4', 'Letter']) {
		const pdf = await tab.pdf({ format });
		if (process.env.SCREENSHOTS) {
			const picture = path.join(process.env.SCREENSHOTS, `print-${name}-${format}`);
			poppler('pdftoppm', ['-png', '-gray', '-r', '90', '-singlefile', '-', picture], pdf);
		}
		assert.match(poppler('pdfinfo', ['-'], pdf), /^Pages: +1$/m);
		const printed = squeezed(poppler('pdftotext', ['-raw', '-', '-'], pdf));
		for (const text of [...texts, page.footer]) assert.ok(printed.includes(squeezed(text)), text);
	}
	return page;
}

const aWeek = (fields) => several(7, (age) => aCheckIn(daysAgo(age), fields));

test('7 check-ins print on one page', async () => {
	const checkIns = aWeek({ symptoms: [{ symptomId: 'tiredness', severity: 2 }] });
	await assertPrints('seven', aReport({ checkIns }, { days: 30 }), ['Logged 7 of 30 days', '7 of 7 days']);
});

test('the sample account prints on one page', async () => {
	const wishes = {
		concern: 'I am too tired to do my job well.',
		questions: ['Can I stay on the gel for years?'],
	};
	const report = aReport(sampleDiary(REPORT_DAY), wishes);
	await assertPrints('sample', report, [
		wishes.concern,
		'Oestrogen gel',
		'Magnesium',
		'28, 47, 23 and 49 days',
	]);
});

for (const [name, visit, texts] of [
	[
		'review',
		doseReview,
		[
			'Age 53',
			'A: Oestrogel 2 pumps',
			'B: Evorel 50 mcg',
			'C: Evorel 75 mcg',
			'Tender breasts',
			'(spotting)',
		],
	],
	[
		'tamoxifen',
		onTamoxifen,
		['Breast cancer', 'Takes Tamoxifen', '90 of 90 days', 'Leg cramps', 'PHQ-4 screen positive'],
	],
	[
		'migraine',
		migraineBeforePeriods,
		['Age 44', 'Migraine came in the five days before', '38, 23 and 45 days'],
	],
])
	test(`the ${name} page answers her question on one page`, async () => {
		const { diary, wishes } = visit();
		await assertPrints(name, aReport(diary, wishes), [wishes.concern, ...texts]);
	});

test('a dose follows a name that is written from right to left', async () => {
	const treatments = [{ name: 'بروجسترون', dose: '200 mg', kind: 'other', startDate: daysAgo(300) }];
	await show(aReport({ checkIns: aWeek(), treatments }));
	const lefts = await tab
		.locator('.text p', { hasText: '200 mg' })
		.evaluate(({ firstChild: name, lastChild: rest }) => {
			const leftOf = (text) => {
				const range = new Range();
				range.setStart(rest, rest.data.indexOf(text));
				range.setEnd(rest, rest.data.indexOf(text) + 1);
				return range.getBoundingClientRect().left;
			};
			return [name.getBoundingClientRect().right, leftOf('200'), leftOf('mg')];
		});
	assert.deepEqual(
		lefts,
		lefts.toSorted((a, b) => a - b),
	);
});

test('any diary prints on one page of both papers, with her words and all that needs attention', async () => {
	for (let seed = 1; seed <= 6; seed += 1) {
		const { diary, wishes, identity } = anyVisit(seed);
		const report = { ...aReport(diary, wishes), identity };
		const findings = [...report.content.attention, ...report.content.alerts].map(({ finding }) => finding);
		await assertPrints(`any-${seed}`, report, [
			wishes.concern,
			...wishes.questions,
			identity.name,
			...findings,
		]);
	}
});

test('the fullest report prints on one page, with all her words and her concern’s row', async () => {
	const report = fullestReport('Burning and tingling in both my hands ');
	const symptoms = report.content.trends.slice(0, 1).map(({ name }) => name);
	const texts = [report.concern, ...report.questions, ...symptoms, 'Needs attention', 'No room here for'];
	await assertPrints('fullest', report, texts);
});

test('the widest letters, with no space to break at, print on one page', async () => {
	const report = fullestReport('W');
	await assertPrints('widest', report, [report.concern, ...report.questions, 'No room here for']);
});

test('markup in her text prints as text', async () => {
	const markup = '</p><img src=x><script>"&amp;</script>';
	const symptom = aSymptom(markup);
	const diary = {
		symptomDefs: [symptom],
		checkIns: aWeek({ symptoms: [{ symptomId: symptom.id, severity: 1 }] }),
		treatments: [{ name: markup, dose: markup, kind: 'other', startDate: daysAgo(3) }],
	};
	await assertPrints('markup', aReport(diary, { concern: markup, questions: [markup] }), [markup]);
	assert.equal(await tab.locator('img, script').count(), 0);
	assert.ok((await tab.locator('body').textContent()).split(markup).length > 5);
});

test('whatever she writes, the page is no taller than was worked out', async () => {
	const alphabets = [
		'abcdefghijklmnopqrstuvwxyz',
		'ABCDEGHMNOQW',
		'mw',
		'0189%@&/-',
		'éüßñØÆ',
		'жшюЩЖ',
		'更年期の症状',
	];
	const fillers = fc
		.constantFrom(...alphabets)
		.chain((letters) =>
			fc.array(fc.string({ unit: fc.constantFrom(...letters), minLength: 1 }), { minLength: 2 }),
		);
	await fc.assert(
		fc.asyncProperty(fillers, async (words) => void (await show(fullestReport(`${words.join(' ')} `)))),
		{ seed: 7, numRuns: 20, endOnFailure: true },
	);
});
