import { cellsAround, shoreFrom } from "#core/shore/hazards.js";

import { chartData } from "~/map/data";

/** The Shore (core/shore/hazards.js) around a position, or null while the phone lacks any of it. */
export async function loadShoreNear(position, radiusM) {
  const { shore, landmarks } = chartData();
  const [cells] = await Promise.all([
    Promise.all(
      cellsAround(position, radiusM).map(async (cell) => ({
        ...cell,
        rings: await shore.get(cell),
      })),
    ),
    landmarks.open(),
  ]);
  if (!landmarks.content() || cells.some(({ rings }) => !rings)) return null;
  return shoreFrom(
    { cells, landmarks: landmarks.content() },
    position,
    radiusM,
  );
}
