import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import * as Location from "expo-location";
import { tray } from "expo-notifications";
import { sendSMSAsync } from "expo-sms";

import { askForHelp, desk, expectStatus, writeRequest } from "#testing/help";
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
import { useHealth } from "~/stores/health";

const posts = () => server.received("POST /assistance").map(({ body }) => body);
const never = () => new Promise(() => {});

describe("the form", () => {
  test("names what is wrong, keeps what was typed over a kill, and sends once on a double tap", async () => {
    server.start();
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

    expect(desk.cases()).toMatchObject([
      { reason: "grounding", personsOnBoard: 50, note: "on the sand" },
    ]);
    expect(desk.detail().contacts).toHaveLength(1);
    expectStatus("Received by the desk");
  });

  test("a medical request shows sea rescue first, and still goes with location refused", async () => {
    Location.system.status = "denied";
    server.start();
    await launch({ path: "help" });
    expect(isShown("position-unavailable")).toBe(true);
    await press("help-request");
    await press("request-reason-medical");
    expect(isShown("request-rescue-first")).toBe(true);
    await writeRequest({ reason: "medical" });

    expect(desk.cases()).toMatchObject([{ lat: null, lon: null }]);
    await press("request-status-rescue-first");
    expect(isShown("distress-call-short")).toBe(true);
  });

  test("what has been said since replaces what an old draft says", async () => {
    await launch({ path: "help/request" });
    await type("request-pob", "4");
    await press("request-situation-drifting");
    await type("request-note", "engine dead");
    await kill();
    await launch({ path: "help" });
    await press("help-call-desk");
    await type("desk-pob", "6");
    await press("case-situation-aground");
    await press("desk-write-towing");
    expect(shown("request-situation-aground")).toBeChecked();
    expect(shown("request-pob").props.value).toBe("6");
    expect(shown("request-note").props.value).toBe("engine dead");
  });
});

describe("the outbox", () => {
  test.each([
    [
      "is slow",
      1,
      (real) => new Promise((resolve) => setTimeout(resolve, 5000)).then(real),
    ],
    ["answers 401", 2, () => ({ status: 401, data: { message: "Expired" } })],
    ["answers 500", 2, () => ({ status: 500 })],
    ["drops its reply", 2, (real) => Promise.reject(real())],
    ["is behind a proxy that refuses", 2, () => ({ status: 400, data: "<p>" })],
  ])(
    "a server that %s stores the request exactly once",
    async (_what, attempts, fault) => {
      server.start();
      await launch({ path: "help/request" });
      await wait(1100);
      server.on("POST /assistance", (_request, real) => {
        server.off("POST /assistance");
        return fault(real);
      });
      await writeRequest();
      await wait(15_000);

      expectStatus("Received by the desk");
      expect(posts()).toHaveLength(attempts);
      expect([desk.cases().length, desk.detail().contacts.length]).toEqual([
        1, 1,
      ]);
      expect(sendSMSAsync).not.toHaveBeenCalled();
    },
  );

  test("a server that always takes over 15 s gets it too, after the SMS was offered", async () => {
    sendSMSAsync.mockResolvedValue({ result: "unknown" });
    server.on("POST /assistance", async (_request, real) => {
      await new Promise((resolve) => setTimeout(resolve, 20_000));
      return real();
    });
    await askForHelp();
    await wait(15_000);
    expect(isShown("request-sms-question")).toBe(true);
    await wait(40_000);
    expectStatus("Received by the desk");
    expect(isShown("request-sms-question")).toBe(false);
  });

  test("a Wi-Fi sign-in page is not the desk", async () => {
    server.on("POST /assistance", () => ({ data: "<html>Welcome</html>" }));
    await askForHelp();
    expectStatus("Not sent yet");
    server.off("POST /assistance");
    await wait(10_000);
    expectStatus("Received by the desk");
  });

  test("with a link but a silent server, SMS and call are offered while it tries", async () => {
    server.on("POST /assistance", never);
    await askForHelp();
    expectStatus("Not sent yet");
    expect(isShown("request-sms-now")).toBe(true);
    await press("request-call");
    expect(openURL).toHaveBeenCalledWith("tel:+33199001234");
  });

  test("it is attempted even when the phone says that it has no link", async () => {
    server.start();
    await launch({ path: "help/request" });
    act(() => useHealth.setState({ online: false }));
    await writeRequest();
    expectStatus("Received by the desk");
  });

  test("it survives a kill, and goes late with its original time and position", async () => {
    await askForHelp({ online: false });
    await kill();
    sleep(3600_000);
    await launch();
    await gpsFix({ lat: 48.4, lon: -4.8 });
    expect(shown("request-banner")).toHaveTextContent(/Not sent yet/);
    await setOnline(true);

    await wait(2000);
    expect(desk.cases()).toMatchObject([
      {
        ...OFF_BREST,
        createdAt: new Date(NOW).toISOString(),
        position: { lat: 48.4, lon: -4.8 },
      },
    ]);
    expect(tray.shown().map(({ content }) => content.title)).toContain(
      "Received by the desk",
    );
  });

  test("a disk that never answers does not hold it back", async () => {
    server.start();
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
    await askForHelp();
    expectStatus(/refused/);
    expect(isShown("request-call")).toBe(true);
    await wait(5000);
    const tried = posts().length;
    await wait(9000);
    expect(posts()).toHaveLength(tried);
    await wait(1000);
    expect(sendSMSAsync).toHaveBeenCalledTimes(1);
  });
});

