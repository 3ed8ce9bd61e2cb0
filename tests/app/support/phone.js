import { setTimeout as sleep } from 'node:timers/promises';

import { createHardware } from './hardware/hardware.js';
import { stopAllTimers } from './timers.js';

const PATIENCE_MS = 30_000;
const POLL_MS = 20;
const SCREEN = { x: 0, y: 0, width: 390, height: 844 };

/** The text that a phone would draw, and any that it would crash on for being outside a <Text>. */
const textOf = (node, parentType) => {
  if (typeof node !== 'string') {
    const children = Array.isArray(node) ? node : (node?.children ?? []);
    return children.flatMap((child) => textOf(child, node.type ?? parentType));
  }
  if (!/Text|TSpan/.test(parentType)) throw new Error(`"${node}" is outside a <Text>.`);
  return [node];
};

/** One phone with the whole app on it, as the iOS or Android preset resolves it. */
export const createPhone = (server) => {
  const hardware = createHardware(server.url);
  const laidOut = new WeakSet();
  let library, app;

  /** Nothing measures views here, and the map and the thread draw only once they have a size. */
  const layOut = () => {
    const { StyleSheet } = require('react-native');
    const waiting = (node) =>
      typeof node.type === 'string' && node.props.onLayout && !laidOut.has(node);
    for (const node of app.UNSAFE_root.findAll(waiting)) {
      laidOut.add(node);
      const { flex, position } = StyleSheet.flatten(node.props.style) ?? {};
      const layout = flex || position === 'absolute' ? SCREEN : { ...SCREEN, height: 60 };
      node.props.onLayout({ nativeEvent: { layout }, persist: () => {} });
    }
  };

  const words = () => textOf(app.toJSON()).join('\n');

  /** Tries `check` until it stops throwing, and gives its result. */
  const until = async (check) => {
    const deadline = Date.now() + PATIENCE_MS;
    for (;;) {
      layOut();
      try {
        return await check();
      } catch (error) {
        if (Date.now() > deadline) throw new Error(`${error.message}\n\nOn screen:\n${words()}`);
        await sleep(POLL_MS);
      }
    }
  };

  /** Finds the last match, since a dialog comes after the screen under it. */
  const find = (query, ...args) =>
    until(() => {
      const found = app[`queryAllBy${query}`](...args).at(-1);
      if (!found) throw new Error(`Nothing found by ${query}: ${args[0]} ${args[1]?.name ?? ''}`);
      words();
      return found;
    });

  const phone = {
    hardware,
    until,
    find,
    /** All text that is mounted, on the screens behind too. */
    words,
    see: (text) => find('Text', text),
    seeScreen: (name) => find('Role', 'heading', { name }),
    lacks: (text) => until(() => expect(app.queryAllByText(text)).toHaveLength(0)),
    tap: async (name, role = 'button') => {
      library.fireEvent.press(await find('Role', role, { name, disabled: false }));
      // No thumb taps twice within one turn of the event loop.
      await sleep(0);
    },
    type: async (label, text) => library.fireEvent.changeText(await find('LabelText', label), text),
    back: () => phone.tap('Back'),

    /** Answers the biometric prompt: `match`, `fail`, `lockout` or `interrupted`. */
    scan: async (answer) => {
      const { sensor } = hardware.biometrics;
      await until(() => expect(sensor.prompt).not.toBeNull());
      sensor.prompt(answer);
      await sleep(0);
    },

    /** A cold start: every module is loaded anew, and only the hardware remembers anything. */
    launch: async () => {
      await phone.quit();
      jest.resetModules();
      process.env.EXPO_PUBLIC_SERVER_URL = server.url;
      hardware.plugIn();
      library = require('@testing-library/react-native/pure');
      const { createElement } = require('react');
      app = await library.renderAsync(createElement(require('../../../App.js').default));
    },

    quit: async () => {
      if (!app) return;
      hardware.setAppState('background');
      await app.unmountAsync();
      stopAllTimers();
      app = null;
    },

    enterCode: async () => {
      await phone.type('Phone number', server.phones.ana);
      await phone.tap('Send code');
      await phone.see('Enter your code');
      await phone.type(
        'Six-digit code',
        await server.call('server.sms.codeFor', server.phones.ana)
      );
    },

    /** From a new install to Home, as Ana. */
    signIn: async () => {
      await phone.launch();
      await phone.enterCode();
      await phone.tap(/aged 18 or over/, 'checkbox');
      await phone.tap('Continue');
      await phone.tap('Allow notifications');
      await phone.see('Maya');
    },
  };
  return phone;
};
