import { disk } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { kill, launch, press, wait } from "#testing/phone";
import reportError from "~/device/reportError";

test("the error log outlives a restart, stays small, and holds no position or token", async () => {
  const silenced = jest.spyOn(console, "warn").mockImplementation(() => {});
  await launch();
  for (let count = 0; count < 80; count += 1)
    reportError(`doing job ${count}`, new Error("Failed"));
  const token = "QmFzZS_zaXh0eS1mb3VyIHRva2Vu-G9mIGEgc2Vzc2l";
  const message = `At 48° 21.500' N, -4.7875 https://host/weather?lat=48.358 refused ${token} of anne@example.com`;
  for (let count = 0; count < 500; count += 1)
    reportError(
      "fetching",
      Object.assign(new TypeError(message), { status: 500 }),
    );
  await wait();
  silenced.mockRestore();

  await kill();
  await launch({ path: "settings" });
  await press("settings-error-log");
  const log = disk.files.get(shareAsync.mock.calls[0][0]).bytes.toString();
  expect(log).toContain(
    "×500 fetching\n  TypeError: At #° #.#' N, -#.# <address> refused <secret> of <address> (500)",
  );
  expect(log).not.toMatch(/4\.7875|48\.358|anne|QmFz/);
  expect(log.match(/×/g)).toHaveLength(50);
});
