import { createRequire } from 'node:module';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const { version } = createRequire(import.meta.url)('../package.json');

export const NEEDS_TOKEN = [{ sessionToken: [] }];

/** Options for @fastify/swagger, which writes the OpenAPI document from the routes' schemas. */
export const OPEN_API = {
	openapi: {
		openapi: '3.1.0',
		info: { title: 'Evenkeel', version },
		components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
	},
	transform: jsonSchemaTransform,
};
