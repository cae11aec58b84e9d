import path from 'node:path';
import { createAccountClient, createPublicClient } from '@/api/clients';
import { syncTransport } from '@/api/sync';
import { openDiary } from '@/store/openDiary';
import { syncOnce } from '@/store/syncOnce';
import { createPhoneStorage } from '../support/phoneStorage.js';

/** One folder per release, each with what that release stored. Their files never change. */
export const FIXTURES = path.join(import.meta.dirname, 'fixtures');

export const FROZEN_SERVER = {
	secret: 'the-secret-of-the-frozen-database',
	now: () => Date.parse('2026-12-03T12:00:00Z'),
};

export const DRAFT = { name: 'draft:2026-12-03', value: { mood: 4, note: 'Half written' } };

export const UNSYNCED_DATE = '2026-11-20';

/** The real store and sync over a phone's stored values and tokens. */
export async function openPhone(backend, { userId, tokens, storage: values }) {
	const storage = createPhoneStorage(new Map(Object.entries(values)));
	const diary = await openDiary({ storage, userId, now: FROZEN_SERVER.now });
	const publicClient = createPublicClient({ baseURL: backend.url });
	const client = createAccountClient({ publicClient, userId, tokens: { read: async () => tokens } });
	return { diary, storage, sync: () => syncOnce(diary, syncTransport(client)) };
}
