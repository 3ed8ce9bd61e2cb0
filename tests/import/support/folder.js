import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SHEETS = ['routes', 'stops', 'riders'];

const root = mkdtempSync(join(tmpdir(), 'schoolbus-import-'));
process.once('exit', () => rmSync(root, { recursive: true, force: true }));

const sample = (sheet) =>
  readFileSync(new URL(`../../../examples/roster/${sheet}.csv`, import.meta.url), 'utf8');

/** A copy of the sample roster. `edits.riders` is a function from that file's text to its new one. */
export const rosterFolder = (edits = {}) => {
  const dir = mkdtempSync(join(root, 'roster-'));
  for (const sheet of SHEETS) {
    writeFileSync(join(dir, `${sheet}.csv`), edits[sheet]?.(sample(sheet)) ?? sample(sheet));
  }
  return dir;
};

/** An edit that replaces text everywhere, and fails if there was none to replace. */
export const replacing = (from, to) => (text) => {
  const edited = text.replaceAll(from, to);
  if (edited === text) throw new Error(`The sheet has no ${from}.`);
  return edited;
};

export const adding =
  (...rows) =>
  (text) =>
    `${text}${rows.join('\n')}\n`;

export const inTurn =
  (...edits) =>
  (text) =>
    edits.reduce((edited, edit) => edit(edited), text);

export const everySheet = (edit) => Object.fromEntries(SHEETS.map((sheet) => [sheet, edit]));

/** An edit of riders.csv that adds children who ride both ways, each with one guardian. */
export const addingChildren = (amount) =>
  adding(
    ...Array.from({ length: amount }, (_, index) => index + 1000).flatMap((id) =>
      ['Harbor AM', 'Harbor PM'].map(
        (route) => `${id},Sam,Harbor Elementary,${route},Main & Correas,,Kim,650555${id},,`
      )
    )
  );

export const EARLIER = { stops: replacing('07:25', '07:20') };
export const SECOND_ROUTE = {
  routes: adding('Hill AM,pickup,7,Omar,'),
  stops: adding('Hill AM,1,Hilltop,37.47,-122.43,07:30', 'Hill AM,2,School,37.464,-122.437,07:45'),
};
export const MAYA_MOVED = {
  ...SECOND_ROUTE,
  riders: replacing('Harbor AM,Main & Spruce', 'Hill AM,Hilltop'),
};
