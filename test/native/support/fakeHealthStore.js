const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const READ_SLEEP = { accessType: 'read', recordType: 'SleepSession' };

const HEALTH_CONNECT_STAGES = { awake: 1, light: 4, deep: 5, rem: 6, inBed: 7 };
const HEALTH_KIT_VALUES = { inBed: 0, asleep: 1, awake: 2, light: 3, deep: 4, rem: 5 };

/**
 * The phone's health store. `answer` is what she says when she is asked for permission.
 * A session is `{ start, end, stages }`, and each of its optional stages is `{ start, end, stage }`.
 */
export const healthStore = {
	reset: (changes) =>
		Object.assign(
			healthStore,
			{ isInstalled: true, status: 'undetermined', answer: 'granted', sessions: [] },
			changes,
		),
};
healthStore.reset();

const isGranted = () => healthStore.status === 'granted';
const overlaps =
	(from, to) =>
	({ start, end }) =>
		new Date(end) > new Date(from) && new Date(start) < new Date(to);
const timesOf = ({ start, end }) => ({ startTime: start, endTime: end });

/** react-native-health-connect's native module. */
export const healthConnectModule = {
	getSdkStatus: async () => (healthStore.isInstalled ? 3 : 2),
	initialize: async () => healthStore.isInstalled || Promise.reject(new Error('Service not available')),
	getGrantedPermissions: async () => (isGranted() ? [READ_SLEEP] : []),
	async requestPermission(wanted) {
		healthStore.status = healthStore.answer;
		return isGranted() ? wanted : [];
	},
	async readRecords(recordType, { timeRangeFilter: { startTime, endTime } }) {
		if (!isGranted() || recordType !== READ_SLEEP.recordType) throw new Error('SecurityException');
		const records = healthStore.sessions
			.filter(overlaps(startTime, endTime))
			.map(({ stages = [], ...session }) => ({
				...timesOf(session),
				stages: stages.map((part) => ({ ...timesOf(part), stage: HEALTH_CONNECT_STAGES[part.stage] })),
			}));
		return { records, pageToken: null };
	},
};

const HEALTH_KIT_OBJECTS = {
	CoreModule: {
		isHealthDataAvailable: () => healthStore.isInstalled,
		getRequestStatusForAuthorization: async () => (healthStore.status === 'undetermined' ? 1 : 2),
		// iOS asks only once, and reports success whatever she answers.
		async requestAuthorization({ toRead }) {
			if (healthStore.status === 'undetermined' && toRead.includes(SLEEP))
				healthStore.status = healthStore.answer;
			return true;
		},
	},
	CategoryTypeModule: {
		async queryCategorySamples(identifier, { limit, filter }) {
			if (healthStore.status === 'undetermined' || identifier !== SLEEP)
				throw new Error('Authorization not determined');
			return (isGranted() ? healthStore.sessions : [])
				.flatMap((session) => session.stages ?? { ...session, stage: 'asleep' })
				.filter(filter ? overlaps(filter.date.startDate, filter.date.endDate) : Boolean)
				.map(({ start, end, stage }) => ({
					startDate: new Date(start),
					endDate: new Date(end),
					value: HEALTH_KIT_VALUES[stage],
				}))
				.slice(0, limit > 0 ? limit : undefined);
		},
	},
};

const unexpected = (method) => () => {
	throw new Error(`HealthKit's ${method} is not faked`);
};

/** One of @kingstinct/react-native-healthkit's Nitro objects. The library binds every method on import. */
export const healthKitObject = (name) =>
	new Proxy(HEALTH_KIT_OBJECTS[name] ?? {}, {
		get: (methods, method) => methods[method] ?? unexpected(method),
	});
