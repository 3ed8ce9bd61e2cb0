/** The notification tray, its permission and Android's channels. */
export const createNotifications = () => {
  const state = {
    permission: 'undetermined',
    /** What the parent answers when the system asks. */
    answer: 'granted',
    channels: {},
    /** Everything raised, with how the app asked for it to be shown while it is on screen. */
    raised: [],
    tray: new Map(),
    lastTap: null,
  };

  const permission = async () => ({
    status: state.permission,
    granted: state.permission === 'granted',
    canAskAgain: state.permission === 'undetermined',
  });

  const emit = (event, payload) => require('react-native').DeviceEventEmitter.emit(event, payload);

  const raise = async (identifier, content, trigger) => {
    const notification = { date: Date.now(), request: { identifier, content, trigger } };
    if (state.permission !== 'granted') return identifier;
    state.raised.push({ identifier, ...content, channelId: trigger?.channelId });
    state.tray.set(identifier, notification);
    emit('onHandleNotification', { id: identifier, notification });
    emit('onDidReceiveNotification', notification);
    return identifier;
  };

  return Object.assign(state, {
    /** The system keeps a tap for an app that is not running yet, and also reports it as an event. */
    tap: (title) => {
      const notification = [...state.tray.values()].find(
        ({ request }) => request.content.title === title
      );
      const response = {
        actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
        notification,
      };
      state.lastTap = response;
      return () => emit('onDidReceiveNotificationResponse', response);
    },

    modules: {
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: permission,
        requestPermissionsAsync: () => {
          if (state.permission === 'undetermined') state.permission = state.answer;
          return permission();
        },
      },
      ExpoNotificationChannelManager: {
        setNotificationChannelAsync: async (id, channel) => (state.channels[id] = channel),
      },
      ExpoNotificationScheduler: { scheduleNotificationAsync: raise },
      ExpoNotificationsHandlerModule: {
        handleNotificationAsync: async (id, behaviour) =>
          Object.assign(
            state.raised.findLast(({ identifier }) => identifier === id),
            behaviour
          ),
      },
      ExpoNotificationPresenter: {
        getPresentedNotificationsAsync: async () => [...state.tray.values()],
        dismissNotificationAsync: async (id) => state.tray.delete(id),
      },
      ExpoNotificationsEmitter: {
        getLastNotificationResponse: () => state.lastTap,
        clearLastNotificationResponse: () => (state.lastTap = null),
      },
    },
  });
};
