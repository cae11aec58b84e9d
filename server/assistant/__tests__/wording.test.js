import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { replyTo } from '@evenkeel/core/assistant/replyTo';
import { articleWithId } from '@evenkeel/core/library/articles';
import * as z from 'zod';
import { startBackend } from '../../../test/support/backend.js';
import { chatServices, chatSettings } from '../settings.js';
import { SYSTEM_INSTRUCTION } from '../wording.js';

const QUESTION = 'What helps with night sweats?';

const received = [];
let respond;
const model = createServer(async (request, response) => {
	received.push({ authorization: request.headers.authorization, ...(await json(request)) });
	respond(response);
}).listen(0, '127.0.0.1');
await once(model, 'listening');

const servicesFor = (environment) => chatServices(z.object(chatSettings).parse(environment));
const backend = await startBackend(
	servicesFor({
		CHAT_WORDING_URL: `http://127.0.0.1:${model.address().port}/v1/chat/completions`,
		CHAT_WORDING_MODEL: 'local',
		CHAT_WORDING_KEY: 'key',
		CHAT_WORDING_TIMEOUT_MS: '1500',
	}),
);
after(async () => {
	model.close().closeAllConnections();
	await backend.close();
});

const says =
	(content, finish_reason = 'stop') =>
	(response) =>
		response.end(JSON.stringify({ choices: [{ finish_reason, message: { content } }] }));

async function replyWhen(behaviour, body, path = '/chat?wording=allowed') {
	respond = behaviour;
	received.length = 0;
	return (await (await backend.signIn()).call('POST', path, body)).body;
}

test('it is off unless an address is set', () => assert.deepEqual(servicesFor({}), {}));

test('until she agrees, nothing reaches it, and the reply says that it is on offer', async () => {
	const reply = await replyWhen(says('A cool room may help.'), { message: QUESTION }, '/chat');
	assert.deepEqual([reply.text, reply.offersWording, received], [replyTo(QUESTION).text, true, []]);
});

test('the server words the library’s answer, which keeps its sources and caution', async () => {
	const reply = await replyWhen(says('A cool room may help.'), { message: QUESTION });
	const { answer, toTry } = articleWithId('night-sweats');
	assert.match(reply.text, /\n\nA cool room may help\.\n\nSee a doctor.*\n\nBreast cancer and its treatment/);
	assert.deepEqual(reply.sources, replyTo(QUESTION).sources);
	const [{ authorization, model: name, messages }] = received;
	assert.deepEqual([authorization, name], ['Bearer key', 'local']);
	assert.deepEqual(messages, [
		{ role: 'system', content: `${SYSTEM_INSTRUCTION}\n\nLibrary answer:\n${answer}\n\n${toTry}` },
		{ role: 'user', content: QUESTION },
	]);
});

test('what triage catches never reaches it', async () => {
	for (const message of [
		'I have chest pain',
		'I feel suicidal',
		'I found a lump in my breast',
		'How much estrogel should I use?',
		'Am I in perimenopause?',
	]) {
		assert.equal((await replyWhen(says('All is well.'), { message })).text, replyTo(message).text);
		assert.deepEqual(received, []);
	}
});

test('her figures stay in the reply, and are never passed on', async () => {
	const reply = await replyWhen(says('Rest well.'), {
		message: 'How can I sleep better?',
		summary: { sleepHours: 4.5 },
	});
	assert.match(reply.text, /Rest well.*4\.5 hours/s);
	assert.doesNotMatch(JSON.stringify(received), /4\.5/);
});

const FAULTS = {
	'a dose in figures': says('Take 300mg of gabapentin.'),
	'a dose in words': says('Use two pumps of gel.'),
	'a change of dose': says('You could double your dose.'),
	'a diagnosis': says('You are definitely in perimenopause.'),
	'a figure that the library did not give': says('This works for 90% of women.'),
	'an empty reply': says(' '),
	'a reply that was cut off': says('See a doctor unless', 'length'),
	'an overlong reply': says('Rest. '.repeat(300)),
	'a page that is not JSON': (response) => response.end('<html>'),
	'an error': (response) => response.writeHead(500).end(),
	'a redirect': (response) => response.writeHead(307, { location: '/elsewhere' }).end(),
	silence: () => {},
};

for (const [name, behaviour] of Object.entries(FAULTS)) {
	test(`${name} gives way to the library’s answer`, async () => {
		assert.equal((await replyWhen(behaviour, { message: QUESTION })).text, replyTo(QUESTION).text);
		assert.equal(received.length, 1);
	});
}
