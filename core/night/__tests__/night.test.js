import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anEpisode } from '../../../test/support/records.js';
import { nightInWords, readNight } from '../readNight.js';
import { nightAt, USUAL_SLEEPING_HOURS } from '../sleepingHours.js';

const nightOf = (time, hours = USUAL_SLEEPING_HOURS, zone = 'UTC') => nightAt(Date.parse(time), zone, hours);

const read = (episodes, sleepless = []) =>
	readNight({ episodes, sleepless: sleepless.map(Date.parse) }, '2026-11-10', {
		timeZone: 'UTC',
		hours: USUAL_SLEEPING_HOURS,
	});

test('a night is named by the date on which she wakes, on both sides of midnight', () => {
	const times = ['09T22:59', '09T23:00', '10T00:00', '10T05:59', '10T06:00'];
	assert.deepEqual(
		times.map((time) => nightOf(`2026-11-${time}Z`)),
		[null, '2026-11-10', '2026-11-10', '2026-11-10', null],
	);
});

test('someone who works nights can sleep by day', () => {
	const hours = { from: '09:00', until: '16:00' };
	assert.deepEqual(
		[nightOf('2026-11-10T12:00Z', hours), nightOf('2026-11-10T03:00Z', hours)],
		['2026-11-10', null],
	);
});

test('her hours follow her own clock on the night that it goes back', () => {
	const inNewYork = (time) => nightOf(time, USUAL_SLEEPING_HOURS, 'America/New_York');
	assert.deepEqual(
		['03:00', '10:59', '11:00'].map((time) => inNewYork(`2026-11-01T${time}Z`)),
		['2026-11-01', '2026-11-01', null],
	);
});

test('a night holds only timed episodes in her hours, and taps close together are one waking', () => {
	const night = read(
		[
			anEpisode('2026-11-09T20:00:00Z'),
			anEpisode('2026-11-09T23:50:00Z'),
			anEpisode('2026-11-10T01:00:00Z', { timeUnknown: true }),
			anEpisode('2026-11-10T02:40:00Z'),
			anEpisode('2026-11-10T02:50:00Z', { type: 'anxiety' }),
			anEpisode('2026-11-10T23:30:00Z'),
		],
		['2026-11-09T03:00Z', '2026-11-10T03:10Z', '2026-11-10T05:00Z'],
	);
	assert.equal(night.timesWoken, 3);
	assert.equal(
		nightInWords(night),
		'Overnight you logged 2 hot flashes, 1 wave of anxiety and trouble sleeping.',
	);
});

test('lying awake at bedtime is no waking, and an empty night says nothing', () => {
	assert.equal(read([], ['2026-11-09T23:15Z', '2026-11-09T23:40Z']).timesWoken, 0);
	assert.equal(nightInWords(read([])), null);
});
