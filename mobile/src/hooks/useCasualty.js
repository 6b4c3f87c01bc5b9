/** `{ lat, lon, time }` of the person in the water during a real event, else null. */
export default function useCasualty() {
  return null;
}
