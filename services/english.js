import { englishFor } from '@evenkeel/core/english';
import { phoneRegion } from '@/device/locale';
import { session } from '@/services/account/session';
import { liveRecords } from '@/store/shards';

const NAMED_BY_HER = ['symptomDefs', 'triggerDefs', 'treatments'];

let latest = null;

/** One of our texts in her English. The names in her open diary stay as she typed them. Anything else passes through. */
export function inHerEnglish(text) {
	if (typeof text !== 'string') return text;
	const loaded = session.getState().account?.diary.state.getState().shards;
	const shards = NAMED_BY_HER.map((entity) => loaded?.[entity]);
	if (!latest?.shards.every((shard, at) => shard === shards[at])) {
		const hers = liveRecords(shards.filter(Boolean)).filter(({ isCustom }) => isCustom !== false);
		const names = hers.flatMap(({ name, dose, doseChanges }) => [
			name,
			dose,
			...(doseChanges ?? []).map((change) => change.dose),
		]);
		latest = { shards, write: englishFor(phoneRegion(), names.filter(Boolean)) };
	}
	return latest.write(text);
}
