import { requireNotice } from './notice.js';
import { parentView, updateParent } from './parentRows.js';
import { addDays, dateIn } from '../../rules/time.js';
import { visibleChildren, visibleRides } from '../access/guardianship.js';
import { distinct } from '../collections.js';
import { lockRows, lockTrips } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { askToRefresh } from '../feed/append.js';
import { Refusal } from '../refusals.js';
import { requestChecks } from '../rides/checks.js';
import { confirmTextsOn, turnTextsOff } from '../sms/optIn.js';

// The bus may already be within the newly chosen minutes.
const checkActiveRides = async (tx, parent) => {
  const rides = await visibleRides(tx.db, parent.id)
    .where('rides.date', '>=', addDays(dateIn(tx.now(), parent.timezone), -1))
    .where('rides.state', '=', 'active')
    .execute();
  await lockTrips(tx.db, distinct(rides, 'tripId'));
  await requestChecks(tx, (eb) => eb('id', 'in', distinct(rides, 'id')));
};

export const changeAccount = async (context, caller, { textAlerts, ...choices }) => {
  if (textAlerts && !caller.textAlertsEnabled) {
    throw new Refusal(403, 'texts_disabled', 'textAlerts: the provider does not offer texts.');
  }
  if (textAlerts) requireNotice(caller);
  return transact(context, async (tx) => {
    if (choices.approachMinutes) await checkActiveRides(tx, caller);
    const stored = await lockRows(tx.db, 'parents', [caller.id])
      .selectAll()
      .executeTakeFirstOrThrow();
    const wanted = { ...choices, textAlerts: Number(textAlerts ?? stored.textAlerts) };
    if (Object.entries(wanted).every(([key, value]) => stored[key] === value)) {
      return parentView({ ...caller, ...stored });
    }
    const parent = await updateParent(tx.db, { ...caller, ...stored }, wanted);
    if (textAlerts === false) await turnTextsOff(tx, [parent.id]);
    if (textAlerts && !stored.textAlerts) await confirmTextsOn(tx, parent);
    await askToRefresh(tx, [parent.id]);
    return parentView(parent);
  });
};

export const listChildren = ({ db }, parent) =>
  visibleChildren(db, parent.id).select(['id', 'firstName', 'schoolName']).orderBy('id').execute();
