import {
  askLocationAccess,
  openLocationSettings,
  readLocationAccess,
} from "~/permissions/location";

import { setAccess, usePosition } from "./position";

export const checkLocationAccess = async () =>
  setAccess(await readLocationAccess(usePosition.getState().access));

export const requestLocationAccess = async () =>
  setAccess(await askLocationAccess());

/** Asks if the system still lets us, else opens its settings. Answers false where there are none. */
export async function enableLocation() {
  const { access } = usePosition.getState();
  if (access !== "unasked") return openLocationSettings(access);
  await requestLocationAccess();
  return true;
}
