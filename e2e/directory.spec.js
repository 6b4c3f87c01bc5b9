import { readFile } from "node:fs/promises";

import { button, holdBack, openConsole } from "./support/console.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

const SATURDAY_NOON = new Date("2027-01-09T12:00:00+01:00");

async function operatorPage(browser, standIn, path, options) {
  const context = await browser.newContext({
    viewport: { width: 1280, height: 900 },
  });
  const page = await context.newPage();
  await openConsole(page, standIn, { path, ...options });
  return page;
}
const field = (page, label) => page.getByLabel(label, { exact: true });
const published = async (standIn, path, id) =>
  (await standIn.call("GET", path)).body.items.find((item) => item.id === id);

test("a number changed in the console is dialled by the phone, also with the server gone", async ({
  browser,
  page,
  phone,
  standIn,
}) => {
  const desk = await operatorPage(browser, standIn, "/contacts");
  await desk.getByRole("link", { name: "Boat claims service" }).click();
  await field(desk, "Phone").fill("01 99 00 77");
  await button(desk, "Save").click();
  await expect(desk.getByText("is not a valid phone number")).toBeVisible();
  await expectAccessible(desk);
  await field(desk, "Phone").fill("+33 (0)1 99 00 77 88");
  await expect(desk.getByTestId("preview")).toContainText("dials +33199007788");
  await button(desk, "Save").click();
  await expect(desk.getByTestId("contact-claims-service")).toContainText(
    "01 99 00 77 88",
  );
  await expectAccessible(desk);
  await desk.context().close();

  // An installed app has its own files; here the page keeps those that it has fetched.
  const files = new Map();
  await page.route("**/app/**", async (route) => {
    const url = route.request().url();
    if (!files.has(url)) {
      const response = await route.fetch().catch(() => null);
      if (!response) return route.abort();
      files.set(url, {
        contentType: response.headers()["content-type"],
        body: await response.body(),
      });
    }
    return route.fulfill(files.get(url));
  });
  const row = page.getByTestId("contact-row-claims-service");
  await phone.open("contacts");
  await expect(row).toContainText("01 99 00 77 88");
  await row.getByTestId("contact-call").click();
  await expect.poll(() => phone.links).toEqual(["tel:+33199007788"]);

  await standIn.stop();
  await page.reload();
  await expect(row).toContainText("01 99 00 77 88");
  await row.getByTestId("contact-call").click();
  await expect
    .poll(() => phone.links)
    .toEqual(["tel:+33199007788", "tel:+33199007788"]);
});

test("at night the search box has a red focus ring, not the browser's white one", async ({
  page,
  phone,
}) => {
  await phone.open("contacts", { settings: { night: true } });
  const search = page.getByTestId("contacts-search");
  await search.click();
  await expect(search).toHaveCSS("outline-style", "solid");
  await expect(search).toHaveCSS("outline-width", "2px");
});

test.describe("in Tahiti", () => {
  test.use({ timezoneId: "Pacific/Tahiti" });

  test("a boater finds a closed contact, its alternative and its card", async ({
    page,
    phone,
  }) => {
    await page.clock.setFixedTime(SATURDAY_NOON);
    await phone.open("contacts", { fix: { lat: -17.5, lon: -149.6 } });
    await page.getByTestId("contacts-search").fill("CLIAMS servise");
    const row = page.getByTestId("contact-row-claims-service");
    await expect(page.getByTestId("contact-row-assistance-desk")).toHaveCount(
      0,
    );
    await expect(row.getByTestId("contact-open-state")).toHaveText(
      "Closed, opens Monday 09:00 (Paris time)",
    );
    await expect(row).toContainText("Sunday 22:00 your time");
    await expectAccessible(page);

    await row.getByTestId("contact-details").click();
    await expect(
      page.getByRole("heading", { name: "Opening hours (Paris time)" }),
    ).toBeVisible();
    await expectAccessible(page);
    const saved = page.waitForEvent("download");
    await page.getByTestId("contact-vcard").click();
    expect(await readFile(await (await saved).path(), "utf8")).toContain(
      "PREF:+33199002000\r\n",
    );

    await page
      .getByTestId("contact-screen")
      .getByTestId("contact-alternative")
      .click();
    await expect.poll(() => phone.links).toEqual(["tel:+33199001234"]);
    await expect(page.getByTestId("desk-number")).toBeVisible();
  });
});

