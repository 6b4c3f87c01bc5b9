import { LANDMARK_KINDS } from "./landmarks.js";

const properties = {
  name: { type: "string" },
  kind: { type: "string", enum: LANDMARK_KINDS },
  lat: { type: "number" },
  lon: { type: "number" },
  distanceM: { type: "number" },
  bearingDeg: { type: "number", description: "From the landmark to the boat" },
};

export const placeSchema = {
  description: "A landmark, and where the boat lies from it",
  type: "object",
  required: Object.keys(properties),
  properties,
};
