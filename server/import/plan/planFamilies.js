import { newGuardianId } from './ids.js';
import { entryOf, indexBy } from '../../collections.js';
import { nameKey, namesAPerson, namesOverlap } from '../names.js';
import { unpadded } from '../sheets/gatherFamilies.js';

const childrenByParent = (children) => {
  const childIds = new Map();
  for (const { id, parentIds } of children) {
    for (const parentId of parentIds) entryOf(childIds, parentId, () => []).push(id);
  }
  return childIds;
};

// Without this, a sheet that lost its zeros would replace every child with a new one.
const checkLeadingZeros = (sheet, storedChildren) => {
  const absent = [...storedChildren.values()].filter(({ id }) => !sheet.children.has(id));
  const lookalikes = new Map(absent.map((child) => [unpadded(child.id), child]));
  for (const { id, row } of sheet.children.values()) {
    const known = !storedChildren.has(id) && lookalikes.get(unpadded(id));
    if (known && namesOverlap(known.firstName, row.firstName ?? '')) {
      row.error(
        'childId',
        `"${id}" was imported as "${known.id}". A spreadsheet drops leading zeros unless the column is formatted as Text.`
      );
    }
  }
};

/**
 * The sheet's guardians and children in the API's form. A guardian keeps the account that has
 * their phone, whoever made it. `handedOver` lists accounts whose phone now is somebody else's.
 */
export const planFamilies = (sheet, stored) => {
  const storedParents = indexBy(stored.parents, 'id');
  const storedChildren = indexBy(stored.children, 'id');
  const holders = indexBy(stored.parents, 'phone');
  const storedChildIds = childrenByParent(stored.children);
  const childIdsOf = (parent) => storedChildIds.get(parent.id) ?? [];
  checkLeadingZeros(sheet, storedChildren);

  const handedOver = [];
  const checkHolder = (holder, { name, childIds, row, field }) => {
    const held = childIdsOf(holder);
    if (namesOverlap(holder.displayName, name) || held.some((id) => childIds.includes(id))) return;
    const outsider = held.find((id) => !sheet.children.has(id));
    if (!outsider) handedOver.push(holder.id);
    else {
      row.error(
        field,
        `${name}'s phone is registered to ${holder.displayName}, guardian of child ${outsider}, who is not in this sheet. Correct it, use that name, or remove parent "${holder.id}" through the API.`
      );
    }
  };

  // The same name beside the same children, with the old number gone: one person, a new phone.
  const renumbered = new Set();
  const accountUnderOldPhone = ({ name, childIds }) => {
    const account = childIds
      .flatMap((id) => storedChildren.get(id)?.parentIds ?? [])
      .map((id) => storedParents.get(id))
      .find(
        (parent) =>
          namesAPerson(name) &&
          nameKey(parent.displayName) === nameKey(name) &&
          !sheet.guardians.has(parent.phone) &&
          !renumbered.has(parent) &&
          childIdsOf(parent).every((id) => childIds.includes(id))
      );
    if (account) renumbered.add(account);
    return account;
  };

  const parents = [...sheet.guardians.values()].map((guardian) => {
    const holder = holders.get(guardian.phone);
    if (holder) checkHolder(holder, guardian);
    const id = (holder ?? accountUnderOldPhone(guardian))?.id ?? newGuardianId();
    return { id, phone: guardian.phone, displayName: guardian.name };
  });

  const byPhone = indexBy(parents, 'phone');
  const children = [...sheet.children.values()].map(({ id, row, guardians }) => ({
    id,
    firstName: row.firstName,
    schoolName: row.school,
    parentIds: [...new Set(guardians.map(({ phone }) => byPhone.get(phone)?.id))],
  }));
  return { parents, children, handedOver };
};
