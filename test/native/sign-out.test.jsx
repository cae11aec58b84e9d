import { widgetTaps } from '@/device/widgetTaps';
import { signOut } from '@/services/account/endSession';
import { resumeSession } from '@/services/account/startSession';
import { signInWith, USER_ID } from '@/test/native/support/phone';
import { anEpisode } from '@/test/support/records';

test('no way of signing out erases a widget tap that is still waiting', async () => {
	const tap = anEpisode('2026-11-10T03:10Z', { source: 'widget' });
	await signInWith();
	await resumeSession();
	await widgetTaps.add(USER_ID, tap);
	await signOut({ erase: true });
	expect(await widgetTaps.list(USER_ID)).toEqual([tap]);
});
