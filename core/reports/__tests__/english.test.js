import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleDiary } from '../../../dev/sample-diary.js';
import { aReport, daysAgo, REPORT_DAY } from '../../../test/support/reports.js';
import { englishFor } from '../../english.js';
import { reportHtml } from '../html.js';
import { layOutReport } from '../layOut.js';

const HERS = ['My doctor ignores the flashes', 'Would estrogen help?', 'Flash Away drops'];

function printed(region, moreQuestions = []) {
	const treatments = [
		{ id: 'drops', name: HERS[2], kind: 'other', startDate: daysAgo(400), doseChanges: [] },
	];
	const report = aReport(
		{ ...sampleDiary(REPORT_DAY), treatments },
		{ concern: HERS[0], questions: [HERS[1], ...moreQuestions] },
	);
	return reportHtml(layOutReport(report, String), 'report', englishFor(region));
}

test('the page is in her English, and what she wrote is as she wrote it', () => {
	for (const [region, ours, other] of [
		['GB', /Hot flushes/, /flash/i],
		['US', /Hot flashes/, /flush/i],
	]) {
		const html = printed(region);
		for (const words of HERS) assert.ok(html.includes(words), words);
		assert.match(html, ours);
		assert.doesNotMatch(
			HERS.reduce((rest, words) => rest.replaceAll(words, ''), html),
			other,
		);
	}
});

test('a suggested question that she picked in her English is not suggested again', () => {
	const picked = 'What could help with hot flushes or night sweats, and what are the risks for me?';
	for (const questions of [[], [picked]]) assert.equal(printed('GB', questions).split(picked).length, 2);
});
