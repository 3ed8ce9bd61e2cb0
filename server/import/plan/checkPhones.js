import { distinct } from '../../collections.js';

/** Reports each cell whose phone a parent of another provider has. */
export const checkPhones = async ({ phoneCells }, stored, api) => {
  const own = new Set(distinct(stored.parents, 'phone'));
  const unknown = distinct(phoneCells, 'phone').filter((phone) => !own.has(phone));
  const inUse = new Set(await api.findPhonesInUse(unknown));
  for (const { row, field, phone } of phoneCells.filter((cell) => inUse.has(cell.phone))) {
    row.error(
      field,
      `${phone} is registered with another provider, and a number can serve only one. Correct it, or ask the guardian for another number.`
    );
  }
};
