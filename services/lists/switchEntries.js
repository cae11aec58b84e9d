import { isBuiltInFlag } from '@evenkeel/core/diary/flags';

/** Switches symptoms or triggers on or off. One that she has keeps all else, such as a name changed elsewhere. */
export const switchEntries = (diary, entity, entries) =>
	diary.edit(entity, entries, (stored, entry) =>
		stored && !stored.deleted ? { ...stored, active: entry.active } : entry,
	);

/** The same for one trigger, which may be built in. */
export function switchTrigger(diary, trigger) {
	if (!isBuiltInFlag(trigger.id)) return switchEntries(diary, 'triggerDefs', [trigger]);
	return diary.edit('user', [{ id: diary.userId }], (user) => {
		const others = (user.hiddenFlags ?? []).filter((id) => id !== trigger.id);
		return { ...user, hiddenFlags: trigger.active ? others : [...others, trigger.id] };
	});
}
