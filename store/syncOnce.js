import { onlyKeys } from '@evenkeel/core/sync/patches';
import { createCallSizer, PAGE_SIZES, UPLOAD_SIZES } from '@/store/callSizes';
import { StoreError } from '@/store/errors';
import { keepProof } from '@/store/proofs';

const STORAGE_FAULTS = ['unreadable', 'damaged', 'unwritable'];

function uploadOf(batch) {
	const upload = {};
	for (const { entity, record, unsynced } of batch) {
		const patch = onlyKeys(entity, record, unsynced.keys);
		if (entity === 'user') upload.user = patch;
		else (upload[entity] ??= []).push(patch);
	}
	return upload;
}

// `seen` is always saved before anything counts as synced, so that a server which loses it is found out.
async function exchange({ inbox, local, outbox, progress, state }, transport) {
	const passedOver = new Set();
	const pageSize = createCallSizer(PAGE_SIZES, progress.trueTime);
	const uploadSize = createCallSizer(UPLOAD_SIZES, progress.trueTime);
	let hasMadeRoom = false;

	/** Resolves to whether there is more to pull. */
	async function pullPage() {
		const { since, seen } = await progress.reload();
		const readClocks = progress.compareClocks();
		const storePage = inbox.expectPage();
		const page = await pageSize.timed(() => transport.pull(since, seen, pageSize.next()));
		await progress.update({ seen: page.seen, ...readClocks(page) });
		if (page.emailProof) await keepProof(local, page.emailProof);
		if (!(await storePage(page))) return true;
		await progress.moveCursor(page);
		return page.more;
	}

	/** Resolves to whether there was anything to send. */
	async function pushBatch() {
		const batch = await outbox.nextBatch(progress.trueTime(), passedOver, uploadSize.next());
		if (batch.length === 0) return false;
		const { seen, ...receipt } = await uploadSize.timed(() =>
			transport.push(uploadOf(batch), state.getState().seen),
		);
		await progress.update({ seen });
		for (const key of await outbox.settle(batch, receipt)) passedOver.add(key);
		hasMadeRoom ||= batch.some(({ record }) => record.deleted);
		return true;
	}

	// The first pull tells the time. If its page cannot be stored, her changes still go up before it is tried again.
	let more = await pullPage().catch((error) => {
		if (STORAGE_FAULTS.includes(error.code)) return true;
		throw error;
	});
	while (await pushBatch()) more = true;
	if (hasMadeRoom) {
		// What a full account refused may fit now.
		await outbox.retry((await outbox.list()).filter(({ unsynced }) => unsynced.refusal));
		while (await pushBatch());
	}
	while (more) more = await pullPage();

	// A pull has by now confirmed whatever an older server stored without saying so.
	if (passedOver.size > 0 && (await outbox.list()).some(({ unsynced }) => !unsynced.refusal))
		throw new StoreError('not_taken');
}

/**
 * One round of sync for every entity. It is safe to stop at any step and run again.
 * @param {{ pull: (since?: string, seen: string, bytes: number) => Promise<object>, push: (upload: object, seen: string) => Promise<object> }} transport
 */
export function syncOnce(diary, transport) {
	return diary.exclusive('sync', async () => {
		try {
			await exchange(diary, transport);
		} catch (error) {
			if (error.code !== 'history_lost') throw error;
			await diary.outbox.queueEverything();
			await diary.progress.update({ since: undefined, seen: '0', wasRestored: true });
			await exchange(diary, transport);
		}
	});
}
