import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aTreatment } from '../../../test/support/records.js';
import { daysAgo, REPORT_DAY as today } from '../../../test/support/reports.js';
import { checkUpOffer, phq4Of } from '../checkUps.js';

test('a PHQ-4 pair is positive from 3, and a skipped answer is never scored as 0', () => {
	const scored = (nervous, worrying, littleInterest, feelingDown) =>
		Object.values(phq4Of({ nervous, worrying, littleInterest, feelingDown }));
	assert.deepEqual(scored(1, 1, 2, 0), [2, 2, 4, []]);
	assert.deepEqual(scored(0, 0, 2, 1), [0, 3, 3, ['depression']]);
	assert.deepEqual(scored(3, 3, 3, 3), [6, 6, 12, ['anxiety', 'depression']]);
	assert.deepEqual(scored(3, null, 0, 1), [null, 1, null, ['anxiety']]);
	assert.deepEqual(scored(), [null, null, null, []]);
});

test('a check-up is offered monthly and around a change of treatment, never twice in two weeks', () => {
	const reasonOf = ({ joined = 10, last, changed }) =>
		checkUpOffer({
			today,
			user: { createdAt: `${daysAgo(joined)}T09:00:00Z` },
			checkUps: last ? [{ date: daysAgo(last) }] : [],
			treatments: changed ? [aTreatment('Gel', { startDate: daysAgo(changed) })] : [],
		})?.reason;
	for (const [situation, reason] of [
		[{}, undefined],
		[{ joined: 30 }, 'monthly'],
		[{ joined: 200, last: 29 }, undefined],
		[{ last: 30 }, 'monthly'],
		[{ changed: -3 }, 'change'],
		[{ changed: 2, last: 20 }, 'change'],
		[{ changed: 2, last: 13 }, undefined],
		[{ changed: 15 }, undefined],
		[{ changed: 28, last: 25 }, 'settled'],
	])
		assert.equal(reasonOf(situation), reason, JSON.stringify(situation));
});
