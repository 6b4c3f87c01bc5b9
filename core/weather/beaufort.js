// The lowest speed of forces 1 to 12, in whole knots.
const LOWEST_KNOTS = [1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];

/** The Beaufort force of a mean wind. It follows the rounded speed, so that the two always agree on screen. */
export const beaufortForce = (knots) =>
  LOWEST_KNOTS.filter((lowest) => Math.round(knots) >= lowest).length;

/** The force to beware of in a step. Gusts are often a force above the mean wind, so they count from there. */
export const forceToBeware = ({ windKn, gustKn }) =>
  Math.max(beaufortForce(windKn), beaufortForce(gustKn) - 1);
