import { receiveText } from './inbound.js';
import { object, string } from '../http/schemas.js';

export const smsRoutes = [
  {
    route: 'GET /sms/inbound',
    access: 'gateway',
    summary: 'A reply to a text, from the gateway; token is SMS_INBOUND_TOKEN',
    query: object({ token: string, from: string }, { text: { ...string, default: '' } }),
    // Kannel takes a 204 for a failure.
    reply: string,
    handle: async (context, { query }) => {
      await receiveText(context, query);
      return '';
    },
  },
];
