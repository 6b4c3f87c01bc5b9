import { LRUCache } from "lru-cache";

import { tileId } from "#core/chart/tiles.js";

import createSignal from "~/device/createSignal";
import { createRetry } from "~/network/retry";

const PIECES_IN_MEMORY = 100;
const DOWNLOADS_AT_ONCE = 3;
// A browser on a slow link starts on the server's pieces while the bundle is still coming.
const BUNDLE_WAIT_MS = 1000;
const RETRY = { firstMs: 10_000, longestMs: 5 * 60_000 };

/**
 * Where the pieces of one layer come from: memory, the bundle, the cache, then the server.
 * A piece is a tile or a cell of the shore, `{ z, x, y }`.
 *
 * - `download(piece, signal)` gives the bytes of its file.
 * - `parseFile(bytes)` and `parseRecord(bytes)` give the content of a file and of a record of the
 *   bundle, or null if it is damaged.
 * - `cacheId(piece)` is its number in the cache, which the layers share.
 */
export function createSource({
  bundle,
  cache,
  cacheId,
  download,
  parseFile,
  parseRecord,
}) {
  const changed = createSignal();
  const recent = new LRUCache({ max: PIECES_IN_MEMORY });
  // Lists of pieces to have on the phone, the latest first.
  let wishes = [];
  let failing = false;
  let bundleWait = null;
  bundle.listen(changed.emit);

  async function inBundle(piece) {
    await (bundleWait ??= new Promise((resolve) => {
      const timer = setTimeout(resolve, BUNDLE_WAIT_MS);
      bundle.open().then(() => resolve(clearTimeout(timer)));
    }));
    return bundle.content()?.(tileId(piece));
  }

  async function get(piece) {
    const id = cacheId(piece);
    if (!recent.has(id)) {
      const record = await inBundle(piece);
      const content = record
        ? parseRecord(record)
        : await cache.get(id, parseFile);
      if (content) recent.set(id, content);
    }
    return recent.get(id) ?? null;
  }

  async function keep(piece, signal) {
    const id = cacheId(piece);
    const kept = (await inBundle(piece)) || (await cache.has(id));
    if (kept || signal.aborted) return;
    const bytes = await download(piece, signal);
    const content = parseFile(bytes);
    if (!content) throw new Error("A piece of the chart arrived damaged");
    recent.set(id, content);
    await cache.put(id, bytes);
    changed.emit();
  }

  const downloads = createRetry(
    "downloading the chart",
    async (signal) => {
      const pieces = [
        ...new Map(
          wishes.flat().map((piece) => [tileId(piece), piece]),
        ).values(),
      ];
      while (pieces.length > 0) {
        const outcomes = await Promise.allSettled(
          pieces
            .splice(0, DOWNLOADS_AT_ONCE)
            .map((piece) => keep(piece, signal)),
        );
        if (signal.aborted) return;
        const failure = outcomes.find(({ status }) => status === "rejected");
        if (failing !== Boolean(failure)) {
          failing = Boolean(failure);
          changed.emit();
        }
        if (failure) throw failure.reason;
      }
    },
    RETRY,
  );

  return {
    /** The piece's content if the phone has it, else null. It downloads nothing. */
    get,

    /** Downloads those of `pieces` that the phone lacks, before any others, until the returned function is called. */
    want(pieces) {
      wishes = [pieces, ...wishes];
      downloads.restart();
      return () => {
        wishes = wishes.filter((wish) => wish !== pieces);
        if (wishes.length === 0) downloads.stop();
      };
    },

    /** Whether the last download failed. */
    isFailing: () => failing,

    /** Calls back when a piece may have come, or `isFailing` has changed. */
    listen: changed.listen,

    /** Tries again at once, as when the link is back. */
    resume() {
      bundle.resume();
      downloads.restart();
    },

    close() {
      bundle.close();
      downloads.stop();
    },
  };
}
