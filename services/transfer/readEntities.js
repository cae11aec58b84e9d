/** Her `user` and every live record of some entities, unsynced ones included. */
export async function readEntities(diary, entities, onProgress) {
	const [user] = await diary.read('user');
	const records = { user };
	for (const [index, entity] of entities.entries()) {
		records[entity] = await diary.read(entity);
		onProgress((index + 1) / entities.length);
	}
	return records;
}
