import { CsvError, parse } from 'csv-parse/sync';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const FILE_MAX_MEGABYTES = 20;
const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_ROWS = 30;
const SAVE_AS = 'Save it as "CSV UTF-8".';

/** A fault of the whole file, after which none of its rows can be trusted. */
export class TableError extends Error {
  constructor(message, row) {
    super(message);
    this.row = row;
  }
}

const readContents = (dir, file) => {
  const path = join(dir, file);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new TableError(`there is no such file in ${dir}.`);
  if (stats.size > FILE_MAX_MEGABYTES * 2 ** 20) {
    throw new TableError(`the file is larger than ${FILE_MAX_MEGABYTES} MB.`);
  }
  const text = readFileSync(path, 'utf8');
  const damageAt = text.search(/[\ufffd\0]/);
  if (damageAt >= 0) {
    throw new TableError(
      `the file is not UTF-8 text, so names would be garbled. ${SAVE_AS}`,
      text.slice(0, damageAt).split('\n').length
    );
  }
  return text;
};

const split = (text, options) =>
  parse(text, {
    bom: true,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ...options,
  });

/** The delimiter and the row under which the most cells are titles that we know. */
const findHeader = (text, isTitle) =>
  DELIMITERS.flatMap((delimiter) =>
    split(text, { delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true }).map(
      (cells, index) => ({ delimiter, index, known: cells.filter(isTitle).length })
    )
  ).reduce((best, next) => (next.known > best.known ? next : best), { known: 0 });

/** A CSV file as its header and the rows under it, numbered as a spreadsheet shows them. */
export const readTable = (dir, file, isTitle) => {
  try {
    const text = readContents(dir, file);
    const { delimiter, index, known } = findHeader(text, isTitle);
    if (known === 0) return { header: { number: 1, cells: [] }, rows: [] };
    const [header, ...rows] = split(text, { delimiter })
      .map((cells, position) => ({ number: position + 1, cells }))
      .slice(index);
    return { header, rows };
  } catch (error) {
    if (error instanceof CsvError) {
      throw new TableError('a quotation mark opens here and never closes.', error.records + 1);
    }
    throw error.syscall ? new TableError(`the file cannot be read (${error.code}).`) : error;
  }
};