test("an operator adds a contact with a schedule, moves it and removes it", async ({
  browser,
  standIn,
}) => {
  const desk = await operatorPage(browser, standIn, "/contacts");
  await desk.getByRole("link", { name: "Add a contact" }).click();
  await field(desk, "Label, in French").fill("Permanence <b>nuit</b>");
  await field(desk, "Label, in English").fill("Night line");
  // A request comes in: what was typed is still there afterwards.
  await desk.getByRole("navigation").getByRole("link").first().click();
  await desk.goBack();
  await field(desk, "What it is for, in French").fill("La nuit");
  await field(desk, "What it is for, in English").fill("At night");
  await field(desk, "Phone").fill("01 99 00 44 44");
  await desk.getByLabel("Show open or closed").check();
  await field(desk, "Monday, opens at").fill("22:00");
  await field(desk, "Monday, closes at").fill("06:00");
  await button(desk, "Use Monday’s hours until Friday").click();
  await button(desk, "Add a special closure").click();
  await button(desk, "Save").click();
  await expect(desk.getByText("Give a date that exists.")).toBeVisible();
  await field(desk, "First day").fill("2027-12-24");
  await field(desk, "Last day").fill("2027-12-26");
  await button(desk, "Write them from the schedule").click();
  await button(desk, "Save").click();

  await button(desk, "Move Night line up").click();
  await expect(desk.locator("main li").nth(1)).toContainText("Night line");
  const added = (await standIn.call("GET", "/contacts")).body.items[1];
  expect(added).toMatchObject({
    id: expect.stringMatching(/^night-line-/),
    title: { fr: "Permanence <b>nuit</b>" },
    hours: "Monday to Friday, 22:00–06:00",
    schedule: {
      week: { fri: ["22:00-06:00"], sat: [] },
      closures: [{ from: "2027-12-24", to: "2027-12-26" }],
    },
  });

  await desk.getByRole("link", { name: "Night line" }).click();
  await expect(desk.getByText("Contact added")).toBeVisible();
  await button(desk, "Remove").click();
  await button(desk, "Remove the contact").click();
  await expect(desk.getByText("The contact is removed.")).toBeVisible();
  expect(await published(standIn, "/contacts", added.id)).toBeUndefined();
  await button(desk, "Put it back").click();
  await expect(desk.locator("main li").nth(1)).toContainText("Night line");
  await desk.context().close();
});

test("a local contact saved again after a lost answer is stored once, and its history shows the hours", async ({
  page,
  standIn,
}) => {
  await openConsole(page, standIn, { path: "/contacts/_new" });
  await field(page, "Kind").selectOption("towing");
  await field(page, "Label, in English").fill("Made-up tug");
  await field(page, "Phone").fill("Tél. : 01 99 00 45 45");
  await field(page, "Position").fill("47°29,3' N 3°06' W");
  await page.route("**/operator/contacts", async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    await route.fetch();
    return route.abort();
  });
  await button(page, "Save").click();
  await expect(page.getByText("The server did not answer.")).toBeVisible();
  await page.getByLabel("Show open or closed").check();
  await button(page, "Save").click();
  await page.getByRole("link", { name: "Made-up tug" }).click();
  await expect(
    page.getByText("Schedule: — → Monday to Friday, 09:00–18:00"),
  ).toBeVisible();
  const { items } = (await standIn.call("GET", "/contacts")).body;
  expect(items.filter(({ label }) => label === "Made-up tug")).toMatchObject([
    { lat: 47.48833, lon: -3.1 },
  ]);
});

const twoEditors = async (browser, standIn, id) => [
  await operatorPage(browser, standIn, `/contacts/${id}`),
  await operatorPage(browser, standIn, `/contacts/${id}`, {
    email: "second@example.com",
  }),
];

