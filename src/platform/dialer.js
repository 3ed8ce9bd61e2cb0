import * as Linking from 'expo-linking';

/**
 * Opens the dialer; the parent places the call. `canOpenURL` is not asked, since it says no on
 * phones that can dial.
 *
 * @returns {Promise<boolean>} false where there is no dialer
 */
export const openDialer = (number) =>
  Linking.openURL(`tel:${number}`).then(
    () => true,
    () => false
  );
