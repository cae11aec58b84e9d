import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { arrangeCards, MOST_EXTRAS } from '../arrangeCards.js';

const ALWAYS = ['safety', 'checkIn', 'unfinished', 'due', 'quickLog', 'headsUp', 'week'];

const cardsOf = (kinds) => Object.entries(kinds).map(([id, kind]) => ({ id, kind }));

const SPEC = { week: 'week', log: 'quickLog', checkIn: 'checkIn' };

test('a safety card leads, then the check-in, until it is done and a dose is not', () => {
	const cards = cardsOf({ ...SPEC, doses: 'due', doctor: 'safety' });
	assert.deepEqual(arrangeCards(cards).shown, ['doctor', 'checkIn', 'doses', 'log', 'week']);
	assert.deepEqual(arrangeCards(cards, { hasCheckedIn: true }).shown, [
		'doctor',
		'doses',
		'checkIn',
		'log',
		'week',
	]);
});

test('what has a date goes before what can wait', () => {
	const cards = cardsOf({ ...SPEC, night: 'offer', trial: 'ongoing', lesson: 'ongoing', reorder: 'timely' });
	assert.deepEqual(arrangeCards(cards), {
		shown: ['checkIn', 'log', 'reorder', 'week', 'trial'],
		waiting: ['lesson', 'night'],
	});
});

test('offers come one at a time, and never beside a safety card', () => {
	const offers = { night: 'offer', aboutYou: 'offer' };
	assert.deepEqual(arrangeCards(cardsOf(offers)).shown, ['night']);
	assert.deepEqual(arrangeCards(cardsOf({ ...offers, doctor: 'safety' })).shown, ['doctor']);
});

test('a card of an unknown kind is refused by name', () => {
	assert.throws(() => arrangeCards(cardsOf({ ...SPEC, doses: 'dew' })), /"doses" has an unknown kind/);
});

test('whatever else there is, safety cards, doses and the daily cards show, and no card is lost', () => {
	const anyKinds = fc.array(fc.constantFrom(...ALWAYS, 'timely', 'ongoing', 'offer'), { maxLength: 25 });
	const property = fc.property(anyKinds, fc.boolean(), (kinds, hasCheckedIn) => {
		const { shown, waiting } = arrangeCards(cardsOf(kinds), { hasCheckedIn });
		assert.ok(waiting.every((id) => !ALWAYS.includes(kinds[id])));
		assert.ok(shown.filter((id) => !ALWAYS.includes(kinds[id])).length <= MOST_EXTRAS);
		assert.deepEqual([...shown, ...waiting].sort(), Object.keys(kinds).sort());
	});
	fc.assert(property, { seed: 15 });
});
