import { createBiometrics } from './biometrics.js';
import { createNotifications } from './notifications.js';
import { createRadio } from './radio.js';

export const PLATFORM = process.env.EXPO_OS;

/** Puts our functions on Expo's native modules, under the libraries' real JavaScript. */
const plugInNativeModules = (modules) => {
  // Installed by `expo`, which asks projects not to declare it themselves.
  const core = require('expo-modules-core');
  const { requireOptionalNativeModule: findStock } = core;
  const find = (name) =>
    modules[name] ? Object.assign(findStock(name) ?? {}, modules[name]) : findStock(name);
  // The preset would pass for Expo Go, and this is the installed app.
  core.requireNativeModule = (name) => (name === 'ExpoGo' ? null : find(name));
  core.requireOptionalNativeModule = find;
};

/** Everything of a phone that outlasts the app's process. */
export const createHardware = (serverUrl) => {
  const appStateListeners = new Set();
  const hardware = {
    biometrics: createBiometrics(PLATFORM),
    notifications: createNotifications(),
    radio: createRadio(serverUrl),
    storage: {},
    hasDialer: true,
    /** URLs handed to other apps, and `settings` for the system's settings. */
    opened: [],
    shared: [],
    clipboard: null,
  };

  const otherModules = {
    ExpoLocalization: {
      getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
      getCalendars: () => [{ timeZone: 'America/New_York' }],
    },
    ExpoClipboard: { setStringAsync: async (text) => Boolean((hardware.clipboard = text)) },
    ExpoSharing: {
      shareAsync: async (uri, options) => {
        const { File } = require('expo-file-system');
        hardware.shared.push({ uri, ...options, text: await new File(uri).text() });
      },
    },
  };

  const plugInReactNative = () => {
    const { AppState, Linking } = require('react-native');
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((event, listener) => {
      if (event === 'change') appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
    // As on Android 11 and later, which say no and then dial all the same.
    Linking.canOpenURL.mockResolvedValue(false);
    Linking.openURL.mockImplementation(async (url) => {
      if (!hardware.hasDialer) throw new Error(`Unable to open URL: ${url}`);
      hardware.opened.push(url);
    });
    Linking.openSettings.mockImplementation(async () => hardware.opened.push('settings'));
  };

  return Object.assign(hardware, {
    /** Connects the hardware to freshly loaded modules. */
    plugIn: () => {
      const { biometrics, notifications, radio, storage } = hardware;
      plugInNativeModules({ ...biometrics.modules, ...notifications.modules, ...otherModules });
      plugInReactNative();
      radio.plugIn();
      require('@react-native-async-storage/async-storage').__INTERNAL_MOCK_STORAGE__ = storage;
    },

    /** @param {'active' | 'background'} state */
    setAppState: (state) => {
      require('react-native').AppState.currentState = state;
      appStateListeners.forEach((listener) => listener(state));
    },
  });
};
