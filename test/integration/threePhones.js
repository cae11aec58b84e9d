// One seeded story: three phones edit one diary through every kind of fault, and then sync in peace.
import { DAY_MS } from '@evenkeel/core/dates';
import { changedFields } from '@evenkeel/core/sync/profile';
import { seededRandom } from '../../dev/random.js';
import { newEmail } from '../support/backend.js';
import { aCheckIn, anEpisode, aSymptom } from '../support/records.js';
import { lose, startPhone } from '../support/syncingPhone.js';
import { MINUTE_MS } from '../support/syncServer.js';

const STEPS = 40;
const SKEWS = [0, 0, -3 * MINUTE_MS, 4 * MINUTE_MS, -DAY_MS, DAY_MS, -3000 * DAY_MS, 3000 * DAY_MS];
const EXPECTED_FAULTS = ['unreachable', 'unwritable', 'signed_out'];

// Few records, in two months, so that phones often collide.
const TARGETS = [
	...['2026-10-31', '2026-11-01', '2026-11-02'].map((date) => ['checkIns', aCheckIn(date)]),
	...['2026-10-31T03:00Z', '2026-11-01T03:00Z'].map((at) => ['episodes', anEpisode(at)]),
	['symptomDefs', aSymptom('Itching')],
];
const PROFILE_VALUES = {
	stage: ['perimenopause', 'menopause', 'not_sure'],
	reminderTime: ['08:00', '20:00', '21:30'],
	timezone: ['Europe/London', 'Asia/Tokyo', 'America/Lima'],
};

function tolerate(error) {
	if (!EXPECTED_FAULTS.includes(error.code)) throw error;
}

/**
 * Resolves to the `phones`, with a fourth that signed in at the end, and every acknowledged write in true order,
 * as `{ key, before, after }`. In a story where `clocksJump`, no phone can know that order.
 */
export async function playStory(server, seed) {
	const { pick, chance, between } = seededRandom(seed);
	const email = newEmail();
	const clocksJump = chance(0.25);
	const phones = [];
	while (phones.length < 3) phones.push(await startPhone(server, email, { skew: pick(SKEWS) }));
	const { userId } = phones[0].diary;
	const writes = [];
	let restore;

	const changesTo = {
		checkIns: () => ({
			mood: between(1, 5),
			...pick([{}, { note: null }, { note: `Note ${writes.length}.` }]),
		}),
		episodes: () => ({ afterRating: between(1, 3) }),
		symptomDefs: () => ({ order: writes.length }),
	};

	async function editRecord({ diary }, [entity, target] = pick(TARGETS)) {
		let before;
		const [after] = await diary.edit(entity, [target], (stored) => {
			before = stored;
			if (chance(0.2)) return { id: target.id, date: target.date, deleted: true };
			return { ...(stored && !stored.deleted ? stored : target), ...changesTo[entity]() };
		});
		writes.push({ key: `${entity}/${target.id}`, before, after });
	}

	async function editProfile({ diary }) {
		const field = pick(Object.keys(PROFILE_VALUES));
		const [before] = await diary.read('user');
		const [after = before] = await diary.updateProfile({ [field]: pick(PROFILE_VALUES[field]) });
		for (const changed of changedFields(before, after))
			writes.push({ key: `user/${changed}`, after: after[changed] });
	}

	const edit = (phone) => (chance(0.8) ? editRecord(phone) : editProfile(phone));

	async function sync(phone, network = {}) {
		phone.network = network;
		await phone.sync().catch(tolerate);
		phone.network = {};
	}

	/** Runs `action` once, as a chosen request or reply is on its way. */
	function during(action) {
		let callsLeft = between(0, 2);
		return { [pick(['request', 'reply'])]: (request) => callsLeft-- === 0 && action(request) };
	}

	// A request that the phone gave up on can still arrive, much later.
	const stragglers = [];
	const holdBack = (request) => stragglers.push(request) && lose();

	async function editAgainDuringUpload(phone) {
		const target = pick(TARGETS);
		await editRecord(phone, target);
		await sync(
			phone,
			during(() => editRecord(phone, target)),
		);
	}

	async function killDuring(phone, action) {
		phone.storage.dieAfter(between(0, 8));
		await action(phone).catch(tolerate);
		await phone.relaunch();
	}

	async function backUpOrRestore() {
		restore = restore ? await restore() : await server.backUp(userId);
	}

	const otherThan = (phone) => pick(phones.filter((other) => other !== phone));
	const actions = [
		[14, edit],
		[4, sync],
		[2, editAgainDuringUpload],
		[3, (phone) => sync(phone, during(lose))],
		[2, (phone) => sync(phone, during(holdBack))],
		[2, () => stragglers.length > 0 && server.adapter(stragglers.shift()).catch(() => {})],
		[
			3,
			(phone) =>
				sync(
					phone,
					during(() => edit(phone)),
				),
		],
		[
			2,
			(phone) =>
				sync(
					phone,
					during(() => sync(otherThan(phone))),
				),
		],
		[3, (phone) => killDuring(phone, pick([edit, sync, sync]))],
		[1, () => server.clock.pass(pick([2 * 60 * MINUTE_MS, 2 * 60 * MINUTE_MS, 200 * DAY_MS]))],
		[1, backUpOrRestore],
		[clocksJump ? 3 : 0, (phone) => Object.assign(phone, { skew: pick(SKEWS) })],
	].flatMap(([weight, action]) => Array(weight).fill(action));

	for (let step = 0; step < STEPS; step += 1) {
		server.clock.pass(MINUTE_MS);
		const phone = pick(phones);
		await (phone.endedBy ? phone.signIn() : pick(actions)(phone));
	}

	for (const phone of [...phones, ...phones]) {
		server.clock.pass(MINUTE_MS);
		await sync(phone);
		if (phone.endedBy) await phone.signIn().then(phone.sync);
	}
	return { phones: [...phones, await startPhone(server, email)], writes, clocksJump };
}
