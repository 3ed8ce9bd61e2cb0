import * as Clipboard from 'expo-clipboard';

/** @returns {Promise<boolean>} whether the text was copied */
export const copyText = (text) => Clipboard.setStringAsync(text).catch(() => false);
