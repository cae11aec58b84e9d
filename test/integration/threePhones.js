// One seeded story: three phones of two versions edit one diary through every kind of fault, and then sync in peace.
import { DAY_MS } from '@evenkeel/core/dates';
import { deletionTime } from '@evenkeel/core/sync/answers';
import { seededRandom } from '../../dev/random.js';
import { newEmail } from '../support/backend.js';
import { nextVersion } from '../support/nextVersion.js';
import { lose, startPhone } from '../support/syncingPhone.js';
import { MINUTE_MS } from '../support/syncServer.js';
import * as thisVersion from '../support/thisVersion.js';
import { TARGETS } from './questions.js';

const STEPS = 40;
const SKEWS = [0, 0, -3 * MINUTE_MS, 4 * MINUTE_MS, -DAY_MS, DAY_MS, -3000 * DAY_MS, 3000 * DAY_MS];
const EXPECTED_FAULTS = ['unreachable', 'unwritable', 'signed_out'];
const VERSIONS = [thisVersion, nextVersion];

function tolerate(error) {
	if (!EXPECTED_FAULTS.includes(error.code)) throw error;
}

/**
 * Resolves to the `phones`, with a fourth that signed in at the end, and every acknowledged answer and deletion
 * as `writes`, in true order. In a story where `clocksJump`, no phone can know that order.
 */
export async function playStory(server, seed) {
	const { pick, chance, between } = seededRandom(seed);
	const email = newEmail();
	const clocksJump = chance(0.25);
	await server.deploy(pick(VERSIONS));
	const phones = [];
	while (phones.length < 3)
		phones.push(await startPhone(server, email, { skew: pick(SKEWS), version: pick(VERSIONS) }));
	const { userId } = phones[0].diary;
	const writes = [];
	let restore;

	const knownTo = (phone) => (each) => !each.isNew || phone.version === nextVersion;
	const pickTarget = (phone) => pick(TARGETS.filter(knownTo(phone)));

	/** Opens a record's form, and resolves to the function that changes an answer or two and saves it. */
	async function openForm(phone, target = pickTarget(phone)) {
		const { entity, blank = { id: userId }, questions } = target;
		const saved = (await phone.diary.read(entity)).find(({ id }) => id === blank.id);
		const opened = saved ?? blank;
		const key = `${entity}/${blank.id}`;

		return async function save() {
			if (saved && entity !== 'user' && chance(0.15)) {
				const [tombstone] = await phone.diary.remove(entity, [saved]);
				return writes.push({ key, target, deletedAt: tombstone.updatedAt });
			}
			const values = { ...opened };
			const answered = new Set(
				Array.from({ length: between(1, 3) }, () => pick(questions.filter(knownTo(phone)))),
			);
			for (const question of answered) {
				Object.assign(values, question.give(values, pick(question.values)));
			}
			const [written] = await phone.diary.saveForm(entity, { opened, values });
			for (const question of new Set(questions)) {
				const [before, after] = [saved && question.read(saved), question.read(values)].map(
					(answer) => answer || null,
				);
				const knowsOf = written && deletionTime(saved ?? written);
				if (before !== after)
					writes.push({
						key,
						target,
						question,
						before,
						after,
						knowsOf,
						isDefault: !saved && after === question.read(opened),
					});
			}
			return undefined;
		};
	}

	const edit = async (phone, target) => (await openForm(phone, target))();

	const openForms = new Map();
	async function openOrSaveForm(phone) {
		const save = openForms.get(phone);
		openForms.set(phone, save ? undefined : await openForm(phone));
		await save?.();
	}

	async function upgrade(phone) {
		phone.version = nextVersion;
		await phone.relaunch();
	}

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
		const target = pickTarget(phone);
		await edit(phone, target);
		await sync(
			phone,
			during(() => edit(phone, target)),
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
		[12, edit],
		[8, openOrSaveForm],
		[6, sync],
		[1, upgrade],
		[1, () => server.deploy(pick(VERSIONS))],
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
