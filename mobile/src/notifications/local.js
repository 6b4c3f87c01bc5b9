import * as Notifications from "expo-notifications";

import { build } from "~/device/build";
import reportError from "~/device/reportError";

const CHANNEL = "default";

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: !request.content.data?.quiet,
    shouldShowList: true,
    // Android shows no banner for a notification that may not sound.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android shows no permission prompt, and no banner, without a channel.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: build.brand.appName,
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Whether notifications can be shown, without asking. If the system will not say, they are taken to work. */
export const canNotify = () =>
  Notifications.getPermissionsAsync().then(
    ({ granted }) => granted,
    (error) => {
      reportError("reading the permission to notify", error);
      return true;
    },
  );

/** Asks for permission if need be, and answers whether notifications can be shown. */
export const askToNotify = () =>
  openChannel()
    .then(() => Notifications.requestPermissionsAsync())
    .then(
      ({ granted }) => granted,
      (error) => {
        reportError("asking to notify", error);
        return false;
      },
    );

/**
 * Shows a notification now, or `at` a time in milliseconds; the same `id`
 * replaces it. A tap opens `route`, `{ name, params }`. A `quiet` one goes to the
 * list with no banner or sound. It never rejects.
 */
export async function notify({ id, title, body, route, at, quiet }) {
  const when = at && {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: at,
  };
  try {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { route, quiet },
        sound: !quiet,
        interruptionLevel: quiet ? "passive" : "active",
      },
      trigger: { channelId: CHANNEL, ...when },
    });
    return true;
  } catch (error) {
    reportError("showing a notification", error);
    return false;
  }
}

/** Removes a notification, shown or still to come. */
export const withdrawNotification = (id) =>
  Promise.all([
    Notifications.cancelScheduledNotificationAsync(id),
    Notifications.dismissNotificationAsync(id),
  ]).catch((error) => reportError("withdrawing a notification", error));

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
