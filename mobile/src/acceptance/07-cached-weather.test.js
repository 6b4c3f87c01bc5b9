import { formatClock } from "#core/format/index.js";
import {
  gpsFix,
  kill,
  launch,
  NOW,
  OFF_BREST,
  screen,
  server,
  wait,
} from "#testing/phone";

test("Acceptance 7: an hour after a fetch, Weather makes no call and shows the earlier time", async () => {
  server.start();
  server.forecast();
  await launch({ path: "weather" });
  await gpsFix(OFF_BREST);
  await wait();
  await kill();

  jest.setSystemTime(NOW + 3_600_000);
  await launch({ path: "weather" });
  await gpsFix(OFF_BREST);
  await wait(2000);

  expect(screen.getByTestId("weather-updated")).toHaveTextContent(
    `Updated ${formatClock(NOW)}`,
  );
  expect(screen.queryByTestId("weather-greyed")).toBeNull();
  expect(server.received("GET /weather")).toHaveLength(1);
});
