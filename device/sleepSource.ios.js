import { Linking, TurboModuleRegistry } from 'react-native';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const READ_SLEEP = { toRead: [SLEEP] };

// Loaded on first use, because importing it throws in Expo Go, which lacks Nitro.
const healthKit = () => require('@kingstinct/react-native-healthkit');

const isAvailable = () =>
	Boolean(TurboModuleRegistry.get('NitroModules')) && healthKit().isHealthDataAvailable();

async function sleepSamples(query) {
	const { AuthorizationRequestStatus, getRequestStatusForAuthorization, queryCategorySamples } = healthKit();
	// The library warns that a query made before she has been asked crashes the app.
	const status = await getRequestStatusForAuthorization(READ_SLEEP);
	return status === AuthorizationRequestStatus.unnecessary ? queryCategorySamples(SLEEP, query) : [];
}

/** The SleepSource on HealthKit. */
export const sleepSource = {
	name: 'Apple Health',
	help: {
		denied:
			'Apple Health has no sleep recorded, or is not sharing it. To allow it, open Health, tap your picture, then Apps, then Evenkeel.',
		unavailable: 'Apple Health is not available here.',
	},

	// iOS never says that reading was denied. It only returns nothing.
	async access() {
		if (!isAvailable()) return 'unavailable';
		return (await sleepSamples({ limit: 1 })).length > 0 ? 'granted' : 'denied';
	},

	async requestAccess() {
		if (isAvailable()) await healthKit().requestAuthorization(READ_SLEEP);
		return sleepSource.access();
	},

	openSettings: () => Linking.openURL('x-apple-health://'),

	async asleepBetween({ from, to }) {
		if (!isAvailable()) return [];
		const { asleepUnspecified, asleepCore, asleepDeep, asleepREM } = healthKit().CategoryValueSleepAnalysis;
		const samples = await sleepSamples({ limit: 0, filter: { date: { startDate: from, endDate: to } } });
		return samples
			.filter(({ value }) => [asleepUnspecified, asleepCore, asleepDeep, asleepREM].includes(value))
			.map(({ startDate, endDate }) => ({ start: startDate.toISOString(), end: endDate.toISOString() }));
	},
};
