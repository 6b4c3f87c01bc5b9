import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import * as Location from "expo-location";
import { tray } from "expo-notifications";
import { sendSMSAsync } from "expo-sms";

import { requestSchema } from "#core/assistance/schemas.js";
import { formatClock } from "#core/format/index.js";
import { findProblems } from "#core/validation.js";
import { openDesk, writeRequest } from "#testing/help";
import { isShown, shown, sleep } from "#testing/mob";
import {
  gpsFix,
  kill,
  launch,
  NOW,
  OFF_BREST,
  press,
  screen,
  server,
  setAppState,
  setOnline,
  type,
  wait,
} from "#testing/phone";
import { sendPush } from "#testing/push";
import { useHealth } from "~/stores/health";

const posts = () => server.received("POST /assistance").map(({ body }) => body);
const positions = () => server.received("POST /assistance/:id/positions");
const expectStatus = (text) =>
  expect(shown("request-status")).toHaveTextContent(text);
const never = () => new Promise(() => {});

async function ask({ online = true, fix = OFF_BREST, ...form } = {}) {
  await launch({ path: "help/request" });
  await setOnline(online);
  if (fix) await gpsFix(fix);
  await writeRequest(form);
}

describe("the form", () => {
  test("names what is wrong, keeps what was typed over a kill, and sends once on a double tap", async () => {
    openDesk();
    await launch({ path: "help/request" });
    await type("request-pob", "51");
    await type("request-note", "x".repeat(501));
    await press("request-send");
    for (const error of [/Choose a reason/, /1 to 50/, /At most 500/])
      expect(screen.getByText(error)).toBeOnTheScreen();
    expect(posts()).toEqual([]);

    await press("request-reason-grounding");
    await press("request-pob-fewer");
    await type("request-note", "on the sand");
    await kill();
    await launch({ path: "help/request" });
    fireEvent.press(shown("request-send"));
    await press("request-send");

    expect(posts()).toMatchObject([
      { reason: "grounding", personsOnBoard: 50, note: "on the sand" },
    ]);
    expectStatus("Received by the desk");
  });

  test("a medical request shows sea rescue first, and still goes with location refused", async () => {
    Location.system.status = "denied";
    openDesk();
    await launch({ path: "help" });
    expect(isShown("position-unavailable")).toBe(true);
    await press("help-request");
    await press("request-reason-medical");
    expect(isShown("request-rescue-first")).toBe(true);
    await writeRequest({ reason: "medical" });

    expect(posts()).toMatchObject([{ lat: null, lon: null }]);
    expect(findProblems(requestSchema, posts()[0])).toEqual([]);
    await press("request-status-rescue-first");
    expect(isShown("distress-vhf")).toBe(true);
  });
});

