import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  sql,
} from 'kysely';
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
    this.appendValue(list);
    this.append('))');
  }

  // SQLite compiles a statement again on every run if its limit is a bare parameter.
  visitLimit(node) {
    super.visitLimit(node);
    this.append(' + 0');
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

class Adapter extends SqliteAdapter {
  /** Its work is done on this thread, so a batch gains nothing by transactions side by side. */
  partsAtOnce = 1;

  /** How `insertRows` passes rows: the statement for one row is run with each of `runs`. */
  manyRows = {
    name: 'sqlite',
    sourceOf: (table, columns) => sql.raw(`values (${columns.map(() => '?')})`),
    parametersOf: (rows, columns) => ({
      runs: rows.map((row) => columns.map((column) => row[column])),
    }),
  };
}

const toBindable = (value) => (Array.isArray(value) ? JSON.stringify(value) : value);

const runsOf = (parameters) => parameters.runs ?? [parameters.map(toBindable)];

/** A statement as Kysely uses it. The binding's own row objects are slow both to make and to read. */
const toStatement = (statement) => {
  const { reader, source } = statement;
  const names = reader
    ? statement
        .raw()
        .columns()
        .map(({ name }) => name)
    : [];
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
    return row;
  };
  return {
    reader,
    source,
    all: (parameters) => runsOf(parameters).flatMap((values) => statement.all(values).map(toRow)),
    run: (parameters) =>
      runsOf(parameters)
        .map((values) => statement.run(values))
        .at(-1),
  };
};

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = FAST',
  // A checkpoint holds up the commit that sets it off: small ones, in place of a long one.
  'wal_autocheckpoint = 250',
  // Every `in` list and sort makes a temporary table.
  'temp_store = MEMORY',
];

const openFile = (file) => {
  mkdirSync(path.dirname(file), { recursive: true });
  // It holds children's names and stops: only the server's own account may read it.
  closeSync(openSync(file, 'a', 0o600));
  const database = new Database(file);
  for (const pragma of PRAGMAS) database.pragma(pragma);
  const statements = new LRUCache({
    maxSize: 1_000_000,
    sizeCalculation: (statement) => statement.source.length,
    memoMethod: (text) => toStatement(database.prepare(text)),
  });
  return { prepare: (text) => statements.memo(text), close: () => database.close() };
};

export const sqliteDialect = (file) => {
  const config = { database: openFile(file) };
  return Object.assign(new SqliteDialect(config), {
    createAdapter: () => new Adapter(),
    createDriver: () => new Driver(config),
    createQueryCompiler: () => new Compiler(),
  });
};
