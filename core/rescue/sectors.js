import { isInside } from "../geo.js";

// Coastal sectors, drawn from the landmarks that bound them, as [lon, lat].
// They reach a little inland to hold harbours and rivers. They are not official limits.
const BELGIAN_BORDER = [2.55, 51.09];
const ANTIFER = [0.165, 49.685];
const MONT_SAINT_MICHEL = [-1.51, 48.635];
const PENMARCH = [-4.37, 47.8];
const BIDASSOA = [-1.78, 43.38];
const CERBERE = [3.17, 42.435];
const MENTON = [7.53, 43.785];

const OFF_ANTIFER = [0.03, 50.39];
const BEHIND_ANTIFER = [0.6, 49.55];
const OFF_PENMARCH = [-7.9, 47.8];
const BEHIND_PENMARCH = [-4.1, 48.05];
const NORTH_BRITTANY_LIMIT = [
  MONT_SAINT_MICHEL,
  [-1.85, 48.83],
  [-2.35, 48.9],
  [-4, 49.5],
];

const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];

// prettier-ignore
const SECTORS = [
  // The Channel Islands come first: they lie within Jobourg's outline, and have their own coastguards.
  ["je-jersey", [[-2.55, 49.25], [-2.1, 49.4], [-1.83, 49.28], [-1.85, 48.95], [-2.3, 48.92], [-2.55, 49.05]]],
  ["gg-guernsey", [[-2.55, 49.25], [-2.1, 49.4], [-2.06, 49.8], [-2.5, 49.82], [-2.95, 49.5], [-2.9, 49.27]]],
  ["fr-gris-nez", [BELGIAN_BORDER, [2.35, 51.3], [2.2, 51.5], [1.9, 51.19], [1.5, 51], [1.25, 50.78], [0.9, 50.53],
    OFF_ANTIFER, ANTIFER, BEHIND_ANTIFER, [1.8, 50], [2.6, 50.9]]],
  ["fr-jobourg", [ANTIFER, OFF_ANTIFER, [-1.5, 50.14], [-2.9, 49.89], ...[...NORTH_BRITTANY_LIMIT].reverse(),
    [-1.2, 48.55], [0.5, 49.2], BEHIND_ANTIFER]],
  ["fr-corsen", [...NORTH_BRITTANY_LIMIT, [-7.9, 48.8], OFF_PENMARCH, PENMARCH, BEHIND_PENMARCH, [-2, 48.4]]],
  ["fr-etel", [PENMARCH, OFF_PENMARCH, [-7.9, 45.05], [-4, 44.4], BIDASSOA, [-1.3, 43.3], [-0.5, 44.8], [-1.2, 47.4],
    BEHIND_PENMARCH]],
  ["fr-la-garde", [CERBERE, [4.7, 42.02], [4.7, 39.1], [7.7, 39.1], [7.7, 41.32], [9.7, 41.32], [9.72, 43.15],
    [9.45, 43.48], [7.68, 43.48], MENTON, [7.2, 43.9], [4.5, 43.8], [2.8, 43.3], [2.9, 42.55]]],
  ["mq-antilles-guyane", [[-63.45, 18.9], [-63.45, 17.05], [-62.25, 16], [-62.25, 14.22], [-57, 14.22], [-57, 18.9]]],
  ["mq-antilles-guyane", [[-54.02, 5.45], [-53.9, 8.5], [-49.3, 7.1], [-51.65, 4.15]]],
  ["re-sud-ocean-indien", [[53, -19.5], [55.3, -19.5], [57.3, -21.7], [57.3, -24], [53, -24]]],
  ["re-sud-ocean-indien", box(44.75, -13.3, 45.6, -12.4)],
  ["pf-tahiti", box(-156, -29, -132, -6)],
  ["nc-noumea", [[158, -17.5], [166, -17.5], [169, -21], [169, -24.5], [158, -24.5]]],
];

/** The id of the centre in charge at a point, or null outside the sectors. */
export const centreInCharge = (point) =>
  SECTORS.find(([, ring]) => isInside(point, ring))?.[0] ?? null;
