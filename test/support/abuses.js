// What one account can send to make the most work, for the tests and the benchmark.
import { aSymptom, anEpisode } from './records.js';

const thousand = (make) => Array.from({ length: 1000 }, (_, index) => make(index));

/** Just under 8 MB of lists within lists. */
export const nestedUpload = () => `{"checkIns":[${Array(630_000).fill('[[[[[[]]]]]]')}]}`;

/** 1,000 valid episodes, with ids that start with `batch`. */
export const episodesUpload = (batch, fields) => ({
	episodes: thousand((index) => anEpisode('2020-01-01T03:00Z', { id: `${batch}-${index}`, ...fields })),
});

/** The same, padded to 7.8 MB. */
export const paddedUpload = (batch) => episodesUpload(batch, { padding: 'x'.repeat(7950) });

export const symptomsUpload = (batch) => ({
	symptomDefs: thousand((index) => aSymptom(`Symptom ${batch} ${index}`)),
});

/** Uploads text as it is, and resolves to the reply's `status` and fields. */
export async function uploadText(url, { token }, body) {
	const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
	const reply = await fetch(`${url}/sync`, { method: 'POST', headers, body });
	return { status: reply.status, ...(await reply.json()) };
}
