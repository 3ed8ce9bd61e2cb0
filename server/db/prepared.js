/**
 * For the few queries that run for every phone or scan: building one takes longer than running it,
 * so it is built once. `build(db, ...slots)` gets a stand-in for each argument, to use wherever a
 * value goes; `[slot]` stands for the whole list of an `in`.
 *
 * @returns {(db: object, ...values: unknown[]) => Promise<object[]>} gives the rows
 */
export const prepared = (build) => {
  const slots = Array.from({ length: build.length - 1 }, () => Symbol('slot'));
  const byDialect = new Map();

  return async (db, ...values) => {
    const dialect = db.getExecutor().adapter.constructor;
    if (!byDialect.has(dialect)) byDialect.set(dialect, build(db, ...slots).compile());
    const { sql, query, queryId, parameters } = byDialect.get(dialect);
    const fill = (parameter) => {
      const index = slots.indexOf(Array.isArray(parameter) ? parameter[0] : parameter);
      return index < 0 ? parameter : values[index];
    };
    return (await db.executeQuery({ sql, query, queryId, parameters: parameters.map(fill) })).rows;
  };
};
