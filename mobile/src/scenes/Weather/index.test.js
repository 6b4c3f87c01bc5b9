import { act } from "@testing-library/react-native";

import { destination, METRES_PER_NM } from "#core/geo.js";
import {
  gpsFix,
  kill,
  launch,
  NOW,
  OFF_BREST,
  press,
  screen,
  server,
  setOnline,
  wait,
} from "#testing/phone";

import { build } from "~/device/build";
import { navigate } from "~/navigation/ref";
import { palettesOf } from "~/theme/palettes";

jest.mock("~/device/reportError");

const HOUR = 3_600_000;
const OFF_HATTERAS = { lat: 35, lon: -75 };
const BREEZE = {
  windKn: 14.2,
  gustKn: 19.6,
  windDirDeg: 250,
  waveM: 1.4,
  pressureHpa: 1012.3,
};
const inHours = (hours) => new Date(NOW + hours * HOUR).toISOString();
const calls = () => server.received("GET /weather");
const shown = (testID) => screen.queryAllByTestId(testID);
const text = (testID) => expect(screen.getByTestId(testID));
const away = (from, miles) => destination(from, miles * METRES_PER_NM, 90);

function serve({ weather, alerts } = {}) {
  server.start();
  server.forecast({ weather: { ...BREEZE, ...weather }, alerts });
}

/** Changes what the real server answers. */
const alterReplies = (change) =>
  server.on("GET /weather", (request, real) => {
    const reply = real();
    return { ...reply, data: { ...reply.data, ...change(request.params) } };
  });

// A jump is believed once a second reading agrees.
async function sailTo(fix) {
  for (let reading = 0; reading < 2; reading++) {
    await wait(1000);
    await gpsFix(fix);
  }
  await wait();
}

async function open(fix, options) {
  await launch({ path: "weather", ...options });
  await sailTo(fix);
}

async function reopenAfter(hours, fix) {
  await kill();
  jest.setSystemTime(NOW + hours * HOUR);
  await open(fix);
}

test("shows 48 hours in the chosen unit, says that warnings are missing, and follows the boat after 20 NM", async () => {
  serve();
  await open(OFF_BREST, { settings: { speedUnit: "kmh" } });
  expect(shown("weather-step")).toHaveLength(17);
  expect(shown("weather-step")[0]).toHaveAccessibleName(
    /force 4, Wind 26 km\/h from 250°, Gusts 36 km\/h, Waves 1\.4 m, 1012 hPa$/,
  );
  expect(shown("weather-wind")[0]).toHaveStyle({ backgroundColor: undefined });
  text("weather-place").toHaveTextContent("Around the boat");
  text("weather-alerts-status").toHaveTextContent(
    /Official warnings not included.*VHF 16/,
  );
  expect(shown("weather-gale-advice")).toHaveLength(0);

  await sailTo(away(OFF_BREST, 19));
  expect(calls()).toHaveLength(1);
  await sailTo(away(OFF_BREST, 21));
  expect(calls()).toHaveLength(2);

  await kill();
  jest.setSystemTime(NOW + 2 * HOUR);
  await launch({ path: "weather" });
  await wait(1000);
  text("weather-place").toHaveTextContent(
    /^Last known position, \d+ (min|h) old/,
  );
});

test("a forecast that arrives for where the boat no longer is, is fetched again", async () => {
  serve();
  server.on(
    "GET /weather",
    (_request, real) =>
      new Promise((resolve) => setTimeout(resolve, 5000, real())),
  );
  await open(OFF_BREST);
  await sailTo(away(OFF_BREST, 60));
  for (let answers = 0; answers < 2; answers++) await wait(5000);
  expect([calls().length, shown("weather-greyed").length]).toEqual([2, 0]);
});

test("force 5 with 28 kn gusts is amber, and force 7 at a chosen point leads to the gale advice with no fix", async () => {
  serve({ weather: { windKn: 19, gustKn: 28 } });
  await launch({ path: "weather?lat=47.5&lon=-3.25" });
  await wait();
  expect(calls()[0].params).toEqual({ lat: "47.50000", lon: "-3.25000" });
  expect(shown("weather-wind")[0]).toHaveStyle({
    backgroundColor: palettesOf(build.brand).day.tones.warning.soft,
  });

  server.on("GET /weather", (_request, real) => {
    const { data } = real();
    return {
      data: {
        ...data,
        steps: data.steps.map((step) => ({ ...step, windKn: 28, waveM: null })),
      },
    };
  });
  await press("weather-refresh");
  expect(shown("weather-step")[0]).toHaveAccessibleName(
    /force 7.*Waves unknown/,
  );
  await press("weather-gale-advice");
  expect(screen.getByText("Gale warning")).toBeOnTheScreen();
});

test("a point read 11 NM off does not stand for the boat, and a failed look-up erases no warning", async () => {
  serve({ alerts: [{ event: "Gale Warning", ends: inHours(12) }] });
  const point = away(OFF_HATTERAS, 11);
  alterReplies(({ lon }) => lon > -74.9 && { alerts: [] });
  await launch({ path: `weather?lat=${point.lat}&lon=${point.lon}` });
  await sailTo(OFF_HATTERAS);
  text("weather-alerts-status").toHaveTextContent(/^No US alert listed/);
  await act(async () => navigate("Weather", {}));
  await wait();
  text("weather-alert").toHaveTextContent(/^Gale WarningIn force until/);

  alterReplies(() => ({ alertsStatus: "unavailable", alerts: [] }));
  await press("weather-refresh");
  text("weather-alert").toHaveTextContent(/^Gale Warning.*Last confirmed/s);
  text("weather-alerts-status").toHaveTextContent(/^Alerts unavailable/);

  server.off("GET /weather");
  await wait(95_000);
  expect([calls().length, shown("weather-alerts-status")]).toEqual([4, []]);
});

