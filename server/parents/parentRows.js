import { pick } from '../collections.js';
import {
  boolean,
  count,
  instant,
  language,
  object,
  orNull,
  phone,
  string,
} from '../http/schemas.js';
import { toIso } from '../instants.js';

/** Parents, each with the settings of their provider that most requests need. */
export const selectParents = (db) =>
  db
    .selectFrom('parents')
    .innerJoin('providers', 'providers.id', 'parents.providerId')
    .selectAll('parents')
    .select(['timezone', 'messagingEnabled', 'textAlertsEnabled', 'emergencyNumber']);

export const parentSchema = object({
  id: string,
  phone,
  providerId: string,
  displayName: string,
  createdAt: instant,
  acceptedAt: orNull(instant),
  noticeVersion: orNull(count),
  language,
  approachMinutes: count,
  textAlerts: boolean,
});

export const wantsTexts = ({ textAlerts, textAlertsEnabled }) =>
  Boolean(textAlerts && textAlertsEnabled);

export const parentView = (parent) => ({
  ...pick(parent, parentSchema.required),
  createdAt: toIso(parent.createdAt),
  acceptedAt: toIso(parent.acceptedAt),
  textAlerts: wantsTexts(parent),
});

/** Applies changes to a parent's row and gives the parent as they now are. */
export const updateParent = async (db, parent, changes) => {
  await db.updateTable('parents').set(changes).where('id', '=', parent.id).execute();
  return { ...parent, ...changes };
};
