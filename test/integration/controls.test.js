import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_SYMPTOMS } from '@evenkeel/core/diary/symptoms';
import { FLAGS } from '@evenkeel/core/diary/vocabulary';
import fc from 'fast-check';
import { admitTap } from '@/lib/admitTap';
import { subjectOf } from '@/lib/subjects';
import { toastPlace } from '@/lib/toastPlace';

/** Which of some touches, each `[milliseconds, y, isRepeatable]`, act on a phone. */
function admitted(...touches) {
	admitTap(undefined, true);
	return touches.map(([timestamp, pageY, isRepeatable]) =>
		admitTap({ nativeEvent: { timestamp, pageX: 100, pageY } }, isRepeatable),
	);
}

test('on a phone, a second tap at nearly the same spot does nothing, even on a toggle that has moved there', () => {
	assert.deepEqual(admitted([0, 700], [120, 710], [300, 695, true]), [true, false, false]);
});

test('on a phone, a quick tap elsewhere, a later one and a stepper’s repeats all act', () => {
	assert.deepEqual(admitted([0, 700], [100, 400], [200, 700]), [true, true, true]);
	assert.deepEqual(admitted([0, 700], [200, 700], [500, 700]), [true, false, true]);
	assert.deepEqual(admitted([0, 500, true], [80, 500, true]), [true, true]);
});

test('a press by a screen reader or a keyboard has no spot, and always acts', () => {
	assert.deepEqual([admitTap({ nativeEvent: {} }), admitTap({ nativeEvent: {} })], [true, true]);
});

test('a toast stays above the keyboard and covers neither of two controls, wherever they are', () => {
	const anyZone = fc.integer({ min: -100, max: 900 }).map((top) => ({ top, bottom: top + 110 }));
	const property = fc.property(
		fc.array(anyZone, { maxLength: 2 }),
		fc.integer({ min: 500, max: 800 }),
		fc.boolean(),
		(zones, floor, prefersTop) => {
			const edge = toastPlace({ zones, height: 54, ceiling: 68, floor, current: 776, prefersTop });
			assert.ok(edge <= floor && edge - 54 >= 68);
			assert.ok(zones.every(({ top, bottom }) => edge <= top || edge - 54 >= bottom));
		},
	);
	fc.assert(property, { seed: 14, numRuns: 500 });
});

test('each built-in symptom and flag has an icon of its own', () => {
	const ids = [...DEFAULT_SYMPTOMS.map(({ id }) => id), ...Object.keys(FLAGS), 'her-own', 'trigger-1'];
	assert.equal(new Set(ids.map((id) => subjectOf(id).icon)).size, ids.length);
});
