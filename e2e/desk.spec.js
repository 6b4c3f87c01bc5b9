// Both ends at once: the boater's phone on one page, the operator's console on another.
import { shortReference } from "#core/assistance/reference.js";

import { DESK_SCREEN, openConsole } from "./support/console.js";
import { test as base, expect, OFF_BREST } from "./support/fixtures.js";

const test = base.extend({
  desk: async ({ browser, standIn }, use) => {
    const page = await browser.newPage(DESK_SCREEN);
    await openConsole(page, standIn);
    await use(page);
    await page.close();
  },
});

const stored = (standIn) =>
  standIn.db.selectFrom("assistance").selectAll().execute();

async function openHelp(phone) {
  await phone.open("");
  await expect(phone.page.getByTestId("map-lat")).toHaveText(/\d/);
  await phone.page.getByTestId("map-help").click();
}

async function writeRequest(phone) {
  const { page } = phone;
  await openHelp(phone);
  await page.getByTestId("help-request").click();
  await page.getByTestId("request-reason-towing").click();
  await page.getByTestId("request-pob").fill("3");
  await page.getByTestId("request-note").fill("engine <b>dead</b>");
}

test("the operator has the boat on screen as the call starts", async ({
  page,
  phone,
  desk,
}) => {
  await openHelp(phone);
  await page.getByTestId("help-call-desk").click();
  await expect.poll(() => phone.links).toEqual(["tel:+33199001234"]);

  await expect(desk.getByTestId("queue-entry")).toHaveText([
    /Phone call.*Unseen/,
  ]);
  await desk.getByTestId("unseen-alarm").click();
  for (const [axis, value] of [
    ["lat", "48° 21.500' N"],
    ["lon", "004° 47.250' W"],
  ]) {
    await expect(page.getByTestId(`desk-${axis}`)).toHaveText(value);
    await expect(desk.getByTestId(`entry-${axis}`)).toHaveText(value);
  }
  const reference = await desk.getByTestId("entry-reference").textContent();
  await expect(page.getByText(reference).last()).toBeVisible();
});

test("a request goes from offline to Seen, and its SMS adds no second entry", async ({
  page,
  phone,
  desk,
  standIn,
}) => {
  await writeRequest(phone);
  await page.context().setOffline(true);
  await page.getByTestId("request-send").click();
  const status = page.getByTestId("request-status");
  await expect(status).toHaveText(/^Not sent yet/);
  await page.getByTestId("request-sms-now").click();
  await expect.poll(() => phone.links).toHaveLength(1);
  expect(await stored(standIn)).toEqual([]);

  await page.context().setOffline(false);
  await expect(status).toHaveText(/^Received by the desk/);
  await desk.getByTestId("queue-entry").click();
  await expect(desk.getByTestId("entry-note")).toHaveText("engine <b>dead</b>");
  // These answer with the status too. Without them, only a push can bring it.
  standIn.fault({ path: /^\/assistance\//, status: 500 });
  await desk.getByTestId("entry-acknowledge").click();
  await expect(status).toHaveText(/^Seen by an operator at \d\d:\d\d/);

  await desk.getByRole("button", { name: "Paste an SMS" }).click();
  await desk
    .getByLabel("The text")
    .fill(decodeURIComponent(phone.links[0].split("body=")[1]));
  await desk.getByRole("button", { name: "Add to the queue" }).click();
  await expect(desk.getByText("The SMS has been merged")).toBeVisible();
  const [row, ...others] = await stored(standIn);
  expect([row.lat, row.lon, others]).toEqual([
    OFF_BREST.lat,
    OFF_BREST.lon,
    [],
  ]);
  await expect(page.getByText(shortReference(row.id)).last()).toBeVisible();
});

const FAULTS = {
  "is slow": { delayMs: 3000 },
  "answers 401": { status: 401 },
  "answers 500": { status: 500 },
  "drops the reply after storing": { dropReply: true },
};
for (const [name, fault] of Object.entries(FAULTS)) {
  test(`a request is stored exactly once by a server that ${name}`, async ({
    page,
    phone,
    standIn,
  }) => {
    standIn.fault({ method: "POST", path: "/assistance", times: 1, ...fault });
    await writeRequest(phone);
    await page.getByTestId("request-send").click();
    await expect(page.getByTestId("request-status")).toHaveText(
      /^Received by the desk/,
    );

    const attempts = standIn.requests.filter(
      ({ path }) => path === "/assistance",
    );
    expect(attempts.length).toBeGreaterThanOrEqual(fault.delayMs ? 1 : 2);
    expect(await stored(standIn)).toHaveLength(1);
  });
}
