import { freshEnvironment } from "../server/testing/environment.js";
import { findPostgres, startPostgres } from "../server/testing/postgres.js";
import { startStandIn } from "../server/testing/standIn.js";
import { startBadLink } from "./support/badLink.js";
import {
  closeCase,
  DESK_SCREEN,
  openCase,
  openConsole,
  sendHelp,
  writeToBoat,
} from "./support/console.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { attachPhone } from "./support/phone.js";

test.use({ viewport: { width: 360, height: 640 } });

const THREAD = [
  "Is anyone hurt?",
  "No",
  "Can you anchor?",
  "The water is too deep",
  "It is getting worse",
];
const startingWith = (texts) => texts.map((text) => new RegExp(text));

/** A breakdown from the first call to safe harbour. The phone uses all the `servers`, and the console the first. */
async function workACase({ page, browser }, servers) {
  const link = await startBadLink(servers.map(({ url }) => url));
  const phone = await attachPhone(page, link.url);
  const desk = await (await browser.newContext(DESK_SCREEN)).newPage();
  const operator = await openConsole(desk, servers[0]);
  const on = (id) => page.getByTestId(id);
  const allCases = async () =>
    (
      await servers[0].call("GET", "/operator/assistance?view=all", {
        as: operator,
      })
    ).body.items;

  await test.step("the call's notice stalls, and three taps send a request", async () => {
    await phone.open("help");
    link.next("stall", "drop", "loseReply");
    await on("help-call-desk").click();
    await expect(on("desk-lat")).toHaveText("48° 21.500' N");
    for (const id of ["desk-reference", "desk-lon", "desk-write-other"])
      await expect(on(id)).toBeInViewport({ ratio: 1 });
    expect(phone.links).toEqual(["tel:+33199001234"]);
  });
  const reference = await on("desk-reference").textContent();

  await test.step("the request gets through first, with a reply lost", async () => {
    await on("desk-write-breakdown").click();
    await on("request-count-4").click();
    await on("request-send").click();
    await expect(on("request-status")).toHaveText("Received by the desk");
    await link.release();
    await expect(desk.getByTestId("queue-entry")).toHaveCount(1);
    await openCase(desk);
    await expect(desk.getByTestId("entry-reference")).toContainText(reference);
  });

  await test.step("an answer stalls behind a later change of the head count", async () => {
    await writeToBoat(desk, THREAD[0]);
    await expect(on("case-message")).toContainText([THREAD[0]]);
    await expect(on("case-reply-no")).toBeInViewport({ ratio: 1 });
    await expect(desk.getByTestId("entry-message")).toContainText("Delivered");
    link.next("stall");
    await on("case-reply-no").click();
    await expect(on("case-message").last()).toContainText("Not delivered yet");
    await expect.poll(link.stalledCount).toBe(1);
    await on("desk-pob").fill("6");
    link.cut();
  });

  await test.step("both ends write while the link is down", async () => {
    await link.release();
    await writeToBoat(desk, THREAD[2]);
    await on("case-words").fill(THREAD[3]);
    await on("case-send").click();
    await on("case-reply-worse").click();
    await expect(on("case-facts-waiting")).toBeVisible();
    link.next("loseReply", "drop");
    link.mend();
    await page.reload();
    await expect(on("case-message")).toHaveText(startingWith(THREAD));
    await expect(page.getByText("Not delivered yet")).toHaveCount(0);
    await expect(desk.getByTestId("entry-message")).toHaveText(
      startingWith(THREAD),
    );
    await expect(desk.getByTestId("entry-persons")).toContainText("6");
  });

  await test.step("help is sent, and the case is closed", async () => {
    await sendHelp(desk, { provider: "Iroise Marine", minutes: 30 });
    await expect(on("request-status")).toHaveText(
      /^Help is on its way\s+Iroise Marine, about \d\d:\d\d$/,
    );
    await expect(on("request-status")).toBeInViewport({ ratio: 1 });
    await expect(on("desk-reference")).toHaveText(reference);
    await expectAccessible(page);
    await closeCase(desk);
    await expect(on("request-status")).toHaveText(/^Closed at/);
    await expect(on("request-reference")).toHaveText(reference);
    await expect(on("case-message")).toHaveText(startingWith(THREAD));
  });

  expect(await allCases()).toMatchObject([
    { reference, stage: "closed", reason: "breakdown", personsOnBoard: 6 },
  ]);
  expect(phone.errors).toEqual([]);
  await Promise.all([page.close(), desk.context().close()]);
  await link.close();
}

test("one case through a link that drops, stalls and reorders, on SQLite", ({
  page,
  browser,
  standIn,
}) => workACase({ page, browser }, [standIn]));

test("the same on two servers that share PostgreSQL", async ({
  page,
  browser,
}) => {
  test.skip(!findPostgres(), "PostgreSQL is not installed.");
  const postgres = await startPostgres();
  const servers = [];
  try {
    const { env, remove } = await freshEnvironment(postgres.url);
    const shared = { env: { DATABASE_URL: env.DATABASE_URL } };
    while (servers.length < 2) servers.push(await startStandIn(shared));
    expect(servers.map(({ app }) => app.config.databaseUrl)).toEqual(
      servers.map(() => env.DATABASE_URL),
    );
    await workACase({ page, browser }, servers).finally(async () => {
      await Promise.all(servers.map(({ close }) => close()));
      await remove();
    });
  } finally {
    await postgres.remove();
  }
});
