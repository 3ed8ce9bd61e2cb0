import { EventEmitter } from 'node:events';
import { readdirSync } from 'node:fs';
import { register } from 'node:module';
import { inspect } from 'node:util';

import { createDevice, fakeModules } from './hardware.js';
import { createRadio } from './radio.js';
import { createTimers } from './timers.js';
import { waitFor } from '../../support/waitFor.js';

const SRC = new URL('../../../src/', import.meta.url);

const inFolder = (folder) => readdirSync(new URL(folder, SRC)).map((file) => folder + file);

const ENTRY_POINTS = [
  ...inFolder('state/atoms/'),
  ...inFolder('state/actions/'),
  ...['store', 'clock', 'startApp', 'cache/cache'].map((name) => `state/${name}.js`),
  ...['dialer', 'serverAddress'].map((name) => `platform/${name}.js`),
];

const globalsOf = (url, device, radio, timers) => ({
  ...timers.globals,
  fetch: radio.fetch,
  WebSocket: radio.WebSocket,
  process: { env: { EXPO_PUBLIC_SERVER_URL: url } },
  __DEV__: !device.release,
});

const blank = createDevice();
register('./moduleHooks.js', import.meta.url, {
  data: {
    globals: Object.keys(globalsOf('', blank, {}, createTimers(blank))),
    modules: Object.fromEntries(
      Object.entries(fakeModules(blank)).map(([name, fake]) => [name, Object.keys(fake)])
    ),
  },
});

globalThis.launches = [];

/** Once the app is killed, whatever it was in the middle of never goes on. */
const whileAlive = (functions, launch) =>
  new Proxy(functions, {
    get: (target, key) => {
      const value = target[key];
      if (typeof value !== 'function' || /^[A-Z]/.test(key)) return value;
      return (...values) => (launch.killed ? new Promise(() => {}) : value(...values));
    },
  });

/** A phone that runs the app's real state and platform code. Only its hardware is faked. */
export const createPhone = (url, settings) => {
  const device = createDevice(settings);
  const radio = createRadio();
  const events = new EventEmitter();
  let launch;

  const phone = {
    device,
    radio,
    /** Every export of the running app's atoms and actions. */
    app: null,

    /** Loads the app's code without starting it. */
    load: async () => {
      const timers = createTimers(device);
      launch = { timers };
      launch.globals = whileAlive(globalsOf(url, device, radio, timers), launch);
      launch.modules = Object.fromEntries(
        Object.entries(fakeModules(device, events)).map(([name, fake]) => [
          name,
          whileAlive(fake, launch),
        ])
      );
      const query = `?launch=${globalThis.launches.push(launch) - 1}`;
      const modules = ENTRY_POINTS.map((path) => import(new URL(path + query, SRC)));
      phone.app = Object.assign({}, ...(await Promise.all(modules)));
    },

    /** Starts the app, killing it first if it is running. */
    launch: async () => {
      phone.kill();
      await phone.load();
      phone.app.startApp();
      if (!device.keychainLocked) await waitFor(() => phone.read('phaseAtom') !== 'starting');
    },

    kill: () => {
      if (!launch) return;
      launch.killed = true;
      launch.timers.stop();
      events.removeAllListeners();
      radio.sockets.splice(0).forEach((socket) => socket.removeAllListeners('message').terminate());
    },

    /** An atom's value, by its name and, for a family, its key. */
    read: (name, ...key) =>
      phone.app.store.get(key.length > 0 ? phone.app[name](...key) : phone.app[name]),

    /** Waits until an atom has this value. */
    reaches: (name, value) =>
      waitFor(() => phone.read(name) === value).catch(() => {
        throw new Error(`${name} is ${inspect(phone.read(name))}, not ${inspect(value)}`);
      }),

    skip: (ms) => launch.timers.skip(ms),

    stopTimers: () => launch.timers.stop(),

    emit: (name, value) => events.emit(name, value),

    setAppState: (state) => {
      device.appState = state;
      events.emit('appState', state);
    },

    setAirplaneMode: (on) => {
      if (on) radio.cut();
      else radio.connected = true;
      events.emit('network', { isConnected: !on, type: on ? 'none' : 'wifi' });
    },
  };
  return phone;
};
