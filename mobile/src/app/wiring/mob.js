import { Keyboard } from "react-native";

import { onReturn } from "~/device/appState";
import { offerQuickAction, onQuickAction } from "~/device/quickAction";
import i18n from "~/i18n";
import { navigate, navigationRef } from "~/navigation/ref";
import { loadMob, onGuidanceCalled, pressMob, useMob } from "~/stores/mob";
import { raiseAlarm } from "~/stores/mobSound";
import { dismissFailure } from "~/stores/outgoing";

import runEvent from "./mobEvent";

function followEvents() {
  let stopEvent = null;
  const unsubscribe = useMob.subscribe(({ active }, before) => {
    if (active?.id === before.active?.id) return;
    stopEvent?.();
    stopEvent = active && runEvent(active);
  });
  return [unsubscribe, () => stopEvent?.()];
}

function showGuidance({ alarm }) {
  if (alarm) raiseAlarm();
  Keyboard.dismiss();
  dismissFailure();
  navigate("Mob");
}

/** After a restart the guidance comes back, unless a link asked for another screen. */
function returnToGuidance() {
  const show = () => {
    if (
      useMob.getState().active &&
      navigationRef.getCurrentRoute()?.name === "Map"
    )
      navigate("Mob");
  };
  return [
    navigationRef.addListener("ready", show),
    useMob.subscribe(({ loaded }, before) => {
      if (loaded && !before.loaded && navigationRef.isReady()) show();
    }),
  ];
}

function keepQuickAction() {
  const offer = () => offerQuickAction(i18n.t("mob:title"));
  offer();
  i18n.on("languageChanged", offer);
  return () => i18n.off("languageChanged", offer);
}

export default function wireMob() {
  const stops = [
    ...followEvents(),
    ...returnToGuidance(),
    onGuidanceCalled(showGuidance),
    onReturn(loadMob),
  ];
  loadMob();
  return [...stops, onQuickAction(pressMob), keepQuickAction()];
}