test("a warning with no end outlives its bulletin, which is fetched again; offline, the table is greyed and shortens", async () => {
  serve({
    alerts: [
      {
        event: "Hurricane Warning",
        expires: inHours(1),
        description: "Seas\n9 ft",
      },
      { event: "Small Craft Advisory", ends: inHours(1.5) },
    ],
  });
  await open(OFF_HATTERAS);
  await press("weather-alert-details");
  expect(shown("weather-alert")[0]).toHaveTextContent(
    /^Hurricane WarningIn force until further notice.*Seas 9 ft/,
  );
  await setOnline(false);
  text("weather-greyed").toHaveTextContent(/Offline/);

  await reopenAfter(2, OFF_HATTERAS);
  text("weather-alert").toHaveTextContent(
    /^Hurricane WarningMay still be in force/,
  );
  text("weather-alerts-status").toHaveTextContent(
    /^Alerts checked 119 min ago/,
  );
  await setOnline(true);
  expect(calls()).toHaveLength(2);

  await setOnline(false);
  await reopenAfter(6, OFF_HATTERAS);
  text("weather-greyed").toHaveTextContent(
    /over 3 hours old.*cannot be reached/,
  );
  expect([shown("weather-day"), shown("weather-gale-advice").length]).toEqual([
    [],
    1,
  ]);
  expect(shown("weather-step").length).toBeLessThan(17);
});

test("an hour-old look-up makes no call and is no all-clear, nor is one at an old position, and a failed Refresh keeps trying", async () => {
  serve();
  await open(OFF_HATTERAS);
  await reopenAfter(1, OFF_HATTERAS);
  text("weather-alerts-status").toHaveTextContent(
    /^Alerts checked (59|60) min ago.*may have been issued/,
  );
  expect(calls()).toHaveLength(1);

  server.on("GET /weather", () => ({
    data: "<html>Welcome to the marina</html>",
  }));
  await press("weather-refresh");
  text("weather-problem").toHaveTextContent(/keeps trying/);
  server.off("GET /weather");
  await wait(12_000);
  expect([calls().length, shown("weather-problem")]).toEqual([3, []]);
  text("weather-alerts-status").toHaveTextContent(
    /^Alerts not checked for where you are/,
  );
  await sailTo(OFF_HATTERAS);
  text("weather-alerts-status").toHaveTextContent(/^No US alert listed/);
});

test("with no forecast it gives the reason and tries again, and an old run is greyed and dated", async () => {
  serve();
  server.on("GET /weather", () => ({
    status: 503,
    data: { code: "downloading", message: "No forecast" },
  }));
  await open(OFF_BREST);
  text("weather-empty").toHaveTextContent(/downloading NOAA’s forecast/);

  alterReplies(() => ({ modelRunAt: inHours(-60) }));
  await wait(10_000);
  text("weather-greyed").toHaveTextContent(
    /^This forecast is 2 d old.*The table ends/,
  );
  text("weather-updated").toHaveTextContent(/^Updated (Sun|Mon) /);
  expect(shown("weather-day")).toHaveLength(0);
});

/** Answers as a server with no forecast does: 503, with the real server's alerts. */
const loseForecast = (changes) =>
  server.on("GET /weather", (_request, real) => {
    const { steps, modelRunAt, source, ...lookUp } = real().data;
    return {
      status: 503,
      data: { code: "absent", message: "No forecast", ...lookUp, ...changes },
    };
  });

test("with no forecast, a warning is shown all the same, and outlasts a failed look-up and a restart", async () => {
  serve({ alerts: [{ event: "Gale Warning", ends: inHours(12) }] });
  loseForecast();
  await open(OFF_HATTERAS);
  text("weather-empty").toHaveTextContent(/could not get a forecast/);
  text("weather-alert").toHaveTextContent(/^Gale WarningIn force until/);
  expect(shown("weather-gale-advice")).toHaveLength(1);

  loseForecast({ alertsStatus: "unavailable", alerts: [] });
  await press("weather-retry");
  text("weather-alerts-status").toHaveTextContent(/^Alerts unavailable/);
  await setOnline(false);
  await reopenAfter(1, OFF_HATTERAS);
  text("weather-alert").toHaveTextContent(/^Gale Warning.*Last confirmed/s);

  alterReplies(() => ({ alertsStatus: "unavailable", alerts: [] }));
  await setOnline(true);
  expect(shown("weather-step").length).toBeGreaterThan(0);
  text("weather-alert").toHaveTextContent(/^Gale Warning.*Last confirmed/s);
});

test("a saved forecast stays under the alerts that come without a new one", async () => {
  serve({ alerts: [{ event: "Gale Warning", ends: inHours(12) }] });
  alterReplies(() => ({ alerts: [] }));
  await open(OFF_HATTERAS);
  loseForecast();
  await reopenAfter(4, OFF_HATTERAS);
  text("weather-greyed").toHaveTextContent(/over 3 hours old/);
  text("weather-alert").toHaveTextContent(/^Gale WarningIn force until/);
  expect(shown("weather-alerts-status")).toEqual([]);

  loseForecast({ alerts: [] });
  await press("weather-refresh");
  expect(shown("weather-alert")).toEqual([]);
  text("weather-alerts-status").toHaveTextContent(/^No US alert listed/);
});

test("a fresh forecast whose last step has passed is asked for again", async () => {
  serve();
  alterReplies(() => ({ steps: [{ ...BREEZE, time: inHours(-2.5) }] }));
  await open(OFF_BREST);
  expect(shown("weather-step")).toHaveLength(1);
  loseForecast();
  await reopenAfter(1, OFF_BREST);
  text("weather-empty").toHaveTextContent(/could not get a forecast/);
});
