import { SECOND } from '../rules/durations.js';

/** A request that the server turns down on purpose; it becomes an `{error, message}` reply. */
export class Refusal extends Error {
  constructor(status, code, message, waitMs) {
    super(message);
    this.status = status;
    this.code = code;
    if (waitMs !== undefined) this.retryAfter = Math.max(1, Math.ceil(waitMs / SECOND));
  }
}

export const invalid = (message) => new Refusal(400, 'invalid', message);

export const unauthorized = () =>
  new Refusal(401, 'unauthorized', 'The bearer token is missing, wrong or no longer good.');

/** Also the reply for somebody else's id, so it never says which id was asked for. */
export const notFound = (what) => new Refusal(404, 'not_found', `There is no such ${what}.`);

export const required = (row, what) => {
  if (!row) throw notFound(what);
  return row;
};
