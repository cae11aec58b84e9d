import { LIMITS } from '@evenkeel/core/limits';

// Well under the server's limit, so that an upload finishes on a weak signal.
const BATCH_SIZE = LIMITS.recordsPerUpload / 2;

function uploadOf(batch) {
	const upload = {};
	for (const { entity, record, unsynced } of batch) {
		if (entity === 'user') upload.user = record;
		else (upload[entity] ??= []).push({ ...record, replaces: unsynced.replaces });
	}
	return upload;
}

/**
 * One round of sync for every entity. It is safe to stop at any step and run again.
 * @param {{ pull: (since?: string) => Promise<object>, push: (upload: object) => Promise<object> }} transport
 */
export function syncOnce(diary, transport) {
	async function pullPage() {
		const page = await transport.pull(diary.state.getState().since);
		await diary.receive(page);
		await diary.moveCursor(page);
		return page;
	}

	return diary.exclusive('sync', async () => {
		let { more, serverTime } = await pullPage();
		for (;;) {
			const batch = await diary.outbox.nextBatch(BATCH_SIZE, Date.parse(serverTime));
			if (batch.length === 0) break;
			const { rejected } = await transport.push(uploadOf(batch));
			await diary.outbox.settle(batch, rejected);
			more = true;
		}
		while (more) ({ more } = await pullPage());
	});
}
