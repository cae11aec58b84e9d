import { requestCode, verifyCode } from '@/api/auth';
import { createAccountClient, createPublicClient } from '@/api/clients';
import { syncTransport } from '@/api/sync';
import { newEmail } from './backend.js';
import { createPhoneStorage } from './phoneStorage.js';
import { aCheckIn } from './records.js';
import { MINUTE_MS } from './syncServer.js';
import * as thisVersion from './thisVersion.js';

/** A step for `phone.network` that loses the request or the reply. */
export const lose = () => Promise.reject(new Error('Network Error'));

/**
 * The app's real store, clients and sync, signed in to a `startSyncServer`. `skew` is how far its clock is ahead.
 * `network.request` and `network.reply` run on the way out and back, and may wait or throw.
 */
export async function startPhone(
	server,
	email,
	{ skew = 0, storage = createPhoneStorage(), version = thisVersion } = {},
) {
	const phone = { storage, skew, version, network: {}, endedBy: null };
	const kept = new Map();
	const tokens = {
		read: async (userId) => kept.get(userId),
		save: async (userId, pair) => kept.set(userId, pair),
	};

	const publicClient = createPublicClient({
		async adapter(request) {
			await phone.network.request?.(request);
			return server.adapter(request).finally(() => phone.network.reply?.(request));
		},
	});

	phone.relaunch = async (userId = phone.diary.userId) => {
		storage.heal();
		phone.diary = await phone.version.openDiary({
			storage,
			userId,
			now: () => server.clock.now() + phone.skew,
		});
		const onEnded = (endedBy) => Object.assign(phone, { endedBy });
		phone.client = createAccountClient({ publicClient, userId, tokens, onEnded });
	};

	phone.signIn = async (address = email) => {
		await requestCode(publicClient, { email: address });
		const { user, ...pair } = await verifyCode(publicClient, {
			email: address,
			code: server.codeFor(address),
		});
		await tokens.save(user.id, pair);
		await phone.relaunch(user.id);
		await phone.diary.receive({ user });
		phone.endedBy = null;
	};

	phone.sync = () => phone.version.syncOnce(phone.diary, syncTransport(phone.client));

	/** A minute later, changes some fields of a day's check-in. */
	phone.checkIn = (fields, date = '2026-11-10') => {
		server.clock.pass(MINUTE_MS);
		return phone.diary.edit('checkIns', [aCheckIn(date)], (stored, blank) => ({
			...blank,
			...stored,
			deleted: false,
			...fields,
		}));
	};

	/** One field of each live record. */
	phone.valuesOf = async (entity, field) => (await phone.diary.read(entity)).map((record) => record[field]);

	/** Runs `action` once, while the reply to the next call of a method is on its way back. */
	phone.beforeReplyTo = (method, action) => {
		phone.network.reply = (request) => {
			if (request.method !== method) return undefined;
			phone.network = {};
			return action();
		};
	};

	await phone.signIn();
	await phone.sync();
	return phone;
}

/** Two phones of one new account. `options` are the second's. */
export async function startTwoPhones(server, options) {
	const email = newEmail();
	return [await startPhone(server, email), await startPhone(server, email, options)];
}

export async function syncInTurn(...phones) {
	for (const phone of phones) await phone.sync();
}
