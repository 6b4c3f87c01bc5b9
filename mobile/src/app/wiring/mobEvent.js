import { windFor } from "#core/mob/wind.js";
import { ownFix } from "#core/mob/event.js";
import { holdAudio } from "~/device/alarm";
import { onFrontChange, onReturn } from "~/device/appState";
import { holdScreenOn } from "~/device/screenLock";
import { atNextSecond, every } from "~/device/timers";
import i18n from "~/i18n";
import { getBoatFacts } from "~/stores/boatCard";
import { endMob, setConditions, takeFix, tickMob, useMob } from "~/stores/mob";
import { MOB } from "~/stores/mobSound";
import { extendTrail, openTrail } from "~/stores/mobTrail";
import { setSimulating, usePosition } from "~/stores/position";
import { showToast } from "~/stores/toast";
import { holdTracking } from "~/stores/tracking";
import { useWeather } from "~/stores/weather";

import speakGuidance from "./mobVoice";

const READ_CONDITIONS_MS = 2000;

/** A call or a spell in the background can cost the screen lock and the loudspeaker, so both are taken again on return. */
function holdDevice() {
  function hold(held) {
    holdScreenOn(MOB, held);
    holdAudio(MOB, held);
  }
  hold(true);
  return [onReturn(() => hold(true)), () => hold(false)];
}

/** Ticks on the event's own seconds. While tracking is held, timers run with the screen off too. */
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

/** Passes on the boat card and the cached wind. Neither is read at the press, which must not wait for them. */
function readConditions() {
  const { active } = useMob.getState();
  const boatType = getBoatFacts().boat?.type ?? null;
  const wind = windFor(active, useWeather.getState().snapshots, Date.now());
  const isSame =
    JSON.stringify([boatType, wind]) ===
    JSON.stringify([active.boatType, active.wind]);
  if (!isSame) setConditions({ boatType, wind });
}

/** A simulated event ends with its simulation, and a real one lets none start. */
function keepApartFromSimulation(event, simulating) {
  if (event.simulated) return endMob();
  if (!simulating) return;
  setSimulating(false);
  showToast(i18n.t("mob:noSimulation"));
}

function followPosition({ fix, sample, simulating }, before) {
  const { active } = useMob.getState();
  if (simulating !== before.simulating)
    return keepApartFromSimulation(active, simulating);
  // A fix without a sample is the last one of an earlier run.
  if (!sample || fix === before.fix || !ownFix(active, fix)) return;
  takeFix(fix);
  extendTrail(useMob.getState().active, fix);
}

/** Starts all that runs for the length of one event, and returns the function that stops it. */
export default function runEvent(event) {
  const { boat } = useMob.getState();
  openTrail(event.id);
  if (boat && event.elapsedMs === 0) extendTrail(event, boat);
  const stops = [
    ...holdDevice(),
    holdTracking(MOB, {
      title: i18n.t(event.drill ? "mob:drill.title" : "mob:title"),
      body: i18n.t("mob:tracking"),
    }),
    countSeconds(),
    onFrontChange(tickMob),
    every(READ_CONDITIONS_MS, readConditions),
    usePosition.subscribe(followPosition),
    speakGuidance(),
  ];
  return () => stops.forEach((stop) => stop());
}
