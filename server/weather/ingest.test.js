import assert from "node:assert/strict";
import fs, { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { openCycleFile } from "./cycleFile.js";
import { createDownloader } from "./download.js";
import { HOUR_MS } from "./gfs.js";
import ingest from "./ingest.js";
import {
  syntheticMessages,
  syntheticWeather,
} from "./testing/syntheticCycle.js";
import { RUN_AT, setUpWeather, sourceFor } from "./testing/testWeather.js";

const EARLIER = RUN_AT - 6 * HOUR_MS;

async function setUp(t, options) {
  const { noaa, folder } = await setUpWeather(t, options);
  const target = join(folder, "cycle.bin");
  const downloads = join(folder, "downloads");
  return {
    noaa,
    downloads,
    run: (cycles = [RUN_AT]) =>
      ingest({ source: sourceFor(noaa), cycles, target, downloads }),
    stored() {
      if (!existsSync(target)) return null;
      const cycle = openCycleFile(target);
      cycle.close();
      return cycle.runAt;
    },
  };
}

const rangesAsked = (noaa) =>
  noaa.requests
    .filter(({ range }) => range)
    .map(({ path, range }) => path + range);

test("a whole cycle takes 152 requests, each for an index or a range", async (t) => {
  const { noaa, run, stored, downloads } = await setUp(t);
  assert.deepEqual(await run(), { replaced: true, faults: [] });
  assert.equal(stored(), RUN_AT);
  assert.equal(noaa.requests.length, 152);
  assert.ok(
    noaa.requests.every(({ path, range }) => range || path.endsWith(".idx")),
  );
  assert.deepEqual(readdirSync(downloads), []);
});

test("a cycle with a missing step gives way to the one before, and is finished later", async (t) => {
  const { noaa, run, stored } = await setUp(t, {
    intercept: ({ path }) =>
      /20270106.*gfswave.*f036/.test(path) ? { status: 404 } : null,
  });
  const { faults } = await run([RUN_AT, EARLIER]);
  assert.deepEqual(
    faults.map((fault) => fault.reason),
    ["absent"],
  );
  assert.equal(stored(), EARLIER);

  noaa.intercept = () => null;
  noaa.requests.length = 0;
  await run();
  assert.equal(stored(), RUN_AT);
  assert.match(rangesAsked(noaa)[0], /f036/);
});

for (const status of [302, 429]) {
  test(`a rate limit (${status}) stops every request, and nothing is downloaded twice`, async (t) => {
    const { noaa, run, stored } = await setUp(t);
    noaa.intercept = () =>
      noaa.requests.length > 14
        ? { status, headers: { location: "/elsewhere" } }
        : null;
    const { faults } = await run([RUN_AT, EARLIER]);
    assert.deepEqual(
      [faults.length, faults[0].reason, noaa.requests.length, stored()],
      [1, "limited", 15, null],
    );

    noaa.intercept = () => null;
    await run();
    assert.equal(stored(), RUN_AT);
    assert.equal(new Set(rangesAsked(noaa)).size, rangesAsked(noaa).length);
  });
}

test("a file that fills the disk is removed, and the next attempt finishes", async (t) => {
  const { run, stored, downloads } = await setUp(t);
  const unfinished = join(downloads, "../cycle.bin.part");
  const flush = t.mock.method(fs, "fdatasyncSync", () => {
    if (existsSync(unfinished)) throw new Error("No space left on device");
  });
  assert.equal((await run()).faults[0].reason, "bad");
  assert.equal(existsSync(unfinished), false);

  flush.mock.restore();
  await run();
  assert.equal(stored(), RUN_AT);
});

const BAD_FILES = {
  "a truncated range": [
    /truncated/,
    {
      intercept: ({ range }, reply) =>
        range && { ...reply, body: reply.body.subarray(0, -9) },
    },
  ],
  "a server that ignores ranges": [
    /status 200/,
    { intercept: ({ range }, reply) => range && { ...reply, status: 200 } },
  ],
  "a page in place of the index": [
    /does not list/,
    { intercept: () => ({ status: 200, body: "<html>Maintenance</html>" }) },
  ],
  "another cycle's data": [
    /another cycle/,
    { messages: (file) => syntheticMessages({ ...file, runAt: EARLIER }) },
  ],
  "waves on another grid": [
    /global grid/,
    {
      messages: (file) =>
        syntheticMessages({
          ...file,
          columns: file.product === "wave" ? 18 : 36,
        }),
    },
  ],
  "an impossible value": [
    /holds the value/,
    { weatherAt: (point) => ({ ...syntheticWeather(point), pressureHpa: 10 }) },
  ],
  "a hole in the wind": [
    /holds the value NaN/,
    {
      weatherAt: (point) => ({
        ...syntheticWeather(point),
        ...(point.lat === 50 && { windKn: NaN }),
      }),
    },
  ],
};
for (const [name, [message, options]] of Object.entries(BAD_FILES)) {
  test(`refuses ${name}`, async (t) => {
    const { run, stored } = await setUp(t, options);
    assert.match((await run()).faults[0].message, message);
    assert.equal(stored(), null);
  });
}

test("by default, requests are more than a second apart", async (t) => {
  const { noaa } = await setUpWeather(t);
  const source = sourceFor({
    env: { ...noaa.env, NOAA_REQUESTS_PER_MINUTE: undefined },
  });
  const startedAt = performance.now();
  await createDownloader(source).expectPublished(RUN_AT);
  assert.ok(noaa.requests[1].at - startedAt > 1000);
});
