// The errors are the words of expo-secure-store's own Swift and Kotlin sources.
const ERRORS = {
  ios: {
    fail: 'User canceled the operation.',
    lockout: 'Authentication failed. Provided passphrase/PIN is incorrect.',
    interrupted: 'User interaction is not allowed.',
  },
  android: {
    fail: 'Could not Authenticate the user: User canceled the authentication. Cancel',
    lockout: 'Could not Authenticate the user: Lockout. Too many attempts. Try again later.',
    interrupted: 'Could not Authenticate the user: Unknown error (code: 5). Operation canceled.',
  },
};

/** The sensor and the keychain that it guards. A prompt stays up until a test answers it. */
export const createBiometrics = (platform) => {
  const keychain = new Map();
  const sensor = { present: true, enrolled: true, lockedOut: false, prompt: null };
  const isUsable = () => sensor.present && sensor.enrolled;

  const ask = async () => {
    const answer = await new Promise((resolve) => (sensor.prompt = resolve));
    sensor.prompt = null;
    sensor.lockedOut = answer === 'lockout';
    return answer;
  };

  const demand = async () => {
    const answer = await ask();
    if (answer !== 'match') throw new Error(ERRORS[platform][answer]);
  };

  return {
    sensor,
    keychain,

    /** Both systems drop guarded values when a face or finger is added or removed. */
    changeEnrolment: () => keychain.forEach(({ guarded }, key) => guarded && keychain.delete(key)),

    modules: {
      ExpoLocalAuthentication: {
        hasHardwareAsync: async () => sensor.present,
        isEnrolledAsync: async () => isUsable(),
        authenticateAsync: async () => ({ success: (await ask()) === 'match' }),
      },
      ExpoSecureStore: {
        // Only iOS reports a lockout here.
        canUseBiometricAuthentication: () =>
          isUsable() && !(platform === 'ios' && sensor.lockedOut),
        getValueWithKeyAsync: async (key) => {
          if (keychain.get(key)?.guarded) await demand();
          return keychain.get(key)?.value ?? null;
        },
        setValueWithKeyAsync: async (value, key, { requireAuthentication: guarded = false }) => {
          if (guarded && platform === 'android') await demand();
          keychain.set(key, { value, guarded });
        },
        deleteValueWithKeyAsync: async (key) => keychain.delete(key),
      },
    },
  };
};
