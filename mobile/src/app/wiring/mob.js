import { Keyboard } from "react-native";

import { holdAudio } from "~/device/alarm";
import { isInFront, onReturn } from "~/device/appState";
import { offerQuickAction, onQuickAction } from "~/device/quickAction";
import { holdScreenOn } from "~/device/screenLock";
import { atNextSecond } from "~/device/timers";
import i18n from "~/i18n";
import {
  onBackgroundReading,
  startBackgroundTracking,
  stopBackgroundTracking,
} from "~/location/background";
import { navigate, navigationRef } from "~/navigation/ref";
import {
  onGuidanceCalled,
  pressMob,
  syncMob,
  takeFix,
  tickMob,
  useMob,
} from "~/stores/mob";
import { MOB, raiseAlarm } from "~/stores/mobSound";
import { extendTrail, openTrail } from "~/stores/mobTrail";
import { dismissFailure } from "~/stores/outgoing";
import { receiveReading, usePosition } from "~/stores/position";

import speakGuidance from "./mobVoice";

/** Takes the screen, the loudspeaker and the GPS. A call or a spell in the background can cost each of them. */
async function holdDevice() {
  const { drill } = useMob.getState().active;
  holdScreenOn(MOB, true);
  holdAudio(MOB, true);
  const tracking = await startBackgroundTracking({
    title: i18n.t(drill ? "mob:drill.title" : "mob:title"),
    body: i18n.t("mob:tracking"),
  });
  // Android refuses while the app is hidden, though the tracking of an earlier run goes on.
  if (isInFront()) useMob.setState({ foregroundOnly: !tracking });
}

function releaseDevice() {
  holdScreenOn(MOB, false);
  holdAudio(MOB, false);
  stopBackgroundTracking();
}

function countSeconds() {
  let stop;
  function schedule() {
    stop = atNextSecond(useMob.getState().active.elapsedMs, () => {
      tickMob();
      schedule();
    });
  }
  schedule();
  return () => stop();
}

function followPosition({ fix, reading, access }, before) {
  if (access !== before.access) holdDevice();
  // A fix without a reading is the last one of an earlier run.
  if (!reading || fix === before.fix) return;
  takeFix(fix);
  extendTrail(useMob.getState().active, fix);
}

/** All that runs for the length of one event. */
function runEvent() {
  const { active, boat } = useMob.getState();
  openTrail(active.id);
  if (boat && active.elapsedMs === 0) extendTrail(active, boat);
  holdDevice();
  return [
    countSeconds(),
    usePosition.subscribe(followPosition),
    onReturn(holdDevice),
    speakGuidance(),
  ];
}

function followEvents() {
  let stops = [];
  const stop = () => stops.splice(0).forEach((each) => each());
  const unsubscribe = useMob.subscribe(({ active }, before) => {
    if (active?.id === before.active?.id) return;
    stop();
    if (active) stops = runEvent();
    else releaseDevice();
  });
  return [unsubscribe, stop, () => holdAudio(MOB, false)];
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
    useMob.subscribe(({ loaded, active }, before) => {
      if (!loaded || before.loaded) return;
      if (navigationRef.isReady()) show();
      // A drill that was killed leaves its tracking behind.
      if (!active) stopBackgroundTracking();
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
    onReturn(syncMob),
  ];
  onBackgroundReading(receiveReading);
  syncMob();
  return [...stops, onQuickAction(pressMob), keepQuickAction()];
}
