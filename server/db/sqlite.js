import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { inListOf } from './listParameter.js';

class Compiler extends SqliteQueryCompiler {
  visitBinaryOperation(node) {
    const list = inListOf(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' in (select value from json_each(');
    this.appendValue(JSON.stringify(list));
    this.append('))');
  }

  // A transaction holds the whole database, so row locks have nothing to add.
  visitSelectModifier(node) {
    if (node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

class Driver extends SqliteDriver {
  // Taking the write lock first lets a command-line process wait its turn instead of failing.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

const openFile = (file) => {
  mkdirSync(path.dirname(file), { recursive: true });
  // It holds children's names and stops: only the server's own account may read it.
  closeSync(openSync(file, 'a', 0o600));
  const database = new Database(file);
  const pragmas = ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = FAST'];
  for (const pragma of pragmas) database.pragma(pragma);
  const statements = new LRUCache({
    maxSize: 1_000_000,
    sizeCalculation: (statement) => statement.source.length,
    memoMethod: (text) => database.prepare(text),
  });
  return { prepare: (text) => statements.memo(text), close: () => database.close() };
};

export const sqliteDialect = (file) => {
  const config = { database: openFile(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new Driver(config),
    createQueryCompiler: () => new Compiler(),
  });
};
