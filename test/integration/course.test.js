import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { answerDraftName } from '@/constants/drafts';
import { openAnswer, saveAnswerDrafts } from '@/services/course/openAnswer';
import { restoreNote } from '@/services/sync/restoreNote';
import { aCheckIn } from '../support/records.js';
import { startTwoPhones, syncInTurn } from '../support/syncingPhone.js';
import { MINUTE_MS, startSyncServer } from '../support/syncServer.js';

const server = await startSyncServer();
after(server.close);

const textsOf = async ({ diary }, entity) => (await diary.read(entity)).map(({ text }) => text);

/** Types a letter at a time over what the box `shown`, and leaves it. */
async function write({ diary }, words, shown = '') {
	server.clock.pass(MINUTE_MS);
	const answer = openAnswer(diary, 'worry', null);
	for (let typed = 1; typed <= words.length; typed++)
		await answer.type(words.slice(0, typed), words.slice(0, typed - 1) || shown);
	await answer.save();
}

test('rewriting an answer on one phone and then another leaves one text, and no versions', async () => {
	const [a, b] = await startTwoPhones(server);
	await write(a, 'The mortgage');
	await syncInTurn(a, b);
	await write(b, 'Mum', 'The mortgage');
	await write(b, 'Work', 'Mum');
	await syncInTurn(b, a);
	assert.deepEqual([await textsOf(a, 'courseAnswers'), await textsOf(a, 'savedNotes')], [['Work'], []]);
	const [{ changedAt }] = await a.diary.read('courseAnswers');
	assert.equal(Object.keys(changedAt).filter((key) => key.includes('~')).length, 2);
	assert.equal(await b.diary.local.get(answerDraftName('worry')), null);
});

test('words typed just before the app closed are saved once, by the next launch or their box', async () => {
	const [{ diary }] = await startTwoPhones(server);
	await openAnswer(diary, 'worry', null).type('Half a thou', '');
	const box = openAnswer(diary, 'worry', await diary.local.get(answerDraftName('worry')));
	await saveAnswerDrafts(diary);
	assert.deepEqual(await textsOf({ diary }, 'courseAnswers'), ['Half a thou']);
	await box.save();
	assert.deepEqual(await textsOf({ diary }, 'savedNotes'), []);
});

test('two phones that answer one question apart keep both texts, even if that day is deleted', async () => {
	const [a, b] = await startTwoPhones(server);
	await write(a, 'The mortgage');
	await write(b, 'Mum');
	await syncInTurn(a, b, a);
	const [savedNote] = await a.diary.read('savedNotes');
	assert.deepEqual([savedNote.answerId, savedNote.text], ['worry', 'The mortgage']);

	server.clock.pass(MINUTE_MS);
	await a.diary.save('checkIns', [aCheckIn(savedNote.date)]);
	await syncInTurn(a);
	await a.diary.remove('checkIns', [aCheckIn(savedNote.date)]);
	await syncInTurn(a, b);
	assert.deepEqual(await textsOf(b, 'savedNotes'), ['The mortgage']);

	await restoreNote(b.diary, savedNote);
	await syncInTurn(b, a);
	assert.deepEqual(
		[await textsOf(a, 'courseAnswers'), await textsOf(a, 'savedNotes')],
		[['Mum\n\nThe mortgage'], []],
	);
});
