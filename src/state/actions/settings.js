import { shareJsonFile } from '../../platform/files';
import { applyWrite } from '../applier/applier.js';
import { pickEntries, withParentFields, withPreferences } from '../applier/changes.js';
import { changingSettingsAtom } from '../atoms/account.js';
import { savedLanguage } from '../cache/device.js';
import { currentSession, get, request } from '../network/api.js';
import { LONG_TIMEOUT_MS } from '../network/http.js';
import { patch, store } from '../store.js';
import { createQueue } from '../tasks.js';

export const EXPORT_FILE = 'school-bus-export.json';

const inOrder = createQueue();
const newestChanges = new Map();

/** Shows a setting as changed at once, and as the server has it when the server has answered. */
const changeSetting = async (group, name, value, fetchReply, merge) => {
  const show = (change) =>
    patch(changingSettingsAtom, { [group]: change(store.get(changingSettingsAtom)[group]) });
  const session = currentSession();
  show((shown) => ({ ...shown, [name]: value }));
  const saving = inOrder(() => session === currentSession() && applyWrite(fetchReply, merge));
  newestChanges.set(name, saving);
  await saving.finally(() => {
    if (newestChanges.get(name) !== saving) return;
    show((shown) => pickEntries(shown, (_, key) => key !== name));
  });
};

const changeParent = (name, value) =>
  changeSetting(
    'parent',
    name,
    value,
    () => request('PATCH', '/me', { body: { [name]: value } }),
    withParentFields(name)
  );

export const setPreference = (type, enabled) =>
  changeSetting(
    'preferences',
    type,
    enabled,
    () => request('PUT', '/me/alert-preferences', { body: [{ type, enabled }] }),
    withPreferences
  );

export const setApproachMinutes = (minutes) => changeParent('approachMinutes', minutes);

export const setTextAlerts = (enabled) => changeParent('textAlerts', enabled);

export const setLanguage = savedLanguage.save;

export const exportAccount = async () => {
  const data = await get('/me/export', { timeoutMs: LONG_TIMEOUT_MS });
  await shareJsonFile(EXPORT_FILE, JSON.stringify(data, null, 2));
};
