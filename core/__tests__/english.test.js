import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asTyped, englishFor, shownName } from '../english.js';

const inBritain = englishFor('GB');

test('four countries say hot flushes, oestrogen and GP, and the rest do not', () => {
	const ours = 'Ask your doctor whether estrogen would ease hot flashes.';
	for (const region of ['GB', 'IE', 'AU', 'NZ'])
		assert.equal(englishFor(region)(ours), 'Ask your GP whether oestrogen would ease hot flushes.');
	for (const region of ['US', 'CA', 'IN', null]) assert.equal(englishFor(region)(ours), ours);
});

test('capitals, plurals and possessives carry over', () => {
	const cases = {
		'Hot flash': 'Hot flush',
		'HOT FLASHES': 'HOT FLUSHES',
		'Flashes pass. A flash lasts minutes.': 'Flushes pass. A flush lasts minutes.',
		'Estrogen-only HRT, and plant estrogens': 'Oestrogen-only HRT, and plant oestrogens',
		'Doctor reports': 'GP reports',
		'a doctor’s appointment with two doctors': 'a GP’s appointment with two GPs',
	};
	for (const [ours, hers] of Object.entries(cases)) {
		assert.equal(inBritain(ours), hers);
		assert.equal(inBritain(hers), hers);
	}
});

test('brands, other kinds of flash and other kinds of doctor stay', () => {
	for (const text of [
		'Estrogel, Estring, phytoestrogens and MsFLASH',
		'flashing lights, or flashes of light',
		'A diary, not a doctor',
		'No doctor has reviewed it.',
		'See an eye doctor, or a doctor from your cancer team.',
	])
		assert.equal(inBritain(text), text);
});

test('her names stay as she typed them, also inside our sentences', () => {
	const write = englishFor('GB', [
		'Cold flash',
		'Doctor visits',
		'Estrogen gel (2 pumps)',
		'Wine',
		'Hot flash',
	]);
	assert.equal(
		write('Hot flashes often came after doctor visits. Tell your doctor.'),
		'Hot flushes often came after doctor visits. Tell your GP.',
	);
	assert.equal(write('Estrogen gel (2 pumps) holds estrogen.'), 'Estrogen gel (2 pumps) holds oestrogen.');
	assert.equal(write('Cold flash, mild'), 'Cold flash, mild');
});

test('her own text comes out letter for letter, in every region', () => {
	const note = 'My DOCTOR says estrogen/Estrogen stops hot flashes. Flashlight, phytoestrogens.';
	assert.equal(inBritain(`For your doctor: ${asTyped(note)}`), `For your GP: ${note}`);
	assert.equal(inBritain(asTyped(asTyped(note))), note);
	assert.equal(englishFor('US')(asTyped(note)), note);
	assert.equal(asTyped(undefined), undefined);
});

test('an email address, and a name that is not in her diary, stay as they are', () => {
	assert.equal(
		inBritain('For doctor.jane@flash.com, and her doctor.'),
		'For doctor.jane@flash.com, and her GP.',
	);
	assert.equal(inBritain(shownName({ name: 'Cold flashes', isCustom: true })), 'Cold flashes');
	assert.equal(inBritain(shownName({ name: 'Hot flashes', isCustom: false })), 'Hot flushes');
});

test('her symptom “Flashes” leaves hot flushes as they are', () => {
	assert.equal(
		englishFor('GB', ['Flashes'])('Hot flashes came with flashes.'),
		'Hot flushes came with flashes.',
	);
});
