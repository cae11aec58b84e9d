import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startSyncServer } from '../support/syncServer.js';
import { playStory } from './threePhones.js';

// SEEDS=1-2000 plays a range of stories, and SEEDS=17 replays one.
const [first, last = first] = (process.env.SEEDS ?? '1-30').split('-').map(Number);

const server = await startSyncServer({ pageSize: 4 });
after(server.close);
const start = server.clock.now();

/** Each live record, by the keys that a story's writes use. Phones may spell the same times differently. */
async function contentsOf({ diary }) {
	const contents = {};
	for (const entity of ['user', ...(await diary.entities())])
		for (const { changedAt, ...record } of await diary.read(entity))
			contents[`${entity}/${record.id}`] = record;
	return contents;
}

/** The answers that may stand: her last, or an earlier one where a deletion that she had not seen took the later. */
function allowedAnswers(writes, question) {
	const deletion = writes.findLast(({ deletedAt }) => deletedAt);
	const answers = writes.slice(writes.indexOf(deletion) + 1).filter((write) => write.question === question);
	const isSure = ({ target, after: answer, knowsOf, isDefault }) =>
		!isDefault &&
		(!deletion || knowsOf === deletion.deletedAt || (target.entity === 'checkIns' && answer !== null));
	const lastSure = answers.findLastIndex(isSure);
	return [
		...(lastSure < 0 ? [null] : []),
		...answers.slice(Math.max(lastSure, 0)).map((write) => write.after),
	];
}

function assertLastAnswersStand(contents, { writes, clocksJump }) {
	for (const { key, question } of writes.filter((write) => write.question)) {
		const ofRecord = writes.filter((write) => write.key === key);
		const given = ofRecord.filter((write) => write.question === question).map((write) => write.after);
		const allowed = clocksJump ? [null, ...given] : allowedAnswers(ofRecord, question);
		const final = (contents[key] && question.read(contents[key])) || null;
		assert.ok(
			allowed.includes(final),
			`${key} ${question.name} is ${final}, and not one of ${JSON.stringify(allowed)}`,
		);
	}
}

function assertNoNoteVanished(contents, { writes, clocksJump }) {
	const kept = Object.values(contents).map((record) => record.note ?? record.text);
	const notes = writes.filter(({ question }) => question?.name === 'note');
	for (const note of notes.filter((write) => write.after)) {
		const since = clocksJump ? writes : writes.slice(writes.indexOf(note));
		const isRemoved = since.some(
			({ key, deletedAt, before }) => key === note.key && (deletedAt || before === note.after),
		);
		assert.ok(isRemoved || kept.includes(note.after), `"${note.after}" vanished`);
	}
}

for (let seed = first; seed <= last; seed += 1) {
	test(`seed ${seed}: three phones end equal, and no last answer or note is missing`, async () => {
		// Every story starts at the same time, so that a seed plays alike alone and after a thousand others.
		server.clock.pass(start - server.clock.now());
		const story = await playStory(server, seed);
		const [contents, ...others] = await Promise.all(story.phones.map(contentsOf));

		for (const other of others) assert.deepEqual(other, contents);
		for (const { diary } of story.phones) assert.deepEqual(await diary.outbox.list(), []);
		assertLastAnswersStand(contents, story);
		assertNoNoteVanished(contents, story);
	});
}
