import AsyncStorage from "@react-native-async-storage/async-storage";
import { within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";

import centres from "#core/rescue/centres.json";
import * as ranking from "#core/rescue/ranking.js";
import {
  gpsFix,
  kill,
  launch,
  OFF_BREST,
  press,
  screen,
  server,
  wait,
} from "#testing/phone";
import { STORAGE_KEYS } from "~/storage/keys";

jest.mock("#core/rescue/ranking.js", () => {
  const actual = jest.requireActual("#core/rescue/ranking.js");
  return { ...actual, shortlist: jest.fn(actual.shortlist) };
});

const renamed = (version) => ({
  version,
  items: centres.items.map((centre) => ({
    ...centre,
    name: `New ${centre.name}`,
  })),
});
const firstCentre = () => screen.getAllByTestId("distress-centre")[0];
const script = () => screen.getByTestId("distress-mayday");

async function openAt(fix, settings) {
  await launch({ path: "distress", settings });
  await gpsFix(fix);
  await wait(1000);
}

test("the position is read out in degrees and minutes, whatever the settings", async () => {
  await openAt(OFF_BREST, { coordFormat: "dd" });
  expect(screen.getByTestId("distress-lon")).toHaveTextContent(
    "004° 47.250' W",
  );
  await press("distress-say");
  expect(screen.getByTestId("script-digits")).toHaveTextContent(
    /four eight degrees/,
  );
  await press("distress-script-fr");
  expect(screen.getByTestId("distress-mayday")).toHaveTextContent(
    /Ma position est 48° 21,500' N 004° 47,250' O à 14:03 UTC/,
  );
  expect(screen.getByText(/^Ma position est/).props.children).toContain(
    "48°\u00a021,500'\u00a0N 004°\u00a047,250'\u00a0O",
  );
});

test("off Saint-Malo, Jersey is nearest, Corsen is in charge and 196 leads", async () => {
  await openAt({ lat: 48.7, lon: -2.05 });
  expect(firstCentre()).toHaveTextContent(/^Jersey/);
  expect(screen.getByTestId("distress-in-charge")).toHaveTextContent(
    /^CROSS Corsen.*In charge here/,
  );
  expect(screen.getByTestId("distress-call-short")).toHaveTextContent(
    /196France/,
  );
});

test("off Venice, Italy's number leads and Rijeka's row dials nothing", async () => {
  await openAt({ lat: 45.4, lon: 12.45 });
  expect(firstCentre()).toHaveTextContent(/^MRCC Rijeka/);
  expect(within(firstCentre()).queryByTestId("centre-call")).toBeNull();
  await press("distress-call-short");
  expect(openURL).toHaveBeenCalledWith("tel:1530");
});

test("the script's digits stay still while they are read out, and PAN-PAN is a tap away", async () => {
  await openAt(OFF_BREST);
  await press("distress-say");
  await gpsFix({ ...OFF_BREST, lat: OFF_BREST.lat + 0.0002 });
  expect(script()).toHaveTextContent(/48° 21.500' N/);
  await wait(60_000);
  await gpsFix({ ...OFF_BREST, lat: OFF_BREST.lat + 0.001 });
  await press("script-kind-panpan");
  expect(script()).toHaveTextContent(/^PAN-PAN.*48° 21.560' N/);
});

test("when the dialer will not open, the number is shown to copy", async () => {
  openURL.mockRejectedValue(new Error("No activity found"));
  await openAt(OFF_BREST);
  await press("distress-call-short");
  expect(screen.getByTestId("outgoing-address")).toHaveTextContent("196");
  await press("outgoing-copy");
  expect(setStringAsync).toHaveBeenCalledWith("196");
});

describe("the refreshed list", () => {
  test("is kept for later runs, and asked for again by its ETag", async () => {
    server.on("GET /rescue-centres", () => ({
      data: renamed("2027-02-01T00:00:00Z"),
      headers: { etag: '"v2"' },
    }));
    await openAt(OFF_BREST);
    await kill();
    server.on("GET /rescue-centres", () => ({ status: 304 }));
    await openAt(OFF_BREST);
    expect(firstCentre()).toHaveTextContent(/^New CROSS Corsen/);
    expect(
      server.received("GET /rescue-centres").at(-1).headers["If-None-Match"],
    ).toBe('"v2"');
  });

  test.each([
    ["an error", { status: 500 }],
    ["a marina's login page", { data: "<html>Welcome</html>" }],
    ["an empty list", { data: { version: "2027-02-01T00:00:00Z", items: [] } }],
    [
      "a broken list",
      {
        data: {
          version: "2027-02-01T00:00:00Z",
          items: [{ id: "x", name: "X" }],
        },
      },
    ],
  ])("is never replaced by %s", async (_name, answer) => {
    server.on("GET /rescue-centres", () => answer);
    await openAt(OFF_BREST);
    expect(server.received("GET /rescue-centres")).toHaveLength(1);
    expect(firstCentre()).toHaveTextContent(/^CROSS Corsen/);
  });
});

test.each([
  "{not json",
  "null",
  '{"version":1,"state":{"copy":7,"saved":7,"speedUnit":7}}',
])("the app starts with %s in every entry", async (text) => {
  await AsyncStorage.multiSet(
    Object.values(STORAGE_KEYS).map((key) => [key, text]),
  );
  await openAt(OFF_BREST);
  expect(firstCentre()).toHaveTextContent(/^CROSS Corsen/);
});

test("a crash leaves MOB, Help and the short numbers, and can be retried", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  ranking.shortlist.mockImplementation(() => {
    throw new Error("A fault in the screen");
  });
  await openAt(OFF_BREST);
  expect(screen.getByTestId("crash")).toHaveTextContent(/Call 196/);
  expect(screen.getByTestId("mob-button")).toBeOnTheScreen();
  expect(screen.getByTestId("bar-help")).toBeOnTheScreen();

  ranking.shortlist.mockImplementation((ranked) => ranked.slice(0, 1));
  await press("crash-retry");
  expect(firstCentre()).toHaveTextContent(/^CROSS Corsen/);
  logged.mockRestore();
});

test("the place in words stands under the coordinates, and in the script in its language", async () => {
  await openAt({ lat: 47.484, lon: -3.156 });
  expect(screen.getByTestId("distress-place")).toHaveTextContent(
    "1.5 NM west of Quiberon",
  );
  await press("distress-say");
  await press("distress-script-fr");
  expect(script()).toHaveTextContent(/1,5 milles? .*à l.ouest de Quiberon/);
});

test("a rough position is shown and read out as approximate", async () => {
  await openAt({ ...OFF_BREST, accuracy: 3000 });
  expect(screen.getByTestId("distress-doubt")).toHaveTextContent(
    "may be 3.0 km out",
  );
  await press("distress-say");
  expect(script()).toHaveTextContent(/My approximate position is 48°/);
});

test("a position 65 minutes old is given with its age, and still sorts the list", async () => {
  await openAt(OFF_BREST);
  await kill();
  jest.setSystemTime(Date.now() + 65 * 60_000);
  await launch({ path: "distress" });
  expect(screen.getByTestId("distress-doubt")).toHaveTextContent(/65 min old/);
  expect(firstCentre()).toHaveTextContent(/^CROSS Corsen/);
  expect(screen.getByTestId("distress-from-old")).toBeOnTheScreen();
  await press("distress-say");
  expect(script()).toHaveTextContent(
    /My last known position is 48° 21.500' N .* at 14:03 UTC, 65 min old/,
  );
});
