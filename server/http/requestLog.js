import { LogController } from 'fastify';
import { describeFault } from './replyToError.js';

export const LOG_SERIALIZERS = {
	// A request is logged by its route alone: its address and query can say who she is and what she logs.
	req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }),
	// Fastify logs a stream's error itself.
	err: describeFault,
};

/** One line for each request, where Fastify would write two. */
export class RequestLog extends LogController {
	incomingRequest() {}

	requestCompleted(error, request, reply) {
		const line = { req: request, res: reply, responseTime: reply.elapsedTime };
		if (error) reply.log.error({ ...line, err: error }, 'request errored');
		else reply.log.info(line, 'request completed');
	}
}
