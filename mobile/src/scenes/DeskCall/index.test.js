import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent } from "@testing-library/react-native";
import { canOpenURL, openURL } from "expo-linking";
import { tray } from "expo-notifications";

import { shortReference } from "#core/assistance/reference.js";
import { callNoticeSchema } from "#core/assistance/schemas.js";
import { findProblems } from "#core/validation.js";
import { openDesk, writeRequest } from "#testing/help";
import { isShown, shown, sleep } from "#testing/mob";
import {
  gpsFix,
  kill,
  launch,
  OFF_BREST,
  press,
  screen,
  server,
  setOnline,
  type,
  wait,
} from "#testing/phone";
import { STORAGE_KEYS } from "~/storage/keys";
import { useAccount } from "~/stores/account";
import { setCallNotice, useHelpLog } from "~/stores/helpLog";

const notices = () =>
  server.received("POST /assistance/calls").map(({ body }) => body);
const dialled = () => openURL.mock.calls.flat();

test("two taps from the map dial at once, offline, and leave the card and a notification", async () => {
  await launch();
  await setOnline(false);
  await gpsFix({ ...OFF_BREST, speed: 1, course: 90 });
  await press("map-help");
  expect(shown("help-call-desk")).toHaveTextContent(/sends the desk your/);
  fireEvent.press(shown("help-call-desk"));
  expect(dialled()).toEqual(["tel:+33199001234"]);
  expect(canOpenURL).not.toHaveBeenCalled();
  await wait();

  expect(shown("desk-lat")).toHaveTextContent("48° 21.500' N");
  expect(shown("desk-lon-spoken")).toHaveTextContent(/^zero zero four/);
  expect(shown("desk-details")).toHaveTextContent(/1\.9 kn.*090°/);
  expect(shown("desk-number")).toHaveTextContent("+33 1 99 00 12 34");
  expect(shown("desk-notice")).toHaveTextContent(/not sent yet/);
  const [{ content }] = tray.shown();
  expect(content.title).toContain(shown("desk-reference").props.children);
  expect(content.body).toMatch(/48° 21.500' N.*004° 47.250' W at 14:03 UTC/);
});

test("a dialer that fails leaves the number to copy", async () => {
  openURL.mockRejectedValue(new Error("No dialer"));
  await launch({ path: "help" });
  await press("help-call-desk");
  expect(shown("outgoing-address")).toHaveTextContent("+33 1 99 00 12 34");
  expect(isShown("outgoing-copy")).toBe(true);
});

test("the boat card fills in the notice, the card, the MAYDAY script and the request", async () => {
  openDesk();
  await launch({ path: "boat-card" });
  await type("boat-name", "Morgane");
  await press("boat-type-sail");
  await type("boat-length-m", "9,5");
  await type("boat-mmsi", "227 123");
  await type("boat-call-sign", "fab1234");
  await type("boat-usual-crew", "4");
  await type("boat-callback-number", "+33 1 99 00 00 01");
  await type("boat-policy-number", "DEMO-0001");
  await kill();
  await launch({ path: "boat-card" });
  expect(screen.getByText("An MMSI has 9 digits.")).toBeOnTheScreen();
  await press("boat-done");
  expect(shown("boat-mmsi").props.value).toBe("227 123");
  await kill();

  await launch({ path: "help" });
  await press("help-call-desk");
  const [notice] = notices();
  const boat = { name: "Morgane", type: "sail", lengthM: 9.5 };
  expect(notice.boat).toEqual({ ...boat, callSign: "FAB1234" });
  expect(notice).toMatchObject({
    personsOnBoard: 4,
    policyNumber: "DEMO-0001",
  });
  expect(findProblems(callNoticeSchema, notice)).toEqual([]);
  expect(shown("desk-reference")).toHaveTextContent(shortReference(notice.id));
  expect(shown("desk-boat")).toHaveTextContent("Morgane");
  expect(shown("desk-notice")).toHaveTextContent(/Received by the desk/);

  await press("desk-pob-more");
  await press("desk-distress");
  expect(shown("distress-mayday")).toHaveTextContent(
    /MAYDAY Morgane, call sign FAB1234.*5 persons on board/,
  );
  await kill();

  sleep(13 * 3600_000);
  await launch({ path: "help/request" });
  await press("request-reason-other");
  await press("request-send");
  expect(server.received("POST /assistance")[0].body).toMatchObject({
    boat,
    personsOnBoard: 4,
    callbackNumber: "+33 1 99 00 00 01",
  });
});

test("a boat linked to the account needs no card", async () => {
  openDesk();
  await launch({ path: "help" });
  const policies = [{ boatName: "Morgane", policyNumber: "DEMO-0001" }];
  act(() => useAccount.setState({ policies }));
  await press("help-call-desk");

  expect(shown("desk-policy")).toHaveTextContent("DEMO-0001");
  expect(notices()).toMatchObject([{ boat: { name: "Morgane" } }]);
});

test("not getting through offers sea rescue first, and trying again keeps the reference", async () => {
  const desk = openDesk();
  await launch({ path: "help" });
  await press("help-call-desk");
  await press("desk-through-no");
  expect(shown("desk-other-ways")).toHaveTextContent(
    /Distress.*Call again.*second number.*written request/,
  );
  await press("desk-call-second");
  expect(shown("desk-number")).toHaveTextContent("+33 1 99 00 12 35");
  await press("desk-through-no");
  await press("desk-call-again");
  await press("desk-through-yes");

  expect(dialled().map((link) => link.slice(-2))).toEqual(["34", "35", "34"]);
  expect(desk.size).toBe(1);
  expect(shown("desk-advice")).toHaveTextContent(/Lifejackets/);
  await kill();
  await launch({ path: "help/log" });
  expect(shown("log-call")).toHaveTextContent(/3 tries.*Got through/);
});

test("a notice that could not go within three minutes is dropped", async () => {
  const desk = openDesk();
  await launch({ path: "help" });
  await setOnline(false);
  await press("help-call-desk");
  sleep(181_000);
  await setOnline(true);
  await wait(5000);

  expect(desk.size).toBe(0);
  expect(shown("desk-notice")).toHaveTextContent(/could not be sent/);
});

test("with the notice switched off nothing is sent, even by a tap before storage has loaded", async () => {
  const desk = openDesk();
  await launch({ path: "help" });
  act(() => setCallNotice(false));
  expect(shown("help-call-desk")).not.toHaveTextContent(/sends the desk/);
  await press("help-call-desk");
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
  await wait(2000);

  expect(dialled()).toHaveLength(2);
  expect(useHelpLog.getState().entries).toHaveLength(2);
  expect(desk.size).toBe(0);
});

test("clearing the log keeps what is still open", async () => {
  await launch({ path: "help" });
  await press("help-call-desk");
  await press("desk-through-no");
  await press("desk-write");
  await writeRequest();
  await kill();
  sleep(3600_000);
  await launch({ path: "help/log" });
  await press("log-clear");
  await press("log-clear-confirm");

  expect(isShown("log-call")).toBe(false);
  await press("log-request");
  expect(shown("request-status")).toHaveTextContent("Not sent yet");
});
