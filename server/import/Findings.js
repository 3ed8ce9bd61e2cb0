import { count } from './count.js';
import { CommandError } from '../cli/CommandError.js';
import { plainText } from '../cli/plainText.js';

const FILE_ORDER = ['routes.csv', 'stops.csv', 'riders.csv'];

const describe = ({ file, row, column, cause }) => {
  const place = [file, row && `row ${row}`, column && `column "${column}"`].filter(Boolean);
  return plainText(`${place.join(', ')}: ${cause}`);
};

const inReadingOrder = (one, other) =>
  FILE_ORDER.indexOf(one.file) - FILE_ORDER.indexOf(other.file) ||
  (one.row ?? 0) - (other.row ?? 0);

/** Collects errors, so that all are shown at once, and notes, which stop nothing. */
export class Findings {
  errors = [];
  notes = [];

  error(place, cause) {
    this.errors.push({ ...place, cause });
  }

  note(text) {
    this.notes.push(text);
  }

  throwErrors() {
    if (this.errors.length === 0) return;
    const lines = this.errors.toSorted(inReadingOrder).map(describe);
    throw new CommandError(
      [...lines, `${count(lines.length, 'error')}. Nothing was changed.`].join('\n')
    );
  }
}