test("two editors of one contact both keep their changes", async ({
  browser,
  standIn,
}) => {
  const [first, second] = await twoEditors(browser, standIn, "theft-line");
  await field(second, "Email").fill("stolen@example.com");
  await field(first, "Phone").fill("01 99 00 66 66");
  await button(first, "Save").click();

  await expect(second.getByTestId("conflict")).toContainText(
    "+33 1 99 00 66 66",
  );
  await button(second, "Save").click();
  await expect(
    second.getByText("someone else changed this record first"),
  ).toBeVisible();
  await button(second, "Bring them in").click();
  await button(second, "Save").click();
  await expect(second.getByTestId("contact-theft-line")).toContainText(
    "01 99 00 66 66stolen@example.com",
  );
  await Promise.all([first, second].map((page) => page.context().close()));
});

test("so do two editors of different days and languages", async ({
  browser,
  standIn,
}) => {
  const [first, second] = await twoEditors(browser, standIn, "claims-service");
  await field(second, "Label, in French").fill("Sinistres");
  await field(second, "Monday, closes at").fill("17:00");
  await field(first, "Label, in English").fill("Claims");
  await field(first, "Tuesday, closes at").fill("16:00");
  await button(first, "Save").click();

  await button(second, "Bring them in").click();
  await button(second, "Save").click();
  await second.getByTestId("contact-claims-service").waitFor();
  expect(await published(standIn, "/contacts", "claims-service")).toMatchObject(
    {
      title: { fr: "Sinistres", en: "Claims" },
      schedule: { week: { mon: ["09:00-17:00"], tue: ["09:00-16:00"] } },
    },
  );
  await Promise.all([first, second].map((page) => page.context().close()));
});

test("a slow save leaves the operator where they have gone", async ({
  page,
  standIn,
}) => {
  await openConsole(page, standIn, { path: "/contacts/theft-line" });
  const release = await holdBack(page, "PUT");
  await field(page, "Email").fill("stolen@example.com");
  await button(page, "Save").click();
  await page.getByRole("navigation").getByRole("link").first().click();

  await release();
  await page.waitForTimeout(500);
  await expect(page).toHaveURL(/queue/);
  await page.goBack();
  await field(page, "Email").waitFor();
  await expect(page.getByText("Your unsaved changes")).toBeHidden();
});

test("an export is edited and imported back, and a rescue centre is corrected", async ({
  browser,
  standIn,
}) => {
  const desk = await operatorPage(browser, standIn, "/contacts", {
    language: "fr",
    dark: true,
  });
  const saved = desk.waitForEvent("download");
  await button(desk, "Exporter").click();
  const csv = await readFile(await (await saved).path(), "utf8");
  const upload = (number) =>
    field(desk, "Fichier CSV").setInputFiles({
      name: "contacts.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(csv.replace("01 99 00 12 34", number)),
    });

  await button(desk, "Importer").click();
  await upload("0199");
  await expect(desk.getByRole("dialog")).toContainText(
    /2 · phone · « 0199 » n’est pas un numéro/,
  );
  await upload("199005555");
  await expect(
    desk.getByRole("row", { name: /phone 01 99 00 12 34 01 99 00 55 55/ }),
  ).toBeVisible();
  await expectAccessible(desk);
  await button(desk, "Appliquer ces modifications").click();
  await expect(desk.getByTestId("contact-assistance-desk")).toContainText(
    "01 99 00 55 55",
  );

  await desk.goto(`${standIn.url}/console/rescue-centres/fr-corsen`);
  await field(desk, "Nom").fill("CROSS Corsen (Plouarzel)");
  const longitude = await field(desk, "Longitude").inputValue();
  await field(desk, "Longitude").fill(longitude.replace("-", ""));
  await button(desk, "Enregistrer").click();
  await expect(desk.getByTestId("centre-confirm")).toContainText(
    /O → .*E.*se déplace de 38\d/,
  );
  await button(desk, "Retour au formulaire").click();
  await field(desk, "Longitude").fill(longitude);
  await button(desk, "Enregistrer").click();
  await expect(
    desk.getByRole("row", { name: /Plouarzel.*Corrigé/ }),
  ).toBeVisible();
  expect((await published(standIn, "/rescue-centres", "fr-corsen")).name).toBe(
    "CROSS Corsen (Plouarzel)",
  );
  await desk.context().close();
});
