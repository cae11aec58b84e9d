import { setTimeout } from 'node:timers/promises';

/** Repeats a check until it stops throwing, and gives up with its last error. */
export async function eventually(check, tries = 300) {
	for (let left = tries; ; left -= 1) {
		try {
			return await check();
		} catch (error) {
			if (left === 0) throw error;
			await setTimeout(100);
		}
	}
}
