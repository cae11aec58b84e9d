import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Fastify from 'fastify';
import { journal } from '../journal.js';

test('a deletion is logged as a hash, even when only errors are asked for', () => {
	const lines = [];
	const { log } = Fastify({ logger: { level: 'error', stream: { write: (line) => lines.push(line) } } });
	journal(log, 'deletedAccount', randomUUID());
	assert.match(JSON.parse(lines.join()).msg, /^deletedAccount [\da-f]{64}$/);
});