describe("the SMS", () => {
  test("an unknown result claims nothing, and the request is retried until the answer is yes", async () => {
    sendSMSAsync.mockResolvedValue({ result: "unknown" });
    server.on("POST /assistance", () => ({ status: 503 }));
    await askForHelp();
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
    const { reference } = desk.paste(sendSMSAsync.mock.lastCall[1]);
    expect(shown("desk-reference")).toHaveTextContent(reference);

    server.off("POST /assistance");
    await wait(10_000);
    expectStatus("Received by the desk");
    expect(desk.cases()).toHaveLength(1);
  });

  test("a cancellation with the question unanswered is not done until the desk that has the text knows", async () => {
    sendSMSAsync.mockResolvedValue({ result: "unknown" });
    await askForHelp({ online: false });
    await press("request-sms-now");
    sleep(70_000);
    await gpsFix({ ...OFF_BREST, lat: 48.3586 });
    await press("request-sms-now");
    for (const [, text] of sendSMSAsync.mock.calls) desk.paste(text);
    await press("request-cancel");
    await press("request-cancel-confirm");
    expectStatus(/the desk does not know yet/);
    expect(shown("request-status-detail")).toHaveTextContent(/your text/);
    expect(tray.pending()).toEqual([]);

    await setOnline(true);
    expectStatus("Cancelled");
    expect(desk.cases()).toMatchObject([{ stage: "cancelled" }]);
  });

  test.each([
    ["sent", "Sent by SMS"],
    ["cancelled", "Not sent yet"],
  ])("a composer that answers %s is believed", async (result, status) => {
    sendSMSAsync.mockResolvedValue({ result });
    await askForHelp({ online: false });
    await press("request-sms-now");
    expectStatus(status);
    expect(isShown("request-sms-question")).toBe(false);
  });

  test("killed while the composer is open, the app still asks", async () => {
    sendSMSAsync.mockImplementation(never);
    await askForHelp({ online: false });
    await press("request-sms-now");
    await kill();
    await launch();
    await press("request-banner");
    expect(isShown("request-sms-question")).toBe(true);
    expect(sendSMSAsync).toHaveBeenCalledTimes(1);
  });

  test("a composer that fails leaves the number and the text to copy, and a call to the desk", async () => {
    sendSMSAsync.mockRejectedValue(new Error("No SMS application"));
    await askForHelp({ online: false, fix: null });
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
    await askForHelp({ online: false, fix: null });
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
    await askForHelp({ online: false });
    await setAppState("background");
    await wait(15_000);
    expect(sendSMSAsync).not.toHaveBeenCalled();
  });
});
