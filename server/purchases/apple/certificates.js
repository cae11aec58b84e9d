import { X509Certificate } from 'node:crypto';

// Apple's root also vouches for every developer. These extensions mark the chain that signs purchases.
const LEAF_MARKER = '2a864886f76364060b01'; // 1.2.840.113635.100.6.11.1
const INTERMEDIATE_MARKER = '2a864886f76364060201'; // 1.2.840.113635.100.6.2.1
const EXTENSIONS_TAG = 0xa3;

/** The values that sit side by side in some DER. */
function derValues(bytes) {
	if (bytes.length === 0) return [];
	const lengthBytes = bytes[1] > 0x7f ? bytes[1] - 0x80 : 0;
	const start = 2 + lengthBytes;
	const end = start + (lengthBytes ? bytes.readUIntBE(2, lengthBytes) : bytes[1]);
	return [{ tag: bytes[0], content: bytes.subarray(start, end) }, ...derValues(bytes.subarray(end))];
}

const firstIn = (bytes) => derValues(bytes)[0].content;

// node:crypto does not list a certificate's extensions.
function hasExtension({ raw }, oid) {
	const extensions = derValues(firstIn(firstIn(raw))).find(({ tag }) => tag === EXTENSIONS_TAG);
	if (!extensions) return false;
	return derValues(firstIn(extensions.content)).some(
		({ content }) => firstIn(content).toString('hex') === oid,
	);
}

const isIssuedBy = (certificate, issuer) =>
	issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }, time) =>
	Date.parse(validFrom) <= time && time <= Date.parse(validTo);

/** The signing key in a JWS `x5c` chain. Throws unless the chain led to `root` at `signedAt`. */
export function signingKeyOf(x5c, root, signedAt) {
	const [leaf, intermediate] = x5c.slice(0, 2).map((der) => new X509Certificate(Buffer.from(der, 'base64')));
	const isTrusted =
		isIssuedBy(intermediate, root) &&
		isIssuedBy(leaf, intermediate) &&
		hasExtension(intermediate, INTERMEDIATE_MARKER) &&
		hasExtension(leaf, LEAF_MARKER) &&
		[leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAt));
	if (!isTrusted) throw new Error("The chain is not the App Store's.");
	return leaf.publicKey;
}
