// PostgreSQL's deadlock, and a unique or foreign key that another transaction changed meanwhile.
const LOST_RACE_CODES = ['40P01', '23505', '23503'];
const MAX_TRIES = 4;

/**
 * Runs `work(tx)` in one transaction. `tx` is the context with the transaction as its `db`, and
 * `tx.signal(topic, values)` wakes every node after the commit.
 */
export const transact = async (context, work, tries = 1) => {
  const pending = [];
  const signal = (topic, values) => values.length > 0 && pending.push([topic, values]);
  let result;
  try {
    result = await context.db.transaction().execute((db) => work({ ...context, db, signal }));
  } catch (error) {
    if (tries === MAX_TRIES || !LOST_RACE_CODES.includes(error.code)) throw error;
    return transact(context, work, tries + 1);
  }
  await Promise.all(pending.map(([topic, values]) => context.signals.publish(topic, values)));
  return result;
};
