import { disk } from "expo-file-system";

import { writePack } from "#core/chart/pack.js";
import { DAY_COLOURS } from "#core/chart/palette.js";
import { pixelsFromRows } from "#core/chart/png.js";
import { tileId } from "#core/chart/tiles.js";

import { createCache } from "./cache";
import { cacheFiles } from "./cacheFiles";
import { paintTile } from "./paint";
import {
  BETWEEN_TILES_MS,
  createPrefetch,
  PREFETCH_DELAY_MS,
} from "./prefetch";
import { createTileSource, REST_MS } from "./source";

const pixels = pixelsFromRows([1, 2, 3]);
const png = paintTile(pixels, DAY_COLOURS, true);
const BREST = { z: 12, x: 1993, y: 1417 };
const BUNDLE = writePack(new Map([[tileId({ z: 6, x: 31, y: 22 }), pixels]]));
const never = () => new Promise(() => {});
const refuse = () => Promise.reject(new Error("Unreachable"));

const sourceWith = (parts) =>
  createTileSource({
    readBundle: async () => BUNDLE,
    cache: createCache(cacheFiles),
    fetchTile: async () => png,
    ...parts,
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("the cache", () => {
  test("stays within its limit by dropping what was unused for longest, across restarts", async () => {
    const limit = 3 * 4096;
    const cache = createCache(cacheFiles, limit);
    for (const id of [1, 2, 3]) await cache.put(id, png);
    await cache.get(1);
    await cache.put(4, png);

    const reopened = createCache(cacheFiles, limit);
    expect(await Promise.all([1, 2, 3, 4].map(reopened.has))).toEqual([
      true,
      false,
      true,
      true,
    ]);
    expect([await reopened.bytes(), disk.files.size]).toEqual([limit, 3]);
    await reopened.clear();
    expect([await reopened.bytes(), disk.files.size]).toEqual([0, 0]);
  });

  test("forgets a file that the system has purged", async () => {
    const cache = createCache(cacheFiles);
    await cache.put(1, png);
    disk.files.clear();
    expect(await cache.get(1)).toBeNull();
    expect(await cache.bytes()).toBe(0);
  });
});

describe("the source", () => {
  test("downloads a tile once, however many ask", async () => {
    const fetchTile = jest.fn(async () => png);
    const source = sourceWith({ fetchTile });
    expect(await source.find(BREST)).toMatchObject({ z: 6 });
    await Promise.all([BREST, BREST].map(source.keep));
    await source.keep(BREST);
    expect(fetchTile).toHaveBeenCalledTimes(1);
    expect(await source.find(BREST)).toEqual({ ...BREST, pixels });
  });

  test("keeps no page that a Wi-Fi portal sends for a tile, and rests before asking again", async () => {
    const fetchTile = jest.fn(async () => new Uint8Array(500).fill(60));
    const source = sourceWith({ fetchTile });
    expect(await source.keep(BREST)).toBe(false);
    expect(await source.keep(BREST)).toBe(false);
    expect([fetchTile.mock.calls.length, disk.files.size]).toEqual([1, 0]);

    fetchTile.mockResolvedValue(png);
    await jest.advanceTimersByTimeAsync(REST_MS);
    expect(await source.keep(BREST)).toBe(true);
  });

  test("does not wait for a slow bundle", async () => {
    const source = sourceWith({ readBundle: never });
    const kept = source.keep(BREST);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await kept).toBe(true);
  });

  test("reads the bundle again after a failure", async () => {
    const readBundle = jest
      .fn(async () => BUNDLE)
      .mockImplementationOnce(refuse);
    const source = sourceWith({ readBundle });
    expect(await source.find(BREST)).toBeNull();
    source.resume();
    await jest.advanceTimersByTimeAsync(0);
    expect(await source.find(BREST)).toMatchObject({ z: 6 });
  });
});

describe("the prefetch", () => {
  const TILES_AROUND = 6 * 25;
  const finish = () =>
    jest.advanceTimersByTimeAsync(
      PREFETCH_DELAY_MS + TILES_AROUND * BETWEEN_TILES_MS,
    );

  function start() {
    const kept = new Set();
    const keep = jest.fn(async (tile) => Boolean(kept.add(tileId(tile))));
    const prefetch = createPrefetch({
      has: async (tile) => kept.has(tileId(tile)),
      keep,
    });
    prefetch.follow({ lat: 48.35, lon: -4.79 });
    return { prefetch, keep, kept };
  }

  test("keeps each zoom around the boat, a tile at a time, and more as it moves on", async () => {
    const { prefetch, kept } = start();
    await jest.advanceTimersByTimeAsync(PREFETCH_DELAY_MS + BETWEEN_TILES_MS);
    expect(kept.size).toBe(2);
    await finish();
    expect([kept.size, kept.has(tileId(BREST))]).toEqual([TILES_AROUND, true]);

    prefetch.follow({ lat: 48.35, lon: -4.791 });
    expect(jest.getTimerCount()).toBe(0);
    prefetch.follow({ lat: 48.35, lon: -5 });
    await finish();
    expect(kept.size).toBeGreaterThan(TILES_AROUND);
  });

  test("stops at the first failure, and goes on when the link is back", async () => {
    const { prefetch, keep, kept } = start();
    keep.mockResolvedValueOnce(false);
    await finish();
    expect(keep).toHaveBeenCalledTimes(1);
    prefetch.retry();
    await finish();
    expect(kept.size).toBe(TILES_AROUND);
  });
});
