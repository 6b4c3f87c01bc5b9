import createSignal from "~/device/createSignal";
import reportError from "~/device/reportError";

const taps = createSignal();
// A page can only keep timers: what is scheduled goes with it.
const withdrawals = new Map();

export const canNotify = async () =>
  window.Notification?.permission === "granted";

export const askToNotify = async () =>
  (await window.Notification?.requestPermission()) === "granted";

function show({ id, title, body, route, quiet }) {
  if (!window.Notification) return false;
  try {
    const options = { body, tag: id, silent: Boolean(quiet) };
    const notification = new Notification(title, options);
    notification.onclick = () => route && taps.emit(route);
    withdrawals.set(id, () => notification.close());
    return Notification.permission === "granted";
  } catch (error) {
    reportError("showing a notification", error);
    return false;
  }
}

export async function withdrawNotification(id) {
  withdrawals.get(id)?.();
  withdrawals.delete(id);
}

export async function notify({ at, ...content }) {
  if (!at) return show(content);
  withdrawNotification(content.id);
  const timer = setTimeout(() => show(content), at - Date.now());
  withdrawals.set(content.id, () => clearTimeout(timer));
  return true;
}

export const onNotificationOpened = taps.listen;
