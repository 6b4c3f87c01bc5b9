const NONE = [];

/** The active event's marks, as the map's overlays describe them. */
export default function useMobMarks() {
  return NONE;
}
