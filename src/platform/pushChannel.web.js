import { installationId } from './installationId';
import { showToast } from './toast';
import { QUIET_TYPES } from '../../rules/eventTypes.js';

const shown = new Map();
const receivers = new Set();
const tapHandlers = new Set();

const getPermission = async () => {
  const permission = window.Notification?.permission ?? 'denied';
  return permission === 'default' ? 'undetermined' : permission;
};

const listen = (handlers) => (handler) => {
  handlers.add(handler);
  return () => handlers.delete(handler);
};

/** The PushChannel of the web build: the browser's notifications, and a toast. */
export const pushChannel = {
  prepare: async () => {},

  getPermission,

  requestPermission: async () => {
    await window.Notification?.requestPermission();
    return getPermission();
  },

  register: async () => ((await getPermission()) === 'granted' ? installationId() : null),

  present: async ({ id, type, title, body, channel, data }) => {
    if (!QUIET_TYPES.includes(type)) showToast(title);
    if ((await getPermission()) !== 'granted') return;
    const silent = channel === 'quiet';
    const requireInteraction = channel === 'urgent';
    const notification = new Notification(title, { body, tag: id, silent, requireInteraction });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapHandlers.forEach((handler) => handler(data));
    };
    notification.onclose = () => shown.delete(notification);
    shown.set(notification, data);
    receivers.forEach((handler) => handler(data));
  },

  withdraw: async (test) => {
    for (const [notification, data] of shown) {
      if (!test(data)) continue;
      shown.delete(notification);
      notification.close();
    }
  },

  onReceive: listen(receivers),

  onTap: listen(tapHandlers),
};
