import { PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';

import { inListOf } from './listParameter.js';
import { preparedNameOf } from './prepared.js';

export const isPostgresUrl = (databaseUrl) => /^postgres(ql)?:\/\//.test(databaseUrl);

class Compiler extends PostgresQueryCompiler {
  visitBinaryOperation(node) {
    const list = inListOf(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' = any(');
    this.appendValue(list);
    this.append(')');
  }
}

// Planning a join of many tables takes ten times as long as running it.
class Client extends pg.Client {
  query(text, ...rest) {
    const name = preparedNameOf(text);
    return super.query(name ? { name, text } : text, ...rest);
  }
}

export const postgresDialect = (connectionString) => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    Client,
    max: 16,
    connectionTimeoutMillis: 10_000,
    // A node that freezes in a transaction must not hold its locks for ever.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A broken connection fails its own query and leaves the pool; unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return Object.assign(new PostgresDialect({ pool }), {
    createQueryCompiler: () => new Compiler(),
  });
};
