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
import { serveWeather } from "#testing/weather";

const HOUR = 3_600_000;
const calls = () => server.received("GET /weather");
const shown = (testID) => screen.queryAllByTestId(testID);

async function sailTo(fix) {
  await wait(1000);
  await gpsFix(fix);
  await wait();
}

async function open(options) {
  await launch({ path: "weather", ...options });
  await sailTo(OFF_BREST);
}

test("shows 48 hours in the chosen unit, says that warnings are missing, and follows the boat after 20 NM", async () => {
  serveWeather();
  await open({ settings: { speedUnit: "kmh" } });
  expect(shown("weather-step")).toHaveLength(17);
  expect(shown("weather-step")[0]).toHaveAccessibleName(
    /force 4, Wind 26 km\/h from 250°, Gusts 36 km\/h, Waves 1\.4 m, 1012 hPa$/,
  );
  expect(screen.getByTestId("weather-alerts-status")).toHaveTextContent(
    /Official warnings not included.*VHF 16/,
  );
  expect(shown("weather-gale-advice")).toHaveLength(0);

  await sailTo(destination(OFF_BREST, 19 * METRES_PER_NM, 270));
  expect(calls()).toHaveLength(1);
  await sailTo(destination(OFF_BREST, 21 * METRES_PER_NM, 270));
  expect(calls()).toHaveLength(2);
});

test("offline it is greyed, loses past steps and ended alerts, and is renewed when the link returns", async () => {
  const alert = {
    title: "Gale Warning",
    severity: "Moderate",
    onset: null,
    area: null,
    description: "Seas\n9 ft",
    expires: new Date(NOW + HOUR).toISOString(),
  };
  serveWeather({ source: "us", alertsStatus: "known", alerts: [alert] });
  await open();
  await press("weather-alert-details");
  expect(screen.getByTestId("weather-alert")).toHaveTextContent(
    /^Gale WarningIn force until.*Seas 9 ft/,
  );
  expect(shown("weather-gale-advice")).toHaveLength(1);
  await setOnline(false);
  expect(screen.getByTestId("weather-greyed")).toHaveTextContent(/Offline/);
  await kill();

  jest.setSystemTime(NOW + 6 * HOUR);
  await open();
  expect(screen.getByTestId("weather-greyed")).toHaveTextContent(
    /over 3 hours old.*cannot be reached/,
  );
  expect([shown("weather-day"), shown("weather-alert")]).toEqual([[], []]);
  expect(shown("weather-step")).toHaveLength(15);

  await setOnline(true);
  expect(shown("weather-greyed")).toHaveLength(0);
  expect(shown("weather-step")).toHaveLength(17);
});

test("with no forecast it gives the reason, invents nothing and tries again by itself", async () => {
  server.on("GET /weather", () => ({
    status: 503,
    data: { code: "downloading" },
  }));
  await open();
  expect(screen.getByTestId("weather-empty")).toHaveTextContent(
    /downloading NOAA’s forecast/,
  );

  server.on("GET /weather", () => ({
    data: "<html>Welcome to the marina</html>",
  }));
  await press("weather-retry");
  expect(screen.getByTestId("weather-empty")).toHaveTextContent(
    /no usable answer/,
  );

  serveWeather({ source: "us", alertsStatus: "unavailable" });
  await wait(30_000);
  expect(screen.getByTestId("weather-alerts-status")).toHaveTextContent(
    /Alerts unavailable/,
  );
  expect(calls()).toHaveLength(3);
});

test("a chosen point needs no fix, and force 7 leads to the gale advice", async () => {
  serveWeather({ step: { windKn: 28, waveM: null } });
  await launch({ path: "weather?lat=47.5&lon=-3.25" });
  await wait();
  expect(calls()[0].params).toEqual({ lat: "47.50000", lon: "-3.25000" });
  expect(shown("weather-step")[0]).toHaveAccessibleName(
    /force 7.*Waves unknown/,
  );

  await press("weather-gale-advice");
  expect(screen.getByText("Gale warning")).toBeOnTheScreen();
});
