import { useBoatFacts } from "~/stores/boatCard";

/** `{ name, callSign, mmsi, persons }` for the MAYDAY script; each may be missing. */
export default function useRadioBoat() {
  const { boat, personsOnBoard } = useBoatFacts();
  return { ...boat, persons: personsOnBoard };
}
