// WebAuthn is how a page asks for the device's own face, fingerprint or passcode. Nothing goes to the server.
const ALGORITHMS = { ES256: -7, RS256: -257 };

const randomBytes = () => crypto.getRandomValues(new Uint8Array(32));

// Cancelling and failing both give this error.
function nullIfDeclined(error) {
	if (error.name !== 'NotAllowedError') throw error;
	return null;
}

export const screenLock = {
	isAvailable: async () =>
		Boolean(await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable()),

	async enrol() {
		const publicKey = {
			challenge: randomBytes(),
			rp: { name: 'Evenkeel' },
			user: { id: randomBytes(), name: 'App lock', displayName: 'App lock' },
			pubKeyCredParams: Object.values(ALGORITHMS).map((alg) => ({ type: 'public-key', alg })),
			authenticatorSelection: {
				authenticatorAttachment: 'platform',
				residentKey: 'discouraged',
				userVerification: 'required',
			},
		};
		const credential = await navigator.credentials.create({ publicKey }).catch(nullIfDeclined);
		return credential && [...new Uint8Array(credential.rawId)];
	},

	async confirm(key) {
		const publicKey = {
			challenge: randomBytes(),
			allowCredentials: [{ type: 'public-key', id: new Uint8Array(key), transports: ['internal'] }],
			userVerification: 'required',
		};
		return Boolean(await navigator.credentials.get({ publicKey }).catch(nullIfDeclined));
	},

	// On the web a dialog is drawn outside the app's own tree, and Escape cancels it.
	closeOverlays: () => document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' })),
};
