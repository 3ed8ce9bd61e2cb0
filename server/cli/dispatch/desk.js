import { createConversations } from './conversations.js';
import { createOutbox } from './outbox.js';
import { paint } from '../paint.js';
import {
  addressee,
  describeAllClear,
  describeDecision,
  describeException,
  describeList,
  describeMessage,
  describeWaiting,
} from './wording.js';
import { MESSAGE_MAX_LENGTH, textLength } from '../../../rules/limits.js';
import { dateIn } from '../../../rules/time.js';
import { CommandError } from '../CommandError.js';
import { plainText } from '../plainText.js';

const EARLIER_MESSAGES_SHOWN = 4;

const isPressing = ({ data }) =>
  Boolean(data.urgent) || (data.type === 'drop_off_missing' && !data.resolved);
const rings = ({ kind, data }) => kind !== 'decision' && !data.resolved;

/** What the dispatcher sees and can do: news in, replies out, and the prompt that sums it up. */
export const createDesk = ({ client, screen, timezone }) => {
  const conversations = createConversations();
  const outbox = createOutbox(client);
  const state = { replyingTo: null, offline: false, refused: 0 };

  const prompt = () => {
    const status = [describeWaiting(conversations.inOrder())];
    if (state.offline) status.push(paint('yellow', 'offline'));
    const action = state.replyingTo ? ` Reply to ${addressee(state.replyingTo)}` : '';
    return `[${status.join(', ')}]${paint('bold', action)}> `;
  };

  const describeItem = {
    message: (data) => describeMessage(conversations.receive(data), data, timezone),
    exception: (data) =>
      data.resolved
        ? describeAllClear(data, timezone)
        : describeException(data, data.guardians.map(conversations.withParent), timezone),
    decision: (data) => data.date === dateIn(Date.now(), timezone) && describeDecision(data),
  };

  const show = (items) => {
    // A parent's messages stay in their order, so all of them move up with an urgent one.
    const urgentParents = new Set(items.filter(isPressing).map(({ data }) => data.parentId));
    const isFirst = (item) =>
      item.kind === 'message' ? urgentParents.has(item.data.parentId) : isPressing(item);
    for (const { kind, data } of items.toSorted((a, b) => isFirst(b) - isFirst(a))) {
      const text = describeItem[kind]?.(data);
      if (text) screen.print(text);
    }
    if (items.some(rings)) screen.bell();
  };

  const keepWaiting = (parentIds) => {
    for (const conversation of conversations.inOrder()) {
      if (conversation.unread.length === 0 || parentIds.includes(conversation.parentId)) continue;
      if (conversation.unread.some(outbox.mayHaveMarked)) continue;
      conversation.unread = [];
      screen.print(paint('gray', `${addressee(conversation)} was read at another desk.`));
    }
  };

  const find = (number) => {
    const conversation = conversations.numbered(Number(number));
    if (!conversation) throw new CommandError(`There is no #${number}. Type "list" to see them.`);
    return conversation;
  };

  const markRead = (conversation) => {
    if (conversation.unread.splice(0).length === 0) return;
    outbox.markRead(conversation).catch((error) => screen.print(plainText(error.message)));
  };

  const open = (conversation) => {
    const { messages, unread } = conversation;
    screen.print(paint('gray', `── ${addressee(conversation)} ${conversation.phone} ──`));
    for (const message of messages.slice(-(unread.length + EARLIER_MESSAGES_SHOWN))) {
      screen.print(describeMessage(conversation, message, timezone));
    }
    screen.print(paint('gray', 'Type your reply, or press Enter to send none.'));
    markRead(conversation);
    state.replyingTo = conversation;
  };

  const reply = async (conversation, body) => {
    const to = addressee(conversation);
    const answered = [...conversation.unread];
    try {
      if (textLength(body) > MESSAGE_MAX_LENGTH) {
        throw new CommandError(`It has over ${MESSAGE_MAX_LENGTH} characters.`);
      }
      if (state.offline) screen.print(`Your reply to ${to} will go when the server is back.`);
      await outbox.reply(conversation, body);
      conversation.unread = conversation.unread.filter((message) => !answered.includes(message));
      conversation.messages.push({ ours: true, body, sentAt: Date.now() });
      screen.print(`${paint('green', `Sent to ${to}:`)} ${plainText(body)}`);
    } catch (error) {
      state.refused += 1;
      screen.print(`${paint('red', `NOT sent to ${to}:`)} ${plainText(body)}`);
      screen.print(plainText(error.message));
      screen.bell();
    }
  };

  const list = () => screen.print(describeList(conversations.inOrder(), timezone));

  return { state, outbox, prompt, show, keepWaiting, find, open, markRead, reply, list };
};
