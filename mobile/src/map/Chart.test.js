import { Buffer } from "node:buffer";
import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { act, fireEvent } from "@testing-library/react-native";
import { disk, File } from "expo-file-system";
import { Platform } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { setRegion } from "react-native-maps";

import { makePalette } from "#core/chart/palette.js";
import { pixelsFromPng, toPng } from "#core/chart/png.js";
import { chartFiles } from "#testing/chart";
import {
  gpsFix,
  kill,
  launch,
  OFF_BREST,
  press,
  screen,
  server,
  setOnline,
  wait,
} from "#testing/phone";

import { build } from "~/device/build";
import { CHART_COLOURS } from "~/theme/chart";

jest.mock("~/device/reportError");

const CHICAGO = { lat: 41.88, lon: -87.58 };
const OFF_QUIBERON = { lat: 47.46, lon: -3.07 };
const UNDER_WAY = { speed: 3, course: 90 };

const filesIn = (folder) =>
  [...disk.files.keys()].filter((path) => path.includes(folder));
const zoomsDrawn = () => [
  ...new Set(
    screen
      .queryAllByTestId(/^tile-/, ALL)
      .map(({ props }) => Number(props.testID.slice(5))),
  ),
];
// The drawing is hidden from screen readers, which have the figures.
const ALL = { includeHiddenElements: true };
const drawn = (testID) => screen.queryByTestId(testID, ALL);
const isSharp = () => Boolean(drawn("plot-shore")) && zoomsDrawn().length === 0;
const wordsDrawn = () =>
  screen.UNSAFE_queryAllByType("RNSVGTSpan").map(({ props }) => props.content);

async function settle() {
  for (let step = 0; step < 4; step++) await wait(200);
}

async function openChart(fix, options) {
  await launch(options);
  await gpsFix({ ...UNDER_WAY, ...fix });
  fireEvent(screen.getByTestId("chart"), "layout", {
    nativeEvent: { layout: { width: 390, height: 480 } },
  });
  await settle();
}

async function zoomOut(steps) {
  for (let step = 0; step < steps; step++) await press("chart-zoom-out");
  await settle();
}

afterEach(() => jest.restoreAllMocks());

describe("the plot, on an Android build with no Google key", () => {
  if (Platform.OS !== "android") return;

  test("a first launch with no server has the French coast under the boat", async () => {
    await openChart(OFF_QUIBERON, { settings: { coordFormat: "dd" } });
    expect(isSharp()).toBe(true);
    expect(wordsDrawn()).toEqual(
      expect.arrayContaining(["Quiberon", "La Teignouse", "47.45° N"]),
    );
    expect(
      screen.getAllByTestId("landmark-beacon", ALL).length,
    ).toBeGreaterThan(5);
    expect([drawn("native-map"), drawn("chart-coarse")]).toEqual([null, null]);
    expect(screen.getByTestId("chart-credits")).toHaveTextContent(
      /Not for navigation.*GSHHG.*Shom 2019/,
    );
    await zoomOut(3);
    expect([drawn("plot-shore"), zoomsDrawn()]).toEqual([null, [9]]);
  });

  test("an area seen online, and the waters around it, are there offline until they are cleared", async () => {
    server.start();
    await openChart(CHICAGO);
    await wait(10_000);
    await gpsFix(CHICAGO);
    await settle();
    await kill();
    await setOnline(false);
    await openChart({ ...CHICAGO, lat: 42.3 });
    expect(isSharp()).toBe(true);
    await zoomOut(4);
    expect(zoomsDrawn()).toContain(8);

    await kill();
    await launch({ path: "settings" });
    expect(screen.getByTestId("chart-storage")).toHaveTextContent(
      /0\.[1-9] MB of 50 MB/,
    );
    await press("chart-storage-clear");
    await press("chart-storage-confirm");
    expect(screen.getByTestId("chart-storage")).toHaveTextContent(
      /0\.0 MB of 50 MB/,
    );
    expect(filesIn("chart-v1")).toEqual([]);
  });

  test("a damaged shore gives way to a coarse tile, says why, and is replaced when the link returns", async () => {
    server.start();
    await openChart(CHICAGO);
    await kill();
    for (const path of filesIn("chart-v1")) disk.files.get(path).bytes[2] ^= 1;
    await setOnline(false);
    await openChart(CHICAGO);
    expect(zoomsDrawn()).toEqual([6]);
    expect(drawn("chart-coarse")).toHaveTextContent(/not saved on the phone/);
    await setOnline(true);
    await settle();
    expect([isSharp(), drawn("chart-coarse")]).toEqual([true, null]);
  });

  test("nothing is fetched ahead while someone is in the water", async () => {
    server.start();
    await launch();
    await gpsFix(CHICAGO);
    await press("mob-button");
    await wait(15_000);
    await gpsFix(CHICAGO);
    await settle();
    expect(server.received("GET /(tiles|shore)/.*")).toEqual([]);
  });

  test("a drag leaves the boat until recentring, and a long press reports its point", async () => {
    await openChart(OFF_BREST);
    const boatAt = () =>
      drawn("plot-boat").props.matrix.slice(4).map(Math.round);
    expect(boatAt()).toEqual([195, 240]);
    await act(async () =>
      fireGestureHandler(getByGestureTestId("plot-pan"), [
        { x: 100, y: 100, translationX: 0, translationY: 0 },
        { x: 100, y: 100, translationX: 0, translationY: 0 },
        { x: 100, y: 100, translationX: 0, translationY: 0 },
        { x: 140, y: 70, translationX: 40, translationY: -30 },
      ]),
    );
    expect(boatAt()).toEqual([235, 210]);
    await press("chart-recentre");
    expect(boatAt()).toEqual([195, 240]);

    await act(async () =>
      fireGestureHandler(getByGestureTestId("plot-hold"), [
        { x: 195, y: 240 },
        { x: 195, y: 240 },
      ]),
    );
    expect(screen.getByTestId("map-point")).toHaveTextContent(
      /48° 21\.(49|50)\d' N/,
    );
  });
});

