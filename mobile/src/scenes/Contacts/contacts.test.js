import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { AccessibilityInfo } from "react-native";

import { centreCorrectionSchema } from "#core/directory/schemas.js";
import demo from "#core/insurer/demo.json";
import {
  OFF_BREST,
  gpsFix,
  kill,
  launch,
  press,
  screen,
  server,
  setOnline,
  type,
  wait,
} from "#testing/phone";
import { useAccount } from "~/stores/account";
import { getDesk } from "~/stores/directory";

const [desk, ...others] = demo.contacts;
const answer = (phone, version) => ({
  version,
  items: [{ ...desk, phone }, ...others],
});
const CENTRE_FIELDS = [...centreCorrectionSchema.required, "revision"];
const NEWER = answer("+33199007777", "2027-01-05T00:00:00.000Z");

/** Edits a record as an operator does. */
function change(list, id, fields) {
  server.start();
  const record = server
    .operator("GET", `/operator/${list}`)
    .items.find((item) => item.id === id);
  const editable = list === "contacts" ? Object.keys(record) : CENTRE_FIELDS;
  const body = Object.fromEntries(
    editable.map((field) => [field, record[field]]),
  );
  server.operator("PUT", `/operator/${list}/${id}`, { ...body, ...fields });
}

const row = (id) => within(screen.getByTestId(`contact-row-${id}`));
const shownIds = () =>
  screen
    .queryAllByTestId(/^contact-row-/)
    .map(({ props }) => props.testID.slice(12));
async function pressIn(id, testID) {
  fireEvent.press(row(id).getByTestId(testID));
  await wait();
}

async function search(text) {
  await type("contacts-search", text);
  await wait(100);
}

/** Gives the list room for every row, as scrolling to its end would. */
async function showAllRows() {
  const list = screen.getByTestId("contacts-list");
  fireEvent(list, "layout", { nativeEvent: { layout: { height: 5000 } } });
  fireEvent(list, "contentSizeChange", 320, 5000);
  for (let batch = 0; batch < 16; batch++) await wait(100);
}

test("offline and signed out, the desk is on top and every action has a spoken label", async () => {
  await setOnline(false);
  await launch({ path: "contacts" });
  expect(shownIds()[0]).toBe("assistance-desk");
  expect(
    row("assistance-desk").getByTestId("contact-open-state"),
  ).toHaveTextContent("Open 24 hours");
  await showAllRows();
  fireEvent.press(screen.getByLabelText("Call Crew repatriation"));
  await wait();
  expect(openURL).toHaveBeenLastCalledWith("tel:+33199001240");
  expect(screen.queryAllByRole("button", { name: /\S/ })).toHaveLength(
    screen.getAllByRole("button").length,
  );
  expect(screen.getByTestId("contacts-checked")).toHaveTextContent(
    /came with the app/,
  );
});