describe("the outbox", () => {
  test("repeats the same post within the 15 s, whatever goes wrong", async () => {
    const replies = [
      () => ({ status: 500 }),
      () => ({ status: 401, data: { message: "Expired" } }),
      () => Promise.reject(new Error("reply lost")),
      () => ({ status: 400, data: "<html>a proxy's page</html>" }),
      ({ body }) => ({ data: { id: body.id, status: "sent" } }),
    ];
    server.on("POST /assistance", (request) => replies.shift()(request));
    await ask();
    await wait(15_000);

    expectStatus("Received by the desk");
    expect(posts()).toHaveLength(5);
    expect(new Set(posts().map(({ id }) => id)).size).toBe(1);
    expect(sendSMSAsync).not.toHaveBeenCalled();
  });

  test("a server that always takes over 15 s gets it too, after the SMS was offered", async () => {
    sendSMSAsync.mockResolvedValue({ result: "unknown" });
    server.on("POST /assistance", async ({ body: { id } }) => {
      await new Promise((resolve) => setTimeout(resolve, 20_000));
      return { data: { id, status: "sent" } };
    });
    await ask();
    await wait(15_000);
    expect(isShown("request-sms-question")).toBe(true);
    await wait(32_000);
    expectStatus("Received by the desk");
    expect(isShown("request-sms-question")).toBe(false);
  });

  test("a Wi-Fi sign-in page is not the desk", async () => {
    server.on("POST /assistance", () => ({ data: "<html>Welcome</html>" }));
    await ask();
    expectStatus("Not sent yet");
    openDesk();
    await wait(10_000);
    expectStatus("Received by the desk");
  });

  test("with a link but a silent server, SMS and call are offered while it tries", async () => {
    server.on("POST /assistance", never);
    await ask();
    expectStatus("Not sent yet");
    expect(isShown("request-sms-now")).toBe(true);
    await press("request-call");
    expect(openURL).toHaveBeenCalledWith("tel:+33199001234");
  });

  test("it is attempted even when the phone says that it has no link", async () => {
    openDesk();
    await launch({ path: "help/request" });
    act(() => useHealth.setState({ online: false }));
    await writeRequest();
    expectStatus("Received by the desk");
  });

  test("it survives a kill, and goes late with its original time and position", async () => {
    openDesk();
    await ask({ online: false });
    await kill();
    sleep(3600_000);
    await launch();
    await gpsFix({ lat: 48.4, lon: -4.8 });
    expect(shown("request-banner")).toHaveTextContent(/Not sent yet/);
    await setOnline(true);

    expect(posts()).toMatchObject([
      { ...OFF_BREST, createdAt: new Date(NOW).toISOString() },
    ]);
    expect(positions()[0].body).toMatchObject({ lat: 48.4, lon: -4.8 });
    expect(tray.shown().map(({ content }) => content.title)).toContain(
      "Received by the desk",
    );
  });

  test("a disk that never answers does not hold it back", async () => {
    openDesk();
    await launch({ path: "help/request" });
    await AsyncStorage.setItem.withImplementation(never, async () => {
      await writeRequest();
      await wait(500);
    });
    expectStatus("Received by the desk");
  });

  test("one that the server finds invalid is not repeated, and goes by SMS", async () => {
    server.on("POST /assistance", () => ({
      status: 400,
      data: { message: "note is too long", field: "note" },
    }));
    await ask();
    expectStatus(/refused/);
    expect(isShown("request-call")).toBe(true);
    await wait(15_000);
    expect(posts()).toHaveLength(1);
    expect(sendSMSAsync).toHaveBeenCalledTimes(1);
  });
});

describe("the SMS", () => {
  test("an unknown result claims nothing, and the request is retried until the answer is yes", async () => {
    sendSMSAsync.mockResolvedValue({ result: "unknown" });
    server.on("POST /assistance", () => ({ status: 503 }));
    await ask();
    await press("request-sms-now");
    expectStatus("Not sent yet");
    expect(shown("request-sms-question")).toHaveTextContent(/press Send/);
    await press("request-sms-question-no");
    await wait(15_000);
    const tried = posts().length;
    await wait(10_000);
    expect(posts().length).toBeGreaterThan(tried);
    expect(new Set(posts().map(({ id }) => id)).size).toBe(1);
    expect(sendSMSAsync).toHaveBeenCalledTimes(1);

    await press("request-sms-now");
    await press("request-sms-question-yes");
    expectStatus("Sent by SMS");
    const desk = openDesk();
    await setOnline(false);
    await setOnline(true);
    await wait(20_000);
    expect(desk.size).toBe(0);
  });

  test.each([
    ["sent", "Sent by SMS"],
    ["cancelled", "Not sent yet"],
  ])("a composer that answers %s is believed", async (result, status) => {
    sendSMSAsync.mockResolvedValue({ result });
    await ask({ online: false });
    await press("request-sms-now");
    expectStatus(status);
    expect(isShown("request-sms-question")).toBe(false);
  });

  test("killed while the composer is open, the app still asks", async () => {
    sendSMSAsync.mockImplementation(never);
    await ask({ online: false });
    await press("request-sms-now");
    await kill();
    await launch();
    await press("request-banner");
    expect(isShown("request-sms-question")).toBe(true);
    expect(sendSMSAsync).toHaveBeenCalledTimes(1);
  });

  test("a composer that fails leaves the number and the text to copy, and a call to the desk", async () => {
    sendSMSAsync.mockRejectedValue(new Error("No SMS application"));
    await ask({ online: false, fix: null });
    await press("request-sms-now");

    expect(shown("outgoing-address")).toHaveTextContent("+33 1 99 00 12 00");
    expect(shown("outgoing-body")).toHaveTextContent(
      "ASSIST towing ? ? 2027-01-06T14:03:22Z POB 3 engine dead",
    );
    expect(isShown("outgoing-copy-body")).toBe(true);
    await press("outgoing-call");
    expect(openURL).toHaveBeenCalledWith("tel:+33199001234");
  });

  test("on another screen a banner offers it, with the fix that has come since", async () => {
    await ask({ online: false, fix: null });
    await press("request-distress");
    expect(isShown("request-banner")).toBe(false);
    await wait(15_000);
    await gpsFix(OFF_BREST);
    expect(sendSMSAsync).not.toHaveBeenCalled();

    expect(shown("request-banner")).toHaveTextContent(/Send by SMS/);
    await press("request-banner");
    expect(sendSMSAsync.mock.calls[0][1]).toMatch(
      /^ASSIST towing 48.35833 -4.78750 2027-01-06T14:03:37Z/,
    );
  });

  test("it does not open over another app", async () => {
    await ask({ online: false });
    await setAppState("background");
    await wait(15_000);
    expect(sendSMSAsync).not.toHaveBeenCalled();
  });
});

