import { create } from "zustand";
import { persist } from "zustand/middleware";

import {
  endOf,
  isRunning,
  LIVE_SHARE_MINUTES,
  remindersAfter,
} from "#core/share/liveSharing.js";
import { inOrder } from "~/device/inOrder";
import i18n from "~/i18n";
import {
  askToNotify,
  notify,
  withdrawNotification,
} from "~/notifications/local";
import { STORAGE_KEYS } from "~/storage/keys";

import { onPhone, whenStorageLoaded } from "./persistence";

const isSession = ({ minutes, startedAt, answeredAt }) =>
  LIVE_SHARE_MINUTES.includes(minutes) &&
  [startedAt, answeredAt].every(Number.isFinite);

/**
 * `session` is null or `{ minutes, startedAt, answeredAt, withPhoto }`. The cards' `photo` is a
 * temporary file, so a session can outlive it.
 */
export const useLiveSharing = create(
  persist(
    () => ({ session: null, photo: null }),
    onPhone(STORAGE_KEYS.liveShare, { session: isSession }),
  ),
);

/** Chooses the photo of the cards to come, or with null, none. */
export const choosePhoto = (photo) =>
  useLiveSharing.setState(({ session }) => ({
    photo,
    session: session && { ...session, withPhoto: photo !== null },
  }));

export const selectPhotoIsLost = ({ session, photo }) =>
  Boolean(session?.withPhoto) && !photo;

const queue = inOrder("scheduling live sharing");
const inTurn = (job) =>
  queue(() =>
    whenStorageLoaded().then(() => job(useLiveSharing.getState().session)),
  );
const idAt = (time) => `live-share-${time}`;
const withdraw = (times) =>
  Promise.all(times.map((time) => withdrawNotification(idAt(time))));

// Every reminder is handed to the system at the start. A repeating one would go on for ever
// if the app were never opened again.
async function schedule(session) {
  const text = (key) => ({
    title: i18n.t(`share:live.${key}.title`),
    body: i18n.t(`share:live.${key}.message`),
  });
  const notifications = [
    ...remindersAfter(session, Date.now()).map((at) => ({
      at,
      ...text("reminder"),
      route: { name: "Share", params: { reminder: at } },
    })),
    { at: endOf(session), ...text("ended"), route: { name: "Share" } },
  ];
  const results = await Promise.all(
    notifications.map((notification) =>
      notify({ id: idAt(notification.at), ...notification }),
    ),
  );
  return results.every(Boolean);
}

// Reminders go first: were the app killed in between, a session is left that can be stopped again.
async function end(session) {
  if (!session) return;
  await withdraw([...remindersAfter(session, 0), endOf(session)]);
  useLiveSharing.setState({ session: null });
}

/** Starts reminders every `minutes`. Answers false if the phone will not show them. */
export async function startLiveSharing(minutes) {
  if (!(await askToNotify())) return false;
  await inTurn(async (previous) => {
    await end(previous);
    const now = Date.now();
    const withPhoto = useLiveSharing.getState().photo !== null;
    const session = { minutes, startedAt: now, answeredAt: now, withPhoto };
    await useLiveSharing.setState({ session });
    if (!(await schedule(session))) await end(session);
  });
  return useLiveSharing.getState().session !== null;
}

export const stopLiveSharing = () => inTurn(end);

/** Settles the reminders that have come so far, once the user has shared or skipped. */
export const answerReminders = () =>
  inTurn((session) => {
    if (!session) return undefined;
    const now = Date.now();
    useLiveSharing.setState({ session: { ...session, answeredAt: now } });
    return withdraw(
      remindersAfter(session, session.answeredAt).filter((time) => time <= now),
    );
  });

/** Schedules the remaining reminders afresh, in the current language, or clears a session that is over. */
export const resumeLiveSharing = () =>
  inTurn((session) =>
    isRunning(session, Date.now()) ? schedule(session) : end(session),
  );
