import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, localDate } from '@evenkeel/core/dates';
import { returnToApp, sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { inspect, SCREENS, showOn } from '../support/inspect.js';
import { aCheckIn, aTreatment } from '../support/records.js';

const app = await startApp();
const { chatLog } = app.backend;

const aWeek = () =>
	Array.from({ length: 7 }, (_, back) =>
		aCheckIn(addDays(localDate(Date.now(), 'UTC'), -back), {
			sleepQuality: back < 5 ? 2 : 4,
			sleepHours: 6,
			symptoms: [{ symptomId: 'night-sweats', severity: 2 }],
			note: 'Argued with Sam',
		}),
	);

const questionField = (page) => page.getByLabel('Your question');
const sendButton = (page) => page.getByRole('button', { name: 'Send', exact: true });

async function openAsk(diary, phone) {
	const opened = await app.openDiary(diary, phone);
	await tap(opened.page, /Ask/, 'tab');
	await sees(opened.page, 'What is on your mind?');
	return opened;
}

async function ask(page, message) {
	await questionField(page).fill(message);
	await tap(page, 'Send');
}

test('acceptance check 6: after 5 chats the input is blocked with the reset time, until her midnight', async () => {
	const { page, her } = await openAsk({}, { time: Date.now() });
	for (const left of [4, 3, 2, 1, 0]) {
		await ask(page, 'Does soy help?');
		await sees(page, `${left} of 5 messages left today`);
	}
	await sees(page, /Resets at 12:00\sAM/);
	assert.equal(await questionField(page).isEditable(), false);
	assert.equal(await sendButton(page).isDisabled(), true);
	assert.equal((await her.call('POST', '/chat', { message: 'A sixth' })).status, 429);
	await sees(page, 'Get urgent help');
	await page.getByText('See Plus').scrollIntoViewIfNeeded();
	await inspect(page, 'ask-limit');

	await page.clock.fastForward('24:00:00');
	await returnToApp(page);
	await sees(page, '5 of 5 messages left today');
	assert.equal(await questionField(page).isEditable(), true);
});

test('acceptance check 7: with history off the request holds only the message, and with it on no note', async () => {
	const { page } = await openAsk({ checkIns: aWeek() });
	await inspect(page, 'ask-empty');
	await tap(page, 'See what is shared');
	await sees(page, 'You slept poorly on 5 of 7 recorded nights.');
	await inspect(page, 'ask-shared');
	await tap(page, 'Close');

	await tap(page, 'Use my history', 'switch');
	await tap(page, 'How have I been sleeping?');
	await sees(page, /In the last 30 days.*6 hours a night/);
	assert.equal(chatLog.at(-1).summary.checkInCount, 7);
	assert.doesNotMatch(JSON.stringify(chatLog.at(-1)), /Sam/);

	await tap(page, 'Use my history', 'switch');
	await ask(page, 'What helps with night sweats?');
	await sees(page, /^Night sweats are hot flashes/);
	assert.deepEqual(chatLog.at(-1), { message: 'What helps with night sweats?' });
	await inspect(page, 'ask-answer');
});

test('with her history on, the phone answers from her diary and treatments, and fits the answer to her', async () => {
	const daysAgo = (days) => addDays(localDate(Date.now(), 'UTC'), -days);
	const { page } = await openAsk({
		user: { medicalContext: ['breastCancer'], shareHistoryDefault: true },
		treatments: [aTreatment('Venlafaxine', { startDate: daysAgo(29) })],
		checkIns: Array.from({ length: 60 }, (_, back) =>
			aCheckIn(daysAgo(back), {
				alcohol: back % 10 === 0,
				symptoms: back >= 30 || back % 6 === 0 ? [{ symptomId: 'night-sweats', severity: 2 }] : [],
			}),
		),
	});
	await ask(page, 'How often have I had alcohol?');
	await sees(page, /You noted alcohol on 3 of 30 recorded days/);
	await ask(page, 'Is my treatment working?');
	await sees(page, 'Some things got easier.');
	await inspect(page, 'ask-treatment');

	await ask(page, 'What helps with night sweats?');
	await sees(page, 'After breast cancer');
	assert.equal(await page.getByText(/HRT is the most effective/).count(), 0);
	assert.doesNotMatch(JSON.stringify(chatLog.slice(-3)), /venlafaxine|cancer/i);
	await inspect(page, 'ask-after-breast-cancer');

	await ask(page, 'bad day');
	await sees(page, /I am sorry that it has been hard/);
	await sees(page, '2 of 5 messages left today');
	await inspect(page, 'ask-offers');
	await tap(page, 'Why am I so tired?');
	await sees(page, '1 of 5 messages left today');
});

test('a wording server is asked for only after she agrees', async () => {
	const { page } = await openAsk();
	const asked = [];
	await page.route('**/chat?*', async (route) => {
		asked.push(new URL(route.request().url()).searchParams.get('wording'));
		await route.fulfill({ json: { ...(await (await route.fetch()).json()), offersWording: true } });
	});
	await tap(page, 'Is HRT safe?');
	await page.getByRole('button', { name: 'No thanks' }).scrollIntoViewIfNeeded();
	await inspect(page, 'ask-wording');
	await tap(page, 'Allow');
	await page.getByText('Have answers reworded for you?').waitFor({ state: 'detached' });
	await ask(page, 'Does soy help?');
	await sees(page, '3 of 5 messages left today');
	assert.deepEqual(asked, [null, 'allowed']);
});

test('a source opens its own page, and the conversation survives a reload', async () => {
	const { page } = await openAsk();
	await tap(page, 'Is brain fog normal?');
	await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
	await tap(page, 'MedlinePlus: Memory', 'link');
	assert.equal(await page.evaluate(() => window.opened), 'https://medlineplus.gov/memory.html');
	await page.reload();
	await sees(page, /^Brain fog, such as/);
	await sees(page, '4 of 5 messages left today');
});

test('a send whose reply is lost keeps her text, and a retry after a restart is counted once', async () => {
	const { page, her } = await openAsk();
	await page.route('**/chat?*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
	await ask(page, 'Is HRT safe?');
	await sees(page, /could not reach its server/);
	assert.equal(await questionField(page).inputValue(), 'Is HRT safe?');
	await inspect(page, 'ask-failed');
	await page.reload();
	await eventually(async () => assert.equal(await questionField(page).inputValue(), 'Is HRT safe?'));

	const answered = page.waitForResponse('**/chat?*');
	await tap(page, 'Send');
	await answered;
	await sees(page, /benefits of HRT generally outweigh/);
	const { chatUsage, chatMessages } = await her.download();
	assert.deepEqual([chatUsage[0].count, chatMessages.length], [1, 2]);
});

test('an urgent message gets her country’s numbers, and costs nothing', async () => {
	const { page } = await openAsk({}, { locale: 'en-GB' });
	await ask(page, 'my family would be better off without me');
	await sees(page, 'Samaritans crisis line: 116 123');
	await inspect(page, 'ask-crisis');
	await sees(page, '5 of 5 messages left today');

	await tap(page, 'Get urgent help');
	await tap(page, 'New Zealand', 'radio');
	await sees(page, 'Emergency services: 111');
	await inspect(page, 'urgent-help');
	await page.reload();
	await sees(page, 'Emergency services: 111');
	await tap(page, 'Somewhere else', 'radio');
	await sees(page, 'Call your local emergency number');
});

test('offline, sending is off, and urgent words still bring the safety reply', async () => {
	const { page } = await openAsk({}, { viewport: { width: 320, height: 640 } });
	await page.context().setOffline(true);
	await sees(page, /You are offline/);
	await sees(page, 'Search the library');
	await inspect(page, 'ask-offline-empty');
	await questionField(page).fill('crushing pain in my chest');
	await sees(page, 'Emergency services: 911');
	assert.equal(await sendButton(page).isDisabled(), true);
	await inspect(page, 'ask-offline');
	await tap(page, 'Get urgent help');
	await sees(page, 'Call emergency services for');
});

test('on a small phone with large text, answers keep a third of the screen, and a failure comes into view', async () => {
	const { page } = await openAsk();
	await showOn(page, SCREENS['large-text']);
	await tap(page, 'Is HRT safe?');
	await sees(page, /4 of 5 messages/);
	const above = await page.getByRole('button', { name: 'Get urgent help' }).boundingBox();
	const below = await questionField(page).boundingBox();
	assert.ok(below.y - (above.y + above.height) > SCREENS['large-text'].height / 3);
	await inspect(page, 'ask-large-answer');

	await page.route('**/chat?*', (route) => route.abort());
	await ask(page, 'And soy?');
	await eventually(async () => {
		const failure = await page.getByText(/could not reach its server/).boundingBox();
		assert.ok(failure.y < below.y && failure.y + failure.height > above.y + above.height);
	});
	await inspect(page, 'ask-large-failed');
});

test('the default in Settings sets the toggle', async () => {
	const { page } = await openAsk();
	await tap(page, /More/, 'tab');
	await tap(page, /^Settings/);
	await tap(page, 'Use my history by default', 'switch');
	await inspect(page, 'settings-assistant');
	await tap(page, /Ask/, 'tab');
	await sees(page, 'How have I been sleeping?');
	assert.equal(await page.getByRole('switch', { name: 'Use my history', exact: true }).isChecked(), true);
});

test('the library is browsed and searched offline', async () => {
	const { page } = await app.openDiary();
	await tap(page, /More/, 'tab');
	await tap(page, /^Library/);
	await sees(page, 'Topics');
	await inspect(page, 'library');
	await page.context().setOffline(true);

	const search = page.getByLabel('Search the library');
	await search.fill('zzzz');
	await sees(page, 'No answer for that');
	await inspect(page, 'library-nothing');
	await search.fill('vagifem');
	await inspect(page, 'library-search');
	await tap(page, /^What is vaginal estrogen/);
	await sees(page, /Breast cancer and its treatment change this advice/);
	await inspect(page, 'library-answer');
	await tap(page, 'Close');

	await search.fill('');
	await tap(page, /^Hormone therapy/);
	await sees(page, 'Is HRT safe?');
	await inspect(page, 'library-topic');
});

test('a paste that is too long keeps its end, cannot be sent, and is still checked for urgent words', async () => {
	const { page } = await openAsk({}, { viewport: { width: 320, height: 568 } });
	const pasted = `${'I have had a long year at work. '.repeat(33)}Now I have crushing chest pain.`;
	await questionField(page).fill(pasted);
	await sees(page, /too long to send/);
	await sees(page, /Please call your emergency number now/);
	assert.equal(await questionField(page).inputValue(), pasted);
	assert.equal(await sendButton(page).isDisabled(), true);
	await eventually(async () => {
		const { y, height } = await page.getByText('Emergency services: 911').boundingBox();
		assert.ok(y > 0 && y + height < (await questionField(page).boundingBox()).y);
	});
	await inspect(page, 'ask-too-long');
});

test('a question that she has not sent survives a reload, and one that she has does not come back', async () => {
	const { page } = await openAsk({});
	await questionField(page).fill('Does soy help?');
	await tap(page, /More/, 'tab');
	await tap(page, /Ask/, 'tab');
	await page.reload();
	await eventually(async () => assert.equal(await questionField(page).inputValue(), 'Does soy help?'));
	await tap(page, 'Send');
	await sees(page, '4 of 5 messages left today');
	await page.reload();
	await sees(page, '4 of 5 messages left today');
	assert.equal(await questionField(page).inputValue(), '');
});

test('the numbers stay in sight when she says more after a crisis reply', async () => {
	const { page } = await openAsk({});
	await ask(page, 'I want to kill myself');
	await sees(page, /things feel this hard/);
	await ask(page, 'I don’t want to call anyone');
	await sees(page, /What you told me still matters/);
	await eventually(async () => {
		const { y } = await page.getByText(/988/).last().boundingBox();
		assert.ok(y > 0 && y < (await questionField(page).boundingBox()).y);
	});
	await inspect(page, 'ask-after-crisis');
});
