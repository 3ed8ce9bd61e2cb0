// A browser has no secure store.
const storageKey = (key) => `secret.${key}`;

export const readSecret = async (key) => JSON.parse(localStorage.getItem(storageKey(key)));

export const writeSecret = async (key, value) =>
  localStorage.setItem(storageKey(key), JSON.stringify(value));

export const deleteSecret = async (key) => localStorage.removeItem(storageKey(key));
