import { CompiledQuery, SelectQueryNode } from 'kysely';

import { entryOf } from '../collections.js';

const texts = new Map();

const givesRows = ({ query }) => SelectQueryNode.is(query) || Boolean(query.returning);

const toText = (queries) => {
  let taken = 0;
  const parts = queries.map(({ sql, parameters }, index) => {
    const renumbered = sql.replace(/\$(\d+)/g, (_, number) => `$${Number(number) + taken}`);
    taken += parameters.length;
    return `q${index} as (${renumbered})`;
  });
  const columns = queries.flatMap((query, index) =>
    givesRows(query) ? `(select json_agg(q${index}) from q${index}) as "${index}"` : []
  );
  return `with ${parts} select ${columns}`;
};

/** Several compiled statements as one, whose only row has each one's rows under its index. */
export const combine = (queries) =>
  CompiledQuery.raw(
    entryOf(texts, queries.map(({ sql }) => sql).join(';'), () => toText(queries)),
    queries.flatMap(({ parameters }) => parameters)
  );
