import nodemailer from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

/** The mail interface, over SMTP. `smtp` holds Nodemailer's transport options. */
export function createMailer({ smtp, from }) {
	const transport = nodemailer.createTransport({ ...TIMEOUTS, ...smtp });
	return { send: ({ to, subject, text }) => transport.sendMail({ from, to, subject, text }) };
}
