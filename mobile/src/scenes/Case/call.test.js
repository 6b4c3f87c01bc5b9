import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent } from "@testing-library/react-native";
import { canOpenURL, openURL } from "expo-linking";
import { tray } from "expo-notifications";
import { voice } from "expo-speech";
import { AppState, Platform } from "react-native";

import { desk, expectStatus, writeRequest } from "#testing/help";
import { isShown, shown, sleep } from "#testing/mob";
import {
  gpsFix,
  kill,
  launch,
  OFF_BREST,
  press,
  screen,
  server,
  setAppState,
  setOnline,
  type,
  wait,
} from "#testing/phone";
import { STORAGE_KEYS } from "~/storage/keys";
import { useAccount } from "~/stores/account";
import { setCallNotice } from "~/stores/caseActions";
import { getOpenCase } from "~/stores/cases";
import { emailContact } from "~/stores/reachContact";
import { useSettings } from "~/stores/settings";
import { useWatch } from "~/stores/watch";

const dialled = () => openURL.mock.calls.flat();
const OFF_QUIBERON = { lat: 47.48, lon: -3.17 };

async function call() {
  server.start();
  await launch({ path: "help" });
  await press("help-call-desk");
}

test("two taps from the map dial at once, offline, and leave the case and a notification", async () => {
  await launch();
  await setOnline(false);
  await gpsFix(OFF_QUIBERON);
  await wait(1500);
  await press("map-help");
  expect(shown("help-call-desk")).toHaveTextContent(/Sends your position/);
  fireEvent.press(shown("help-call-desk"));
  await wait();
  expect(dialled()).toEqual(["tel:+33199001234"]);
  expect(canOpenURL).not.toHaveBeenCalled();

  expect(shown("desk-lat")).toHaveTextContent("47° 28.800' N");
  expect(shown("desk-place")).toHaveTextContent(/NM .* of /);
  expect(shown("desk-number")).toHaveTextContent("+33 1 99 00 12 34");
  expectStatus("Details not sent yet");
  const [{ content, banner }] = tray.shown();
  expect(banner).toBe(true);
  expect(content.title).toContain(shown("desk-reference").props.children);
  expect(content.body).toMatch(/47° 28.800' N.*003° 10.200' W \(14:03 UTC\)/);
  expect(content.body).toContain(shown("desk-place").props.children);
});

test("behind the dialer the position reaches the desk and the notification, and the voice waits", async () => {
  openURL.mockImplementation(async () => {
    if (Platform.OS === "android") AppState.currentState = "background";
  });
  await call();
  await setAppState("background");
  await wait(19_000);
  await gpsFix(OFF_QUIBERON);
  await desk.write("Stay on the line");
  await wait(2000);
  expect(desk.cases()[0].position).toMatchObject(OFF_QUIBERON);
  const card = tray
    .shown()
    .find(({ identifier }) => identifier === "desk-call");
  expect([card.content.body, card.banner]).toEqual([
    expect.stringContaining("47° 28.800' N"),
    false,
  ]);
  expect(voice.spoken).toEqual([]);
  await setAppState("active");
  await wait(5000);
  expect(voice.spoken[0].text).toMatch(/Stay on the line$/);
});

test("a dialer that fails leaves the number to copy", async () => {
  openURL.mockRejectedValue(new Error("No dialer"));
  await call();
  expect(shown("outgoing-address")).toHaveTextContent("+33 1 99 00 12 34");
  expect(isShown("outgoing-copy")).toBe(true);
});

test("calls and a request made in three taps are one case, which outlasts the hours", async () => {
  await call();
  const reference = shown("desk-reference").props.children;
  await press("desk-call-second");
  await press("desk-write-breakdown");
  await press("request-count-5");
  await press("request-send");
  expect(dialled()).toEqual(["tel:+33199001234", "tel:+33199001235"]);
  expect(desk.cases()).toMatchObject([
    { reference, reason: "breakdown", personsOnBoard: 5 },
  ]);

  await kill();
  sleep(5 * 3600_000);
  await launch();
  await press("request-banner");
  expect(shown("desk-reference")).toHaveTextContent(reference);
});

test("what is entered after dialling reaches the desk, and says so until it has", async () => {
  await call();
  await setOnline(false);
  await type("desk-pob", "6");
  await press("case-situation-aground");
  expect(isShown("case-facts-waiting")).toBe(true);
  await press("desk-boat");
  await type("boat-name", "Morgane");
  await type("boat-mmsi", "227 123");
  await press("boat-done");
  expect(screen.getByText("An MMSI has 9 digits.")).toBeOnTheScreen();
  await type("boat-mmsi", "");
  await type("boat-callback-number", "+33 1 99 00 00 01");
  await press("boat-done");
  await setOnline(true);

  expect(desk.cases()).toMatchObject([
    {
      personsOnBoard: 6,
      situation: "aground",
      boat: { name: "Morgane" },
      callbackNumber: "+33199000001",
    },
  ]);
  expect(isShown("case-facts-waiting")).toBe(false);
  await press("case-panpan");
  expect(shown("distress-mayday")).toHaveTextContent(/PAN-PAN.*Morgane.*6/);
});

