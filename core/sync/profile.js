// Each field of her profile has its own time in `changedAt`, so two phones that change different fields both win.
import { PROFILE_FIELDS } from '../schemas/user.js';
import { beats } from './conflicts.js';

const versionOf = (profile, field) => ({
	updatedAt: profile.changedAt?.[field] ?? '',
	value: profile[field],
});

export const changedFields = (before, after) =>
	PROFILE_FIELDS.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));

export const timesFor = (fields, instant) => Object.fromEntries(fields.map((field) => [field, instant]));

/** `held`, with each field that `other` changed later. */
export function mergeProfiles(held, other) {
	const merged = { ...held };
	for (const field of PROFILE_FIELDS) {
		const version = versionOf(other, field);
		if (!version.updatedAt || !beats(version, versionOf(held, field))) continue;
		merged[field] = version.value;
		merged.changedAt = { ...merged.changedAt, [field]: version.updatedAt };
		if (version.updatedAt > merged.updatedAt) merged.updatedAt = version.updatedAt;
	}
	return merged;
}
