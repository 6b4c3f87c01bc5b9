import { assembleShore, frameAround, toMetres } from "./hazards.js";

/** A Shore of given `land` (rings of positions) and `beacons`. */
export function makeShore({ centre, radiusM, land = [], beacons = [] }) {
  const frame = frameAround(centre);
  const rings = land.map((ring) =>
    [...ring, ring[0]].flatMap((point) =>
      Object.values(toMetres(frame, point)),
    ),
  );
  return assembleShore({ centre, radiusM, land: rings, coast: rings, beacons });
}
