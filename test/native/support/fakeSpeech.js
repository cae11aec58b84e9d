const VOICES = [
	{ identifier: 'fr-fr-x-frb-local', language: 'fr-FR' },
	{ identifier: 'en-us-x-iob-network', language: 'en-US' },
	{ identifier: 'en-gb-x-gba-local', language: 'en-GB' },
	{ identifier: 'en-us-x-iob-local', language: 'en-US' },
].map((voice) => ({ ...voice, name: voice.identifier, quality: 'Default' }));

/** The phone's `voices`, and what it has `said`. It goes on speaking until it is stopped. */
const speech = { reset: () => Object.assign(speech, { voices: VOICES, said: [], isSpeaking: false }) };
speech.reset();

const speechModule = {
	getVoices: async () => speech.voices,
	async speak(id, text, options) {
		speech.said.push({ text, ...options });
		speech.isSpeaking = true;
	},
	async stop() {
		speech.isSpeaking = false;
	},
	addListener() {},
	removeAllListeners() {},
	listenerCount: () => 0,
};

module.exports = { speech, speechModule };
