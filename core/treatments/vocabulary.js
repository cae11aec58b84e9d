// What she can record about a medicine, by stored value, in the words that screens, reports and files use.

/** `oestrogen` acts on the whole body. `combined` is for a name that does not say which sort it is. */
export const MEDICINE_CLASSES = {
	oestrogen: 'Estrogen',
	progestogen: 'Progestogen',
	combinedSequential: 'Combined, sequential',
	combinedContinuous: 'Combined, continuous',
	combined: 'Combined',
	vaginal: 'Vaginal treatment',
	testosterone: 'Testosterone',
	nonHormonal: 'Not a hormone',
	cancerEndocrine: 'Hormone blocker',
};

/** `unit` is what one dose is counted in. A form that `lasts` is in place until the next one is due. */
export const FORMS = {
	tablet: { label: 'Tablet', unit: ['tablet'] },
	capsule: { label: 'Capsule', unit: ['capsule'] },
	patch: { label: 'Patch', unit: ['patch', 'patches'], lasts: true },
	gel: { label: 'Gel' },
	spray: { label: 'Spray' },
	cream: { label: 'Cream' },
	pessary: { label: 'Vaginal insert', unit: ['insert'] },
	ring: { label: 'Ring', unit: ['ring'], lasts: true },
	coil: { label: 'Coil (IUD)', lasts: true },
	injection: { label: 'Injection', unit: ['injection'], lasts: true },
	other: { label: 'Other' },
};

export const RHYTHMS = {
	daily: 'Every day',
	weekdays: 'Certain weekdays',
	cycle: 'On and off',
	every: 'Every few days or weeks',
	monthly: 'Days of the month',
	asNeeded: 'As needed',
};

export const DOSE_STATUSES = { taken: 'Taken', skipped: 'Skipped' };

/** In the order that they are suggested, which changes side each time. */
export const PATCH_SITES = {
	leftHip: 'Left hip',
	rightHip: 'Right hip',
	leftButtock: 'Left buttock',
	rightButtock: 'Right buttock',
	leftThigh: 'Left thigh',
	rightThigh: 'Right thigh',
	leftBelly: 'Left lower belly',
	rightBelly: 'Right lower belly',
};
