import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { files } from '@/device/files';
import { launchApp, press, signInWith } from '@/test/native/support/phone';
import { recentCheckIns } from '@/test/support/paying';
import { aCheckIn } from '@/test/support/records';
import { aReport, daysAgo, REPORT_DAY, several } from '@/test/support/reports';

const report = {
	...aReport({ checkIns: several(7, (age) => aCheckIn(daysAgo(age))) }, { days: 30 }),
	id: 'made',
	date: REPORT_DAY,
	status: 'ready',
	fileUri: 'evenkeel-report-2026-11-30.pdf',
	createdAt: `${REPORT_DAY}T09:00:00.000Z`,
};

async function shareFrom(regionCode) {
	shareAsync.mockClear();
	getLocales.mockReturnValue([{ regionCode }]);
	await signInWith({ reports: [report] });
	launchApp('/more/reports');
	await press(/30 days, from/);
	await press('Share or save PDF');
}

test('a past report opens offline and is shared as an A4 PDF, which signing out removes', async () => {
	await shareFrom('GB');
	await waitFor(() => expect(shareAsync).toHaveBeenCalled());
	expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842, textZoom: 100 });
	const shared = new File(shareAsync.mock.lastCall[0]);
	expect(shared.uri).toMatch(/evenkeel-report-2026-11-30\.pdf$/);
	expect(await shared.text()).toContain('Logged 7 of 30 days');

	await files.clear();
	expect([shared.exists, new File(Paths.cache, 'printed.pdf').exists]).toEqual([false, false]);
});

test('a PDF that fails can be tried again, on Letter in the United States', async () => {
	printToFileAsync.mockRejectedValueOnce(new Error('No space left'));
	await shareFrom('US');
	await screen.findByText(/trying again is free/);
	await press('Share or save PDF');
	await waitFor(() => expect(shareAsync).toHaveBeenCalled());
	expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 612, height: 792 });
});

test('a new report is kept as a draft while she is offline', async () => {
	const diary = await signInWith({ user: { reportCredits: 1 }, checkIns: recentCheckIns(7) });
	launchApp('/new-report');
	await press(/bones and heart/);
	await screen.findByText(/Connect to make a report/);
	await waitFor(async () => expect((await diary.local.get('draft:report')).questions).toHaveLength(1));
});

test.each(['/more/plan', '/new-report'])(
	'with no store adapter, %s says that nothing is on sale',
	async (url) => {
		await signInWith({ checkIns: recentCheckIns(7) });
		launchApp(url);
		expect(await screen.findByText(/Purchases are not available/)).toBeTruthy();
		expect(screen.getByText('Free for good')).toBeTruthy();
	},
);
