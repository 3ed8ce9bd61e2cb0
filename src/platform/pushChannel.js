import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { installationId } from './installationId';

/**
 * @typedef {object} Notification
 * @property {string} id the id of its alert or message
 * @property {string} type the alert's, or `message`
 * @property {string} title
 * @property {string} body
 * @property {'urgent' | 'rides' | 'dispatch' | 'quiet'} channel
 * @property {{id: string, parentId: string, childId?: string, target: object}} data
 */

const { AndroidImportance } = Notifications;

const CHANNELS = {
  urgent: { importance: AndroidImportance.MAX, vibrationPattern: [0, 600, 200, 600, 200, 600] },
  rides: { importance: AndroidImportance.HIGH },
  dispatch: { importance: AndroidImportance.HIGH },
  quiet: { importance: AndroidImportance.LOW, sound: null, enableVibrate: false },
};

const dataOf = (notification) => notification.request.content.data;

const listen = (subscription) => () => subscription.remove();

/** The local PushChannel: the app raises its own notifications while it runs. */
export const pushChannel = {
  /** @param {(channel: string) => string} nameOf the name that Android's settings show */
  prepare: async (nameOf) => {
    Notifications.setNotificationHandler({
      handleNotification: async ({ request }) => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: Boolean(request.content.sound),
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    for (const [id, channel] of Object.entries(CHANNELS)) {
      await Notifications.setNotificationChannelAsync(id, { ...channel, name: nameOf(id) });
    }
  },

  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  getPermission: async () => {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports "denied" before it has ever asked.
    return !granted && canAskAgain ? 'undetermined' : status;
  },

  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  /** @returns {Promise<string | null>} an opaque token, or null without permission */
  register: async () =>
    (await pushChannel.getPermission()) === 'granted' ? installationId() : null,

  /** @param {Notification} notification */
  present: ({ id, title, body, channel, data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: channel !== 'quiet' },
      trigger: Platform.OS === 'android' ? { channelId: channel } : null,
    }),

  /** Takes back the notifications whose `data` passes the test. */
  withdraw: async (test) => {
    const shown = await Notifications.getPresentedNotificationsAsync();
    const unwanted = shown.filter((notification) => test(dataOf(notification)));
    await Promise.all(
      unwanted.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier))
    );
  },

  /** Calls back with the `data` of each notification that arrives. Returns a stop function. */
  onReceive: (handler) =>
    listen(Notifications.addNotificationReceivedListener((received) => handler(dataOf(received)))),

  /** The same for taps, starting with the one that launched the app. */
  onTap: (handler) => {
    const handle = (response) => {
      Notifications.clearLastNotificationResponse();
      handler(dataOf(response.notification));
    };
    const launch = Notifications.getLastNotificationResponse();
    if (launch) handle(launch);
    return listen(Notifications.addNotificationResponseReceivedListener(handle));
  },
};
