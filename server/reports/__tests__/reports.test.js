import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { localDate } from '@evenkeel/core/dates';
import { REPORT_LIMITS } from '@evenkeel/core/reports/rules';
import { startBackend } from '../../../test/support/backend.js';
import { askForReport, movableClock, planOf, recentCheckIns, verify } from '../../../test/support/paying.js';
import { afterOnboarding, aTreatment } from '../../../test/support/records.js';
import { backUpEverything } from '../../../test/support/traces.js';
import { writeRecords } from '../../db/records.js';
import { withLockedUser } from '../../db/users.js';
import { reserveReport } from '../reserveReport.js';
import { releaseAbandonedReports, settleReport } from '../settleReport.js';

const clock = movableClock();
const backend = await startBackend({ now: clock.now });
const { services } = backend;
const { composeReport } = services;
const TWO_MINUTES = 2 / (24 * 60);

after(backend.close);
afterEach(() => {
	backend.failReports(false);
	Object.assign(services, { composeReport, reportTimeoutMs: undefined });
});

async function herWith(products, checkIns = recentCheckIns(7)) {
	const her = await backend.signIn();
	await her.upload({ checkIns });
	for (const product of products) await verify(her, backend.storeToken(product));
	return her;
}

async function ledgerOf(her) {
	const { credits, reports } = await planOf(her);
	return [credits, ...reports];
}

// What a process leaves behind when it dies between its two transactions.
const crashDuring = (her, id) => reserveReport(services, her.user.id, { id, days: 30, questions: [] });

test('a credit pays for one report', async () => {
	const her = await herWith(['report_single']);
	const { body } = await askForReport(her, {
		concern: ' I cannot\nsleep ',
		questions: ['Why?', ' ', 'Why?'],
	});
	assert.deepEqual(
		[body.status, body.paidBy, body.concern, body.questions],
		['ready', 'credit', 'I cannot sleep', ['Why?']],
	);
	assert.equal((await askForReport(her)).status, 402);
	assert.deepEqual(await ledgerOf(her), [0, 'ready']);
});

test('a request with only the first release’s fields gets a comparison at her new dose, and her concern as a row', async () => {
	const checkIns = recentCheckIns(60)
		.sort((a, b) => a.date.localeCompare(b.date))
		.map((checkIn, day) => ({
			...checkIn,
			symptoms: day < 30 ? [{ symptomId: 'night-sweats', severity: 3 }] : [],
		}));
	const { date } = checkIns[30];
	const patch = aTreatment('Patch', { startDate: '2020-01-01', doseChanges: [{ date, dose: '75 mcg' }] });
	const her = await herWith(['plus_month'], checkIns);
	await her.upload({ ...afterOnboarding(), treatments: [patch] });
	const { comparison, columns, trends } = (await askForReport(her, { days: 90, concern: 'My joints' })).body
		.content;
	assert.deepEqual(
		[comparison.turn.date, comparison.changes[0].id, columns.length, trends[0].id],
		[date, 'night-sweats', 2, 'joint-aches'],
	);
});

test('Plus pays for every report, and leaves her credit', async () => {
	const her = await herWith(['plus_month', 'report_single']);
	for (const days of [30, 180]) assert.equal((await askForReport(her, { days })).body.paidBy, 'plus');
	assert.deepEqual(await ledgerOf(her), [1, 'ready', 'ready']);
});

test('she hears that the range lacks 7 check-ins before she is asked to pay', async () => {
	const her = await herWith([], recentCheckIns(7, 24));
	const { status, body } = await askForReport(her);
	assert.equal(status, 422);
	assert.match(body.message, /you have 6 in the last 30 days/);
	assert.equal((await askForReport(her, { days: 90 })).status, 402);
});

test('the range ends on her own date', async () => {
	const her = await herWith(['plus_month'], recentCheckIns(9));
	for (const [index, timezone] of ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].entries()) {
		await her.upload(afterOnboarding({ timezone, updatedAt: `202${index}-01-01T00:00:00Z` }));
		assert.equal((await askForReport(her)).body.rangeEnd, localDate(clock.now(), timezone));
	}
});

test('the same id gives the same report, whatever she has logged since', async () => {
	const her = await herWith(['report_single', 'report_single']);
	const { body: first } = await askForReport(her, { id: 'once' });
	await her.upload({ checkIns: recentCheckIns(5, 7) });
	assert.deepEqual((await askForReport(her, { id: 'once' })).body, first);
	assert.deepEqual((await her.download()).reports, [first]);
	assert.deepEqual(await ledgerOf(her), [1, 'ready']);
});

test('a failure returns the credit, and the retry takes the failed report’s place', async () => {
	const her = await herWith(['report_single']);
	backend.failReports(true);
	assert.equal((await askForReport(her, { id: 'retried' })).body.error, 'report_failed');
	assert.deepEqual(await ledgerOf(her), [1, 'failed']);
	backend.failReports(false);
	await askForReport(her, { id: 'retried' });
	assert.deepEqual(await ledgerOf(her), [0, 'ready']);
});

