import { text } from 'node:stream/consumers';
import { createMailer } from '@evenkeel/server/mail/createMailer';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that calls `onCode(email, code)` for each sign-in email, and the real mailer aimed at it. */
export async function startMailInbox(onCode, { port = 0, tls } = {}) {
	const inbox = new SMTPServer({
		...tls,
		disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		async onData(stream, { envelope }, accept) {
			onCode(envelope.rcptTo[0].address, /code is (\d{6})/.exec(await text(stream))?.[1]);
			accept();
		},
	});
	await new Promise((resolve) => inbox.listen(port, '127.0.0.1', resolve));
	const smtp = { host: '127.0.0.1', port: inbox.server.address().port };

	return {
		port: smtp.port,
		mailer: createMailer({ smtp, from: 'Evenkeel <hello@evenkeel.test>' }),
		close: () => new Promise((resolve) => inbox.close(resolve)),
	};
}
