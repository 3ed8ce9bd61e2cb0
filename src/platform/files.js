import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export const shareJsonFile = async (name, text) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
};

/** Not done straight after sharing: on Android the other app may still be reading the file. */
export const deleteSharedFile = async (name) => {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
};
