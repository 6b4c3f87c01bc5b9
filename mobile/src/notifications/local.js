import * as Notifications from "expo-notifications";

import i18n from "~/i18n";

const CHANNEL = "default";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android shows no permission prompt, and no banner, without a channel.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t("common:appName"),
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Asks for permission if need be, and answers whether notifications can be shown. */
export const askToNotify = () =>
  openChannel()
    .then(() => Notifications.requestPermissionsAsync())
    .then(
      ({ granted }) => granted,
      () => false,
    );

/**
 * Shows a notification now, or `at` a time in milliseconds; the same `id`
 * replaces it. A tap opens `route`, `{ name, params }`. It never rejects.
 */
export async function notify({ id, title, body, route, at }) {
  const when = at && {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: at,
  };
  try {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { route } },
      trigger: { channelId: CHANNEL, ...when },
    });
    return true;
  } catch {
    return false;
  }
}

/** Removes a notification, shown or still to come. */
export const withdrawNotification = (id) =>
  Promise.allSettled([
    Notifications.cancelScheduledNotificationAsync(id),
    Notifications.dismissNotificationAsync(id),
  ]);

/** Calls back with the route of a tapped notification, also of the one that started the app. */
export function onNotificationOpened(listener) {
  const open = (response) => {
    const route = response?.notification.request.content.data?.route;
    if (!route) return;
    Notifications.clearLastNotificationResponse();
    listener(route);
  };
  open(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
