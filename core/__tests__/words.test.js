import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timeAgo } from '../words.js';

test('a long time ago is said in months or years, and 12 months only after a full year', () => {
	assert.deepEqual([-1, 1, 182, 183, 364, 365, 730].map(timeAgo), [
		'today',
		'yesterday',
		'182 days ago',
		'6 months ago',
		'11 months ago',
		'12 months ago',
		'2 years ago',
	]);
});
