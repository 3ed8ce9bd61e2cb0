// Pure changes to the inbox and the thread: lists of numbered rows, newest first.

/** On a parent's own message, `readAt` is dispatch's. */
export const isUnread = ({ readAt, sender }) => !readAt && sender !== 'parent';

const unreadIn = (rows) => rows.filter(isUnread).length;

export const countUnread = ({ rows, unreadOlder }) => unreadIn(rows) + unreadOlder;

/** Holding such a row would leave a hole that paging then skips. */
export const isBeyond = ({ rows, hasOlder }, row) => hasOlder && row.number < rows.at(-1)?.number;

export const withRow = (list, row) => {
  if (isBeyond(list, row)) return list;
  const others = list.rows.filter(({ id }) => id !== row.id);
  return { ...list, rows: [row, ...others].sort((a, b) => b.number - a.number) };
};

export const listFromPage = ({ rows, limit }, unread) => {
  const hasOlder = rows.length === limit;
  return { rows, hasOlder, unreadOlder: hasOlder ? Math.max(0, unread - unreadIn(rows)) : 0 };
};

export const withOlderPage = (list, page, before) => {
  if (list.rows.at(-1)?.id !== before) return list;
  return { ...listFromPage(page, list.unreadOlder), rows: [...list.rows, ...page.rows] };
};

export const newestOf = (list, count) => {
  if (list.rows.length <= count) return list;
  const unreadOlder = list.unreadOlder + unreadIn(list.rows.slice(count));
  return { rows: list.rows.slice(0, count), hasOlder: true, unreadOlder };
};

/** Applies a read mark: one row (`rowId`), or all up to a `number`, perhaps of one child. */
export const markRead = (list, { rowId, number, childId, queuedAt }) => {
  const covers = (row) =>
    number === undefined
      ? row.id === rowId
      : row.number <= number && (!childId || row.childId === childId);
  const readAt = new Date(queuedAt).toISOString();
  return {
    ...list,
    rows: list.rows.map((row) => (isUnread(row) && covers(row) ? { ...row, readAt } : row)),
    unreadOlder: number === undefined || childId ? list.unreadOlder : 0,
  };
};
