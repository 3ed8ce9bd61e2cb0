import { createHash, randomUUID } from 'node:crypto';

import { PROVIDER_ID_MAX_LENGTH, textLength } from '../../../rules/limits.js';
import { nameKey } from '../names.js';

const PREFIX = 'sheet:';
const DIGEST_LENGTH = 16;

export const digest = (text) =>
  createHash('sha256').update(text).digest('hex').slice(0, DIGEST_LENGTH);

const fit = (id) =>
  textLength(id) <= PROVIDER_ID_MAX_LENGTH
    ? id
    : [...id].slice(0, PROVIDER_ID_MAX_LENGTH - DIGEST_LENGTH).join('') + digest(id);

/** The name itself, which a scanner can be told, numbered if another item has it as its id. */
export const idFromName = (name, takenIds) => {
  let id = fit(name);
  for (let number = 2; takenIds.has(id); number += 1) id = fit(`${name} ${number}`);
  takenIds.add(id);
  return id;
};

export const staffId = (role, name) => fit(`${PREFIX}${role}:${nameKey(name)}`);

/** Random, because even a hash would give the phone away. The next import finds it by phone. */
export const newGuardianId = () => `${PREFIX}${randomUUID()}`;

export const tripId = (routeId, date) => fit(`${PREFIX}${date}:${routeId}`);

export const wasImported = ({ id }) => id.startsWith(PREFIX);
