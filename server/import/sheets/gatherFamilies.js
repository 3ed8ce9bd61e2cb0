import { GUARDIAN_FIELDS } from './layout.js';
import { entryOf } from '../../collections.js';
import { nameKey, namesOverlap } from '../names.js';

const SAME_ON_EVERY_ROW = ['firstName', 'school'];

/** An id without the leading zeros that a spreadsheet may have dropped. */
export const unpadded = (id) => id.replace(/^0+(?=\d+$)/, '');

const guardiansOnRow = (row) =>
  GUARDIAN_FIELDS.flatMap((fields) => {
    const [name, phone] = [row[fields.name], row[fields.phone]];
    if (name && phone === null) row.error(fields.phone, `is empty, but ${name} needs a phone.`);
    if (phone && name === null) row.error(fields.name, 'is empty, but has a phone beside it.');
    return phone ? [{ name, phone, row, field: fields.phone }] : [];
  });

const hasRefusedPhone = (row) => GUARDIAN_FIELDS.some(({ phone }) => row[phone] === undefined);

// Taking the guardians of all rows together would keep one who was struck from only some of them.
const checkAgreement = (child, row, guardians) => {
  const where = `row ${child.row.number}, which has the same child id`;
  for (const field of SAME_ON_EVERY_ROW) {
    const [here, there] = [row[field], child.row[field]];
    if (here && there && nameKey(here) !== nameKey(there)) {
      row.error(field, `"${here}" differs from "${there}" on ${where}.`);
    }
  }
  if (hasRefusedPhone(row) || hasRefusedPhone(child.row)) return;
  const notAmong = (others) => (one) => !others.some(({ phone }) => phone === one.phone);
  const odd =
    guardians.find(notAmong(child.guardians)) ?? child.guardians.find(notAmong(guardians));
  if (odd) {
    row.error(odd.field, `the guardians' phones differ from ${where}. List the same on each row.`);
  }
};

const gatherChildren = (rows) => {
  const children = new Map();
  const lookalikes = new Map();
  for (const row of rows) {
    const guardians = guardiansOnRow(row);
    if (!row.childId) continue;
    const child = entryOf(children, row.childId, () => ({ id: row.childId, row, guardians }));
    if (child.row !== row) checkAgreement(child, row, guardians);

    const twin = entryOf(lookalikes, `${unpadded(row.childId)} ${row.firstName}`, () => row);
    if (twin.childId !== row.childId) {
      row.error(
        'childId',
        `"${row.childId}" differs from "${twin.childId}" on row ${twin.number} only by leading zeros.`
      );
    }
  }
  return children;
};

// A number copied down from the row above would show one family's child to another.
const gatherGuardians = (children) => {
  const byPhone = new Map();
  for (const { id, guardians } of children.values()) {
    for (const entry of guardians.filter(({ name }) => name)) {
      const { name, phone, row, field } = entry;
      const first = entryOf(byPhone, phone, () => ({ ...entry, names: new Set(), childIds: [] }));
      if (first.row === row) first.names.add(name);
      if (![...first.names].some((known) => namesOverlap(known, name))) {
        row.error(
          field,
          `${name}'s phone is ${first.name}'s on row ${first.row.number}. Correct it or, if they share it, give both rows one name.`
        );
      }
      first.childIds.push(id);
    }
  }
  return byPhone;
};

const phoneCellsOf = (row) =>
  GUARDIAN_FIELDS.flatMap(({ phone: field }) =>
    row[field] ? { row, field, phone: row[field] } : []
  );

/** The children of riders.csv by id, their guardians by phone, and every cell that has a phone. */
export const gatherFamilies = (riderRows) => {
  const children = gatherChildren(riderRows);
  return {
    children,
    guardians: gatherGuardians(children),
    phoneCells: riderRows.flatMap(phoneCellsOf),
  };
};