describe("with a map that the phone can show", () => {
  beforeEach(() => jest.replaceProperty(build, "hasGoogleMapsKey", true));

  const map = () => screen.getByTestId("native-map");
  const shapes = (type) =>
    screen.UNSAFE_queryAllByType(type).map(({ props }) => props);

  async function openNativeMap(...parts) {
    await openChart(...parts);
    fireEvent(map(), "mapReady");
  }

  async function userMovesTo(region) {
    const moved = { ...map().props.initialRegion, ...region };
    fireEvent(map(), "regionChange", moved, {
      isGesture: Platform.OS === "android",
    });
    await gpsFix({ ...OFF_BREST, lat: OFF_BREST.lat + 0.001 });
    fireEvent(map(), "regionChangeComplete", moved, {
      isGesture: Platform.OS === "android",
    });
    await settle();
  }

  /** The native file that receives a component's props on this platform. */
  function nativeSource(component) {
    const library = dirname(require.resolve("react-native-maps/package.json"));
    const fabricOnIos = {
      MapView: "RNMapsMapView.mm",
      Marker: "RNMapsMarkerView.mm",
    };
    const file = Platform.select({
      android: `android/src/main/java/com/rnmaps/fabric/${component}Manager.java`,
      ios: `ios/AirMaps/${fabricOnIos[component] ?? `AIRMap${component}Manager.m`}`,
    });
    return readFileSync(join(library, file), "utf8");
  }

  test("every prop is one that the library's native code reads on this platform", async () => {
    await openNativeMap(OFF_BREST);
    const given = {
      MapView: [map().props],
      UrlTile: shapes("UrlTile"),
      Marker: shapes("Marker"),
      Polyline: shapes("Polyline"),
      Circle: shapes("MapCircle"),
      Polygon: shapes("MapPolygon"),
    };
    // On Android, a setter with an empty body is how the library ignores a prop.
    const reader = (prop) =>
      Platform.select({
        android: new RegExp(`void set${prop}\\([^)]*\\) \\{\\s*[^\\s}/]`, "i"),
        ios: new RegExp(`[.(]${prop}\\b`),
      });
    const unread = Object.entries(given).flatMap(([component, all]) =>
      Object.keys(Object.assign({}, ...all))
        .filter((prop) => !/^(children|style|testID|on[A-Z].*)$/.test(prop))
        .filter((prop) => !reader(prop).test(nativeSource(component)))
        .map((prop) => `${component}.${prop}`),
    );
    // Those are read at creation. The map is made again when its style changes, and a marker keeps its zIndex.
    expect(unread).toEqual(
      Platform.OS === "android"
        ? ["MapView.userInterfaceStyle", "Marker.zIndex"]
        : [],
    );
    expect(given.UrlTile[0]).toMatchObject({
      offlineMode: true,
      tileSize: 512,
      maximumNativeZ: 12,
    });
    // Each platform has its own way to leave out its base map.
    expect(
      Platform.OS === "android"
        ? map().props.mapType === "none"
        : given.UrlTile[0].shouldReplaceMapContent,
    ).toBe(true);
  });

  test("a first launch with no server unpacks the bundled tiles where the library reads them, red at night", async () => {
    await openNativeMap(OFF_BREST, { settings: { night: true } });
    await zoomOut(3);
    const [{ tileCachePath }] = shapes("UrlTile");
    const png = new File(`file://${tileCachePath}/9/249/177`).bytesSync();
    const night = makePalette(CHART_COLOURS.night.tiles);
    expect(png).toEqual(toPng(pixelsFromPng(png), night));
    expect(Math.max(...night.filter((_, at) => at % 3 > 0))).toBeLessThan(80);
  });

  test("a close view is the shore's own shapes on plain sea, with a lake over its land", async () => {
    server.start();
    await openNativeMap(CHICAGO);
    const { land, sea } = CHART_COLOURS.day.tiles;
    expect(shapes("MapPolygon").map(({ fillColor }) => fillColor)).toEqual([
      land,
      sea,
    ]);
    const [{ tileCachePath }] = shapes("UrlTile");
    const sizes = filesIn(tileCachePath).map(
      (path) => disk.files.get(path).bytes.length,
    );
    expect(Math.max(...sizes)).toBeLessThan(400);
    expect(wordsDrawn()).toContain("Chicago");
  });

  test("the plot draws an archipelago that would take hundreds of native shapes", async () => {
    server.start();
    await openChart({ lat: 60.1, lon: 21.5 });
    expect([Boolean(drawn("native-map")), isSharp()]).toEqual([false, true]);
  });

  test("every marker's drawing is centred on its position", async () => {
    await openNativeMap(OFF_QUIBERON);
    for (const marker of screen.UNSAFE_getAllByType("Marker")) {
      if (Platform.OS === "android") {
        expect(marker.props.anchor).toEqual({ x: 0.5, y: 0.5 });
        continue;
      }
      const [point, { left, top, width, height }] = marker
        .findAllByType("View")
        .map(({ props }) => props.style);
      expect(point).toMatchObject({ width: 1, height: 1 });
      expect([left, top]).toEqual([-width / 2, -height / 2]);
    }
  });

  test("the plot stands in where the library would be blank, until tiles come", async () => {
    await setOnline(false);
    await openChart(CHICAGO);
    expect([drawn("native-map"), zoomsDrawn()]).toEqual([null, [6]]);
    // Scaled up 64 times, its shoreline would be a band miles wide.
    const [tile] = screen.getAllByTestId("tile-6", ALL);
    const { uri } = tile.findByType("Image").props.source;
    const png = Buffer.from(uri.split(",")[1], "base64").toString("hex");
    const { land, shore } = CHART_COLOURS.day.tiles;
    const isUsed = (colour) => png.includes(colour.slice(1).toLowerCase());
    expect([land, shore].map(isUsed)).toEqual([true, false]);
    server.start();
    await setOnline(true);
    await settle();
    expect([Boolean(map()), zoomsDrawn()]).toEqual([true, []]);
  });

  test("with no tiles at all, the grid, the boat and the casualty are drawn", async () => {
    chartFiles.unreadable = true;
    await openChart(OFF_BREST);
    expect([drawn("native-map"), zoomsDrawn()]).toEqual([null, []]);
    expect(drawn("plot-grid") && drawn("boat-hull")).toBeTruthy();
    await gpsFix({ ...OFF_BREST, speed: 0.04, course: 251 });
    expect([Boolean(drawn("boat-disc")), drawn("plot-vector")]).toEqual([
      true,
      null,
    ]);
    await wait(12_000);
    expect(drawn("boat-old")).toBeTruthy();

    await press("mob-button");
    fireEvent(drawn("plot-frame"), "layout", {
      nativeEvent: { layout: { width: 300, height: 200 } },
    });
    await settle();
    expect(screen.getAllByTestId("mark-mob", ALL)).not.toEqual([]);
  });

  test("with a full disk, the plot shows the shore from memory and asks for no cell twice", async () => {
    server.start();
    disk.full = true;
    await openChart(CHICAGO);
    await wait(5000);
    expect([drawn("native-map"), isSharp()]).toEqual([null, true]);
    const paths = server.received("GET /shore/:x/:y").map(({ path }) => path);
    expect(paths).toEqual([...new Set(paths)]);
  });

  test("it follows the boat until the user pans, then recentres and zooms", async () => {
    await openNativeMap(OFF_BREST);
    await wait(1000);
    await gpsFix({ ...OFF_BREST, lon: -4.786 });
    const [followed] = setRegion.mock.lastCall;
    expect(followed.longitude).toBeCloseTo(-4.786, 3);
    fireEvent(map(), "regionChangeComplete", followed, { isGesture: false });
    expect(drawn("chart-recentre")).toBeNull();

    setRegion.mockClear();
    await userMovesTo({ longitude: -4.6 });
    await wait(30_000);
    await gpsFix({ ...OFF_BREST, lon: -4.785 });
    expect(setRegion).not.toHaveBeenCalled();

    await press("chart-recentre");
    await press("chart-zoom-out");
    expect(setRegion.mock.lastCall[0]).toMatchObject({
      longitude: expect.closeTo(-4.785, 3),
      longitudeDelta: 2 * followed.longitudeDelta,
    });

    fireEvent(map(), "longPress", {
      nativeEvent: { coordinate: { latitude: 48.5, longitude: -5 } },
    });
    expect(screen.getByTestId("map-point")).toHaveTextContent(/48° 30\.000' N/);
  });

  test("on Android, shapes are only ever added after the last one", async () => {
    await openNativeMap({ ...OFF_BREST, speed: 0.01 });
    const children = () =>
      map().findAll(({ type }) => /^(Marker|Polyline|MapCircle)$/.test(type));
    const inserted = [];
    for (const [lon, speed, course] of [
      [-4.7875, 3, 90],
      [-4.787, 3, 90],
      [-4.7865, 3, 140],
      [-4.7865, 0.01, 140],
    ]) {
      const before = children();
      await wait(1000);
      await gpsFix({ ...OFF_BREST, lon, speed, course });
      const kept = children().map((child) => before.includes(child));
      inserted.push(kept.join().includes("false,true"));
    }
    expect(inserted.includes(true)).toBe(Platform.OS === "ios");
  });

  test("on Android, the map is made afresh after another screen", async () => {
    await openNativeMap(OFF_BREST);
    await press("map-help");
    expect(drawn("native-map") === null).toBe(Platform.OS === "android");
    await press("header-back");
    expect(map().props.initialRegion.latitude).toBeCloseTo(OFF_BREST.lat, 2);
  });

  test("across 180°, no line goes round the world and a pan keeps the zoom", async () => {
    server.start();
    await openNativeMap({ lat: -16.8, lon: 179.999 });
    await wait(60_000);
    await gpsFix({ lat: -16.8, lon: -179.999, ...UNDER_WAY });
    const sides = [...shapes("Polyline"), ...shapes("MapPolygon")].map(
      ({ coordinates }) => [
        ...new Set(coordinates.map(({ longitude }) => Math.sign(longitude))),
      ],
    );
    expect(sides.filter((signs) => signs.length > 1)).toEqual([]);
    expect(new Set(sides.flat())).toEqual(new Set([1, -1]));

    const { initialRegion } = map().props;
    const longitudeDelta =
      initialRegion.longitudeDelta - (Platform.OS === "android" ? 360 : 0);
    fireEvent(
      map(),
      "regionChangeComplete",
      { ...initialRegion, longitude: 179.97, longitudeDelta },
      { isGesture: true },
    );
    await press("chart-recentre");
    expect(setRegion.mock.lastCall[0].longitudeDelta).toBe(
      initialRegion.longitudeDelta,
    );
  });
});
