import * as z from 'zod';

export const chatSettings = {
	CHAT_MODEL: z.enum(['on', 'off'], 'must be on or off.').default('on'),
	CHAT_MODEL_DIR: z.string().optional(),
	CHAT_MODEL_HUB: z
		.url({ protocol: /^https?$/, error: 'must be a full address, like https://huggingface.co.' })
		.optional(),
	CHAT_WORDING_URL: z
		.url({
			protocol: /^https?$/,
			error: 'must be a full address, like http://localhost:8080/v1/chat/completions.',
		})
		.optional(),
	CHAT_WORDING_MODEL: z.string().optional(),
	CHAT_WORDING_KEY: z.string().optional(),
	// The app gives up on a call after 20 seconds.
	CHAT_WORDING_TIMEOUT_MS: z.coerce
		.number('must be a whole number from 1 to 15000.')
		.int()
		.min(1)
		.max(15_000)
		.default(8000),
};

/** Where the assistant's pretrained model comes from, or undefined when it is switched off. */
export const modelSource = ({ CHAT_MODEL, CHAT_MODEL_DIR, CHAT_MODEL_HUB }) =>
	CHAT_MODEL === 'off'
		? undefined
		: { folder: CHAT_MODEL_DIR || undefined, hub: CHAT_MODEL_HUB?.replace(/\/$/, '') || undefined };

/** The chat's options for `buildServer`. Without a wording server, replies are the library's own. */
export function chatServices(settings) {
	if (!settings.CHAT_WORDING_URL) return {};
	return {
		chatWording: {
			url: settings.CHAT_WORDING_URL,
			model: settings.CHAT_WORDING_MODEL,
			key: settings.CHAT_WORDING_KEY,
			timeoutMs: settings.CHAT_WORDING_TIMEOUT_MS,
		},
	};
}
