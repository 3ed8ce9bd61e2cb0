/**
 * Runs in the page before the app. It stands in for the radio, the notification tray and the dialer, and keeps
 * what they were given in localStorage, so that it outlasts a relaunch.
 */
export const fakeHardware = ({ permission, answer }) => {
  const read = (key, fallback) => JSON.parse(localStorage.getItem(`hardware.${key}`)) ?? fallback;
  const write = (key, value) => localStorage.setItem(`hardware.${key}`, JSON.stringify(value));
  const append = (key, item) => write(key, [...read(key, []), item]);

  const tray = new Set();
  window.hardware = { read, write, tray };

  // Around a relaunch, the browser's own offline mode lets a request through.
  const { fetch } = window;
  window.fetch = (...request) =>
    read('offline', false) ? Promise.reject(new TypeError('Failed to fetch')) : fetch(...request);

  window.Notification = class {
    static get permission() {
      return read('permission', permission);
    }

    static async requestPermission() {
      if (Notification.permission === 'default') write('permission', answer);
      return Notification.permission;
    }

    constructor(title, options) {
      Object.assign(this, { title, ...options });
      append('notifications', { title, ...options });
      tray.add(this);
    }

    close() {
      tray.delete(this);
      this.onclose?.();
    }
  };

  window.open = (url) => append('dialed', url.replace('tel:', ''));
};

/** Runs in the page: sets its clock this far ahead of the machine's. Timers keep their pace. */
export const shiftClock = (offset) => {
  window.machineNow ??= Date.now;
  Date.now = () => window.machineNow() + offset;
};