test("a refresh changes the desk's number for good, and no bad answer undoes it", async () => {
  change("contacts", "assistance-desk", { phone: "+33199007777" });
  await launch({ path: "contacts" });
  await wait(400);
  expect(row("assistance-desk").getByText("01 99 00 77 77")).toBeOnTheScreen();
  await kill();

  await launch({ path: "contacts" });
  await wait(400);
  expect(
    server.received("GET /contacts").at(-1).headers["If-None-Match"],
  ).toMatch(/^W\//);
  await showAllRows();
  const later = "2027-01-06T00:00:00.000Z";
  for (const response of [
    { status: 500 },
    { data: "<html>Welcome to the marina</html>" },
    { data: { version: later, items: [] } },
    { data: { version: later, items: others } },
    { data: answer(null, later) },
  ]) {
    server.on("GET /contacts", () => response);
    await press("contacts-refresh");
    expect(getDesk().phone).toBe("+33199007777");
    expect(screen.getByTestId("contacts-checked")).toHaveTextContent(
      /^Could not check.*Last checked 6 Jan 2027/,
    );
  }
  server.off("GET /contacts");
  await wait(1000);
  await press("contacts-refresh");
  expect(screen.getByTestId("contacts-checked")).toHaveTextContent(
    /^Last checked/,
  );
});

test("after a restore or a wrong clock, the phone takes what the server has", async () => {
  await launch({ path: "contacts" });
  for (const [phone, year] of [
    ["+33199000001", 2099],
    ["+33199000002", 2025],
  ]) {
    server.on("GET /contacts", () => ({
      data: answer(phone, `${year}-01-01T00:00:00.000Z`),
    }));
    await kill();
    await launch({ path: "contacts" });
    await wait(1100);
    expect(getDesk().phone).toBe(phone);
  }
});

test("checking for changes fetches the rescue centres too, and says so only if it did", async () => {
  server.start();
  server.on("GET /rescue-centres", () => ({ status: 500 }));
  await launch({ path: "contacts" });
  await showAllRows();
  await press("contacts-refresh");
  expect(screen.getByTestId("contacts-checked")).toHaveTextContent(
    /^Could not check/,
  );
  server.off("GET /rescue-centres");
  change("rescue-centres", "fr-corsen", { name: "Corrected" });
  await press("contacts-refresh");
  expect(screen.getByTestId("contacts-checked")).toHaveTextContent(
    /^Last checked/,
  );
  await search("Corrected");
  await showAllRows();
  expect(screen.getByTestId("contact-centre-fr-corsen")).toBeOnTheScreen();
});

test("3,000 local contacts fit in Android's storage, and the nearest is first, offline", async () => {
  const tug = demo.contacts.find(({ kind }) => kind === "towing");
  const network = Array.from({ length: 3000 }, (_, index) => ({
    ...tug,
    id: `tug-${index}`,
    lat: OFF_BREST.lat + (3000 - index) / 60,
    lon: OFF_BREST.lon,
  })).map((contact) => ({ ...contact, lat: Math.min(contact.lat, 80) }));
  server.on("GET /contacts", () => ({
    data: { ...NEWER, items: [desk, ...network] },
  }));
  await launch({ path: "contacts" });
  await wait(1100);
  await kill();
  expect(
    (await AsyncStorage.getItem("marine-assistance/directory")).length,
  ).toBeLessThan(200_000);

  await setOnline(false);
  await launch({ path: "contacts" });
  await gpsFix(OFF_BREST);
  await press("contacts-situation-tow");
  await showAllRows();
  expect(shownIds().slice(0, 3)).toEqual([
    "assistance-desk",
    "tug-2999",
    "tug-2998",
  ]);
  expect(row("tug-2999").getByTestId("contact-place")).toHaveTextContent(
    /^1\.0\d\sNM · Brest/,
  );
  await wait(60_000);
  expect(screen.getByTestId("contacts-local-doubt")).toHaveTextContent(
    /Last known position/,
  );
});

test("words of danger lead to Distress, and a rescue centre never stands in for the desk", async () => {
  await launch({ path: "contacts" });
  const order = () =>
    screen
      .getAllByTestId(/^contact-(row|centre)-|^contacts-(danger|call-desk)$/)
      .map(({ props }) => props.testID);
  await search("cape town");
  expect(order()[0]).toBe("contacts-call-desk");
  await search("pane");
  expect(order()[0]).toBe("contact-row-assistance-desk");
  await search("médecin");
  expect(order()[0]).toBe("contacts-danger");
  await press("contacts-danger");
  expect(screen.getByTestId("distress-call-short")).toBeOnTheScreen();
});

test("search and shortcuts narrow the list, and a dead end offers the desk", async () => {
  await launch({ path: "contacts" });
  await press("contacts-situation-theft");
  expect(shownIds()).toEqual(["claims-service", "theft-line"]);
  await search("ATESTATION");
  expect(shownIds()[0]).toBe("certificates");
  await search("etel");
  expect(screen.getByTestId("contact-centre-fr-etel")).toBeOnTheScreen();
  await search("196");
  await pressIn("sea-rescue", "contact-call");
  expect(openURL).toHaveBeenLastCalledWith("tel:196");
  await search("xylophone");
  expect(screen.getByTestId("contacts-danger")).toBeOnTheScreen();
  await press("contacts-call-desk");
  expect(openURL).toHaveBeenLastCalledWith("tel:+33199001234");
});

test("clearing the search brings everyone back", async () => {
  await launch({ path: "contacts" });
  await search("attestation");
  expect(shownIds()).toEqual(["certificates", "policy-service"]);
  await press("contacts-clear");
  await wait(100);
  expect(shownIds()[0]).toBe("assistance-desk");
  expect(screen.queryByTestId("contacts-clear")).toBeNull();
});

test("a screen reader hears the count once, and not again as the boat moves", async () => {
  await launch({ path: "contacts" });
  const said = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  said.mockClear();
  await search("attestation");
  await wait(1000);
  await gpsFix(OFF_BREST);
  await wait(1000);
  expect(said.mock.calls).toEqual([["Contacts found: 2"]]);
});

test("a long list is drawn as it is scrolled, and a new search starts short again", async () => {
  const office = demo.contacts.find(({ id }) => id === "certificates");
  const offices = Array.from({ length: 60 }, (_, index) => ({
    ...office,
    id: `office-${index}`,
  }));
  server.on("GET /contacts", () => ({
    data: { ...NEWER, items: [desk, ...offices] },
  }));
  await launch({ path: "contacts" });
  const list = screen.getByTestId("contacts-list");
  async function scrollTo(y) {
    fireEvent.scroll(list, { nativeEvent: { contentOffset: { y } } });
    for (let batch = 0; batch < 25; batch++) {
      fireEvent(list, "contentSizeChange", 320, shownIds().length * 200);
      await wait(100);
    }
  }
  fireEvent(list, "layout", { nativeEvent: { layout: { height: 600 } } });
  await scrollTo(0);
  expect(shownIds()).toHaveLength(15);
  await scrollTo(10_000);
  expect(shownIds()).toHaveLength(61);
  await search("attestation");
  expect(shownIds()).toHaveLength(5);
});

test("a contact closes on the minute, offers its alternative, and can still be called", async () => {
  jest.setSystemTime(Date.parse("2027-01-06T17:59:58+01:00"));
  await launch({ path: "contacts" });
  await press("contacts-situation-damage");
  const state = () => row("claims-service").getByTestId("contact-open-state");
  expect(state()).toHaveTextContent(/^Open until/);
  await wait(5000);
  expect(state()).toHaveTextContent(/^Closed, opens Thursday 09:00/);
  expect(
    row("surveys-repairs").getByText("Meanwhile: Assistance desk"),
  ).toBeOnTheScreen();
  await pressIn("claims-service", "contact-call");
  expect(openURL).toHaveBeenLastCalledWith("tel:+33199002000");
});

test("the rescue group follows the boat", async () => {
  server.on("GET /contacts", () => ({ data: { ...NEWER, items: [desk] } }));
  await launch({ path: "contacts" });
  await showAllRows();
  expect(
    screen.getByText(/once the boat’s position is known/),
  ).toBeOnTheScreen();
  await gpsFix(OFF_BREST);
  expect(screen.getAllByTestId(/^contact-centre-/)[0].props.testID).toBe(
    "contact-centre-fr-corsen",
  );
});

test("the claims service gives its hours, an email, a copy and a card", async () => {
  await launch({ path: "claims-service", settings: { language: "fr" } });
  expect(screen.getByTestId("contact-hours")).toHaveTextContent(
    /Mercredi09:00–18:00.*SamediFermé/,
  );
  await press("contact-page-email");
  expect(openURL).toHaveBeenLastCalledWith(
    "mailto:claims@example.com?subject=Service%20sinistres",
  );
  const policy = { policyNumber: "DEMO-0001", boatName: "Sel & Vent" };
  await act(() => useAccount.setState({ policies: [policy] }));
  await press("contact-page-email");
  const [subject, body] = openURL.mock.lastCall[0]
    .split("&")
    .map(decodeURIComponent);
  expect(subject).toMatch(
    /subject=Service sinistres – Sel & Vent – DEMO-0001$/,
  );
  expect(body).toMatch(
    /^body=Bateau\s: Sel & Vent\r\nNuméro de contrat\s: DEMO-0001/,
  );
  await press("contact-copy-phone");
  expect(setStringAsync).toHaveBeenCalledWith("+33 1 99 00 20 00");
  await press("contact-vcard");
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({
    mimeType: "text/x-vcard",
    UTI: "public.vcard",
  });
  expect(await new File(uri).text()).toContain(
    "FN:Demo Marine Insurance – Service sinistres",
  );
});

test("a link to a contact that is gone leads back to the directory", async () => {
  await launch({ path: "contacts/nobody" });
  fireEvent.press(screen.getByLabelText("See all contacts"));
  await wait();
  expect(shownIds()[0]).toBe("assistance-desk");
});
