import { act } from "@testing-library/react-native";
import { battery } from "expo-battery";
import * as Location from "expo-location";
import { tray } from "expo-notifications";
import { keychain } from "expo-secure-store";
import { sendSMSAsync } from "expo-sms";
import { voice } from "expo-speech";

import { formatClock } from "#core/format/index.js";
import { askForHelp, desk, expectStatus } from "#testing/help";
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
import { useEmergencyContacts } from "~/stores/emergencyContacts";
import { endAnchorWatch, useWatch } from "~/stores/watch";

const titles = () => tray.shown().map(({ content }) => content.title);
const thread = () => screen.getAllByTestId("case-message");
const reports = () =>
  [...server.sockets][0].sent.filter(({ type }) => type === "report");

/** A request that the desk has, on a phone whose socket is open. */
async function received(options) {
  await askForHelp(options);
  await wait(1010);
}

let metresNorth = 0;
async function drift(seconds) {
  for (let passed = 0; passed < seconds; passed += 5) {
    await wait(5000);
    metresNorth += 2;
    const lat = OFF_BREST.lat + metresNorth / 111_195;
    await gpsFix({ ...OFF_BREST, lat, speed: 0.43, course: 358 });
  }
}

beforeEach(() => (metresNorth = 0));

test("the status goes from received to closed, and is never full before the end", async () => {
  await received();
  const stepsDone = () =>
    screen.queryAllByTestId("case-step-done", { includeHiddenElements: true });
  sleep(120_000);
  await wait(5000);
  expect(isShown("request-unseen")).toBe(true);
  expect(titles()).toEqual(["Check your request"]);

  await desk.setStatus("acknowledged");
  expectStatus(/^Seen at/);
  expect([stepsDone().length, isShown("request-unseen")]).toEqual([2, false]);

  const etaAt = new Date(Date.now() + 1800_000).toISOString();
  await desk.act("POST", "/dispatch", { provider: "Iroise Marine", etaAt });
  expectStatus(`Help is on its way Iroise Marine, about ${formatClock(etaAt)}`);
  expect(titles()).toEqual(["Help is on its way"]);
  await wait(500);
  expect(voice.spoken.at(-1).text).toMatch(/^Help is on its way. Iroise/);
  sleep(1900_000);
  await wait(5000);
  expectStatus(/was due at/);

  await desk.setStatus("under_tow");
  expectStatus(/^Under tow/);
  expect(stepsDone()).toHaveLength(3);
  await kill();
  await desk.setStatus("closed");
  await launch();
  await wait(1010);
  expect(isShown("request-banner")).toBe(false);
  await act(async () => tray.tap("case-status"));
  expectStatus(/^Closed at/);
  expect(Location.system.tasks.size).toBe(0);
});

test("a message is heard and seen once, and each answer says whether it arrived", async () => {
  await received();
  await press("header-back");
  await desk.write("Is anyone hurt?");
  await wait(500);
  expect(tray.shown()).toContainEqual(
    expect.objectContaining({
      banner: true,
      content: expect.objectContaining({ body: "Is anyone hurt?" }),
    }),
  );
  expect(shown("request-banner")).toHaveTextContent(/New message/);
  expect(desk.detail().messages[0].deliveredAt).toBeTruthy();

  await press("request-banner");
  await setOnline(false);
  await press("case-reply-no");
  await type("case-words", "The anchor is down");
  await kill();
  await launch();
  await press("request-banner");
  await press("case-send");
  expect(thread()[1]).toHaveTextContent(/^No.*Not delivered yet/);

  server.on("POST /assistance", (_request, real) => {
    server.off("POST /assistance");
    return Promise.reject(real());
  });
  await setOnline(true);
  await wait(3000);
  expect(screen.queryByText("Not delivered yet")).toBeNull();
  expect(thread()).toHaveLength(3);
  expect(desk.detail().messages.map((one) => one.text ?? one.quick)).toEqual([
    "Is anyone hurt?",
    "no",
    "The anchor is down",
  ]);
  expect(voice.spoken.filter(({ text }) => /hurt/.test(text))).toHaveLength(1);

  await press("case-reply-worse");
  expect(isShown("case-worse-rescue")).toBe(true);
  await press("case-reply-anchored");
  expect(desk.cases()[0].situation).toBe("anchored");
  expect(useWatch.getState().anchor).not.toBeNull();

  await act(async () => endAnchorWatch());
  await desk.write("Are you holding?");
  expect(useWatch.getState().anchor).toBeNull();
  await press("case-reply-anchored");
  expect(useWatch.getState().anchor).not.toBeNull();
});

test("the position follows with the screen off, for under 100 KB an hour, slows on a low battery, and can be stopped", async () => {
  await received();
  await setAppState("background");
  const posts = server.requests.length;
  await drift(300);
  expect(desk.cases()[0]).toMatchObject({
    battery: 80,
    watch: { state: expect.any(String) },
  });
  expect(desk.cases()[0].position.lat).toBeGreaterThan(OFF_BREST.lat + 9e-4);
  const helpPosts = server.requests
    .slice(posts)
    .filter(({ path }) => path.startsWith("/assistance"));
  expect(helpPosts).toEqual([]);
  // A report's answer and framing take less than 100 bytes.
  const bytes = JSON.stringify(reports()).length + 100 * reports().length;
  expect(bytes * 12).toBeLessThan(100_000);

  battery.level = 0.08;
  await drift(25);
  const before = reports().length;
  await drift(225);
  expect(reports().length - before).toBe(2);

  await setAppState("active");
  expect(shown("case-following")).toHaveTextContent(/spare the battery/);
  await press("case-following");
  expect(shown("case-following")).toHaveTextContent(
    /shore warning needs the app on screen/,
  );
  await drift(120);
  expect(desk.cases()[0].following).toBe(false);
  expect([reports().length, Location.system.tasks.size]).toEqual([0, 0]);
});

test("with no socket the position is posted, and a restored desk is believed and told again", async () => {
  server.socketsBlocked = true;
  await received();
  await desk.setStatus("passed_to_rescue");
  await drift(50);
  expectStatus(/passed to sea rescue/);

  for (const table of ["caseContacts", "casePositions", "cases"])
    server.clearTable(table);
  await drift(50);
  expectStatus("Received by the desk");
  expect(desk.cases()).toMatchObject([{ stage: "received" }]);
});

test("a phone that has lost its secret still reaches the desk, and then stops posting", async () => {
  await received();
  await kill();
  keychain.clear();
  await launch();
  await wait(1010);
  await press("request-banner");
  await press("case-reply-worse");
  expect(thread()[0]).toHaveTextContent(/Delivered/);
  expect(desk.cases()[0]).toMatchObject({
    dangers: ["worse"],
    personsOnBoard: 3,
  });
  const posts = server.received("POST /assistance");
  await wait(30_000);
  expect(server.received("POST /assistance")).toEqual(posts);
});

test("relatives are told the boat, the trouble, the help and the place", async () => {
  await received();
  const contacts = [{ id: "1", name: "Home", phone: "+33639980001" }];
  await act(async () => useEmergencyContacts.setState({ contacts }));
  await press("desk-boat");
  await type("boat-name", "Morgane");
  await press("boat-done");
  await wait(1000);
  await press("case-situation-drifting");
  await press("case-relatives");
  const [numbers, text] = sendSMSAsync.mock.lastCall;
  expect(numbers).toEqual(["+33639980001"]);
  expect(text).toMatch(
    /^Morgane\nWe need a tow. The boat is drifting. 3 people on board. We have asked/,
  );
  expect(text).toMatch(/NM .* of /);
  expect(text).toContain("48° 21.500' N");
});
