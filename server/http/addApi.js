import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import serveFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import helmet from 'helmet';
import { existsSync } from 'node:fs';

import { SECURITY_SCHEMES } from './access.js';
import { addRoute } from './addRoute.js';
import { MINUTE } from '../../rules/durations.js';
import { alertRoutes } from '../alerts/routes.js';
import { authRoutes } from '../auth/routes.js';
import { dispatchRoutes } from '../dispatch/routes.js';
import { eventRoutes } from '../events/routes.js';
import { feedRoutes } from '../feed/routes.js';
import { parentRoutes } from '../parents/routes.js';
import { providerRoutes } from '../providers/routes.js';
import { Refusal } from '../refusals.js';
import { rideRoutes } from '../rides/routes.js';
import { rosterRoutes } from '../roster/routes.js';
import { smsRoutes } from '../sms/routes.js';
import { trackingRoutes } from '../tracking/routes.js';
import { upkeepRoutes } from '../upkeep/routes.js';

export const ROUTES = [
  authRoutes,
  parentRoutes,
  rideRoutes,
  alertRoutes,
  dispatchRoutes,
  feedRoutes,
  providerRoutes,
  rosterRoutes,
  eventRoutes,
  trackingRoutes,
  smsRoutes,
  upkeepRoutes,
].flat();

// The web app may reach its own server, and staff photos; nothing else.
const CONTENT_POLICY = {
  'img-src': ["'self'", 'data:', 'blob:', 'https:', 'http:'],
  'font-src': ["'self'", 'data:'],
  'style-src': ["'self'", "'unsafe-inline'"],
  'upgrade-insecure-requests': null,
};

export const addApi = async (app, context) => {
  const { authRequestsPerMinute, webRoot } = context.config;
  // Not by Fastify's plugin, which parses the policy again for every request.
  const addSecurityHeaders = helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } });
  app.addHook('onRequest', (request, reply, done) =>
    addSecurityHeaders(request.raw, reply.raw, done)
  );
  // Any origin is safe: credentials travel as bearer tokens, never as cookies.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  await app.register(rateLimit, {
    global: false,
    max: authRequestsPerMinute,
    timeWindow: MINUTE,
    errorResponseBuilder: (request, { ttl }) =>
      new Refusal(429, 'rate_limited', 'Too many requests from this address.', ttl),
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'School Bus Parent Tracker', version: '1' },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
  });
  // Trackers may post their parameters as a form.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, body) => Object.fromEntries(new URLSearchParams(body))
  );
  for (const declaration of ROUTES) addRoute(app, context, declaration);
  if (existsSync(webRoot)) await app.register(serveFiles, { root: webRoot });
};
