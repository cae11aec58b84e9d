import { readdirSync } from 'node:fs';
import { LESSONS } from '@evenkeel/core/course/outline';
import { addDays } from '@evenkeel/core/dates';
import { GUIDES } from '@evenkeel/core/guides/catalogue';
import { ARTICLES, TOPICS } from '@evenkeel/core/library/articles';
import { outlookFor, referenceTo } from '@evenkeel/core/patterns/findings';
import { ENTITIES } from '@evenkeel/core/sync/entities';
import { render, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, Pressable, Switch, Text, View } from 'react-native';
import { sampleDiary } from '@/dev/sample-diary';
import { launchApp, press, signInWith } from '@/test/native/support/phone';
import { readScreen } from '@/test/native/support/screenReader';
import { setClock, settle, wait } from '@/test/native/support/time';
import { aReport, REPORT_DAY } from '@/test/support/reports';

// Jest's stand-ins for these keep every aria- prop. The real ones turn some into native props, and not others.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.unmock('react-native/Libraries/Components/View/View');
jest.unmock('react-native/Libraries/Components/View/ViewNativeComponent');
jest.unmock('react-native/Libraries/Text/Text');

const TODAY = REPORT_DAY;
const { user, ...uploads } = sampleDiary(TODAY);
const { updatedAt } = user;

const stored = (records) =>
	Object.fromEntries(
		Object.entries(records).map(([entity, list]) => [
			entity,
			list.map((each) => ENTITIES[entity].schema().parse(each)),
		]),
	);

const DIARY = {
	...stored({
		...uploads,
		appointments: [
			{ id: 'past', day: addDays(TODAY, -1), purpose: 'review', updatedAt },
			{ id: 'next', day: addDays(TODAY, 2), purpose: 'review', updatedAt },
		],
		trials: [{ id: 'one', flagId: 'alcohol', startDate: addDays(TODAY, -3), updatedAt }],
	}),
	user: { ...user, tier: 'plus', plusExpiresAt: '2999-01-01T00:00:00.000Z', reminderTime: '20:00' },
};
const REPORT = {
	...aReport(stored(uploads), { days: 30 }),
	id: 'one',
	date: TODAY,
	status: 'ready',
	createdAt: updatedAt,
};
const [FINDING] = outlookFor({ ...DIARY, today: TODAY }, true).findings;
const TREATMENT = `?id=${DIARY.treatments[0].id}`;

/** The address of each route that needs more than its name, or than a date. */
const ADDRESSES = {
	'/agreed': '/agreed?id=past',
	'/answer/[id]': `/answer/${ARTICLES[0].id}`,
	'/doses': `/doses${TREATMENT}`,
	'/guide/[id]': `/guide/${GUIDES.at(-1).id}`,
	'/lesson/[id]': `/lesson/${LESSONS[0].id}`,
	'/list-entry': `/list-entry?id=${DIARY.symptomDefs[0].id}`,
	'/more/library/[topic]': `/more/library/${TOPICS[0].id}`,
	'/pattern': `/pattern?days=${FINDING.window}&which=${referenceTo(FINDING)}`,
	'/report/[id]': '/report/one',
	'/supply': `/supply${TREATMENT}`,
	'/treatment': `/treatment${TREATMENT}`,
	'/treatment-change': `/treatment-change${TREATMENT}&type=dose`,
	'/trial': '/trial?id=one',
};

/** How each route that is not for a full diary finds the phone. */
const STARTS = {
	'/welcome': async () => {},
	'/onboarding': () => signInWith({ user: { stage: null }, symptomDefs: [] }),
};

const ROUTES = readdirSync('app', { recursive: true })
	.filter((file) => /(?<!_layout|\+not-found)\.jsx$/.test(file))
	.map((file) => `/${file.replace(/\(\w+\)\/|\/?index|\.jsx/g, '')}`);

beforeEach(() => {
	setClock(`${TODAY}T15:00:00Z`);
	AccessibilityInfo.announceForAccessibility.mockClear();
});

async function open(route) {
	const address = ADDRESSES[route] ?? route.replace('[date]', addDays(TODAY, -1));
	await (STARTS[route]?.() ?? signInWith({ ...DIARY, reports: [REPORT] }));
	launchApp(address);
	await settle();
	await settle();
	return address;
}

function expectReadable() {
	const { headings, controls, faults } = readScreen();
	expect(faults).toEqual([]);
	expect(screen.queryByLabelText('Loading')).toBeNull();
	expect(headings).not.toEqual([]);
	expect(headings).not.toContain('Evenkeel could not open this');
	expect(controls).not.toEqual([]);
}

const lastAnnouncement = () => AccessibilityInfo.announceForAccessibility.mock.lastCall?.[0];

/** Android reads a live region by itself. iOS has to be told. */
const spoken = () => (Platform.OS === 'android' ? readScreen().liveRegions : [lastAnnouncement()]);

test('the check finds what React Native drops', () => {
	render(
		<View aria-modal>
			<Switch aria-label="Lock" />
			<Text aria-live="polite">In</Text>
			<Text role="alert">Oh</Text>
			<Pressable onPress={() => {}} aria-label="Go" />
		</View>,
	);
	expect(readScreen().faults.map((fault) => fault.split('" ')[1])).toEqual([
		'loses its aria-modal',
		'loses its aria-label',
		'has no name',
		'loses its aria-live',
		'is not announced',
		'has no role',
	]);
});

test.each(ROUTES)('%s has a heading, and names, roles and states that reach the phone', async (route) => {
	const address = await open(route);
	expect(screen).toHavePathname(address.split('?')[0]);
	expectReadable();
});

test('so has the night screen', async () => {
	setClock(`${TODAY}T03:00:00Z`);
	await signInWith({ user: { nightScreen: true } });
	launchApp();
	await screen.findByText('Show the day screen');
	expectReadable();
});

test.each([
	['/check-in/[date]', []],
	['/onboarding', [/^Perimenopause/, 'No']],
])('each later step of %s is announced, and can be read', async (route, answers) => {
	await open(route);
	for (const answer of answers) await press(answer, 'radio');
	for (const step of [2, 3]) {
		await press('Next');
		await settle();
		expect(lastAnnouncement()).toMatch(`Step ${step} of`);
		expectReadable();
	}
});

test('a field’s error is spoken', async () => {
	await open('/welcome');
	await press('Email me a code');
	await settle();
	expect(spoken()).toEqual([expect.stringMatching(/^Enter an email address/)]);
	expectReadable();
});

test('the cooldown speaks each half of a breath', async () => {
	await signInWith();
	launchApp();
	for (const name of [/^Log hot flash/, 'Start cooldown', 'Start breathing']) await press(name);
	await wait(2000);
	expect(spoken()).toContain('Breathe in');
	for (const pause of [2000, 1000]) await wait(pause);
	expect(spoken()).toContain('Breathe out');
	expectReadable();
});

test('a dialog holds a screen reader until it closes', async () => {
	await open('/more/delete-account');
	await press('Delete my account');
	await settle();
	expect(readScreen().controls).toEqual(['Type DELETE to confirm', 'Delete everything', 'Cancel']);
	expectReadable();
	await press('Cancel');
	expect(readScreen().controls).toContain('Delete my account');
});
