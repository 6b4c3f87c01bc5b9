// What the watch says at one moment. The phone shows it, and in a case sends it to the desk.
import { formatBearing, formatDrift, formatMetres } from "../format/units.js";

const orNull = (minimum, maximum) => ({
  type: ["number", "null"],
  minimum,
  maximum,
});

export const watchReportSchema = {
  type: "object",
  required: ["state"],
  properties: {
    state: {
      type: "string",
      enum: [
        "waiting",
        "measuring",
        "still",
        "underWay",
        "drifting",
        "goingAshore",
        "holding",
        "dragging",
        "gpsLost",
      ],
    },
    setDeg: { ...orNull(0, 360), description: "Where the boat drifts to." },
    driftMs: { ...orNull(0, 100), description: "How fast, in m/s." },
    hazard: { type: ["string", "null"], enum: ["shore", "beacon", null] },
    minutes: { ...orNull(0, 120), description: "Until it meets the hazard." },
    anchorM: { ...orNull(0, 2.1e7), description: "Metres from the anchor." },
    radiusM: { ...orNull(0, 1000), description: "The swing that is allowed." },
  },
};

/** Whether the boat is going ashore or dragging. */
export const isInDanger = (report) =>
  report?.state === "goingAshore" || report?.state === "dragging";

/** How pressing a shore warning is: 1, then 2 from 15 minutes, and 3 from 5. It is 0 with no warning. */
export function urgency(report) {
  if (report?.state !== "goingAshore") return 0;
  if (report.minutes <= 5) return 3;
  return report.minutes <= 15 ? 2 : 1;
}

/** Whether the desk must be alerted: a danger has begun or become more urgent since `before`. */
export const isWorse = (before, after) =>
  isInDanger(after) &&
  (before?.state !== after.state || urgency(after) > urgency(before));

const PHRASES = {
  en: {
    waiting: "Waiting for the GPS",
    measuring: "Measuring the drift",
    still: "No drift measured",
    underWay: "Under way",
    drifting: "Drifting",
    holding: "Holding",
    dragging: "Dragging",
    gpsLost: "GPS lost: no watch",
    shore: "Drifting towards the shore",
    beacon: "Drifting towards a beacon",
    withoutFigures: {
      drifting: "Measuring where to",
      underWay: "The shore warning is off",
    },
    soon: (minutes) => (minutes < 1 ? "very close" : `about ${minutes} min`),
    drift: (speed, set) => `${speed} towards ${set}`,
    swing: (metres, radius) => `${metres} from the anchor, limit ${radius}`,
  },
  fr: {
    waiting: "En attente du GPS",
    measuring: "Mesure de la dérive",
    still: "Aucune dérive mesurée",
    underWay: "En route",
    drifting: "En dérive",
    holding: "L’ancre tient",
    dragging: "L’ancre dérape",
    gpsLost: "GPS perdu : pas de veille",
    shore: "Dérive vers la côte",
    beacon: "Dérive vers une balise",
    withoutFigures: {
      drifting: "Mesure de la direction en cours",
      underWay: "L’alerte de côte est suspendue",
    },
    soon: (minutes) => (minutes < 1 ? "tout près" : `environ ${minutes} min`),
    drift: (speed, set) => `${speed} au ${set}`,
    swing: (metres, radius) => `À ${metres} de l’ancre, limite ${radius}`,
  },
};

/**
 * A report in words: a `title` such as "Drifting towards the shore, about 10 min",
 * and a `detail` such as "0.8 kn towards 090°", or null.
 */
export function watchWords(report, { language = "en", speedUnit = "kn" } = {}) {
  const phrases = PHRASES[language];
  const { state, hazard, minutes, driftMs, setDeg, anchorM, radiusM } = report;
  const title =
    state === "goingAshore"
      ? `${phrases[hazard ?? "shore"]}, ${phrases.soon(minutes)}`
      : phrases[state];
  if (anchorM != null) {
    const detail = phrases.swing(formatMetres(anchorM), formatMetres(radiusM));
    return { title, detail };
  }
  if (driftMs == null)
    return { title, detail: phrases.withoutFigures[state] ?? null };
  const speed = formatDrift(driftMs, { language, speedUnit });
  return { title, detail: phrases.drift(speed, formatBearing(setDeg)) };
}
