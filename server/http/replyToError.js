import { Refusal } from './refusal.js';

/** Where a fault happened, without its message: a database or mail error can quote her data. */
export function describeFault(error) {
	const frames = error.stack?.split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
	return { type: error.name, code: error.code, frames };
}

export function replyToError(error, request, reply) {
	if (error instanceof Refusal) {
		return reply.code(error.statusCode).send({ error: error.code, message: error.message, ...error.details });
	}
	if (error.validation) {
		const [{ message, instancePath }] = error.validation;
		return reply.code(400).send({ error: 'invalid', message, field: instancePath.slice(1) });
	}
	if (error.statusCode >= 400 && error.statusCode < 500) {
		return reply.code(error.statusCode).send({ error: 'invalid', message: error.message });
	}
	request.log.error({ fault: describeFault(error) }, 'request failed');
	return reply
		.code(500)
		.send({ error: 'failed', message: 'Something went wrong on our side. Please try again.' });
}
