import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

const KEY = 'installation';

/** A random id that stands in for a push vendor's token. */
export const installationId = async () => {
  const id = (await AsyncStorage.getItem(KEY)) ?? uuid.v4();
  await AsyncStorage.setItem(KEY, id);
  return id;
};
