/** The server's address with no slash at the end. A release build takes only https. */
export const serverUrl = () => {
  const url = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  const scheme = __DEV__ ? /^https?:\/\/./ : /^https:\/\/./;
  if (!scheme.test(url)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be the server's https:// address, not "${url}".`);
  }
  return url.replace(/\/+$/, '');
};