test('a failure on Plus makes no credit', async () => {
	const her = await herWith(['plus_month']);
	backend.failReports(true);
	await askForReport(her);
	assert.deepEqual(await ledgerOf(her), [0, 'failed']);
});

test('a time-out returns the credit', async () => {
	const her = await herWith(['report_single']);
	Object.assign(services, { composeReport: () => new Promise(() => {}), reportTimeoutMs: 1 });
	assert.equal((await askForReport(her)).body.error, 'report_failed');
	assert.deepEqual(await ledgerOf(her), [1, 'failed']);
});

test('a report that is being worked out can be stopped, and the next one is made', async () => {
	const her = await herWith(['report_single']);
	const endless = (input, signal) => composeReport({ ...input, days: 700_000 }, signal);
	Object.assign(services, { composeReport: endless, reportTimeoutMs: 100 });
	assert.equal((await askForReport(her)).body.error, 'report_failed');
	Object.assign(services, { composeReport, reportTimeoutMs: undefined });
	assert.equal((await askForReport(her)).body.status, 'ready');
});

test('after a crash the credit returns once, and a late result is not a free report', async () => {
	const her = await herWith(['report_single']);
	const reserved = await crashDuring(her, 'crashed');
	await releaseAbandonedReports(services);
	assert.deepEqual(await ledgerOf(her), [0, 'pending']);

	clock.passDays(TWO_MINUTES);
	await Promise.all([releaseAbandonedReports(services), releaseAbandonedReports(services)]);
	await settleReport(services, her.user.id, reserved, { version: 1 });
	assert.deepEqual(await ledgerOf(her), [1, 'failed']);
});

test('after a crash her own retry finishes the report, and a later request frees the credit itself', async () => {
	const her = await herWith(['report_single', 'report_single']);
	for (const id of ['retried', 'forgotten']) await crashDuring(her, id);
	assert.equal((await askForReport(her, { id: 'retried' })).status, 200);
	clock.passDays(TWO_MINUTES);
	assert.equal((await askForReport(her)).status, 200);
	assert.deepEqual(await ledgerOf(her), [0, 'failed', 'ready', 'ready']);
});

test('a bad request, or one past the monthly limit, is refused and costs nothing', async () => {
	const her = await herWith(['report_single']);
	const bad = [
		{ days: 60 },
		{ purpose: 'chat' },
		{ rows: 'tiredness' },
		{ questions: 'Why?' },
		{ questions: [7] },
		{ questions: [...'abcdef'] },
		{ questions: ['?'.repeat(141)] },
		{ concern: '!'.repeat(201) },
	];
	for (const fields of bad) assert.equal((await askForReport(her, fields)).status, 400);

	const date = localDate(clock.now(), 'UTC');
	const month = Array.from({ length: REPORT_LIMITS.perMonth }, (_, id) => ({
		entity: 'reports',
		record: { id, date },
	}));
	await withLockedUser(services.db, her.user.id, (trx) => writeRecords(trx, her.user.id, month, clock.now()));
	assert.equal((await askForReport(her)).status, 429);
	assert.equal((await planOf(her)).credits, 1);
});

const handBack = async (her, report) => (await her.call('POST', '/account/reports', report)).status;

for (const [state, prepare] of Object.entries({
	'no trace': () => {},
	'a pending attempt': (her) => crashDuring(her, 'one'),
	'a failed attempt': async (her) => settleReport(services, her.user.id, await crashDuring(her, 'one')),
})) {
	test(`a backup with ${state} of her report gets it back, for one credit however many phones send it`, async () => {
		const her = await herWith(['report_single', 'report_single', 'report_single']);
		await prepare(her);
		const restore = await backUpEverything(services.db);
		const { body: report } = await askForReport(her, { id: 'one' });
		await restore();

		assert.deepEqual(await Promise.all([handBack(her, report), handBack(her, report)]), [204, 204]);
		clock.passDays(TWO_MINUTES);
		await releaseAbandonedReports(services);
		assert.deepEqual(await ledgerOf(her), [2, 'ready']);
		assert.deepEqual((await her.download()).reports, [report]);
	});
}

test('a report that was changed is not put back, and one that Plus paid for spends no credit', async () => {
	const her = await herWith(['plus_month', 'report_single']);
	const restore = await backUpEverything(services.db);
	const { body: report } = await askForReport(her);
	await restore();

	await handBack(her, { ...report, concern: 'Forged' });
	assert.equal(await handBack(her, { ...report, proof: undefined }), 400);
	assert.deepEqual(await ledgerOf(her), [1]);
	await handBack(her, report);
	assert.deepEqual(await ledgerOf(her), [1, 'ready']);
});
