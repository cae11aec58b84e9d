import { PROFILE_FIELDS } from '@evenkeel/core/schemas/user';
import { mergeProfiles, timesFor } from '@evenkeel/core/sync/profile';

/**
 * Settles an uploaded profile against the stored one. The app dates each field, and is merged field by field.
 * A client that only moves `updatedAt` wins or loses with all the fields that it sent.
 * @returns {{ profile: object } | { reason: string }}
 */
export function mergeProfile(stored, input, admit) {
	const { record, reason } = admit('user', input);
	if (reason) return { reason };

	const sent = PROFILE_FIELDS.filter((field) => field in input);
	const isDatedByField = Object.values(record.changedAt ?? {}).includes(record.updatedAt);
	if (!isDatedByField && record.updatedAt < stored.updatedAt) return { profile: stored };

	const changedAt = isDatedByField
		? Object.fromEntries(sent.map((field) => [field, record.changedAt[field]]))
		: timesFor(sent, record.updatedAt);
	return { profile: mergeProfiles(stored, { ...record, changedAt }) };
}
