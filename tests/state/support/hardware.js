import { randomUUID } from 'node:crypto';

/** What a phone holds between launches of the app, and what its owner can see. */
export const createDevice = (settings) => ({
  os: 'ios',
  language: 'en',
  timezone: 'America/Los_Angeles',
  appState: 'active',
  storage: new Map(),
  keychain: new Map(),
  keychainLocked: false,
  biometrics: 'enrolled',
  /** How the next biometric prompts end: an error's words each. With none left, they succeed. */
  promptErrors: [],
  permission: 'granted',
  channels: new Map(),
  /** Every notification ever raised, and those still in the tray. */
  raised: [],
  tray: new Map(),
  launchTap: null,
  toasts: [],
  files: new Map(),
  shared: [],
  dialed: [],
  hasDialer: true,
  ...settings,
});

const secureStore = (device) => {
  const open = ({ requireAuthentication } = {}) => {
    if (device.keychainLocked) throw new Error('User interaction is not allowed.');
    const error = requireAuthentication && device.promptErrors.shift();
    if (error) throw new Error(error);
  };
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlocked',
    canUseBiometricAuthentication: () => device.biometrics === 'enrolled',
    getItemAsync: async (key) => {
      const item = device.keychain.get(key);
      open(item);
      return item?.value ?? null;
    },
    setItemAsync: async (key, value, options) => {
      open(device.os === 'android' ? options : {});
      device.keychain.set(key, { ...options, value });
    },
    deleteItemAsync: async (key) => device.keychain.delete(key),
  };
};

const notifications = (device, listen) => {
  const permission = async () => ({
    status: device.permission,
    granted: device.permission === 'granted',
    canAskAgain: device.permission !== 'denied',
  });
  return {
    AndroidImportance: { LOW: 4, HIGH: 6, MAX: 7 },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async (id, channel) => device.channels.set(id, channel),
    getPermissionsAsync: permission,
    requestPermissionsAsync: () => {
      if (device.permission === 'undetermined') device.permission = 'granted';
      return permission();
    },
    scheduleNotificationAsync: async (request) => {
      if (device.permission !== 'granted') return;
      device.raised.push({ id: request.identifier, ...request.content, ...request.trigger });
      device.tray.set(request.identifier, { request });
    },
    getPresentedNotificationsAsync: async () => [...device.tray.values()],
    dismissNotificationAsync: async (id) => device.tray.delete(id),
    addNotificationReceivedListener: listen('received'),
    addNotificationResponseReceivedListener: listen('tap'),
    getLastNotificationResponse: () => device.launchTap,
    clearLastNotificationResponse: () => (device.launchTap = null),
  };
};

const fileSystem = ({ files }) => ({
  Paths: { cache: 'cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
      this.exists = files.has(this.uri);
    }
    create = () => files.set(this.uri, '');
    write = (text) => files.set(this.uri, text);
    delete = () => files.delete(this.uri);
  },
});

/** Stand-ins for the libraries with native code. `events` carries what the system tells the app. */
export const fakeModules = (device, events) => {
  const listen = (name) => (handler) => {
    events.on(name, handler);
    return { remove: () => events.off(name, handler) };
  };
  return {
    'react-native': {
      Platform: { OS: device.os },
      AccessibilityInfo: { announceForAccessibility: () => {} },
      AppState: {
        get currentState() {
          return device.appState;
        },
        addEventListener: (_, handler) => listen('appState')(handler),
      },
    },
    '@react-native-async-storage/async-storage': {
      getItem: async (key) => device.storage.get(key) ?? null,
      setItem: async (key, value) => device.storage.set(key, value),
      removeItem: async (key) => device.storage.delete(key),
    },
    '@react-native-community/netinfo': {
      configure: () => {},
      addEventListener: (handler) => {
        handler({ isConnected: true, type: 'wifi' });
        return listen('network')(handler).remove;
      },
    },
    'expo-constants': { executionEnvironment: device.expoGo ? 'storeClient' : 'standalone' },
    'expo-file-system': fileSystem(device),
    'expo-linking': {
      canOpenURL: async () => false,
      openURL: async (url) => {
        if (!device.hasDialer) throw new Error(`Unable to open ${url}`);
        device.dialed.push(url);
      },
    },
    'expo-local-authentication': {
      hasHardwareAsync: async () => device.biometrics !== 'none',
      isEnrolledAsync: async () => device.biometrics === 'enrolled',
      authenticateAsync: async () => ({ success: !device.promptErrors.shift() }),
    },
    'expo-localization': {
      getLocales: () => [{ languageCode: device.language, regionCode: 'US' }],
      getCalendars: () => [{ timeZone: device.timezone }],
    },
    'expo-notifications': notifications(device, listen),
    'expo-secure-store': secureStore(device),
    'expo-sharing': { shareAsync: async (uri) => device.shared.push(device.files.get(uri)) },
    'react-native-root-toast': {
      durations: {},
      hide: () => {},
      show: (text) => device.toasts.push(text),
    },
    'react-native-uuid': { v4: randomUUID },
  };
};