describe("once received", () => {
  test("the position follows until the desk closes it, and unseen it suggests a call", async () => {
    const desk = openDesk();
    await ask();
    await wait(14_000);
    await gpsFix({ lat: 48.3584, lon: -4.7876 });
    await wait(2000);
    expect(positions().at(-1).body).toMatchObject({ lat: 48.3584 });

    sleep(102_000);
    await wait(1000);
    expect(isShown("request-unseen")).toBe(false);
    await wait(1000);
    expect(isShown("request-unseen")).toBe(true);
    expect(tray.shown()).toHaveLength(1);

    const at = new Date().toISOString();
    const [status] = desk.values();
    Object.assign(status, { status: "acknowledged", acknowledgedAt: at });
    await setAppState("active");
    expectStatus(`Seen by an operator at ${formatClock(at)}`);
    expect(isShown("request-unseen")).toBe(false);
    expect(tray.shown()).toHaveLength(1);

    status.closedAt = at;
    await setAppState("active");
    expectStatus(/closed by the desk/);
    const sent = positions().length;
    await gpsFix(OFF_BREST);
    await setAppState("active");
    expect(positions()).toHaveLength(sent);
  });

  test("its status comes by push, and what was missed is caught up after a kill", async () => {
    openDesk();
    await ask();
    server.on("GET /assistance/:id", never);
    server.on("POST /assistance/:id/positions", never);
    await wait(1000);
    const at = new Date().toISOString();
    const seen = {
      type: "assistance.status",
      requestId: posts()[0].id,
      status: "acknowledged",
      acknowledgedAt: at,
    };
    await sendPush({ ...seen, requestId: "another" });
    expectStatus("Received by the desk");
    await sendPush(seen);
    expectStatus(`Seen by an operator at ${formatClock(at)}`);
    expect(tray.pending()).toEqual([]);

    await kill();
    await sendPush({ ...seen, passedToRescueAt: at });
    await launch();
    await wait(1000);
    expect(shown("request-banner")).toHaveTextContent(/passed to sea rescue/);
    expect(tray.shown()).toHaveLength(1);
    await act(async () => tray.tap(tray.shown()[0].identifier));
    expectStatus(/^Seen, and passed/);
  });

  test("a cancellation says that the desk does not know until it does", async () => {
    const desk = openDesk();
    await ask();
    await setOnline(false);
    await press("request-cancel");
    await press("request-cancel-confirm");
    expectStatus(/the desk does not know yet/);
    expect(tray.pending()).toEqual([]);

    await setOnline(true);
    expectStatus(/^Cancelled at/);
    expect([...desk.values()][0].cancelledAt).toBeDefined();
  });

  test("a cancellation catches a post that reaches the desk after it", async () => {
    const desk = openDesk();
    server.on("POST /assistance", never);
    await ask();
    await press("request-cancel");
    await press("request-cancel-confirm");
    const [{ id }] = posts();
    desk.set(id, { id, status: "sent" });
    await wait(15_000);

    expect(desk.get(id).cancelledAt).toBeDefined();
    expect(posts()).toHaveLength(1);
    expect(sendSMSAsync).not.toHaveBeenCalled();
  });

  test("a server that has lost it is given it again", async () => {
    const desk = openDesk();
    await ask();
    desk.clear();
    await setAppState("active");
    expect(desk.size).toBe(1);
  });
});
