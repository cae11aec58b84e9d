import nodemailer from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

/** The mail interface, over SMTP. `smtp` holds Nodemailer's transport options. */
export function createMailer({ smtp, from }) {
	const transport = nodemailer.createTransport({ ...TIMEOUTS, ...smtp });
	return { send: ({ to, subject, text }) => transport.sendMail({ from, to, subject, text }) };
}

/** Transport options from an smtp:// or smtps:// address. Either way, nothing is sent without TLS. */
export function encryptedSmtp(address) {
	const { protocol, hostname, port, username, password } = new URL(address);
	const secure = protocol === 'smtps:';
	return {
		host: hostname,
		port: Number(port) || (secure ? 465 : 587),
		secure,
		requireTLS: true,
		auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
	};
}
