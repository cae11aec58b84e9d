import { answerDraftName } from '@/constants/drafts';

/**
 * Writes one of her answers. Each keystroke goes to a draft on this phone, and `save` makes one edit of them all.
 * A draft names the text that it `replaces`, so that words from another phone, which she has not seen, are kept.
 */
export function openAnswer(diary, id, keptDraft) {
	let draft = keptDraft;

	function type(text, shown) {
		draft = { text, replaces: draft?.replaces ?? shown };
		return diary.local.set(answerDraftName(id), draft);
	}

	/** Resolves to the text that it saved, if any. */
	async function save() {
		if (!draft) return null;
		const { text, replaces } = draft;
		draft = null;
		try {
			await diary.saveForm('courseAnswers', { opened: { id, text: replaces }, values: { text } });
		} catch (error) {
			draft = { text: draft?.text ?? text, replaces };
			throw error;
		}
		if (!draft) await diary.local.set(answerDraftName(id), null);
		return text;
	}

	return { type, save };
}

/** Saves what she was typing when the app was killed, since she may never open that page again. */
export async function saveAnswerDrafts(diary) {
	const prefix = answerDraftName('');
	for (const name of await diary.local.namesFrom(prefix))
		await openAnswer(diary, name.slice(prefix.length), await diary.local.get(name)).save();
}
