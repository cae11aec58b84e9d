import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SELF_SIGNED =
	'req -x509 -newkey rsa:2048 -nodes -subj /CN=mail -addext subjectAltName=IP:127.0.0.1'.split(' ');

/** Writes a self-signed certificate for loopback into a folder. `tls` is the same as a server's options. */
export function makeCertificate(folder) {
	const [keyFile, certificateFile] = ['key.pem', 'certificate.pem'].map((name) => path.join(folder, name));
	execFileSync('openssl', [...SELF_SIGNED, '-keyout', keyFile, '-out', certificateFile], { stdio: 'ignore' });
	return {
		keyFile,
		certificateFile,
		tls: { key: readFileSync(keyFile), cert: readFileSync(certificateFile) },
	};
}
