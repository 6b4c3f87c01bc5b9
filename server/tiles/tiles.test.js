import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import sharp from "sharp";
import { DAY_COLOURS } from "#core/chart/palette.js";
import { pixelsFromPng } from "#core/chart/png.js";
import { project } from "#core/chart/projection.js";
import { decodeShore } from "#core/shore/cell.js";
import { startTestApp } from "../testing/testApp.js";
import { createTileCache } from "./tileCache.js";

let server;
before(async () => (server = await startTestApp(null)));
after(() => server.close());

const get = (path) => server.app.inject(`/tiles/${path}.png`);

async function picture(z, x, y) {
  const { rawPayload } = await get(`${z}/${x}/${y}`);
  const rgb = await sharp(rawPayload).raw().toBuffer();
  return (column, row) => {
    const at = (row * 512 + column) * 3;
    return `#${rgb.toString("hex", at, at + 3)}`;
  };
}

async function groundAt(lat, lon, z) {
  const { x, y } = project({ lat, lon });
  const [column, row] = [x, y].map((at) => Math.floor(at * 2 ** z * 512));
  const colour = (await picture(z, column >> 9, row >> 9))(
    column % 512,
    row % 512,
  );
  const { land, sea, fringe } = DAY_COLOURS;
  return { [land]: "land", [sea]: "water", [fringe]: "water" }[colour];
}

test("a tile is a PNG that may be kept, and that the app accepts", async () => {
  const { statusCode, headers, rawPayload } = await get("10/499/354");
  assert.equal(statusCode, 200);
  assert.equal(headers["content-type"], "image/png");
  assert.match(headers["cache-control"], /public, max-age=\d+/);
  assert.equal((await sharp(rawPayload).metadata()).width, 512);
  assert.ok(pixelsFromPng(rawPayload));
});

for (const [name, lat, lon, z, expected] of [
  ["the Rade de Brest", 48.34, -4.48, 12, "water"],
  ["Ouessant", 48.465, -5.08, 12, "land"],
  ["Penfret, in the Glénan", 47.718, -3.953, 12, "land"],
  ["the roads of Marseille", 43.31, 5.3, 11, "water"],
  ["Lake Michigan", 42.5, -87, 12, "water"],
  ["Lake Michigan from afar", 43, -87, 5, "water"],
  ["Manitoulin, an island in a lake", 45.77, -82.65, 9, "land"],
  ["Taveuni west of 180°", -16.87, 179.99, 12, "land"],
  ["Taveuni east of 180°", -16.87, -179.99, 12, "land"],
  ["the Sahara", 23, 10, 12, "land"],
  ["the Atlantic", 30, -40, 12, "water"],
  ["the Atlantic at zoom 0", 30, -40, 0, "water"],
  ["Antarctica", -80, 60, 3, "land"],
]) {
  test(`${name} is ${expected}`, async () =>
    assert.equal(await groundAt(lat, lon, z), expected));
}

test("neighbours meet without a seam, between cells and across 180°", async () => {
  for (const [z, x, y] of [
    [10, 498, 354],
    [9, 247, 177],
    [10, 1023, 560],
    [6, 31, 21],
  ]) {
    const west = await picture(z, x, y);
    const east = await picture(z, (x + 1) % 2 ** z, y);
    for (let row = 0; row < 512; row++) {
      const pair = [west(511, row), east(0, row)];
      // The shoreline always stands between land and open water.
      assert.ok(
        !(pair.includes(DAY_COLOURS.land) && pair.includes(DAY_COLOURS.sea)),
        `${z}/${x}/${y}, row ${row}`,
      );
    }
  }
});

test("towns are named", async () => {
  const { x, y } = project({ lat: 48.3903, lon: -4.4863 });
  const [column, row] = [x, y].map((at) => Math.floor(at * 2 ** 21));
  const colourAt = await picture(12, column >> 9, row >> 9);
  assert.equal(colourAt(column % 512, row % 512), DAY_COLOURS.letter);
});

test("a cell of the shore is one that the app accepts, and an impossible one is refused", async () => {
  const shore = (path) => server.app.inject(`/shore/${path}`);
  assert.ok(decodeShore((await shore("249/177")).rawPayload).length > 10);
  assert.deepEqual(decodeShore((await shore("200/200")).rawPayload), []);
  assert.equal((await shore("512/0")).statusCode, 404);
  assert.equal((await shore("-1/0")).statusCode, 400);
});

test("an impossible tile is refused, with the reason", async () => {
  for (const [path, status, reason] of [
    ["13/0/0", 400, /^z /],
    ["3/-1/0", 400, /^x /],
    ["3/1/1.5", 400, /^y /],
    ["brest/1/1", 400, /^z /],
    ["3/8/0", 404, /end at 7/],
    ["3/0/99999999999999999999", 404, /end at 7/],
  ]) {
    const reply = await get(path);
    assert.equal(reply.statusCode, status, path);
    assert.match(reply.json().message, reason);
  }
});

test("the cache draws a tile once, forgets the oldest, and refuses a long queue", async (t) => {
  const tiles = createTileCache({ maxBytes: 800, mostWaiting: 2 });
  t.after(tiles.close);
  const sea = (x) => tiles.tile({ z: 12, x: 1600 + x, y: 1700 });

  const asked = [sea(0), sea(0), sea(1), sea(2)];
  const [first, again, , refused] = await Promise.all(asked);
  assert.equal(again, first);
  assert.equal(refused, null);
  assert.equal(await sea(0), first);

  for (const x of [2, 3, 4]) await sea(x);
  const redrawn = await sea(0);
  assert.notEqual(redrawn, first);
  assert.deepEqual(redrawn, first);
});
