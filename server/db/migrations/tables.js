import { sql } from 'kysely';

const column =
  (type, build = (definition) => definition.notNull()) =>
  (table, name) =>
    table.addColumn(name, type, build);

const nullable = (definition) => definition;

export const id = column('text', (definition) => definition.primaryKey().notNull());
export const text = column('text');
export const optionalText = column('text', nullable);
/** Counts, and instants in milliseconds. */
export const integer = column('bigint');
export const optionalInteger = column('bigint', nullable);
export const integerFrom = (start) =>
  column('bigint', (definition) => definition.notNull().defaultTo(start));
export const float = column('double precision');
/** 0 or 1, as SQLite has no booleans. */
export const flag = column('smallint', (definition) => definition.notNull().defaultTo(0));

export const belongsTo = (table) =>
  column('text', (definition) =>
    definition.notNull().references(`${table}.id`).onDelete('cascade')
  );
export const mayBelongTo = (table) =>
  column('text', (definition) => definition.references(`${table}.id`).onDelete('cascade'));
export const mayMention = (table) =>
  column('text', (definition) => definition.references(`${table}.id`).onDelete('set null'));

/** A `sparse` index covers only the rows where its last column is set. */
export const createTable = async (db, name, columns, keys = {}) => {
  const { primary, unique = [], indexes = [], sparse = [] } = keys;
  const table = Object.entries(columns).reduce(
    (builder, [columnName, add]) => add(builder, columnName),
    db.schema.createTable(name)
  );
  await (primary ? table.addPrimaryKeyConstraint(`${name}_key`, primary) : table).execute();

  const indexOn = (names) =>
    db.schema
      .createIndex([name, ...names].join('_'))
      .on(name)
      .columns(names);
  for (const names of unique) await indexOn(names).unique().execute();
  for (const names of indexes) await indexOn(names).execute();
  for (const names of sparse) {
    await indexOn(names)
      .where(sql.ref(names.at(-1)), 'is not', null)
      .execute();
  }
};
