import { loadTogether } from '@/store/loadTogether';

const PREFIX = 'local:';

/** Values of this account that stay on this phone, such as a draft. Those that a screen has loaded are kept in `state`. */
export function openLocalValues(disk, state, now) {
	const get = async (name) => (await disk.read(PREFIX + name))?.value ?? null;
	const isLoaded = (name) => name in state.getState().localValues;
	const mirror = (values) =>
		state.setState(({ localValues }) => ({ localValues: { ...localValues, ...values } }));

	// None of them is part of her diary, so one that cannot be read counts as absent.
	const readPair = async (name) => [name, await get(name).catch(() => null)];
	const loadAll = loadTogether(disk, async (names) =>
		mirror(Object.fromEntries(await Promise.all(names.map(readPair)))),
	);
	const load = (name) => loadAll([name]);

	async function write(name, value) {
		await disk.write(PREFIX + name, value === null ? null : { value, savedAt: now() });
		// A form goes on changing the objects that it hands out.
		if (isLoaded(name)) mirror({ [name]: JSON.parse(JSON.stringify(value)) });
	}

	const namesFrom = async (prefix) =>
		(await disk.names())
			.filter((name) => name.startsWith(PREFIX + prefix))
			.map((name) => name.slice(PREFIX.length));

	return {
		get,
		load,
		namesFrom,

		/** Null removes the value. */
		set: (name, value) => disk.writing(() => write(name, value)),

		/** Sets a value to `revise(stored)`, with no other write in between. It resolves to what was stored. */
		update: (name, revise) =>
			disk.writing(async () => {
				const stored = await get(name).catch(() => null);
				const value = revise(stored);
				if (value !== stored) await write(name, value);
				return stored;
			}),

		/** Catches up with a stored value that another tab has written. */
		async reload(storedName) {
			const name = storedName.slice(PREFIX.length);
			if (storedName.startsWith(PREFIX) && isLoaded(name)) await load(name);
		},

		/** Removes the values whose names start with `prefix` and that were last set over `ageMs` ago. */
		async forgetOlder(prefix, ageMs) {
			for (const name of await namesFrom(prefix)) {
				await disk.writing(async () => {
					if ((await disk.read(PREFIX + name))?.savedAt < now() - ageMs) await write(name, null);
				});
			}
		},
	};
}
