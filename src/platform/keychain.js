import * as SecureStore from 'expo-secure-store';

// With a prompt, the value is guarded by the faces or fingers that are enrolled now.
const options = (prompt) => ({
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  ...(prompt && { requireAuthentication: true, authenticationPrompt: prompt }),
});

export const readSecret = async (key, prompt) =>
  JSON.parse(await SecureStore.getItemAsync(key, options(prompt)));

export const writeSecret = (key, value, prompt) =>
  SecureStore.setItemAsync(key, JSON.stringify(value), options(prompt));

export const deleteSecret = (key) => SecureStore.deleteItemAsync(key);
