import {
  authenticateInformedParent,
  authenticateParent,
  authenticateSession,
} from '../auth/sessions.js';
import { matchesSecret } from '../auth/tokens.js';
import { authenticateProvider } from '../providers/keys.js';
import { unauthorized } from '../refusals.js';

const bearerOf = ({ headers }) => /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

const byBearer = (scheme, authenticate) => ({
  security: [{ [scheme]: [] }],
  identify: (context, request) => authenticate(context, bearerOf(request)),
});

const requireSecret = (given, secret) => {
  if (!matchesSecret(given, secret)) throw unauthorized();
};

/** Who may call a route. Every route names one of these; its result is `request.caller`. */
export const ACCESS = {
  anyone: { security: [], identify: () => null },
  parent: byBearer('accessToken', authenticateInformedParent),
  parentBeforeNotice: byBearer('accessToken', authenticateParent),
  session: byBearer('accessToken', authenticateSession),
  provider: byBearer('apiKey', (context, key) => authenticateProvider(context, 'apiKeyHash', key)),
  operator: byBearer('metricsToken', ({ config }, token) =>
    requireSecret(token, config.metricsToken)
  ),
  tracker: {
    security: [],
    identify: (context, { params }) => authenticateProvider(context, 'trackerKeyHash', params.key),
  },
  gateway: {
    security: [],
    identify: ({ config }, { query }) => requireSecret(query.token, config.smsInboundToken),
  },
};

const bearer = { type: 'http', scheme: 'bearer' };
export const SECURITY_SCHEMES = { accessToken: bearer, apiKey: bearer, metricsToken: bearer };
