import { disk } from "expo-file-system";

import { readPack, writePack } from "#core/chart/pack.js";
import { tileId } from "#core/chart/tiles.js";
import { decodeShore, encodeShore } from "#core/shore/cell.js";

import { createBundle } from "./bundle";
import { createCache } from "./cache";
import { cacheFiles } from "./cacheFiles";
import { createSource } from "./source";

jest.mock("~/device/reportError");

const file = encodeShore([[0, 0, 9, 0, 9, 9]]);
const cell = (x) => ({ z: 9, x, y: 177 });
const BUNDLE = writePack(new Map([[tileId(cell(0)), file]]));
const never = () => new Promise(() => {});
const refuse = () => Promise.reject(new Error("Unreachable"));
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function start({ read = async () => BUNDLE } = {}) {
  const download = jest.fn(async () => file);
  const source = createSource({
    bundle: createBundle(read, readPack),
    cache: createCache(cacheFiles),
    cacheId: tileId,
    download,
    parseFile: decodeShore,
    parseRecord: decodeShore,
  });
  const asked = () => download.mock.calls.map(([{ x }]) => x);
  return { source, download, asked };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("the cache", () => {
  test("stays within its limit by dropping what was unused for longest, across restarts", async () => {
    const limit = 3 * 4096;
    const cache = createCache(cacheFiles, limit);
    for (const id of [1, 2, 3]) await cache.put(id, file);
    await cache.get(1, decodeShore);
    await cache.put(4, file);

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
    await cache.put(1, file);
    disk.files.clear();
    expect(await cache.get(1, decodeShore)).toBeNull();
    expect(await cache.bytes()).toBe(0);
  });
});

describe("the source", () => {
  test("downloads once what neither the bundle nor the cache has, the latest wish first", async () => {
    const { source, asked } = start();
    source.want([0, 1, 2].map(cell));
    source.want([3, 2].map(cell));
    await wait();
    source.want([1, 2, 3].map(cell));
    await wait();
    expect(asked()).toEqual([3, 2, 1]);
    expect(await source.get(cell(3))).toEqual(decodeShore(file));
  });

  test("keeps no damaged piece, stops there, and goes on by itself after a pause", async () => {
    const { source, download, asked } = start();
    download.mockResolvedValueOnce(file.slice(1));
    source.want([1, 2, 3, 4].map(cell));
    await wait(5000);
    expect([asked(), disk.files.size, source.isFailing()]).toEqual([
      [1, 2, 3],
      2,
      true,
    ]);
    await wait(5000);
    expect([asked().slice(3), disk.files.size, source.isFailing()]).toEqual([
      [1, 4],
      4,
      false,
    ]);
  });

  test("stops trying once nothing is wanted", async () => {
    const { source, download } = start();
    download.mockImplementation(refuse);
    const stopWanting = source.want([cell(1)]);
    await wait();
    stopWanting();
    await wait(600_000);
    expect(download).toHaveBeenCalledTimes(1);
  });

  test("does not wait for a slow bundle", async () => {
    const { source, asked } = start({ read: never });
    source.want([cell(0)]);
    await wait(1000);
    expect(asked()).toEqual([0]);
  });

  test("reads the bundle again after a failure", async () => {
    const read = jest.fn(async () => BUNDLE).mockImplementationOnce(refuse);
    const { source } = start({ read });
    expect(await source.get(cell(0))).toBeNull();
    source.resume();
    await wait();
    expect(await source.get(cell(0))).toHaveLength(1);
  });
});
