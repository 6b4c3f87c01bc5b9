// The lowest speed of forces 1 to 12, in whole knots.
const LOWEST_KNOTS = [1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];

/** The Beaufort force of a mean wind. It follows the rounded speed, so that the two always agree on screen. */
export const beaufortForce = (knots) =>
  LOWEST_KNOTS.filter((lowest) => Math.round(knots) >= lowest).length;
