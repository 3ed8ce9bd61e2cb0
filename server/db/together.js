const startAsOne = (db, start, combine) => {
  const queries = [];
  let reply;
  const gatherer = db.withoutPlugins();
  gatherer.executeQuery = async (query) => {
    const index = queries.push(query) - 1;
    // A moment later, when `start` has begun them all.
    reply ??= Promise.resolve().then(() => db.executeQuery(combine(queries)));
    return { rows: (await reply).rows[0][index] ?? [] };
  };
  const calls = start(gatherer);
  delete gatherer.executeQuery;
  return calls;
};

/**
 * Runs the prepared statements that `start(db)` begins, and gives what each call gives. PostgreSQL
 * gets them in one round trip, so none may depend on another, nor write a row that another writes.
 */
export const together = async (db, start) => {
  const { combine } = db.getExecutor().adapter;
  const calls = combine ? startAsOne(db, start, combine) : start(db);
  // After a failure, none may still be waiting to run when the caller rolls back.
  await Promise.allSettled(calls);
  return Promise.all(calls);
};
