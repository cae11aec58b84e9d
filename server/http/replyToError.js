import { isTimeOut } from '../db/timeLimits.js';
import { busy, Refusal } from './refusal.js';

/** Where a fault happened, without its message: a database or mail error can quote her data. */
export function describeFault(error) {
	const lines = error.stack?.replace(error.message, '').split('\n');
	const frames = lines?.filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
	return { type: error.name, code: error.code, frames };
}

const writeSize = (bytes) => (bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} kB`);

const ourFault = () => new Refusal(500, 'failed', 'Something went wrong on our side. Please try again.');

/** The refusal for an error that the caller caused, or null for a fault of ours. */
function refusalFor(error, request) {
	if (error instanceof Refusal) return error;
	if (error.validation) {
		const [{ message, instancePath }] = error.validation;
		return new Refusal(400, 'invalid', message, { field: instancePath.slice(1) });
	}
	if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
		const limit = writeSize(request.routeOptions.bodyLimit);
		return new Refusal(413, 'too_large', `That is too much at once. This request can hold up to ${limit}.`);
	}
	if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY')
		return new Refusal(
			400,
			'invalid',
			'The body must be JSON, with no "__proto__" or "constructor.prototype" key.',
		);
	const isCallers = error.statusCode >= 400 && error.statusCode < 500;
	return isCallers ? new Refusal(error.statusCode, 'invalid', error.message) : null;
}

export function replyToError(error, request, reply) {
	const refusal = refusalFor(error, request);
	if (!refusal) request.log.error({ fault: describeFault(error) }, 'request failed');

	const { statusCode, code, message, details } = refusal ?? (isTimeOut(error) ? busy() : ourFault());
	if (statusCode === 429 && details.resetsAt) {
		const waitMs = new Date(details.resetsAt) - request.server.services.now();
		reply.header('retry-after', Math.max(1, Math.ceil(waitMs / 1000)));
	}
	return reply.code(statusCode).send({ error: code, message, ...details });
}
