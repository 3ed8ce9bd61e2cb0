import { CellError, tidy } from './cells.js';
import { readTable, TableError } from './readTable.js';

const titleKey = (title) => title.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** Where each field stands, or null if the header will not do. */
const locateFields = (header, fieldOf, { file, columns }, findings) => {
  const errorsBefore = findings.errors.length;
  const fail = (field, cause) =>
    findings.error({ file, row: header.number, column: columns[field].title }, cause);

  const positions = new Map();
  header.cells.forEach((title, position) => {
    const field = fieldOf(title);
    if (positions.has(field)) fail(field, 'the header has this column twice.');
    if (field) positions.set(field, position);
  });
  for (const [field, { optional }] of Object.entries(columns)) {
    if (!optional && !positions.has(field)) fail(field, 'the header has no such column.');
  }

  const unused = header.cells
    .filter((title) => !fieldOf(title))
    .map(tidy)
    .filter(Boolean);
  if (unused.length > 0) {
    findings.note(`${file}: these columns are not used: ${unused.join(', ')}.`);
  }
  return findings.errors.length === errorsBefore ? positions : null;
};

const readRow = ({ number, cells }, positions, { file, columns }, findings) => {
  const row = {
    number,
    error: (field, cause) =>
      findings.error({ file, row: number, column: columns[field].title }, cause),
  };
  for (const [field, { read, optional }] of Object.entries(columns)) {
    const text = cells[positions.get(field)];
    try {
      if (!text && !optional) throw new CellError('is empty.');
      row[field] = text ? read(text) : null;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      row.error(field, error.message);
    }
  }
  return row;
};

/**
 * The rows of one sheet, or null if the file cannot be used. In a row, a field is null where an
 * optional cell is empty and undefined where the cell was refused; `row.error(field, cause)`
 * reports a further fault.
 *
 * @param {{file: string, columns: Object<string, {title, aliases?, optional?, read}>}} sheet
 */
export const readSheet = (dir, sheet, findings) => {
  const { file, columns } = sheet;
  const fields = new Map(
    Object.entries(columns).flatMap(([field, { title, aliases = [] }]) =>
      [title, ...aliases].map((name) => [titleKey(name), field])
    )
  );
  const fieldOf = (title) => fields.get(titleKey(title));

  let table;
  try {
    table = readTable(dir, file, fieldOf);
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    findings.error({ file, row: error.row }, error.message);
    return null;
  }
  const positions = locateFields(table.header, fieldOf, sheet, findings);
  if (!positions) return null;

  const repeatsHeader = (cells) =>
    [...positions].every(([field, position]) => fieldOf(cells[position] ?? '') === field);
  const width = table.header.cells.length;
  const filled = table.rows
    .map(({ number, cells }) => ({ number, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean) && !repeatsHeader(cells));
  if (filled.length === 0) {
    findings.error({ file }, 'there are no rows under the header.');
    return null;
  }
  return filled.flatMap(({ number, cells }) => {
    if (cells.slice(width).some(Boolean)) {
      findings.error(
        { file, row: number },
        'the row has more cells than the header. Put quotation marks around a value that holds a comma.'
      );
      return [];
    }
    return [readRow({ number, cells }, positions, sheet, findings)];
  });
};
