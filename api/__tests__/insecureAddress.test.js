import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insecureAddressError } from '@/api/insecureAddress';

test('plain HTTP is accepted only on loopback', () => {
	const accepted = [
		'https://api.example.com',
		'http://localhost:4000',
		'http://127.0.0.1/',
		'http://[::1]:4000',
	];
	const refused = [
		'http://api.example.com',
		'http://192.168.1.5:4000',
		'http://localhost.example.com',
		'http://localhost:1@example.com',
		'',
		undefined,
	];
	assert.deepEqual(
		[...accepted, ...refused].filter((address) => !insecureAddressError(address)),
		accepted,
	);
});
