import NetInfo from '@react-native-community/netinfo';

/** Calls back with whether there is a network, each time that it changes. */
export const onNetworkChange = (handler) => {
  // Left alone, the library pings an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let previous;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const current = `${isConnected} ${type}`;
    const changed = previous ? current !== previous : isConnected === false;
    previous = current;
    if (changed) handler(isConnected !== false);
  });
};
