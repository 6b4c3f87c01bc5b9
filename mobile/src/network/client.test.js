import { AxiosError, AxiosHeaders } from "axios";

import { callServer } from "./client";
import { http } from "./http";
import { createRetry } from "./retry";

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
let onTheWire;
const paths = () => onTheWire.map(({ url }) => url);

beforeEach(() => {
  jest.useFakeTimers();
  onTheWire = [];
  http.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      const leave = () => (onTheWire = onTheWire.filter((one) => one !== call));
      const call = {
        url: config.url,
        answer(data, status = 200, type = "application/json") {
          leave();
          const headers = AxiosHeaders.from({ "content-type": type });
          const response = { status, data, headers, config };
          if (status < 300) resolve(response);
          else reject(new AxiosError("", "", config, {}, response));
        },
      };
      onTheWire.push(call);
      config.signal?.addEventListener("abort", () => {
        leave();
        reject(new AxiosError("", AxiosError.ERR_CANCELED, config));
      });
    });
});

async function outcome(config, ...reply) {
  const call = callServer({ url: "/", ...config }).catch((error) => error);
  await settle();
  onTheWire[0].answer(...reply);
  return call;
}

test("only our server's replies and refusals count as the server's", async () => {
  const page = ["<html>Harbour Wi-Fi</html>", 200, "text/html"];
  const unreachable = { code: "unreachable" };
  expect(await outcome({}, ...page)).toMatchObject(unreachable);
  expect(await outcome({ responseType: "arraybuffer" }, ...page)).toMatchObject(
    unreachable,
  );
  expect(await outcome({}, page[0], 404)).not.toHaveProperty("status");
  expect(await outcome({ accepts: ({ id }) => id }, {})).toMatchObject(
    unreachable,
  );
  expect(
    await outcome({}, { message: "No.", code: "invalid" }, 400),
  ).toMatchObject({ status: 400, code: "invalid", message: "No." });
  expect((await outcome({}, { id: 1 })).data).toEqual({ id: 1 });
});

test("help cuts off downloads, which start again after it and lose nothing", async () => {
  const tiles = ["/1", "/2", "/3", "/4"].map((url) =>
    callServer({ url, priority: "bulk" }),
  );
  const refresh = callServer({ url: "/contacts" });
  await settle();
  expect(paths()).toEqual(["/1", "/2", "/contacts"]);

  callServer({ url: "/help", method: "post", priority: "help" });
  await settle();
  expect(paths()).toEqual(["/help"]);

  while (onTheWire.length > 0) {
    onTheWire[0].answer({ url: onTheWire[0].url });
    await settle();
  }
  const replies = await Promise.all([...tiles, refresh]);
  expect(replies.map(({ data }) => data.url).join()).toBe(
    "/1,/2,/3,/4,/contacts",
  );
});

test("a retry waits longer each time, as long as the server asks, and ends at a success", async () => {
  const attempt = jest
    .fn()
    .mockRejectedValueOnce({ code: "unreachable" })
    .mockRejectedValueOnce({ code: "unreachable" })
    .mockRejectedValueOnce({ retryAfterSeconds: 50 });
  await createRetry("testing", attempt).start();
  for (const [ms, attempts] of [
    [1000, 2],
    [2000, 3],
    [45_000, 3],
    [5000, 4],
    [600_000, 4],
  ]) {
    await settle(ms);
    expect(attempt).toHaveBeenCalledTimes(attempts);
  }
});

test("a restart abandons an attempt that hangs", async () => {
  const retry = createRetry("testing", (signal) =>
    callServer({ url: "/", signal }),
  );
  const first = retry.start();
  await settle();
  retry.restart();
  await settle();
  expect(onTheWire).toHaveLength(1);
  onTheWire[0].answer({});
  await first;
  await settle(600_000);
  expect(onTheWire).toHaveLength(0);
});
