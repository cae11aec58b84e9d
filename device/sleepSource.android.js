import { TurboModuleRegistry } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

const READ_SLEEP = { accessType: 'read', recordType: 'SleepSession' };
const { UNKNOWN, SLEEPING, LIGHT, DEEP, REM } = HealthConnect.SleepStageType;
const ASLEEP = [SLEEPING, LIGHT, DEEP, REM];

async function connect() {
	// Expo Go lacks the native module.
	if (!TurboModuleRegistry.get('HealthConnect')) return false;
	const status = await HealthConnect.getSdkStatus();
	return status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE && HealthConnect.initialize();
}

async function accessAmong(listPermissions) {
	if (!(await connect())) return 'unavailable';
	const isReadSleep = ({ accessType, recordType }) =>
		accessType === READ_SLEEP.accessType && recordType === READ_SLEEP.recordType;
	return (await listPermissions()).some(isReadSleep) ? 'granted' : 'denied';
}

// An app that records no stages means that she slept through the session.
function asleepParts(session) {
	const known = session.stages.filter(({ stage }) => stage !== UNKNOWN);
	return known.length > 0 ? known.filter(({ stage }) => ASLEEP.includes(stage)) : [session];
}

/** The SleepSource on Health Connect. */
export const sleepSource = {
	name: 'Health Connect',
	help: {
		denied:
			'Evenkeel is not allowed to read your sleep. You can allow it in Health Connect, under App permissions.',
		unavailable: 'Health Connect is not available here. It may need installing or updating from Google Play.',
	},
	access: () => accessAmong(HealthConnect.getGrantedPermissions),
	requestAccess: () => accessAmong(() => HealthConnect.requestPermission([READ_SLEEP])),
	openSettings: async () => HealthConnect.openHealthConnectSettings(),

	async asleepBetween({ from, to }) {
		if ((await sleepSource.access()) !== 'granted') return [];
		const { records } = await HealthConnect.readRecords(READ_SLEEP.recordType, {
			timeRangeFilter: { operator: 'between', startTime: from.toISOString(), endTime: to.toISOString() },
		});
		return records.flatMap(asleepParts).map(({ startTime, endTime }) => ({ start: startTime, end: endTime }));
	},
};
