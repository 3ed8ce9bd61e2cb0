import { parentView, updateParent } from './parentRows.js';
import { NOTICE_VERSION } from '../../rules/notice.js';
import { transact } from '../db/transact.js';
import { askToRefresh } from '../feed/append.js';
import { toIso } from '../instants.js';
import { Refusal, invalid } from '../refusals.js';

/** Nothing about a child leaves the server before its parent has accepted the notice once. */
export const requireNotice = (parent) => {
  if (parent.acceptedAt !== null) return parent;
  throw new Refusal(403, 'notice_required', 'Accept the notice first: POST /me/notice.');
};

export const acceptNotice = async (context, parent, { version, language }) => {
  if (version !== NOTICE_VERSION) {
    throw invalid(`version must be the current notice version, ${NOTICE_VERSION}.`);
  }
  return transact(context, async (tx) => {
    const { acceptedAt } = await tx.db
      .insertInto('noticeAcceptances')
      .values({ parentId: parent.id, version, language, acceptedAt: tx.now() })
      .onConflict((conflict) => conflict.columns(['parentId', 'version']).doUpdateSet({ version }))
      .returning('acceptedAt')
      .executeTakeFirst();
    // Another device may be asking for the new version too. Before a first acceptance none is open.
    if (parent.noticeVersion !== version) await askToRefresh(tx, [parent.id]);
    return parentView(await updateParent(tx.db, parent, { acceptedAt, noticeVersion: version }));
  });
};

/** Acceptances, oldest first, for the parents whose `column` has this value. */
export const listAcceptances = async ({ db }, column, value) => {
  const rows = await db
    .selectFrom('noticeAcceptances as notices')
    .innerJoin('parents', 'parents.id', 'notices.parentId')
    .select(['parents.externalId as parentId', 'version', 'notices.language', 'notices.acceptedAt'])
    .where(`parents.${column}`, '=', value)
    .orderBy('notices.acceptedAt')
    .execute();
  return rows.map((row) => ({ ...row, acceptedAt: toIso(row.acceptedAt) }));
};
