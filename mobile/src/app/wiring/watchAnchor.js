import { onReturn } from "~/device/appState";
import { inOrder } from "~/device/inOrder";
import { holdScreenOn } from "~/device/screenLock";
import { every } from "~/device/timers";
import i18n from "~/i18n";
import { notify, withdrawNotification } from "~/notifications/local";
import { holdTracking, useTracking } from "~/stores/tracking";
import { useWatch } from "~/stores/watch";

const NOTIFICATION = "watch-stopped";
const POSTPONE_EVERY_MS = 60_000;
const STOPPED_AFTER_MS = 180_000;

const run = inOrder("postponing the stopped notice");

/**
 * An app that the system has killed or frozen can sound nothing. So a notification that says
 * so is always waiting, and the app keeps putting it off for as long as it is alive.
 */
const postponeStoppedNotice = () =>
  run(() =>
    notify({
      id: NOTIFICATION,
      title: i18n.t("watch:stopped.title"),
      body: i18n.t("watch:stopped.body"),
      route: { name: "Watch" },
      at: Date.now() + STOPPED_AFTER_MS,
    }),
  );

// Where the GPS stops with the screen, the screen has to stay on.
const holdScreenIfNeeded = () =>
  holdScreenOn("watch", useTracking.getState().foregroundOnly);

/** Keeps the phone watching all night, until the returned function is called. */
export function guardAnchor() {
  postponeStoppedNotice();
  holdScreenIfNeeded();
  const stops = [
    every(POSTPONE_EVERY_MS, postponeStoppedNotice),
    useTracking.subscribe(holdScreenIfNeeded),
    onReturn(holdScreenIfNeeded),
    holdTracking("watch", {
      title: i18n.t("watch:title"),
      body: i18n.t("watch:tracking"),
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    holdScreenOn("watch", false);
    // Only the end of the watch calls the notice off.
    if (!useWatch.getState().anchor)
      run(() => withdrawNotification(NOTIFICATION));
  };
}
