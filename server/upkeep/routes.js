import { checkHealth } from './health.js';
import { anyObject, object, string } from '../http/schemas.js';

export const upkeepRoutes = [
  {
    route: 'GET /health',
    access: 'anyone',
    summary: '200 when the server can reach its database',
    reply: object({ status: string }),
    handle: checkHealth,
  },
  {
    route: 'GET /metrics',
    access: 'operator',
    summary: 'Prometheus metrics; the bearer is METRICS_TOKEN',
    reply: string,
    handle: ({ metrics: { registry } }, request, reply) => {
      reply.type(registry.contentType);
      return registry.metrics();
    },
  },
  {
    route: 'GET /openapi.json',
    access: 'anyone',
    summary: 'This document',
    reply: anyObject,
    handle: (context, { server }) => server.swagger(),
  },
];
