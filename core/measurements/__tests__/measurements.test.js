import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRecord } from '../../schemas/parseRecord.js';
import { isVeryHigh, toKilograms, weightInWords } from '../measurements.js';

test('a weight reads back as she typed it, in any unit', () => {
	const typed = (weightUnit, amount, pounds) =>
		weightInWords({ weightKg: toKilograms({ amount, pounds }, weightUnit), weightUnit });
	for (let halves = 140; halves < 700; halves += 1) {
		const amount = halves / 2;
		const [stones, pounds] = [Math.floor(amount / 14), amount % 14];
		assert.deepEqual(
			[typed('kg', amount), typed('lb', amount), typed('st', stones, pounds)],
			[`${amount} kg`, `${amount} lb`, `${stones} st ${pounds} lb`],
		);
	}
	assert.equal(toKilograms({ amount: 10 }, 'st').toFixed(1), '63.5');
});

test('either number makes a pressure very high', () => {
	const readings = [
		[179, 119],
		[180, 90],
		[160, 120],
	];
	assert.deepEqual(
		readings.map(([systolic, diastolic]) => isVeryHigh({ systolic, diastolic })),
		[false, true, true],
	);
});

test('an impossible value is questioned', () => {
	const reasonFor = (fields) =>
		parseRecord('measurements', { id: 'a', date: '2026-11-30', updatedAt: '2026-11-30T09:00:00Z', ...fields })
			.reason;
	assert.equal(reasonFor({ systolic: 240, diastolic: 140, weightKg: 180 }), undefined);
	assert.match(reasonFor({ systolic: 1280, diastolic: 80 }), /Is that right/);
	assert.match(reasonFor({ systolic: 80, diastolic: 120 }), /right way round/);
	assert.match(reasonFor({ systolic: 120 }), /bottom number too/);
	assert.match(reasonFor({ weightKg: 7 }), /the unit/);
});
