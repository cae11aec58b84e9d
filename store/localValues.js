/** Values of this account that stay on this phone, such as a draft. */
export function openLocalValues(disk, now) {
	return {
		get: async (name) => (await disk.read(`local:${name}`))?.value ?? null,

		/** Null removes the value. */
		set: (name, value) =>
			disk.writing(() => disk.write(`local:${name}`, value === null ? null : { value, savedAt: now() })),

		/** Removes the values whose names start with `prefix` and that were last set over `ageMs` ago. */
		async forgetOlder(prefix, ageMs) {
			const names = (await disk.names()).filter((name) => name.startsWith(`local:${prefix}`));
			for (const name of names) {
				await disk.writing(async () => {
					if ((await disk.read(name))?.savedAt < now() - ageMs) await disk.write(name, null);
				});
			}
		},
	};
}
