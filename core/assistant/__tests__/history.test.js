import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aCheckIn, anEpisode, aSymptom } from '../../../test/support/records.js';
import { addDays } from '../../dates.js';
import { summarySchema } from '../../schemas/chat.js';
import { replyTo } from '../replyTo.js';
import { historySummary } from '../summary.js';

const today = '2026-11-30';

// Every third evening is late, and the night after it is rough.
const diary = {
	today,
	symptomDefs: [aSymptom('Ear ringing')],
	episodes: [anEpisode('2026-11-29T10:00:00Z'), anEpisode('2026-10-01T10:00:00Z')],
	checkIns: Array.from({ length: 45 }, (_, back) =>
		aCheckIn(addDays(today, -back), {
			lateEvening: back % 3 === 1,
			sleepQuality: back % 3 === 0 ? 1 : 4,
			sleepHours: back < 2 ? 6.5 : null,
			symptoms: back < 3 ? [{ symptomId: aSymptom('Ear ringing').id, severity: 1 }] : [],
			note: 'Argued with Sam',
		}),
	),
};
const summary = historySummary(diary, { isPlus: true });

test('the summary covers 30 days, skips what was not recorded, and holds no note or date', () => {
	assert.deepEqual(
		[summary.checkInCount, summary.sleepHours, summary.roughNights, summary.hotFlashCount],
		[30, 6.5, { days: 10, knownDays: 30 }, 1],
	);
	assert.doesNotMatch(JSON.stringify(summary), /Sam|2026/);
	assert.deepEqual(summarySchema.parse(summary), summary);
});

test('the free tier shares only 7-day patterns', () => {
	assert.match(summary.patterns[0].sentence, /Rough nights often came after late evenings/);
	assert.deepEqual(historySummary(diary, { isPlus: false }).patterns, []);
});

test('"how have I been sleeping?" gets her own figures, or says how to', () => {
	const { kind, text } = replyTo('how have I been sleeping?', { summary });
	assert.equal(kind, 'answer');
	assert.match(text, /6\.5 hours.*10 of 30 recorded nights.*late evenings/);
	assert.doesNotMatch(text, /mood/);
	assert.match(replyTo('how have I been sleeping?').text, /Switch on “Use my history”/);
	const empty = historySummary({ today, checkIns: [], episodes: [], symptomDefs: [] }, { isPlus: false });
	assert.match(replyTo('how have I been sleeping?', { summary: empty }).text, /shows nothing on that/);
});

test('an answer quotes her diary only where it is relevant', () => {
	assert.match(replyTo('what helps hot flushes', { summary }).text, /You logged 1 hot flash\./);
	assert.match(replyTo('how has my ear ringing been?', { summary }).text, /Ear ringing came on 3 of 30/);
	assert.doesNotMatch(replyTo('is there a test for menopause', { summary }).text, /your diary/);
	assert.doesNotMatch(replyTo('I cannot sleep and I have chest pain', { summary }).text, /your diary/);
});

test('whether she is getting worse, or a new dose has helped, is answered from her diary', () => {
	for (const message of ['Are my hot flashes getting worse?', 'Has the higher dose helped my hot flashes?'])
		assert.match(replyTo(message, { summary }).text, /^From your diary/);
	assert.match(replyTo('Are my hot flashes getting worse?').text, /^I cannot see your diary/);
});
