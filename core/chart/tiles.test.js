import assert from "node:assert/strict";
import { test } from "node:test";
import { deflateSync } from "node:zlib";
import fc from "fast-check";
import sharp from "sharp";
import { readPack, writePack } from "./pack.js";
import { DAY_COLOURS, makePalette, SHADES } from "./palette.js";
import { pixelsFromPng, pixelsFromRows, toPng } from "./png.js";
import { project } from "./projection.js";
import {
  isTile,
  tileId,
  tilePath,
  tilesAround,
  tilesUnder,
  tileZoomFor,
  wrapTile,
} from "./tiles.js";
import { positionAt } from "./viewport.js";

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 6 });
const number = (min, max) =>
  fc.integer({ min: min * 1e3, max: max * 1e3 }).map((n) => n / 1e3);

test("every tile has an id of its own", () => {
  const ids = [];
  for (let z = 0; z <= 4; z++) {
    for (let at = 0; at < 4 ** z; at++) {
      ids.push(tileId({ z, x: at >> z, y: at % 2 ** z }));
    }
  }
  assert.deepEqual(ids, [...ids.keys()]);
});

test("the tiles under a view cover each of its points, and are few", () => {
  const views = fc.record({
    lat: number(-80, 80),
    lon: fc.oneof(number(-180, 180), fc.constant(179.999)),
    zoom: number(4, 17),
  });
  holds(views, number(1, 389), number(1, 499), (camera, x, y) => {
    const view = { ...camera, width: 390, height: 500 };
    const z = tileZoomFor(view.zoom);
    const tiles = tilesUnder(view, z).map(wrapTile);
    const at = project(positionAt(view, { x, y }));
    const [column, row] = [at.x, at.y].map((v) => Math.floor(v * 2 ** z));
    assert.ok(tiles.map(tilePath).includes(`${z}/${column}/${row}`));
    assert.ok(tiles.every(isTile) && tiles.length <= 16);
  });
});

test("the waters around a boat lie on both sides of 180°, nearest first", () => {
  const tiles = tilesAround({ lat: -16.8, lon: 179.99 }, 5000, 12);
  assert.deepEqual([...new Set(tiles.map(({ x }) => x))], [4095, 0]);
});

test("a pack gives back what it was given, and nothing else", () => {
  const records = fc.array(fc.tuple(fc.nat(500), fc.uint8Array()));
  holds(records, (entries) => {
    const given = new Map(entries);
    const find = readPack(writePack(given));
    for (let id = 0; id <= 500; id++) {
      assert.deepEqual(find(id), given.get(id) ?? null);
    }
  });
});

test("a pack stores shared bytes once, and is refused when cut short", () => {
  const sea = new Uint8Array(1000);
  const pack = writePack(new Map([1, 2, 3].map((id) => [id, sea])));
  assert.ok(pack.length < 1100);
  for (const length of [0, 4, 20, pack.length - 1]) {
    assert.throws(() => readPack(pack.subarray(0, length)), /not a whole/);
  }
});

/** A tile whose first row starts with each of the sixteen shades. */
function samplePixels() {
  const rows = new Uint8Array(512 * 257);
  rows.set([0x01, 0x23, 0x45, 0x67, 0x89, 0xab, 0xcd, 0xef], 1);
  return pixelsFromRows(deflateSync(rows));
}

async function shadesIn(palette) {
  const rgb = await sharp(toPng(samplePixels(), palette)).raw().toBuffer();
  return SHADES.map((_, at) => `#${rgb.toString("hex", at * 3, at * 3 + 3)}`);
}

test("the same pixels make a PNG of any colours, with or without names", async () => {
  const { sea, land, letter } = DAY_COLOURS;
  const day = await shadesIn(makePalette(DAY_COLOURS));
  assert.deepEqual(
    [day[0], day[5], day[8], day[15]],
    [sea, land, letter, letter],
  );
  const bare = await shadesIn(
    makePalette({ ...DAY_COLOURS, sea: "#000000" }, { names: false }),
  );
  assert.deepEqual([bare[8], bare[15]], ["#000000", land]);
});

test("a tile that is cut short, damaged or not a tile has no pixels", () => {
  const pixels = samplePixels();
  const png = toPng(pixels, makePalette(DAY_COLOURS));
  assert.deepEqual(pixelsFromPng(png), pixels);
  holds(fc.nat(png.length - 1), (length) =>
    assert.equal(pixelsFromPng(png.subarray(0, length)), null),
  );
  holds(fc.nat(pixels.length - 1), (at) => {
    const damaged = png.slice();
    damaged[png.length - 12 - pixels.length + at] ^= 16;
    assert.equal(pixelsFromPng(damaged), null);
  });
  assert.equal(pixelsFromPng(Buffer.from("<html>".repeat(99))), null);
});
