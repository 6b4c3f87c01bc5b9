import { useEffect, useMemo, useState } from "react";

import { ancestorAt, tileId, wrapTile } from "#core/chart/tiles.js";

// A pan or a pinch passes over many pieces that nobody stops to see.
const SETTLE_MS = 150;

/** A list of pieces as text that changes only when the list does, to be the dependency of an effect. */
const listed = (pieces) =>
  JSON.stringify(pieces.map(wrapTile).sort((a, b) => tileId(a) - tileId(b)));

async function findBest(source, piece, zoomsCoarser) {
  for (let z = piece.z; z >= Math.max(0, piece.z - zoomsCoarser); z--) {
    const ancestor = ancestorAt(piece, z);
    const content = await source.get(ancestor);
    if (content) return { ...ancestor, content };
  }
  return null;
}

function describe(asked, best, failing) {
  const byId = new Map(
    best.filter(Boolean).map((piece) => [tileId(piece), piece]),
  );
  const ids = [...byId.keys()].sort((a, b) => a - b);
  const coarsestZoom = Math.min(...best.map((piece) => piece?.z ?? -1));
  return {
    asked,
    signature: `${asked} ${ids} ${failing}`,
    pieces: ids.map((id) => byId.get(id)),
    coarsestZoom,
    failing,
  };
}

/**
 * Those of the `wanted` pieces that the phone has, as `{ z, x, y, content }`, coarsest first.
 * A missing one is downloaded if `downloads` allows. Meanwhile one up to `zoomsCoarser` may stand in.
 *
 * Beside `pieces`, the answer has `coarsestZoom` (-1 if one has no stand-in), `failing` (downloads
 * fail), and `current`, which is false while it still describes an earlier list.
 */
export function usePieces(
  source,
  wanted,
  { zoomsCoarser = 0, downloads = true } = {},
) {
  const asked = listed(wanted);
  const [found, setFound] = useState({ pieces: [], coarsestZoom: -1 });

  useEffect(() => {
    const pieces = JSON.parse(asked);
    let latestLook = null;
    async function look() {
      const thisLook = Promise.all(
        pieces.map((piece) => findBest(source, piece, zoomsCoarser)),
      );
      latestLook = thisLook;
      const best = await thisLook;
      if (thisLook !== latestLook) return;
      const next = describe(asked, best, source.isFailing());
      setFound((last) => (last.signature === next.signature ? last : next));
    }
    look();
    const stopListening = source.listen(look);
    return () => {
      latestLook = null;
      stopListening();
    };
  }, [source, asked, zoomsCoarser]);

  const current = found.asked === asked;
  const lacking = current && downloads && found.coarsestZoom < wanted[0]?.z;
  useEffect(() => {
    if (!lacking) return;
    let stopWanting;
    const timer = setTimeout(
      () => (stopWanting = source.want(JSON.parse(asked))),
      SETTLE_MS,
    );
    return () => {
      clearTimeout(timer);
      stopWanting?.();
    };
  }, [source, asked, lacking]);

  return useMemo(() => ({ ...found, current }), [found, current]);
}
