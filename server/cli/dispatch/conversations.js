/**
 * The parents heard from or about in this sitting. Each keeps one number, so that a message
 * arriving while the dispatcher types cannot change whom a reply goes to.
 */
export const createConversations = () => {
  const byParent = new Map();

  const withParent = ({ id, name, phone }) => {
    if (!byParent.has(id)) {
      byParent.set(id, { number: byParent.size + 1, parentId: id, messages: [], unread: [] });
    }
    return Object.assign(byParent.get(id), { name, phone });
  };

  return {
    withParent,

    receive: (message) => {
      const { parentId: id, parentName: name, phone } = message;
      const conversation = withParent({ id, name, phone });
      conversation.messages.push(message);
      conversation.unread.push({ ...message, shownAt: Date.now() });
      return conversation;
    },

    numbered: (number) => [...byParent.values()][number - 1],

    /** Urgent ones first, then unread ones by longest wait, then the rest. */
    inOrder: () => [...byParent.values()].sort(byNeed),
  };
};

export const isUrgent = ({ unread }) => unread.some(({ urgent }) => urgent);

const waitingSince = ({ unread }) => (unread[0] ? Date.parse(unread[0].sentAt) : Infinity);

const byNeed = (a, b) =>
  isUrgent(b) - isUrgent(a) || waitingSince(a) - waitingSince(b) || a.number - b.number;
