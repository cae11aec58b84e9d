import { chatRequestSchema } from '@evenkeel/core/schemas/chat';
import * as z from 'zod';
import { answer } from './answer.js';

const chatQuery = z.object({
	// A retry under the same id gets the stored reply, so a reply lost on the way costs nothing more.
	id: z.uuid('The id must be a UUID.').optional(),
	// Her consent comes with each question, so that withdrawing it never waits for a sync.
	wording: z.literal('allowed', 'The wording can only be “allowed”.').optional(),
});

export async function chatRoutes(app, { services }) {
	app.post(
		'/chat',
		{
			schema: { summary: 'Ask the assistant', body: chatRequestSchema, querystring: chatQuery },
			preValidation: async (request) => void services.onChatRequest?.(request.body),
		},
		(request) => answer(services, request.user, { ...request.body, ...request.query }, request.log),
	);
}