test("the first run asks for the boat and a number, which the first request carries", async () => {
  server.start();
  await launch({ firstRun: true });
  await press("onboarding-continue");
  await press("onboarding-continue");
  expect(shown("onboarding-continue")).toHaveTextContent(/Skip/);
  await type("boat-name", "Pen Avel");
  await type("boat-callback-number", "06 39");
  await press("onboarding-continue");
  expect(isShown("map-help")).toBe(false);
  await type("boat-callback-number", "06 39 98 00 01");
  await press("onboarding-continue");
  await press("map-help");
  await press("help-request");
  await writeRequest();
  expect(desk.cases()[0].boat.name).toBe("Pen Avel");
  expect(desk.cases()[0].callbackNumber).toMatch(/6 ?39 ?98 ?00 ?01$/);
});

test("a linked boat needs no card, shows its cover, and is never given another boat's policy", async () => {
  await call();
  expect(isShown("case-tow-advice")).toBe(true);
  const policy = { boatName: "Morgane", policyNumber: "DEMO-0001" };
  const policies = [{ ...policy, verified: true, towingCover: "Up to 20 NM" }];
  await act(async () => useAccount.setState({ policies }));
  await wait(2000);
  expect(desk.cases()).toMatchObject([{ boat: { name: "Morgane" } }]);
  expect(shown("case-cover")).toHaveTextContent(/Up to 20 NM/);
  expect(isShown("case-tow-advice")).toBe(false);

  await press("desk-boat");
  await type("boat-policy-number", "OTHER-7");
  await emailContact({ email: "a@example.com", title: { en: "Claims" } });
  expect(dialled().at(-1)).toContain("OTHER-7");
  expect(dialled().at(-1)).not.toContain("Morgane");
});

test("the desk keeps the boat over a sign-out, and learns of a change of language", async () => {
  await call();
  const policy = { boatName: "Morgane", policyNumber: "DEMO-0001" };
  await act(async () => useAccount.setState({ policies: [policy] }));
  await wait(2000);
  await act(async () => useAccount.setState({ policies: [] }));
  await act(async () => useSettings.setState({ language: "fr" }));
  await press("case-reply-worse");
  expect(desk.cases()).toMatchObject([
    { boat: { name: "Morgane" }, policyNumber: "DEMO-0001", language: "fr" },
  ]);
});

test("Help leads to the directory", async () => {
  await launch({ path: "help" });
  await press("help-contacts");
  expect(isShown("contacts-search")).toBe(true);
});

test("with the notice switched off nothing is sent, even by a tap before storage has loaded", async () => {
  server.start();
  await launch({ path: "help" });
  act(() => setCallNotice(false));
  expect(shown("help-call-desk")).not.toHaveTextContent(/Sends your/);
  await kill();

  let load;
  const loading = new Promise((resolve) => (load = resolve));
  const read = AsyncStorage.getItem.getMockImplementation();
  await AsyncStorage.getItem.withImplementation(
    async (key) => {
      if (key === STORAGE_KEYS.requests) await loading;
      return read(key);
    },
    () => launch({ path: "help" }),
  );
  await press("help-call-desk");
  await wait(2000);
  load();
  await gpsFix(OFF_BREST);
  await wait(2000);
  expect(getOpenCase().contacts).toHaveLength(1);
  expect(desk.cases()).toEqual([]);

  await press("case-following");
  expect(desk.cases()).toHaveLength(1);
});

test("a call that the desk never heard of ends after 12 hours, and its watch with it", async () => {
  await launch({ path: "help" });
  act(() => setCallNotice(false));
  await press("help-call-desk");
  async function putAway(hours) {
    await setAppState("background");
    sleep(hours * 3600_000);
    await setAppState("active");
  }
  await putAway(11);
  expectStatus("Details not sent");
  await putAway(2);
  expectStatus("No longer followed");
  expect(useWatch.getState().report).toBeNull();

  await press("request-call");
  await kill();
  sleep(48 * 3600_000);
  await launch();
  expect(isShown("request-banner")).toBe(false);
  expect(useWatch.getState().report).toBeNull();
});

test("clearing the log keeps what is still open", async () => {
  await call();
  await wait(1010);
  await desk.setStatus("closed");
  await setOnline(false);
  await press("header-back");
  await press("help-request");
  await writeRequest();
  await kill();
  await launch({ path: "help/log" });
  expect(shown("log-call")).toHaveTextContent(/Ref\..*Closed/);
  expect(shown("log-request")).not.toHaveTextContent(/Ref\./);
  await press("log-clear");
  await press("log-clear-confirm");

  expect(isShown("log-call")).toBe(false);
  await press("log-request");
  expectStatus("Not sent yet");
});
