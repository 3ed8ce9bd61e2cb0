import { stringify } from 'csv-stringify/sync';

import { RIDE_NAMES } from './wording.js';
import { plainText } from '../plainText.js';
import { table } from '../table.js';

const COLUMNS = {
  Ride: (row) => RIDE_NAMES[row.direction],
  Route: (row) => row.routeName,
  Bus: (row) => row.vehicleNumber,
  Time: (row) => row.scheduledTime,
  Stop: (row) => row.stopName,
  Child: (row) => row.childName,
  Parent: (row) => row.parentName,
  Phone: (row) => row.phone,
  Reason: (row) => row.reason,
};

const asDriversNeedThem = (a, b) =>
  b.direction.localeCompare(a.direction) ||
  a.routeName.localeCompare(b.routeName) ||
  a.scheduledTime.localeCompare(b.scheduledTime);

/** A day's skipped rides as rows of text, the first of them the header. */
export const fetchSkips = async (client, date) => {
  const decisions = await client.get('/provider/decisions', { query: { date } });
  const rows = decisions
    .filter(({ decision }) => decision === 'skipped')
    .sort(asDriversNeedThem)
    .map((row) => Object.values(COLUMNS).map((cell) => plainText(cell(row) ?? '').trim()));
  return [Object.keys(COLUMNS), ...rows];
};

export const skipsTable = (rows, date) =>
  rows.length > 1 ? `Skipped on ${date}:\n${table(rows)}` : `No rides are skipped on ${date}.`;

/** Without the byte-order mark, Excel garbles accents. */
export const skipsCsv = (rows) =>
  stringify(rows, { bom: true, quoted: true, escape_formulas: true });
