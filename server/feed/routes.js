import { cursorOf, syncFrames } from './read.js';
import { anyObject, boolean, count, instant, list, object, oneOf } from '../http/schemas.js';

const frame = object({
  kind: oneOf(['event', 'alert', 'message', 'ride', 'refresh']),
  seq: count,
  data: anyObject,
});

export const feedRoutes = [
  {
    route: 'GET /me/sync',
    access: 'parent',
    summary: 'The numbered frames that the socket at /ws?token= also sends',
    query: object({ after: count }),
    reply: object({ frames: list(frame), seq: count, more: boolean }),
    handle: (context, { caller, query }, reply) => {
      reply.type('application/json');
      return syncFrames(context, caller, query.after);
    },
  },
  {
    route: 'GET /me/cursor',
    access: 'parent',
    summary: "The parent's latest frame number, to take before reloading everything",
    reply: object({ seq: count, now: instant }),
    handle: ({ now }, { caller }) => cursorOf(caller.feedSeq, now()),
  },
];
