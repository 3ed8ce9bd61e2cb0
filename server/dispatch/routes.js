import { listConversations } from './listConversations.js';
import { listMessages, markRepliesRead, sendToDispatch } from './parentMessages.js';
import { readInbox } from './readInbox.js';
import { markReadByDispatch, replyToParent } from './replies.js';
import { messageSchema } from './thread.js';
import { MESSAGE_MAX_LENGTH } from '../../rules/limits.js';
import {
  anyObject,
  boolean,
  count,
  id,
  list,
  object,
  oneOf,
  orNull,
  pageQuery,
  phone,
  string,
  words,
} from '../http/schemas.js';

const body = words(MESSAGE_MAX_LENGTH);
const item = object({
  seq: count,
  kind: oneOf(['message', 'decision', 'exception']),
  data: anyObject,
});
const conversation = object({
  parentId: id,
  parentName: string,
  phone,
  urgent: boolean,
  messages: list(anyObject),
});

/** 201 for a new message, and 200 for a retry of the same one. */
const sending = (send) => ({
  replies: { 200: messageSchema, 201: messageSchema },
  handle: async (context, request, reply) => {
    const { message, isNew } = await send(context, request.caller, request.body);
    reply.code(isNew ? 201 : 200);
    return message;
  },
});

export const dispatchRoutes = [
  {
    route: 'GET /me/messages',
    access: 'parent',
    summary: "The parent's thread with dispatch, newest first",
    query: pageQuery,
    reply: list(messageSchema),
    handle: (context, { caller, query }) => listMessages(context, caller, query),
  },
  {
    route: 'POST /me/messages',
    access: 'parent',
    summary: 'Write to dispatch',
    body: object({ id, body }, { rideId: orNull(id) }),
    ...sending(sendToDispatch),
  },
  {
    route: 'POST /me/messages/read',
    access: 'parent',
    summary: "Mark dispatch's messages read, up to one",
    body: object({ through: id }),
    handle: (context, request) => markRepliesRead(context, request.caller, request.body.through),
  },
  {
    route: 'GET /provider/inbox',
    access: 'provider',
    summary:
      'Messages, decisions and exceptions after a cursor; with wait, held until there are some',
    query: object({}, { after: { ...count, default: 0 }, wait: { ...count, default: 0 } }),
    reply: object({ items: list(item), seq: count }),
    handle: (context, { caller, query }) => readInbox(context, caller, query),
  },
  {
    route: 'GET /provider/conversations',
    access: 'provider',
    summary: "Unread conversations, urgent first, with today's exceptions and the inbox cursor",
    reply: object({ seq: count, conversations: list(conversation), exceptions: list(item) }),
    handle: (context, { caller }) => listConversations(context, caller),
  },
  {
    route: 'POST /provider/messages',
    access: 'provider',
    summary: 'Write to a parent, which also marks their messages read',
    body: object({ id, parentId: id, body }),
    ...sending(replyToParent),
  },
  {
    route: 'POST /provider/messages/read',
    access: 'provider',
    summary: "Mark a parent's messages so far read",
    body: object({ parentId: id }),
    handle: (context, request) =>
      markReadByDispatch(context, request.caller, request.body.parentId),
  },
];
