/** `{ name, callSign, mmsi, persons }` for the MAYDAY script; each may be missing. */
export default function useRadioBoat() {
  return {};
}
