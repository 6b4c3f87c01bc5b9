import { useRef, useState } from "react";

// A pointer that has been still for this long is no longer aiming at a row.
const REST_MS = 1500;

/** `rows` in the order of `held`. One that has left keeps its place, and new ones go last. */
function inHeldOrder(held, rows, keyOf) {
  const latest = new Map(rows.map((row) => [keyOf(row), row]));
  const heldKeys = new Set(held.map(keyOf));
  return {
    rows: [
      ...held.map((row) => latest.get(keyOf(row)) ?? row),
      ...rows.filter((row) => !heldKeys.has(keyOf(row))),
    ],
    hasLeft: (row) => !latest.has(keyOf(row)),
  };
}

/**
 * Keeps a live list's rows where they are while the pointer moves over it. Spread `listProps` on
 * the list, show the `rows` returned, and make a row `inert` if it `hasLeft` the real list.
 */
export function useSteadyRows(rows, keyOf = (row) => row.id) {
  const [held, setHeld] = useState(null);
  const timer = useRef(null);
  const shown = held
    ? inHeldOrder(held, rows, keyOf)
    : { rows, hasLeft: () => false };

  const release = () => setHeld(null);
  function hold() {
    if (held?.length !== shown.rows.length) setHeld(shown.rows);
    clearTimeout(timer.current);
    timer.current = setTimeout(release, REST_MS);
  }
  return {
    ...shown,
    listProps: { onPointerMove: hold, onPointerLeave: release },
  };
}
