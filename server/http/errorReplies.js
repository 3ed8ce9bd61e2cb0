import { SECOND } from '../../rules/durations.js';
import { Refusal, invalid } from '../refusals.js';

/** Any thrown error as the refusal that a caller may see. */
export const toRefusal = (error, log) => {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', 'The body is over 1 MB (10 MB for the roster).');
  }
  if (error.statusCode === 415) return invalid('Content-Type must be application/json.');
  if (error.statusCode >= 400 && error.statusCode < 500) return invalid(error.message);
  log.error({ err: error }, 'a request failed');
  // Nothing was acknowledged, and every write is safe to repeat.
  return new Refusal(503, 'unavailable', 'The server could not do that now. Try again.', SECOND);
};

export const refusalBody = ({ code, message, retryAfter, details }) => ({
  error: code,
  message,
  retryAfter,
  ...details,
});

export const replyWithError = (error, request, reply) => {
  const refusal = toRefusal(error, request.log);
  if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter);
  return reply.code(refusal.status).send(refusalBody(refusal));
};
