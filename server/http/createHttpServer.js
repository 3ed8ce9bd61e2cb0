import Fastify, { LogController } from 'fastify';

import { replyWithError } from './errorReplies.js';
import { ajvOptions, describeError } from './validation.js';
import { MINUTE } from '../../rules/durations.js';
import { invalid, notFound } from '../refusals.js';

// A database error's other fields quote the row's values, so only these reach a log.
const describeFailure = ({ name, code, stack, cause }) => ({
  name,
  code: code ?? cause?.code,
  stack,
});

/** Fastify with our limits, errors and logging, and no routes yet. */
export const createHttpServer = (config, { logLevel = config.logLevel, logStream }) => {
  const app = Fastify({
    logger: { level: logLevel, stream: logStream, serializers: { err: describeFailure } },
    // Its own request lines hold the query string, where tokens and phone numbers travel.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: 2 ** 20,
    requestTimeout: MINUTE,
    exposeHeadRoutes: false,
    routerOptions: { maxParamLength: 2000 },
    ajv: ajvOptions,
    schemaErrorFormatter: (errors, part) => invalid(describeError(errors, part)),
    frameworkErrors: (fault, request, reply) =>
      replyWithError(invalid('The URL is malformed.'), request, reply),
  });
  app.decorateRequest('caller', null);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(notFound('route'), request, reply));

  // Clients often send this header on a call that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done)
  );

  app.addHook('onResponse', ({ method, routeOptions, log }, { statusCode, elapsedTime }, done) => {
    const line = { method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) };
    log[statusCode < 400 ? 'debug' : 'info'](line, 'request');
    done();
  });
  return app;
};
