import { isDeepStrictEqual } from 'node:util';

import { NOTICE_VERSION } from '../../rules/notice.js';
import { distinct, pick } from '../collections.js';
import { lockRows } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { askToRefresh } from '../feed/append.js';
import { invalid } from '../refusals.js';
import { dropTexts } from '../sms/outbox.js';

const FLAGS = ['messagingEnabled', 'callingEnabled', 'textAlertsEnabled', 'tripsFromTracker'];
const PLAIN = ['name', 'timezone', 'dispatchPhone', 'cutoffMinutes', 'emergencyNumber'];

const convertFlags = (source, convert) =>
  Object.fromEntries(FLAGS.map((flag) => [flag, convert(source[flag])]));

export const settingsOf = (provider) => ({
  ...pick(provider, PLAIN),
  ...convertFlags(provider, Boolean),
  officeHours: JSON.parse(provider.officeHours),
});

export const changeSettings = (context, { id }, changes) =>
  transact(context, async (tx) => {
    const before = settingsOf(
      await lockRows(tx.db, 'providers', [id]).selectAll().executeTakeFirst()
    );
    const settings = { ...before, ...changes };
    if (settings.callingEnabled && !settings.dispatchPhone) {
      throw invalid('callingEnabled needs a dispatchPhone.');
    }
    if (isDeepStrictEqual(settings, before)) return settings;

    const officeHours = JSON.stringify(settings.officeHours);
    await tx.db
      .updateTable('providers')
      .set({ ...settings, ...convertFlags(settings, Number), officeHours })
      .where('id', '=', id)
      .execute();
    const parentIds = distinct(
      await tx.db.selectFrom('parents').select('id').where('providerId', '=', id).execute(),
      'id'
    );
    await askToRefresh(tx, parentIds);
    if (!settings.textAlertsEnabled) await dropTexts(tx, 'parentId', parentIds);
    tx.signal('tripsChanged', [id]);
    return settings;
  });

export const settingsForParent = async ({ db }, { providerId }) => {
  const provider = await db
    .selectFrom('providers')
    .selectAll()
    .where('id', '=', providerId)
    .executeTakeFirst();
  return {
    ...settingsOf(provider),
    dispatchPhone: provider.callingEnabled ? provider.dispatchPhone : null,
    noticeVersion: NOTICE_VERSION,
  };
};
