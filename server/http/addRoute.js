import { ACCESS } from './access.js';
import { boolean, count, object, string, text } from './schemas.js';
import { integerQueryParser } from './validation.js';

const refusal = object({ error: string, message: string }, { retryAfter: count, passed: boolean });
const NOTHING = { 204: { type: 'null', description: 'Done.' } };

const paramsOf = (url) =>
  object(Object.fromEntries([...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, text(200)])));

/**
 * Adds a route from its declaration: `route` ("GET /me"), `access`, `summary`, the schemas `query`,
 * `body` and `reply` (or `replies`, by status), and `handle(context, request, reply)`. Anything else
 * is a Fastify route option. Without a reply schema it answers 204.
 */
export const addRoute = (app, context, declaration) => {
  const { route, access, summary, query, body, reply, replies, handle, ...options } = declaration;
  const [method, url] = route.split(' ');
  const { security, identify } = ACCESS[access];
  const successes = replies ?? (reply ? { 200: reply } : NOTHING);
  const status = Number(Object.keys(successes)[0]);

  app.route({
    ...options,
    method,
    url,
    config: { access, ...options.config },
    schema: {
      summary,
      security,
      params: paramsOf(url),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { ...successes, '4xx': refusal, '5xx': refusal },
    },
    onRequest: async (request, response) => {
      response.header('cache-control', 'no-store');
      request.caller = await identify(context, request);
    },
    preValidation: query && integerQueryParser(query),
    handler: async (request, response) => {
      const result = await handle(context, request, response.code(status));
      return status === 204 ? response.send() : result;
    },
  });
};
