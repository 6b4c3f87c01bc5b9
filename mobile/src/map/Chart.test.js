import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { act, fireEvent } from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { disk, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { setRegion } from "react-native-maps";

import { DAY_COLOURS, makePalette } from "#core/chart/palette.js";
import { pixelsFromPng, pixelsFromRows, toPng } from "#core/chart/png.js";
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

jest.mock("~/assets/tiles.db", () => 1);
jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));

const BUNDLE = readFileSync(join(__dirname, "../assets/tiles.db"));
const TILE = toPng(pixelsFromRows([1, 2, 3]), makePalette(DAY_COLOURS));
const CHICAGO = { lat: 41.88, lon: -87.58 };
const UNDER_WAY = { speed: 3, course: 90 };

const serveTiles = () =>
  server.on("GET /tiles/:z/:x/:y.png", () => ({ data: TILE.buffer }));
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

beforeEach(() => {
  const file = new File(Paths.cache, "bundle");
  disk.files.set(file.uri, { bytes: BUNDLE });
  Asset.fromModule.mockReturnValue({
    downloadAsync: async () => ({ localUri: file.uri }),
  });
});
afterEach(() => jest.restoreAllMocks());

describe("the plot, on an Android build with no Google key", () => {
  if (Platform.OS !== "android") return;

  test("a first launch with no server has the French coast under the boat", async () => {
    await openChart(OFF_BREST);
    expect(zoomsDrawn()).toEqual([10]);
    expect(drawn("plot-vector")).toBeTruthy();
    expect(drawn("native-map")).toBeNull();
    expect(screen.getByTestId("chart-credits")).toHaveTextContent(
      /Not for navigation.*GSHHG/,
    );
  });

  test("an area seen online, and the waters around it, are there offline until they are cleared", async () => {
    serveTiles();
    await openChart(CHICAGO);
    await wait(240_000);
    await kill();
    await setOnline(false);
    await openChart({ ...CHICAGO, lat: 41.91 });
    expect(zoomsDrawn()).toEqual([12]);

    await kill();
    await launch({ path: "settings" });
    expect(screen.getByTestId("chart-storage")).toHaveTextContent(
      /0\.7 MB of 50 MB/,
    );
    await press("chart-storage-clear");
    await press("chart-storage-confirm");
    expect(screen.getByTestId("chart-storage")).toHaveTextContent(
      /0\.0 MB of 50 MB/,
    );
    expect(filesIn("chart-v1")).toEqual([]);
  });

  test("a corrupt tile gives way to a coarser one, and is replaced when the link returns", async () => {
    serveTiles();
    await openChart(CHICAGO);
    await kill();
    for (const path of filesIn("chart-v1"))
      disk.files.get(path).bytes[100] ^= 1;
    await setOnline(false);
    await openChart(CHICAGO);
    expect(zoomsDrawn()).toEqual([6]);
    await setOnline(true);
    await settle();
    expect(zoomsDrawn()).toEqual([12]);
  });

  test("nothing is fetched ahead while someone is in the water", async () => {
    serveTiles();
    await launch();
    await gpsFix(CHICAGO);
    await press("mob-button");
    await wait(15_000);
    expect(server.received("GET /tiles/:z/:x/:y.png")).toEqual([]);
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
    };
    // On Android, a setter with an empty body is how the library ignores a prop.
    const reader = (prop) =>
      Platform.select({
        android: new RegExp(`void set${prop}\\([^)]*\\) \\{\\s*[^\\s}/]`, "i"),
        ios: new RegExp(`[.(]${prop}\\b`),
      });
    const unread = Object.entries(given).flatMap(([component, [props]]) =>
      Object.keys(props)
        .filter((prop) => !/^(children|style|testID|on[A-Z].*)$/.test(prop))
        .filter((prop) => !reader(prop).test(nativeSource(component)))
        .map((prop) => `${component}.${prop}`),
    );
    // That one is read at creation, and the map is made again when it changes.
    expect(unread).toEqual(
      Platform.OS === "android" ? ["MapView.userInterfaceStyle"] : [],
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
    const [{ tileCachePath }] = shapes("UrlTile");
    const png = new File(`file://${tileCachePath}/10/498/354`).bytesSync();
    const night = makePalette(CHART_COLOURS.night.tiles, { names: false });
    expect(png).toEqual(toPng(pixelsFromPng(png), night));
    expect(Math.max(...night.filter((_, at) => at % 3 > 0))).toBeLessThan(64);
  });

  test("the plot stands in where the library would be blank, until tiles come", async () => {
    await setOnline(false);
    await openChart(CHICAGO);
    expect([drawn("native-map"), zoomsDrawn()]).toEqual([null, [6]]);
    serveTiles();
    await setOnline(true);
    await settle();
    expect([Boolean(map()), zoomsDrawn()]).toEqual([true, []]);
  });

  test("with no tiles at all, the grid, the boat and the casualty are drawn", async () => {
    disk.files.clear();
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

  test("with a full disk, the plot shows the tiles from memory and asks for none twice", async () => {
    serveTiles();
    disk.full = true;
    await openChart(CHICAGO);
    await wait(5000);
    expect([drawn("native-map"), zoomsDrawn()]).toEqual([null, [12]]);
    const paths = server
      .received("GET /tiles/:z/:x/:y.png")
      .map(({ path }) => path);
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
    serveTiles();
    await openNativeMap({ lat: -16.8, lon: 179.999 });
    await wait(60_000);
    await gpsFix({ lat: -16.8, lon: -179.999, ...UNDER_WAY });
    const sides = shapes("Polyline").map(({ coordinates }) => [
      ...new Set(coordinates.map(({ longitude }) => Math.sign(longitude))),
    ]);
    expect(sides).toEqual([[1], [-1], [-1]]);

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
